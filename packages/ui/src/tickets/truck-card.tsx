import { reductionsOf } from '@debris/core/trucks/reductions';
import type { TruckSummary } from '@debris/core/trucks/summary';
import { StyleSheet, View } from 'react-native';
import { Photo } from '../app/photos/photo';
import { useTruck } from '../app/use-data';
import { Row } from '../kit/layout';
import { Text } from '../kit/text';
import { colors, sheet, size, space } from '../kit/theme';
import { Figure } from '../kit/title-block';

interface Props {
  truck: TruckSummary | null;
  lines: (string | null | undefined)[];
  /** Shows the truck as it was certified, so that a swapped one is noticed. */
  withPhoto?: boolean;
  /** No reduction applies on a scale. */
  weighed?: boolean;
}

export function TruckCard({ truck, lines, withPhoto, weighed }: Props) {
  const photoId = useTruck(truck?.truckId ?? null)?.certifications.find(
    ({ certificationId }) => certificationId === truck?.certificationId,
  )?.photoIds[0];
  const reductions =
    truck && !weighed ? reductionsOf(truck).map((r) => `${r.label}: pays ${r.percent}%`) : [];
  return (
    <View role="group" aria-label="Truck" style={styles.card}>
      {withPhoto && photoId ? <Photo id={photoId} label="Truck as certified" size={76} /> : null}
      <View style={styles.words}>
        <Row spread>
          <Text kind={truck ? 'id' : 'strong'}>
            {truck?.truckNumber ?? 'Truck not on this phone'}
          </Text>
          {truck && <Figure kind="id" value={truck.capacityCy} unit="CY" />}
        </Row>
        {[...lines, ...reductions].map((line) =>
          line ? (
            <Text key={line} kind="hint">
              {line}
            </Text>
          ) : null,
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...sheet,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.s,
    borderWidth: size.edge,
    borderColor: colors.blue,
  },
  words: { flex: 1, paddingHorizontal: space.xs },
});
