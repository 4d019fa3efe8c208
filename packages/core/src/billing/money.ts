import { formatDecimal } from '../input/decimal';
import { divideHalfUp } from '../rounding';

/** Money is an integer count of cents: 123450 is `$1,234.50`. */
export const formatMoney = (cents: number): string =>
  `${cents < 0 ? '-' : ''}$${formatDecimal(Math.abs(cents), 2)}`;

export const formatDifference = (cents: number): string =>
  `${cents > 0 ? '+' : ''}${formatMoney(cents)}`;

/** A quantity in hundredths at a rate, to the cent. A credit rounds as the charge it undoes. */
export function amountOf(quantity: number, rateCents: number): number {
  const product = BigInt(quantity) * BigInt(rateCents);
  return product < 0n ? -divideHalfUp(-product, 100) : divideHalfUp(product, 100);
}
