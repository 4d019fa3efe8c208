import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DrawingName } from './drawing';
import { Empty } from './states';
import { colors, size } from './theme';
import { useWide } from './use-wide';

interface Props {
  list: ReactNode;
  /** Of the chosen row, if there is one. */
  detail: ReactNode;
  /** Shown until a row is chosen. */
  prompt: string;
  drawing?: DrawingName;
}

/** A list beside its detail. A narrow window shows the list alone, whose rows then navigate. */
export function ListDetail({ list, detail, prompt, drawing }: Props) {
  const wide = useWide();
  return (
    <View style={styles.both}>
      <View style={wide ? styles.list : styles.fill}>{list}</View>
      {wide && (
        <View style={styles.fill}>{detail || <Empty title={prompt} drawing={drawing} />}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  both: { flex: 1, flexDirection: 'row', backgroundColor: colors.ground },
  list: {
    width: '40%',
    minWidth: 330,
    maxWidth: 460,
    borderRightWidth: size.rule,
    borderColor: colors.rule,
  },
  fill: { flex: 1 },
});
