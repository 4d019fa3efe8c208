import { formatDecimal } from '@debris/core/input/decimal';
import { StyleSheet, View } from 'react-native';
import { Text } from '../kit/text';
import { size, space } from '../kit/theme';
import { MARKER_LOOKS, type MarkerLook } from './markers';

interface Props {
  looks: readonly MarkerLook[];
  counts?: Partial<Record<MarkerLook, number>>;
}

export function Legend({ looks, counts }: Props) {
  return (
    <View role="list" aria-label="Legend" style={styles.legend}>
      {looks.map((look) => {
        const { label, fill, stroke } = MARKER_LOOKS[look];
        const count = counts?.[look];
        return (
          <View key={look} role="listitem" style={styles.entry}>
            <View style={[styles.dot, { backgroundColor: fill, borderColor: stroke }]} />
            <Text kind="hint" color="ink" maxFontSizeMultiplier={1.4}>
              {count === undefined ? label : `${label} ${formatDecimal(count, 0)}`}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.m, rowGap: 2 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  dot: { width: 16, height: 16, borderRadius: 8, borderWidth: size.edge },
});
