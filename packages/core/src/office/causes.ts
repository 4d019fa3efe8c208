import type { FactBody } from '../facts/fact';
import { codeOf, holds, subjectOf, type Finding } from '../findings/finding';
import { memberName, siteName } from '../setup/row-names';
import type { Setup } from '../setup/rows';
import { findingsAt, isPayable, type Ticket } from '../tickets/ticket';
import { deviceCodeOf } from '../tickets/ticket-id';
import { HAULED_RULES, type Kind } from '../tickets/work';
import type { Certification, Truck } from '../trucks/truck';

/** Tickets that wait for one reason. A code without a subject stands for all of its findings. */
export interface Cause {
  cause: Finding;
  tickets: number;
  /** Counting stopped at `tickets`. */
  more: boolean;
}

export const under = (cause: Finding, findings: readonly Finding[]) =>
  findings.filter((finding) => finding === cause || codeOf(finding) === cause);

export const certificationsUnder = (cause: Finding, trucks: readonly Truck[]): Certification[] =>
  trucks.flatMap((truck) =>
    truck.certifications.filter((c) => under(cause, c.findings).length > 0),
  );

/** A certification waits for review even before its truck has hauled anything. */
export function withCertifications(causes: readonly Cause[], trucks: readonly Truck[]) {
  const all = new Map(causes.map((each) => [each.cause, { ...each, certifications: 0 }]));
  for (const cause of trucks.flatMap((t) => t.certifications).flatMap((c) => c.findings)) {
    const known = all.get(cause) ?? { cause, tickets: 0, more: false, certifications: 0 };
    all.set(cause, { ...known, certifications: known.certifications + 1 });
  }
  return [...all.values()];
}
export type Waiting = ReturnType<typeof withCertifications>[number];

/**
 * Returns the error message if `cause` cannot be accepted on `tickets`, else null. A close without
 * load details derives as a load, so accepting a haul-out's would count its debris twice.
 */
export function getAcceptError(
  cause: Finding,
  tickets: readonly Ticket[],
  setup: Pick<Setup, 'project' | 'sites'>,
): string | null {
  if (cause !== 'missingLoad' || !setup.project.work.includes('haulOut')) return null;
  const ambiguousTicket = tickets.find(({ loadAt, disposalSiteId }) => {
    const site = setup.sites.get(disposalSiteId ?? '');
    return loadAt === null && site && HAULED_RULES.haulOut.endsAt(site);
  });
  return ambiguousTicket
    ? `${ambiguousTicket.ticketNo} may be a haul-out, which would count the debris twice. Enter its load from paper instead.`
    : null;
}

/** Accepts this cause alone. Whatever else is wrong with a ticket goes on waiting. */
export function acceptOnTickets(
  cause: Finding,
  tickets: readonly Ticket[],
  { note, now }: { note: string; now: number },
): FactBody<'reviewed'>[] {
  return tickets.flatMap((ticket) => {
    const accepted = under(cause, findingsAt(ticket, now));
    return accepted.length > 0 ? { type: 'reviewed', ticketId: ticket.id, accepted, note } : [];
  });
}

export const acceptOnCertifications = (
  cause: Finding,
  trucks: readonly Truck[],
  note: string,
): FactBody<'certificationReviewed'>[] =>
  certificationsUnder(cause, trucks).map(({ truckId, certificationId, findings }) => ({
    type: 'certificationReviewed',
    truckId,
    certificationId,
    accepted: under(cause, findings),
    note,
  }));

/** Sums, by kind, the quantity of the held `tickets` that become payable if `cause` is accepted. */
export function sumReleasedQuantities(cause: Finding, tickets: readonly Ticket[]) {
  const totals = new Map<Kind, number>();
  for (const ticket of tickets.filter(({ held }) => held)) {
    const accepted = under(cause, ticket.findings);
    const held = ticket.findings.some((finding) => holds(finding) && !accepted.includes(finding));
    if (isPayable({ ...ticket, held })) {
      totals.set(ticket.kind, (totals.get(ticket.kind) ?? 0) + (ticket.quantity ?? 0));
    }
  }
  return [...totals].map(([kind, quantity]) => ({ kind, quantity }));
}

const concerns = (truck: Truck, id: string) =>
  truck.id === id ||
  truck.certifications.some(({ certificationId }) => certificationId === id) ||
  truck.revocations.some((revocation) => revocation.id === id);

/** Who or what a cause is about, if that has a name. */
export function subjectName(cause: Finding, setup: Setup, trucks: readonly Truck[]): string | null {
  const subject = subjectOf(cause);
  if (!subject) return null;
  switch (codeOf(cause)) {
    case 'noFix':
      return subject === 'opened' ? 'At loading' : 'At the tower';
    case 'clockWrong':
    case 'handedIn':
    case 'mockLocation':
    case 'roughPosition':
    case 'unknownDevice':
      return `Phone ${deviceCodeOf(subject)}`;
    default: {
      if (setup.members.has(subject)) return memberName(setup, subject);
      if (setup.sites.has(subject)) return siteName(setup, subject);
      const truck = trucks.find((each) => concerns(each, subject))?.current;
      return truck ? `Truck ${truck.truckNumber}, ${truck.contractor}` : null;
    }
  }
}
