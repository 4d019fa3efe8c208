import { serializeCsv } from '../../csv';
import { formatTimestamp, type Table } from './table';

/** Starts with a byte order mark, which Excel needs to detect UTF-8. */
export async function* streamCsv<Row>({ columns, pages }: Table<Row>): AsyncGenerator<string> {
  yield serializeCsv([columns.map(({ title }) => title)], { bom: true });
  for await (const rows of pages) {
    yield serializeCsv(
      rows.map((row) => columns.map(({ getValue }) => getValue(row))),
      { cast: { date: formatTimestamp } },
    );
  }
}
