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
import { marksIn, readFigure, type DecimalMark } from './figures';

type Key = keyof typeof COLUMNS;
type Cells = Record<Key, string>;

/** In hundredths: $10,000,000 on one row. */
const LARGEST = 1e9;
const words = text(200);

const TOTAL_LABEL =
  /^(.* )?(sub-?)?totals?( due| amount| billed| invoice| for .*)? ?(:.*)?$|^(amount|balance) due:?$/i;

const isBlank = (cell: string) => saysNothing(cell.replace(/^\$ ?/, ''));

/** One spelling for each number. The project's code stays off where the hauler left it off. */
function ticketNoIn(cell: string): string | null {
  const read = parseTicketNo(cell);
  return read && formatTicketNo(read.shortCode ?? '', read).replace(/^-/, '');
}

function rowOf(cells: Cells, marks: DecimalMark[], fail: Fail): InvoiceRow {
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
    ticketNo: ticketNoIn(cells.ticketNo) ?? written('ticketNo'),
    truck: written('truck'),
    quantity,
    distance: typeof distance === 'number' ? distance : null,
    rateCents,
    amountCents:
      figure('amount') ??
      (quantity === null || rateCents === null ? null : amountOf(quantity, rateCents)),
  };
}

/** Knows a total that has no label, because it adds up the rows above or those since the last. */
function runningTotals() {
  const all = { rows: 0, sum: 0 };
  let part = { rows: 0, sum: 0 };
  return (row: InvoiceRow): boolean => {
    const figure = row.amountCents ?? row.quantity ?? 0;
    // A spreadsheet adds its rows before rounding them, which is up to half a cent each.
    const adds = ({ rows, sum }: typeof all) => rows > 0 && Math.abs(figure - sum) <= rows / 2;
    if (row.ticketNo === '' && (adds(all) || adds(part))) {
      part = { rows: 0, sum: 0 };
      return true;
    }
    for (const total of [all, part]) {
      total.rows++;
      total.sum += figure;
    }
    return false;
  };
}

export function readInvoiceFile(
  bytes: Uint8Array,
  choices: ImportChoices = {},
): Promise<TablePreview<InvoiceRow>> {
  let marks: DecimalMark[] = [];
  let isTotal = runningTotals();
  const format: TableFormat<Key, InvoiceRow> = {
    columns: COLUMNS,
    maxRows: MAX_INVOICE_ROWS,
    survey(rows) {
      isTotal = runningTotals();
      marks = marksIn(rows.flatMap(({ quantity, rate, amount }) => [quantity, rate, amount]));
      // A workbook's numbers arrive with a point, however it shows them.
      if (marks.length === 0 && isZip(bytes)) marks = ['.'];
    },
    readRow(cells, fail, _headings, wholeRow) {
      if (!ticketNoIn(cells.ticketNo)) {
        const isRemark = !/\d/.test(cells.quantity + cells.amount);
        const isLabelled =
          /\btotals?\b/i.test(cells.ticketNo) ||
          wholeRow.some((cell) => TOTAL_LABEL.test(cell.slice(0, 200)));
        if (isRemark || isLabelled) return null;
      }
      const row = rowOf(cells, marks, fail);
      if (isTotal(row)) return null;
      if (row.amountCents === null && (row.quantity ?? -1) < 0) fail('Amount is empty.');
      if (
        [row.quantity, row.rateCents, row.amountCents].some((it) => Math.abs(it ?? 0) > LARGEST)
      ) {
        fail('A figure is over 10,000,000, which is too large for one row.');
      }
      return row;
    },
  };
  return readTable(bytes, format, choices.columns);
}
