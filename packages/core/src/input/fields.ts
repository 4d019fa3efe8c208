import { z } from 'zod';

/** Lower case only, so that one id has one spelling on phones and in the database. */
export const id = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'Not an id');

/** Milliseconds since 1970, wide enough for any wrong clock and narrow enough for any date type. */
export const instant = z.int().min(-1e13).max(1e13);

// PostgreSQL cannot store NUL or half a surrogate pair; the other control characters are noise.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000-\u0008\u000b-\u001f\u007f\ud800-\udfff]/gu;

/** The iOS keyboard types curly quotes, which would give `Bob's Hauling` a second spelling. */
const normalizeText = (value: string) =>
  value.replace(UNSTORABLE, '').replace(/[‘’]/g, "'").replace(/[“”]/g, '"').normalize('NFC').trim();

/** What a person typed, perhaps nothing. */
export const text = (max: number) =>
  z
    .string()
    .overwrite(normalizeText)
    .refine(
      (value) => value.length <= max || (value.length <= 2 * max && [...value].length <= max),
      `At most ${max} characters`,
    );

export const requiredText = (max: number) => text(max).min(1, 'Required');

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'At most 254 characters')
  .pipe(z.email('Not an e-mail address'));

export const password = z
  .string()
  .min(10, 'At least 10 characters')
  .max(200, 'At most 200 characters');

export function wholeNumber(min: number, max: number, unit = '') {
  const range = `${min.toLocaleString('en-US')}–${max.toLocaleString('en-US')} ${unit}`.trim();
  return z.int(`A whole number, ${range}`).min(min, range).max(max, range);
}
