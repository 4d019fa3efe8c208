import { CHANGED_AFTER_APPROVAL, NOT_BILLED, VERDICTS, type Line } from '@debris/core/billing/line';
import { formatDifference } from '@debris/core/billing/money';
import { NO_RATE, type Priced } from '@debris/core/billing/price';
import { serializeCsv } from '../csv';
import type { Db } from '../database/database';
import { changedTickets, type ChangedTicket } from './changes';
import type { Invoice } from './invoices';
import { linesOf } from './lines';
import { streamUnbilledTickets, type UnbilledTicket } from './unbilled';

const HEADINGS = {
  row: 'Invoice row',
  ticketNo: 'Ticket number',
  result: 'Result',
  notes: 'Explanation',
  truck: 'Truck',
  quantity: 'Billed quantity',
  rateCents: 'Billed rate',
  amountCents: 'Billed amount',
  ticketQuantity: 'Ticket quantity',
  per: 'Unit',
  ticketRate: 'Contract rate',
  ticketAmount: 'Ticket amount',
  approvedCents: 'Amount to approve',
};

/** A number counts hundredths. */
type Entry = { [Key in keyof typeof HEADINGS]?: string | number | null };

/**
 * A leading minus must not be escaped as a formula. Only negative values override that option,
 * because csv-stringify revalidates all options for each cell that has an override.
 */
function formatHundredths(hundredths: number) {
  const value = (hundredths / 100).toFixed(2);
  return hundredths < 0 ? { value, escape_formulas: false } : value;
}

const serializeEntries = (entries: Entry[]) =>
  serializeCsv(entries, {
    columns: Object.keys(HEADINGS),

    cast: { number: formatHundredths },
  });

const priced = (price: Omit<Priced, 'is'> | null): Entry =>
  price
    ? {
        ticketQuantity: price.quantity,
        per: price.per,
        ticketRate: price.rateCents,
        ticketAmount: price.amountCents,
      }
    : {};

const ofLine = (line: Line): Entry => ({
  ...line,
  ticketAmount: line.verdict === 'noRate' ? NO_RATE : null,
  ...priced(line.basis),
  row: String(line.row),
  result: VERDICTS[line.verdict].label,
  notes: line.notes.join(' '),
});

const ofChanged = ({ row, ticketNo, notes, nowCents, differenceCents }: ChangedTicket): Entry => ({
  row: String(row),
  ticketNo,
  result: CHANGED_AFTER_APPROVAL,
  notes: notes.join(' ') + (differenceCents ? ` (${formatDifference(differenceCents)})` : ''),
  ticketAmount: nowCents ?? NO_RATE,
});

const ofUnbilled = ({ ticketNo, truckNumber, quantity, price }: UnbilledTicket): Entry => ({
  ticketNo,
  result: NOT_BILLED,
  truck: truckNumber,
  ticketQuantity: quantity,
  ticketAmount: NO_RATE,
  ...priced(price),
});

/** The answer to the hauler: each row, the total, then the tickets that are no part of it. */
export async function* streamResultCsv(db: Db, invoice: Invoice): AsyncIterable<string> {
  yield `\ufeff${serializeEntries([{ ...HEADINGS, ...(invoice.approval && { approvedCents: 'Approved amount' }) }])}`;
  const total = { result: 'Total', amountCents: 0, approvedCents: 0 };
  for await (const lines of linesOf(db, invoice)) {
    for (const line of lines) {
      total.amountCents += line.amountCents ?? 0;
      total.approvedCents += line.approvedCents;
    }
    yield serializeEntries(lines.map(ofLine));
  }
  yield serializeEntries([total]);
  for await (const tickets of changedTickets(db, invoice))
    yield serializeEntries(tickets.map(ofChanged));
  for await (const tickets of streamUnbilledTickets(db, invoice))
    yield serializeEntries(tickets.map(ofUnbilled));
}
