import { stringify, type Input, type Options } from 'csv-stringify/sync';

const SPREADSHEET_OPTIONS: Options = {
  escape_formulas: true,
  record_delimiter: 'windows',
  // Some spreadsheets split unquoted cells at these characters, which could start a formula.
  quoted_match: /[\n\r;\t]/,
};

/** Serializes `records` so that a spreadsheet evaluates no text cell as a formula. */
export function serializeCsv(
  records: Input,
  options: Pick<Options, 'bom' | 'cast' | 'columns'>,
): string {
  return stringify(records, { ...options, ...SPREADSHEET_OPTIONS });
}
