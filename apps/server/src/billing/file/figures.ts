import { divideHalfUp } from '@debris/core/rounding';

export type DecimalMark = '.' | ',';

const UNIT =
  /(\/|per)?(cyd?s?|c\.y\.|cu\.?yds?\.?|(cubic)?yards?|yd[s3³]?|tons?|tn|ea(ch)?\.?|trees?|stumps?|items?|mi(les?)?\.?)$/i;

const NUMBER_PATTERNS: Record<DecimalMark, RegExp> = {
  '.': /^(\d{0,10}|[1-9]\d{0,2}(?:,\d{3}){1,2})(?:\.(\d{0,20}))?$/,
  ',': /^(\d{0,10}|[1-9]\d{0,2}(?:\.\d{3}){1,2})(?:,(\d{0,20}))?$/,
};
const MARKS = Object.keys(NUMBER_PATTERNS) as DecimalMark[];

/** Accountants write a credit as `(12.50)` or `12.50-`. */
function stripFormatting(cell: string) {
  const signed = cell.replace(/USD|(US)?\$|[\s'’]/gi, '').replace(UNIT, '');
  const digits = signed.replace(/^\((.*)\)$|^[-−–]|(?:-|CR)$/i, '$1');
  return { digits: digits.replace(/^\+/, ''), negative: digits !== signed };
}

/** Rewrites scientific notation, such as `3.186E+02`, as a decimal. Other text is unchanged. */
const expandExponent = (digits: string) =>
  /^\d([.,]\d+)?e[+-]\d{1,2}$/i.test(digits) ? Number(digits.replace(',', '.')).toFixed(6) : digits;

const findMatchingMarks = (digits: string) =>
  /\d/.test(digits) ? MARKS.filter((mark) => NUMBER_PATTERNS[mark].test(digits)) : [];

/** The decimal marks that these cells can only have been written with. */
export function detectDecimalMarks(cells: string[]): DecimalMark[] {
  const fits = cells.map((cell) => findMatchingMarks(stripFormatting(cell).digits));
  return MARKS.filter((mark) => fits.some((fit) => fit.length === 1 && fit[0] === mark));
}

/**
 * Reads a cell as a count of 10^-decimals. More decimals, which a formula leaves, are rounded as a
 * spreadsheet shows them. `1.234` and `1,234` follow the marks in the rest of the file; with none,
 * only the American `1,234` is safe.
 */
export function readFigure(
  cell: string,
  decimals: number,
  marks: DecimalMark[],
): number | 'unreadable' | 'ambiguous' {
  const { digits: unsigned, negative } = stripFormatting(cell);
  const digits = expandExponent(unsigned);
  let [mark] = findMatchingMarks(digits);
  if (!mark) return 'unreadable';
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(digits)) {
    if (marks.length > 1 || (marks.length === 0 && digits.includes('.'))) return 'ambiguous';
    mark = marks[0] ?? '.';
  }
  const [, whole = '', fraction = ''] = NUMBER_PATTERNS[mark].exec(digits) ?? [];
  const scaled = BigInt(whole.replace(/\D/g, '') + fraction) * 10n ** BigInt(decimals);
  const magnitude = divideHalfUp(scaled, 10n ** BigInt(fraction.length));
  return negative ? 0 - magnitude : magnitude;
}
