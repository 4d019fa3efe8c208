import { MAX_INVOICE_ROWS, type InvoiceRow } from '@debris/core/billing/invoice';
import { amountOf } from '@debris/core/billing/money';
import type { ImportChoices, TablePreview } from '@debris/core/imports/preview';
import { text } from '@debris/core/input/fields';
import { formatTicketNo, parseTicketNo } from '@debris/core/tickets/ticket-id';
import { isZip } from '../../imports/import-file';
import { aboutCell, checked, saysNothing } from '../../imports/table/cells';
import type { Fail, TableFormat } from '../../imports/table/format';
import { readTable } from '../../imports/table/read-table';
import { COLUMNS } from './columns';
import { detectDecimalMarks, readFigure, type DecimalMark } from './figures';

type Key = keyof typeof COLUMNS;
type Cells = Record<Key, string>;

/** In hundredths: $10,000,000 on one row. */
const MAX_VALUE = 1e9;
const words = text(200);

const TOTAL_LABEL =
  /^(.* )?(sub-?)?totals?( due| amount| billed| invoice| for .*)? ?(:.*)?$|^(amount|balance) due:?$/i;

const isBlank = (cell: string) => saysNothing(cell.replace(/^\$ ?/, ''));

/** One spelling for each number. The project's code stays off where the hauler left it off. */
function normalizeTicketNo(cell: string): string | null {
  const read = parseTicketNo(cell);
  return read && formatTicketNo(read.shortCode ?? '', read).replace(/^-/, '');
}

function parseRow(cells: Cells, marks: DecimalMark[], fail: Fail): InvoiceRow {
  function figure(key: Key): number | null {
    if (isBlank(cells[key])) return null;
    const read = readFigure(cells[key], 2, marks);
    if (typeof read === 'number') return read;
    const about = aboutCell(COLUMNS[key].label, cells[key]);
    return fail(
      read === 'ambiguous'
        ? `${about} could be thousands or decimals. Write it with two decimals.`
        : `${about} is not a number.`,
    );
  }
  const written = (key: Key) =>
    isBlank(cells[key])
      ? ''
      : checked(words, { label: COLUMNS[key].label, cell: cells[key] }, fail).toUpperCase();

  const [quantity, rateCents] = [figure('quantity'), figure('rate')];
  // Miles only explain a rate, so a band such as "0-15" in their place is no fault.
  const distance = readFigure(cells.distance, 1, marks);
  return {
    ticketNo: normalizeTicketNo(cells.ticketNo) ?? written('ticketNo'),
    truck: written('truck'),
    quantity,
    distance: typeof distance === 'number' ? distance : null,
    rateCents,
    amountCents:
      figure('amount') ??
      (quantity === null || rateCents === null ? null : amountOf(quantity, rateCents)),
  };
}

/**
 * Returns a stateful predicate for unlabelled totals: rows without a ticket number whose value is
 * the sum of all previous rows, or of those since the previous total.
 */
function createTotalDetector() {
  const grandTotal = { rowCount: 0, sum: 0 };
  let subtotal = { rowCount: 0, sum: 0 };
  return (row: InvoiceRow): boolean => {
    const value = row.amountCents ?? row.quantity ?? 0;
    // A row with a rate that equals a single previous row is a second identical load.
    const minRowCount = row.rateCents === null ? 1 : 2;
    // A spreadsheet sums unrounded values, so the tolerance is half a cent per row.
    const matchesSum = ({ rowCount, sum }: typeof grandTotal) =>
      rowCount >= minRowCount && Math.abs(value - sum) <= rowCount / 2;
    if (row.ticketNo === '' && (matchesSum(grandTotal) || matchesSum(subtotal))) {
      subtotal = { rowCount: 0, sum: 0 };
      return true;
    }
    for (const total of [grandTotal, subtotal]) {
      total.rowCount++;
      total.sum += value;
    }
    return false;
  };
}

function isRemarkOrLabelledTotal(cells: Cells, wholeRow: string[]): boolean {
  const isTicketCellTotal = /\b(sub)?totals?\b/i.test(cells.ticketNo);
  if (normalizeTicketNo(cells.ticketNo)) {
    // "Week 2" and "Total week 2" also parse as abbreviated ticket numbers.
    const isAbbreviated = !/\d{6}/.test(cells.ticketNo);
    return isAbbreviated && (isTicketCellTotal || wholeRow.filter(Boolean).length === 1);
  }
  const isRemark = !/\d/.test(cells.quantity + cells.amount);
  return (
    isRemark || isTicketCellTotal || wholeRow.some((cell) => TOTAL_LABEL.test(cell.slice(0, 200)))
  );
}

export function readInvoiceFile(
  bytes: Uint8Array,
  choices: ImportChoices = {},
): Promise<TablePreview<InvoiceRow>> {
  let marks: DecimalMark[] = [];
  let isTotal = createTotalDetector();
  const format: TableFormat<Key, InvoiceRow> = {
    columns: COLUMNS,
    maxRows: MAX_INVOICE_ROWS,
    survey(rows) {
      isTotal = createTotalDetector();
      marks = detectDecimalMarks(
        rows.flatMap(({ quantity, rate, amount }) => [quantity, rate, amount]),
      );
      // XLSX stores numbers with a decimal point, whatever their display format.
      if (marks.length === 0 && isZip(bytes)) marks = ['.'];
    },
    shouldSkipRow: isRemarkOrLabelledTotal,
    readRow(cells, fail) {
      const row = parseRow(cells, marks, fail);
      if (isTotal(row)) return null;
      if (row.amountCents === null && (row.quantity ?? -1) < 0) fail('Amount is empty.');
      const values = [row.quantity, row.rateCents, row.amountCents];
      if (values.some((value) => Math.abs(value ?? 0) > MAX_VALUE)) {
        fail('A figure is over 10,000,000, which is too large for one row.');
      }
      return row;
    },
  };
  return readTable(bytes, format, choices.columns);
}
