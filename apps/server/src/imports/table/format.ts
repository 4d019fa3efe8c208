export interface Column {
  label: string;
  /** Other headings that mean it, the surest first. Case, spaces and punctuation do not count. */
  names: readonly string[];
  required?: boolean;
  /** The key of a column that can stand in for this required one. */
  unless?: string;
  /** `readRow` ignores values of this column that it cannot parse, so undecodable text is no error. */
  lenient?: boolean;
}

/** Ends the reading of one row, with a message for the admin. */
export type Fail = (message: string) => never;

export interface TableFormat<Key extends string, Row> {
  columns: Record<Key, Column>;
  maxRows: number;
  /** Sees every row before any is read, for what only the whole file shows. */
  survey?(rows: Record<Key, string>[]): void;
  /** True for a row that holds no data, such as a footer. Its text need not be decodable. */
  shouldSkipRow?(cells: Record<Key, string>, wholeRow: string[]): boolean;
  /** Cells come trimmed, and empty where their column is absent. Null skips a row, such as totals. */
  readRow(
    cells: Record<Key, string>,
    fail: Fail,
    headings: Record<Key, string>,
    wholeRow: string[],
  ): Row | null;
  /** Rows with one identity count once if they agree, and are an error if they differ. */
  identity?: { label: string; of(row: Row): string };
}

/** `E-mail Address` and `email_address` are one word. */
export const asWord = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll('#', 'no')
    // Or else `$/CY`, a price, would be `CY`, a quantity.
    .replace(/^\$ ?\//, 'per')
    .replace(/[^\p{L}\p{N}]/gu, '');
