import pLimit from 'p-limit';

/** Rows handled between two waits for the database: some milliseconds of work. */
export const SLICE = 1000;

/** However many invoices are open in offices, the rest of the connections stay free for phones. */
export const inTurn = pLimit(2);

/** Reads slices of `SLICE` rows, each from after the last row of the one before. */
export async function* inSlices<Row>(read: (last: Row | undefined) => Promise<Row[]>) {
  let rows: Row[] = [];
  do {
    rows = await read(rows.at(-1));
    yield rows;
  } while (rows.length === SLICE);
}
