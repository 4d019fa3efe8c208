import type { Setup } from '../setup/rows';
import { describeHold } from './check-rows';
import { billsFor, type InvoiceHead } from './invoice';
import { basisOf, type Basis, type BilledTicket } from './line';
import type { PriceOf } from './price';
import { milesText, quantityPer, rateText } from './rate-words';

export interface Change {
  notes: string[];
  /** What the ticket supports on that invoice now. Null where it has lost its rate. */
  nowCents: number | null;
}

interface Terms {
  invoice: Pick<InvoiceHead, 'contractor'>;
  priceOf: PriceOf;
  debrisTypes: Setup['debrisTypes'];
}

function inWords(basis: Basis, { debrisTypes }: Terms): Record<string, string | null | undefined> {
  return {
    Quantity: quantityPer(basis.quantity, basis.per),
    'Debris type': debrisTypes.get(basis.debrisTypeId ?? '')?.label,
    Distance: basis.distance === null ? null : milesText(basis.distance),
    Size: basis.sizeIn === null ? null : `${basis.sizeIn} in`,
    Contractor: basis.contractor,
    Rate: rateText(basis.rateCents, basis.per),
  };
}

/** How a ticket differs from what was approved, or null if nothing behind its price does. */
export function getChangeSinceApproval(
  approved: Basis,
  ticket: BilledTicket,
  terms: Terms,
): Change | null {
  const lost = (note: string) => ({ notes: [note], nowCents: 0 });
  if (ticket.status === 'void') return lost(`Voided: ${ticket.voidReason}`);
  if (ticket.status === 'open') return lost('Open again: its close was moved to another ticket.');
  const price = terms.priceOf(ticket);
  if (price.is === 'notPayable') return lost(`Held: ${describeHold(ticket)}`);
  if (!billsFor(terms.invoice, ticket.contractor))
    return lost(`The ticket now names ${ticket.contractor}.`);
  if (price.is === 'noRate') return { notes: [price.why], nowCents: null };

  const before = inWords(approved, terms);
  const notes = Object.entries(inWords(basisOf(ticket, price), terms))
    .filter(([label, now]) => now !== before[label])
    .map(([label, now]) => `${label}: ${now ?? 'none'}, was ${before[label] ?? 'none'}.`);
  return notes.length > 0 ? { notes, nowCents: price.amountCents } : null;
}
