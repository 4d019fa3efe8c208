import { stringify } from 'csv-stringify/sync';
import { formatTimestamp, type Table } from './table';

const CSV_OPTIONS = {
  escape_formulas: true,
  record_delimiter: 'windows',
  // Some spreadsheets split unquoted cells at these characters, which could start a formula.
  quoted_match: /[\n;\t]/,
  cast: { date: formatTimestamp },
};

/** Starts with a byte order mark, which Excel needs to detect UTF-8. */
export async function* streamCsv<Row>({ columns, pages }: Table<Row>): AsyncGenerator<string> {
  yield stringify([columns.map(({ title }) => title)], { ...CSV_OPTIONS, bom: true });
  for await (const rows of pages) {
    yield stringify(
      rows.map((row) => columns.map(({ getValue }) => getValue(row))),
      CSV_OPTIONS,
    );
  }
}
