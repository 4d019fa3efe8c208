import { formatDecimal } from '../input/decimal';
import type { Setup } from '../setup/rows';
import { formatQuantity, UNITS, type Unit } from '../tickets/units';
import { KINDS, type Kind } from '../tickets/work';
import { formatMoney } from './money';
import { bandedBy, type Band, type RateValues } from './rate';

type DebrisTypes = Setup['debrisTypes'];

export const milesText = (tenths: number): string => `${formatDecimal(tenths, 1)} miles`;

/** What one rate pays for: `CY`, `ton`, `tree`, `stump` or `item`. */
export const paidPer = ({ kind, perStump }: Pick<RateValues, 'kind' | 'perStump'>): string =>
  perStump && kind === 'stump' ? 'stump' : UNITS[KINDS[kind].unit].one;

export const rateText = (cents: number, per: string): string => `${formatMoney(cents)} per ${per}`;

/** `Up to 15 miles`, `Over 15 to 30 miles`, `Over 30 miles` or `Any distance`. */
export function formatBandName(
  { kind, bands }: { kind: Kind; bands: Pick<Band, 'upTo'>[] },
  index: number,
) {
  const dimension = bandedBy(kind);
  if (!dimension) return 'Each';
  const [unit, scale] = dimension === 'distance' ? ['miles', 10] : ['in', 1];
  const lowerBound = (bands[index - 1]?.upTo ?? 0) / scale;
  const upperBound = (bands[index]?.upTo ?? 0) / scale;
  if (lowerBound) return `Over ${lowerBound}${upperBound ? ` to ${upperBound}` : ''} ${unit}`;
  return upperBound ? `Up to ${upperBound} ${unit}` : `Any ${dimension}`;
}

export const ANY_CONTRACTOR = 'Any contractor';

export const debrisScope = (debrisTypeId: string | null, types: DebrisTypes): string =>
  debrisTypeId === null ? 'Any debris' : (types.get(debrisTypeId)?.label ?? 'Unknown debris');

/** `Load · Vegetative · Gulf Hauling`, leaving out whatever is "any". */
export function rateName({ kind, debrisTypeId, contractor }: RateValues, types: DebrisTypes) {
  return [KINDS[kind].label, debrisTypeId && debrisScope(debrisTypeId, types), contractor]
    .filter(Boolean)
    .join(' · ');
}

/** Hundredths of what a rate is for, as tickets write them: `36.0 CY` or `1 stump`. */
export function quantityPer(quantity: number, per: string): string {
  const unit = (Object.keys(UNITS) as Unit[]).find((each) => UNITS[each].one === per);
  return unit ? formatQuantity(quantity, unit) : `${quantity / 100} ${per}`;
}

/** `36.0 CY × $8.85` */
export const workingOf = (price: { quantity: number; per: string; rateCents: number }): string =>
  `${quantityPer(price.quantity, price.per)} × ${formatMoney(price.rateCents)}`;
