import { volumeQuantity } from '@debris/core/tickets/quantity';
import { formatQuantity } from '@debris/core/tickets/units';
import { capacityOf } from '@debris/core/trucks/capacity';
import { reductionsOf } from '@debris/core/trucks/reductions';
import type { Rating } from '@debris/core/trucks/truck';
import { View } from 'react-native';
import { Row } from '../../kit/layout';
import { Text } from '../../kit/text';
import { Figure } from '../../kit/title-block';
import { typedBedSchema, type Measurements } from './measurements';

/** Null for a truck with no reduction. */
export const fullLoadText = (rating: Rating): string | null =>
  reductionsOf(rating).length > 0
    ? `A full load counts ${formatQuantity(volumeQuantity(rating, 100), 'cy')}`
    : null;

export function LiveCapacity({ measurements }: { measurements: Measurements }) {
  const { data: bed, error } = typedBedSchema.safeParse(measurements.bed);
  const holdsNothing = error?.issues.some(({ path }) => path.length === 0);
  const capacityCy = holdsNothing ? 0 : bed && capacityOf(bed);
  const reduced = capacityCy && fullLoadText({ ...measurements, capacityCy });
  return (
    <View role="status" aria-label="Capacity">
      <Row spread>
        <View>
          <Text kind="label">Capacity</Text>
          {reduced ? <Text kind="hint">{reduced}</Text> : null}
        </View>
        <Figure
          kind="id"
          value={capacityCy ?? '—'}
          unit="CY"
          color={bed ? 'blue' : holdsNothing ? 'red' : 'softInk'}
        />
      </Row>
    </View>
  );
}
