import { formatDecimal } from '../input/decimal';
import type { Setup } from '../setup/rows';
import { formatQuantity, UNITS, type Unit } from '../tickets/units';
import { KINDS } from '../tickets/work';
import { formatMoney } from './money';
import { bandedBy, type RateValues } from './rate';

type DebrisTypes = Setup['debrisTypes'];

export const milesText = (tenths: number): string => `${formatDecimal(tenths, 1)} miles`;

/** What one rate pays for: `CY`, `ton`, `tree`, `stump` or `item`. */
export const paidPer = ({ kind, perStump }: Pick<RateValues, 'kind' | 'perStump'>): string =>
  perStump && kind === 'stump' ? 'stump' : UNITS[KINDS[kind].unit].one;

export const rateText = (cents: number, per: string): string => `${formatMoney(cents)} per ${per}`;

/** `Up to 15 miles`, `Over 15 to 30 miles`, `Over 30 miles` or `Any distance`. */
export function bandName({ kind, bands }: Pick<RateValues, 'kind' | 'bands'>, index: number) {
  const by = bandedBy(kind);
  if (!by) return 'Each';
  const [unit, parts] = by === 'distance' ? ['miles', 10] : ['in', 1];
  const [over, upTo] = [bands[index - 1], bands[index]].map((band) => (band?.upTo ?? 0) / parts);
  if (over) return `Over ${over}${upTo ? ` to ${upTo}` : ''} ${unit}`;
  return upTo ? `Up to ${upTo} ${unit}` : `Any ${by}`;
}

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
