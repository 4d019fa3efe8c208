import { getNameKey } from '../trucks/summary';
import type { InvoiceRow } from './invoice';
import type { BilledTicket } from './line';
import { formatMoney } from './money';
import type { Priced } from './price';
import { milesText, quantityPer } from './rate-words';

/** A spreadsheet drops the zeros from truck 007. */
const truckKey = (name: string) => getNameKey(name).replace(/^(TRUCK)?0*/, '');

function whyThisRate(row: InvoiceRow, ticket: BilledTicket, { band }: Priced): string {
  if (ticket.distance === null || !band.endsWith('miles'))
    return /\d/.test(band) ? ` (${band.toLowerCase()})` : '';
  const measured = ticket.distanceCorrected ? 'as corrected' : 'in a straight line';
  const billed = row.distance === null ? '' : `, billed as ${milesText(row.distance)}`;
  return ` for ${milesText(ticket.distance)} ${measured}${billed}`;
}

/** Each way in which a row disagrees with its ticket. Miles count only through the rate. */
export function differencesOf(
  row: InvoiceRow & { amountCents: number },
  ticket: BilledTicket,
  price: Priced,
): string[] {
  const notes: string[] = [];
  // A stump that is paid by the piece may be listed as one, or by its yards.
  if (
    row.quantity !== null &&
    row.quantity !== price.quantity &&
    row.quantity !== ticket.quantity
  ) {
    notes.push(
      `Quantity: billed ${row.quantity / 100}, ticket ${quantityPer(price.quantity, price.per)}.`,
    );
  }
  if (row.rateCents !== null && row.rateCents !== price.rateCents) {
    const [billed, agreed] = [row.rateCents, price.rateCents].map(formatMoney);
    notes.push(`Rate: billed ${billed}, contract ${agreed}${whyThisRate(row, ticket, price)}.`);
  }
  if (row.amountCents !== price.amountCents) {
    const gap = row.amountCents - price.amountCents;
    notes.push(
      `Amount: ${formatMoney(Math.abs(gap))} ${gap > 0 ? 'over' : 'under'} the ticket’s ${formatMoney(price.amountCents)}.`,
    );
  }
  if (row.truck && ticket.truckNumber && truckKey(row.truck) !== truckKey(ticket.truckNumber)) {
    notes.push(`Truck: billed ${row.truck}, ticket ${ticket.truckNumber}.`);
  }
  return notes;
}
