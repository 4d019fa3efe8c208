import { divideHalfUp } from '@debris/core/rounding';

export type DecimalMark = '.' | ',';

const UNIT =
  /(\/|per)?(cyd?s?|c\.y\.|cu\.?yds?\.?|(cubic)?yards?|yd[s3³]?|tons?|tn|ea(ch)?\.?|trees?|stumps?|items?|mi(les?)?\.?)$/i;

const WRITTEN: Record<DecimalMark, RegExp> = {
  '.': /^(\d{0,10}|[1-9]\d{0,2}(?:,\d{3}){1,2})(?:\.(\d{0,20}))?$/,
  ',': /^(\d{0,10}|[1-9]\d{0,2}(?:\.\d{3}){1,2})(?:,(\d{0,20}))?$/,
};
const MARKS = Object.keys(WRITTEN) as DecimalMark[];

/** Accountants write a credit as `(12.50)` or `12.50-`. */
function undress(cell: string) {
  const bare = cell.replace(/USD|(US)?\$|[\s'’]/gi, '').replace(UNIT, '');
  const digits = bare.replace(/^\((.*)\)$|^[-−–]|(?:-|CR)$/i, '$1');
  return { digits: digits.replace(/^\+/, ''), negative: digits !== bare };
}

const marksThatFit = (digits: string) =>
  /\d/.test(digits) ? MARKS.filter((mark) => WRITTEN[mark].test(digits)) : [];

/** The decimal marks that these cells can only have been written with. */
export function marksIn(cells: string[]): DecimalMark[] {
  const fits = cells.map((cell) => marksThatFit(undress(cell).digits));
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
  const { digits, negative } = undress(cell);
  let [mark] = marksThatFit(digits);
  if (!mark) return 'unreadable';
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(digits)) {
    if (marks.length > 1 || (marks.length === 0 && digits.includes('.'))) return 'ambiguous';
    mark = marks[0] ?? '.';
  }
  const [, whole = '', fraction = ''] = WRITTEN[mark].exec(digits) ?? [];
  const scaled = BigInt(whole.replace(/\D/g, '') + fraction) * 10n ** BigInt(decimals);
  const size = divideHalfUp(scaled, 10n ** BigInt(fraction.length));
  return negative ? 0 - size : size;
}
