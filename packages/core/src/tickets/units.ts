import { formatDecimal } from '../input/decimal';
import { divideHalfUp } from '../rounding';

export const UNITS = {
  cy: { one: 'CY', many: 'CY', decimals: 1 },
  ton: { one: 'ton', many: 'tons', decimals: 2 },
  tree: { one: 'tree', many: 'trees', decimals: 0 },
  item: { one: 'item', many: 'items', decimals: 0 },
} as const;
export type Unit = keyof typeof UNITS;

/** A quantity is an integer count of hundredths of its unit: 2000 is `20.0` CY. */
export function formatAmount(quantity: number, unit: Unit): string {
  const { decimals } = UNITS[unit];
  return formatDecimal(divideHalfUp(quantity, 10 ** (2 - decimals)), decimals);
}

export function formatQuantity(quantity: number, unit: Unit): string {
  return `${formatAmount(quantity, unit)} ${UNITS[unit][quantity === 100 ? 'one' : 'many']}`;
}
