/** A Date holds local time in its UTC fields, because spreadsheets have no time zones. */
export type CellValue = string | number | Date | null | undefined;

export interface ColumnHeader {
  title: string;
  /** In characters. */
  width: number;
}

export interface Column<Row> extends ColumnHeader {
  getValue(row: Row): CellValue;
}

export const defineColumn = <Row>(
  title: string,
  getValue: (row: Row) => CellValue,
  width = 0,
): Column<Row> => ({ title, width: Math.max(width, title.length + 2), getValue });

/** The format-independent input of the CSV, XLSX and GeoJSON writers. */
export interface Table<Row> {
  columns: Column<Row>[];
  pages: AsyncIterable<Row[]> | Iterable<Row[]>;
}

export const formatTimestamp = (time: Date): string =>
  time.toISOString().slice(0, 19).replace('T', ' ');

export const formatBoolean = (value: boolean): string => (value ? 'Yes' : 'No');
