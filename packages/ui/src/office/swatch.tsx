import { StyleSheet, View } from 'react-native';
import { Row } from '../kit/layout';
import { Text } from '../kit/text';
import { colors, size } from '../kit/theme';

/** One entry of a chart's or a map's key. */
export function Swatch({ fill, label, round }: { fill: string; label: string; round?: boolean }) {
  return (
    <Row gap="xs" wrap={false}>
      <View style={[styles.swatch, round && styles.round, { backgroundColor: fill }]} />
      <Text kind="hint" color="ink">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 14, height: 14, borderWidth: size.rule, borderColor: colors.ink },
  round: { borderRadius: 7 },
});
