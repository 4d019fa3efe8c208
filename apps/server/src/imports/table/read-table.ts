import type { ColumnChoice, TablePreview } from '@debris/core/imports/preview';
import { dequal } from 'dequal';
import { UnreadableFile } from '../import-file';
import { aboutCell } from './cells';
import type { Column, Fail, TableFormat } from './format';
import { gridsOf, type Grid } from './grids';
import { findHeadings, placesOf } from './headings';

const MAX_ERRORS = 200;
const TOTALS = /^(grand |sub-?)?totals?(:.*)?$/i;

class BadRow extends Error {}

const fail: Fail = (message) => {
  throw new BadRow(message);
};

function catchRowError(readRow: () => unknown): string | null {
  try {
    readRow();
    return null;
  } catch (error) {
    if (error instanceof BadRow) return error.message;
    throw error;
  }
}

function placeColumns(wanted: Record<string, Column>, headings: string[], choice: ColumnChoice) {
  const chosenByHand = Object.values(choice);
  const placed = Object.entries(wanted).map(([key, column]) => {
    const chosen = choice[key];
    const places =
      chosen === undefined
        ? placesOf(column, headings).filter((place) => !chosenByHand.includes(place))
        : [chosen ?? []].flat().filter((place) => place < headings.length);
    return { ...column, key, places };
  });
  const isPlaced = (key?: string) => placed.some((it) => it.key === key && it.places.length === 1);
  const problems: string[] = [];
  const columns = placed.map(({ key, label, places, ...column }) => {
    const required = Boolean(column.required) && !isPlaced(column.unless);
    if (places.length > 1) problems.push(`Several columns could be “${label}”.`);
    if (places.length === 0 && required) problems.push(`No column is headed “${label}”.`);
    return { key, label, required, index: places.length === 1 ? (places[0] ?? null) : null };
  });
  return { columns, errors: problems.map((message) => ({ row: null, message })) };
}

function linesUnder(found: { grid: Grid; index: number; headings?: string[] }, maxRows: number) {
  const lines: { cells: string[]; row: number }[] = [];
  found.grid.eachRow((cells, index) => {
    // Lists that were pasted together repeat their headings.
    if (index <= found.index || !cells.some(Boolean) || dequal(cells, found.headings)) return;
    if (lines.push({ cells, row: index + 1 }) <= maxRows) return;
    const limit = maxRows.toLocaleString('en-US');
    throw new UnreadableFile(`This file has more than ${limit} rows. Split it into smaller files.`);
  });
  return lines;
}

/** Reads a CSV or XLSX file. Row errors are returned in `errors`; file errors are thrown. */
export async function readTable<Key extends string, Row>(
  bytes: Uint8Array,
  format: TableFormat<Key, Row>,
  choice: ColumnChoice = {},
): Promise<TablePreview<Row>> {
  const found = findHeadings(await gridsOf(bytes), Object.values(format.columns));
  const { grid, headings } = found;
  const preview: TablePreview<Row> = {
    headings,
    rows: [],
    ...placeColumns(format.columns, headings, choice),
  };
  if (preview.errors.length > 0) return preview;

  const mapCellsToKeys = (cells: string[]) =>
    Object.fromEntries(
      preview.columns.map(({ key, index }) => [key, index === null ? '' : (cells[index] ?? '')]),
    ) as Record<Key, string>;
  const headingsByKey = mapCellsToKeys(headings);
  // If the presumed header parses as data, the file has no header and that row is imported too.
  const isHeaderless =
    found.known === 0 &&
    !catchRowError(() => format.readRow(headingsByKey, fail, mapCellsToKeys([]), headings));
  const rowsByIdentity = new Map<string, TablePreview<Row>['rows'][number]>();
  const strictKeys = (Object.keys(format.columns) as Key[]).filter(
    (key) => !format.columns[key].lenient,
  );

  function addRow(cells: string[], row: number) {
    if (grid.sheet === null && cells.slice(headings.length).some(Boolean)) {
      fail('There are more cells than headings. Put quotes around a value that holds a separator.');
    }
    const cellsByKey = mapCellsToKeys(cells);
    if (format.shouldSkipRow?.(cellsByKey, cells)) return;
    const undecodableCell = strictKeys
      .map((key) => cellsByKey[key])
      .find((cell) => cell.includes('\ufffd'));
    if (undecodableCell) {
      fail(
        `${aboutCell('The text', undecodableCell)} is not UTF-8. Save the file as CSV UTF-8 or as .xlsx.`,
      );
    }
    const values = format.readRow(
      cellsByKey,
      fail,
      isHeaderless ? mapCellsToKeys([]) : headingsByKey,
      cells,
    );
    if (values === null) return;
    if (format.identity) {
      const duplicate = rowsByIdentity.get(format.identity.of(values));
      if (duplicate && dequal(duplicate.values, values)) return;
      if (duplicate)
        fail(`Row ${duplicate.row} has the same ${format.identity.label} with other details.`);
      rowsByIdentity.set(format.identity.of(values), { row, values });
    }
    preview.rows.push({ row, values });
  }

  const lines = linesUnder(isHeaderless ? { grid, index: -1 } : found, format.maxRows);
  format.survey?.(lines.map(({ cells }) => mapCellsToKeys(cells)));
  for (const { cells, row } of lines) {
    if (preview.errors.length === MAX_ERRORS) {
      preview.errors.push({ row, message: `Reading stopped here, after ${MAX_ERRORS} errors.` });
      break;
    }
    const message = catchRowError(() => addRow(cells, row));
    if (message && !TOTALS.test(cells.find(Boolean) ?? '')) preview.errors.push({ row, message });
  }
  if (preview.rows.length + preview.errors.length === 0) {
    preview.errors.push({ row: null, message: 'There are no rows under the headings.' });
  }
  return preview;
}
