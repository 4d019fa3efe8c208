/** Exact division to the nearest integer, halves up. Floats get 57.5 CY wrong. */
export function divideHalfUp(dividend: bigint | number, divisor: bigint | number): number {
  const doubled = 2n * BigInt(dividend) + BigInt(divisor);
  const by = 2n * BigInt(divisor);
  // BigInt division cuts toward zero, which is the wrong way below it.
  return Number(doubled / by - (doubled % by < 0n ? 1n : 0n));
}
