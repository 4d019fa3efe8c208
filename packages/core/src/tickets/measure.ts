import { z } from 'zod';
import { requiredText, wholeNumber } from '../input/fields';
import { LIMITS } from '../limits';
import type { TruckSummary } from '../trucks/summary';
import { volumeQuantity, weightQuantity } from './quantity';
import { isUnitWork, UNIT_RULES, type Kind, type Work } from './work';

export const PERCENT_STEP = 5;

export const loadCallSchema = z.object({
  by: z.literal('volume'),
  percentFull: wholeNumber(0, 100, '%').multipleOf(PERCENT_STEP, `In steps of ${PERCENT_STEP}`),
});

const pounds = wholeNumber(1, 200_000, 'lb');

export const weighingSchema = z
  .object({
    by: z.literal('weight'),
    grossLb: pounds,
    tareLb: pounds,
    receiptNo: requiredText(LIMITS.reference),
  })
  .refine(({ grossLb, tareLb }) => tareLb < grossLb, {
    path: ['tareLb'],
    error: 'Tare must be less than gross',
  });

export const unitCountSchema = z.object({
  by: z.literal('unit'),
  sizeIn: wholeNumber(1, 200, 'in').nullable(),
  count: wholeNumber(1, 200),
});

export const measureSchema = z.discriminatedUnion('by', [
  loadCallSchema,
  weighingSchema,
  unitCountSchema,
]);
/** What a monitor observed. A quantity is always computed from one, never entered. */
export type Measure = z.infer<typeof measureSchema>;

export function measureFits(work: Work, measure: Measure): boolean {
  if (!isUnitWork(work)) return measure.by !== 'unit';
  return measure.by === 'unit' && (UNIT_RULES[work].size === null || measure.sizeIn !== null);
}

export function kindOf(work: Work, measure: Measure | null): Kind {
  return !isUnitWork(work) && measure?.by === 'weight' ? `${work}ByWeight` : work;
}

/** In hundredths of the kind's unit. Null for a load call on a truck of unknown capacity. */
export function quantityOf(
  work: Work,
  measure: Measure,
  truck: TruckSummary | null,
): number | null {
  switch (measure.by) {
    case 'volume':
      return truck && volumeQuantity(truck, measure.percentFull);
    case 'weight':
      return weightQuantity(measure);
    case 'unit':
      return isUnitWork(work) ? UNIT_RULES[work].quantity(measure) : null;
  }
}
