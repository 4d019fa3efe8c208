const GROUPED = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
/** `32.000` is thirty-two thousand in some countries, and thirty-two in others. */
const AMBIGUOUS = /^[1-9]\d{0,2}\.\d{3}$/;
const PLAIN = /^(\d*)(?:[.,](\d*))?$/;

/**
 * Reads a typed, non-negative number as an exact count of 10^-decimals: `18,5` at one decimal is
 * 185. Null if it is no number or is finer than that. With at most two decimals, a comma before
 * three digits can only group thousands.
 */
export function parseDecimal(typed: string, decimals: 0 | 1 | 2): number | null {
  const trimmed = typed.trim();
  const match = PLAIN.exec(GROUPED.test(trimmed) ? trimmed.replaceAll(',', '') : trimmed);
  if (!match || !/\d/.test(trimmed) || AMBIGUOUS.test(trimmed)) return null;
  const fraction = (match[2] ?? '').replace(/0+$/, '');
  if (fraction.length > decimals) return null;
  const value = Number(`${match[1]}${fraction.padEnd(decimals, '0')}`);
  return Number.isSafeInteger(value) ? value : null;
}

/** Writes a count of 10^-decimals with grouped thousands: 123450 at two decimals is `1,234.50`. */
export function formatDecimal(value: number, decimals: number): string {
  const digits = String(Math.abs(value)).padStart(decimals + 1, '0');
  const point = digits.length - decimals;
  const whole = digits.slice(0, point).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${value < 0 ? '-' : ''}${whole}${decimals > 0 ? '.' : ''}${digits.slice(point)}`;
}

/** Rounds `value` and groups its thousands: 1234.5 is `1,235`. */
export const formatInteger = (value: number): string => formatDecimal(Math.round(value), 0);
