// A length is an integer count of tenths of an inch, which holds 0.1 ft and 0.5 in exactly.
import { parseDecimal } from '../input/decimal';

export const INCH = 10;
export const FOOT = 12 * INCH;

const FEET = String.raw`(?:'|’|′|ft\.?|feet|foot)`;
const INCHES = String.raw`(?:"|”|″|''|’’|in\.?|inch|inches)`;
const NUMBER = String.raw`([\d.,]+)`;
const FEET_ALONE = new RegExp(`^${NUMBER} ?${FEET}?$`);
const INCHES_ALONE = new RegExp(`^${NUMBER} ?${INCHES}$`);
const FEET_AND_INCHES = new RegExp(`^(\\d+)(?: ?${FEET}[ -]*|[ -]+)${NUMBER} ?${INCHES}?$`);

/** Reads `18.5`, `18,5`, `18 ft 6 in`, `18' 6"`, `18-6` or `222 in`. A bare number is feet. */
export function parseLength(typed: string): number | null {
  const value = typed.trim().toLowerCase().replace(/\s+/g, ' ');
  const feet = FEET_ALONE.exec(value)?.[1];
  if (feet !== undefined) {
    const tenths = parseDecimal(feet, 1);
    return tenths === null ? null : (tenths * FOOT) / 10;
  }
  const inches = INCHES_ALONE.exec(value)?.[1];
  if (inches !== undefined) return parseDecimal(inches, 1);
  const both = FEET_AND_INCHES.exec(value);
  const rest = parseDecimal(both?.[2] ?? '', 1);
  return both && rest !== null && rest < FOOT ? Number(both[1]) * FOOT + rest : null;
}

export type LengthStyle = 'feet' | 'feetAndInches';

/** Decimal feet where they were used and are exact; otherwise feet and inches. */
export function formatLength(length: number, style: LengthStyle): string {
  if (style === 'feet' && length % (FOOT / 10) === 0) return `${(length / FOOT).toFixed(1)} ft`;
  const inches = `${(length % FOOT) / INCH} in`;
  return length < FOOT ? inches : `${Math.floor(length / FOOT)} ft ${inches}`;
}
