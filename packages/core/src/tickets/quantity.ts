// Every result here is in hundredths of its unit, and is rounded once, halves up.
import { divideHalfUp } from '../rounding';
import { CUBIC_INCHES_PER_CY } from '../trucks/capacity';
import { reductionsOf, type Reducible } from '../trucks/reductions';

const POUNDS_PER_TON = 2000;

/** Capacity × each reduction × the load call, to 0.1 CY. */
export function volumeQuantity(
  truck: Reducible & { capacityCy: number },
  percentFull: number,
): number {
  const percents = [percentFull, ...reductionsOf(truck).map(({ percent }) => percent)];
  const tenths = percents.reduce((product, percent) => product * percent, truck.capacityCy * 10);
  return divideHalfUp(tenths, 100 ** percents.length) * 10;
}

/** Gross less tare, to 0.01 ton. */
export function weightQuantity(weights: { grossLb: number; tareLb: number }): number {
  return divideHalfUp((weights.grossLb - weights.tareLb) * 100, POUNDS_PER_TON);
}

/** 24 inches of trunk on a root ball 3.6 times as wide and 31 inches deep, to 0.1 CY. */
export function stumpQuantity(diameterIn: number): number {
  const hundredthsOfSquareInches = BigInt(diameterIn ** 2 * (24 * 100 + 36 ** 2 * 31));
  const tenths = divideHalfUp(
    hundredthsOfSquareInches * 7854n * 10n,
    100 * 10_000 * CUBIC_INCHES_PER_CY,
  );
  return tenths * 10;
}
