import type { Fact } from '@debris/core/facts/fact';
import { buildTimeline } from '@debris/core/facts/timeline';
import { formatDateTime } from '@debris/core/time';
import { StyleSheet, View } from 'react-native';
import { useFacts, useSetup } from '../app/use-data';
import { Section } from '../kit/layout';
import { Text } from '../kit/text';
import { colors, sheet, size, space } from '../kit/theme';

/** All that happened to a truck or ticket. `facts` stand in for those of the record on this phone. */
export function Timeline({ id, facts }: { id: string; facts?: readonly Fact[] }) {
  const setup = useSetup();
  const recorded = useFacts(id);
  const entries = buildTimeline(facts ?? recorded, setup);
  return (
    <Section title="Timeline">
      <View role="list" aria-label="Timeline" style={styles.sheet}>
        {entries.map(({ title, details, at, by, deviceCode }, index) => (
          <View key={index} role="listitem" style={styles.entry}>
            <View style={styles.chain}>
              <View style={styles.station} />
              {index < entries.length - 1 && <View style={styles.link} />}
            </View>
            <View style={styles.words}>
              <Text kind="strong">{title}</Text>
              {details.map((detail, line) => (
                <Text key={line}>{detail}</Text>
              ))}
              <Text kind="hint">
                {formatDateTime(at, setup.project.timeZone)} · {by} · {deviceCode}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </Section>
  );
}

const STATION = 12;

const styles = StyleSheet.create({
  sheet: { ...sheet, padding: space.m, paddingBottom: 0 },
  entry: { flexDirection: 'row', gap: space.m },
  chain: { alignItems: 'center', top: STATION / 2 },
  station: { width: STATION, height: STATION, borderWidth: size.edge, borderColor: colors.blue },
  link: { flex: 1, width: size.edge, backgroundColor: colors.rule },
  words: { flex: 1, paddingBottom: space.m },
});
