import type { Ticket } from '../tickets/ticket';
import type { NumberedRow } from './invoice';
import { sizeOf, type Priceable, type Priced } from './price';

/** What a check can say of a row, in the order in which results are listed. */
export const VERDICTS = {
  match: { label: 'Matches', meaning: 'These agree with the tickets and are approved as billed.' },
  flagged: {
    label: 'Matches, flagged',
    meaning: 'These are approved as billed. At the check, their flags had not been reviewed.',
  },
  differs: {
    label: 'Differs',
    meaning: 'Each is approved at the lower of what was billed and what the ticket supports.',
  },
  noRate: { label: 'No rate', meaning: 'These tickets are good, but cannot be priced yet.' },
  held: { label: 'Held', meaning: 'These count once they are accepted in Review.' },
  open: { label: 'Still open', meaning: 'No close has arrived for these tickets.' },
  earlier: { label: 'On an earlier invoice', meaning: 'A ticket is approved only once.' },
  repeat: { label: 'Repeated', meaning: 'Only the first row for a ticket counts.' },
  void: { label: 'Void', meaning: 'A void ticket is never paid.' },
  otherContractor: {
    label: 'Another contractor’s',
    meaning: 'These belong on the other contractor’s invoice.',
  },
  unknown: {
    label: 'Unknown',
    meaning: 'The number may be mistyped, or a phone may not have sent the ticket yet.',
  },
  credit: { label: 'Credit', meaning: 'A credit lowers the amount to approve.' },
} as const;
export type Verdict = keyof typeof VERDICTS;
export const ALL_VERDICTS = Object.keys(VERDICTS) as Verdict[];

export const NOT_BILLED = 'Not billed';
export const CHANGED_AFTER_APPROVAL = 'Changed after approval';

/** As much of a ticket as a check needs. */
export type BilledTicket = Priceable &
  Pick<Ticket, 'id' | 'ticketNo' | 'at' | 'findings' | 'voidReason' | 'distanceCorrected'> & {
    truckNumber: string | null;
  };

/** What a ticket's price rests on, kept with an approval to tell later what changed. */
export type Basis = Omit<Priced, 'is'> &
  Pick<Ticket, 'debrisTypeId' | 'contractor' | 'distance'> & { sizeIn: number | null };

export function basisOf(ticket: BilledTicket, price: Priced): Basis {
  const { rateCents, per, quantity, amountCents, band } = price;
  const { debrisTypeId, contractor, distance } = ticket;
  const work = { debrisTypeId, contractor, distance, sizeIn: sizeOf(ticket) };
  return { rateCents, per, quantity, amountCents, band, ...work };
}

/** One row of an invoice, checked. */
export interface Line extends NumberedRow {
  verdict: Verdict;
  /** How it differs, or why it is not approved. */
  notes: string[];
  ticketId: string | null;
  /** Only where the ticket can be paid on this row. */
  basis: Basis | null;
  approvedCents: number;
}

/** Whether approving the row uses up its ticket. One that was billed at nothing can be billed again. */
export const paysTicket = ({ basis, approvedCents }: Line): boolean =>
  basis !== null && (approvedCents > 0 || basis.amountCents === 0);
