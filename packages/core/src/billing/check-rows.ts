import { codeOf, holds, type Finding } from '../findings/finding';
import { FINDINGS } from '../findings/table';
import { differencesOf } from './differences';
import { billsFor, type InvoiceHead, type NumberedRow } from './invoice';
import { ALL_VERDICTS, basisOf, type BilledTicket, type Line, type Verdict } from './line';
import { amountOf, formatMoney } from './money';
import type { PriceOf } from './price';

/** A ticket that has a row's number. A copied phone can give two tickets one number. */
export interface Candidate extends BilledTicket {
  /** What an approved invoice pays for it, less any credits since. */
  paid: { invoiceNo: string; cents: number } | null;
}

interface Terms {
  invoice: Pick<InvoiceHead, 'contractor'>;
  priceOf: PriceOf;
  /** For each number that has a credit on this invoice, the sum of all its rows. */
  netOfCredits: ReadonlyMap<string, number>;
  /** For the same numbers, the sum of their rows on approved invoices, whether paid or not. */
  previouslyBilled: ReadonlyMap<string, number>;
}

function createUnpaidLine(
  row: NumberedRow,
  ticket: Candidate | undefined,
  verdict: Verdict,
  note: string,
): Line {
  return {
    ...row,
    verdict,
    notes: [note],
    ticketId: ticket?.id ?? null,
    basis: null,
    approvedCents: 0,
  };
}

const listFindingTitles = (findings: Finding[]): string[] => [
  ...new Set(findings.map((finding) => FINDINGS[codeOf(finding)].title)),
];

export function describeHold({ findings }: BilledTicket): string {
  return `${listFindingTitles(findings.filter(holds)).join('. ') || 'Its quantity is not known'}.`;
}

/** `netCents` is the sum of the ticket's rows, and is set only if one of them is a credit. */
function checkCharge(row: NumberedRow, ticket: Candidate, terms: Terms, netCents?: number): Line {
  const rejectRow = (verdict: Verdict, note: string) =>
    createUnpaidLine(row, ticket, verdict, note);
  if (ticket.paid) {
    const { cents, invoiceNo } = ticket.paid;
    return rejectRow('earlier', `${formatMoney(cents)} was approved on invoice ${invoiceNo}.`);
  }
  if (ticket.status === 'void') return rejectRow('void', ticket.voidReason ?? 'Voided.');
  if (ticket.contractor !== null && !billsFor(terms.invoice, ticket.contractor)) {
    return rejectRow('otherContractor', `The ticket names ${ticket.contractor}.`);
  }
  if (ticket.status === 'open') return rejectRow('open', 'The load has not been closed.');
  const price = terms.priceOf(ticket);
  if (price.is === 'notPayable') return rejectRow('held', describeHold(ticket));
  if (price.is === 'noRate') return rejectRow('noRate', price.why);

  // A row with only a quantity is billed at the contract rate.
  const amountCents = row.amountCents ?? amountOf(row.quantity ?? 0, price.rateCents);
  const billedRow = { ...row, amountCents };
  const differences = differencesOf(billedRow, ticket, price);
  const requestedCents = Math.max(0, netCents ?? amountCents);
  if (requestedCents !== amountCents) {
    differences.push(`With its credit, the ticket is billed at ${formatMoney(requestedCents)}.`);
  }
  const flags = listFindingTitles(ticket.findings).map((title) => `Flagged: ${title}.`);
  const matchVerdict = flags.length > 0 ? 'flagged' : 'match';
  return {
    ...billedRow,
    verdict: differences.length > 0 ? 'differs' : matchVerdict,
    notes: [...differences, ...flags],
    ticketId: ticket.id,
    basis: basisOf(ticket, price),
    approvedCents: Math.min(requestedCents, price.amountCents),
  };
}

/**
 * Returns the part of `creditCents` (negative) to deduct from `paidCents`. A credit first cancels
 * what was billed but never approved, provided that the ticket still supports its payment.
 */
function getDeduction(ticket: Candidate, paidCents: number, creditCents: number, terms: Terms) {
  const price = terms.priceOf(ticket);
  const supportedCents = price.is === 'priced' ? price.amountCents : 0;
  const stillBilledCents = (terms.previouslyBilled.get(ticket.ticketNo) ?? 0) + creditCents;
  const owedCents = Math.max(0, Math.min(paidCents, supportedCents, stillBilledCents));
  return Math.max(creditCents, owedCents - paidCents);
}

/** Gives the function that checks an invoice's rows, each once and in the file's order. */
export function createRowChecker(terms: Terms) {
  const billedOnRow = new Map<string, number>();
  const credited = new Set<string>();
  const netLeft = new Map(terms.netOfCredits);

  function checkCredit(row: NumberedRow, cents: number, tickets: readonly Candidate[]): Line {
    const ticket = tickets.find(({ paid }) => paid) ?? tickets[0];
    const createCreditLine = (approvedCents: number, note: string) => ({
      ...createUnpaidLine(row, ticket, 'credit', note),
      approvedCents,
    });
    if (!row.ticketNo) return createCreditLine(cents, 'Taken off in full.');
    const netCents = terms.netOfCredits.get(row.ticketNo) ?? cents;
    if (netCents >= 0 || credited.has(row.ticketNo)) {
      return createCreditLine(0, 'Counted on the ticket’s other row.');
    }
    credited.add(row.ticketNo);
    const reversesEarlierCharge = (terms.previouslyBilled.get(row.ticketNo) ?? 0) + netCents >= 0;
    if (!ticket && !reversesEarlierCharge) return createCreditLine(netCents, 'Taken off in full.');
    if (!ticket?.paid?.cents)
      return createCreditLine(0, 'Nothing stands approved for this ticket.');

    const { cents: paidCents, invoiceNo } = ticket.paid;
    const deduction = getDeduction(ticket, paidCents, netCents, terms);
    const line = createCreditLine(
      deduction,
      `Against ${formatMoney(paidCents)} on invoice ${invoiceNo}.`,
    );
    if (deduction > netCents) {
      line.notes.push(`${formatMoney(deduction - netCents)} of it was never approved.`);
    }
    return line;
  }

  return (row: NumberedRow, tickets: readonly Candidate[]): Line => {
    if (row.amountCents !== null && row.amountCents < 0)
      return checkCredit(row, row.amountCents, tickets);
    const [first] = tickets;
    if (!first) {
      const note = row.ticketNo ? 'No ticket has this number.' : 'The row names no ticket.';
      return createUnpaidLine(row, first, 'unknown', note);
    }
    const net = netLeft.get(row.ticketNo);
    const [best] = tickets
      .filter(({ id }) => !billedOnRow.has(id))
      .map((ticket) => checkCharge(row, ticket, terms, net))
      .sort((a, b) => ALL_VERDICTS.indexOf(a.verdict) - ALL_VERDICTS.indexOf(b.verdict));
    if (!best?.ticketId) {
      return createUnpaidLine(
        row,
        first,
        'repeat',
        `Already billed on row ${billedOnRow.get(first.id)}.`,
      );
    }
    billedOnRow.set(best.ticketId, row.row);
    if (net !== undefined) netLeft.set(row.ticketNo, net - best.approvedCents);
    return best;
  };
}
