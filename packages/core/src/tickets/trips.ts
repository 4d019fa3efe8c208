import { CLOCK_TOLERANCE, compareText } from '../facts/history';
import { codeOf, standingOf, type Finding } from '../findings/finding';
import type { Ticket } from './ticket';

/** Where a ticket stands among its truck's trips. One with no load yet stands at its close. */
export const tripTime = (ticket: Pick<Ticket, 'loadAt' | 'at'>): number =>
  ticket.loadAt ?? ticket.at;

export const byTrip = (a: Ticket, b: Ticket): number =>
  tripTime(a) - tripTime(b) || compareText(a.id, b.id);

function dumpedBefore(earlier: Ticket, loadAt: number): boolean {
  if (earlier.closeAt === null) return false;
  // Two loads written moments apart cannot both be real, so they get little benefit of the doubt.
  const doubt =
    earlier.loadAt === null
      ? CLOCK_TOLERANCE
      : Math.min(CLOCK_TOLERANCE, (loadAt - earlier.loadAt) / 4);
  return earlier.closeAt <= loadAt + doubt;
}

const isTripFinding = (finding: Finding) => ['overlap', 'backEmpty'].includes(codeOf(finding));

/**
 * Sets the findings that one truck's trips reveal about each other, and returns them in trip order.
 * A ticket's result depends only on the last closed trip before it and on the ticket that it passed
 * over, so a caller may give a run of trips rather than all. Unchanged tickets keep their identity.
 */
export function checkTrips(tickets: readonly Ticket[]): Ticket[] {
  let lastClosed: Ticket | undefined;
  return [...tickets].sort(byTrip).map((ticket) => {
    if (ticket.status === 'void' || ticket.truckId === null) return ticket;
    const found: Finding[] = [];
    const { loadAt, backEmptyAfter } = ticket;
    if (loadAt !== null && lastClosed && !dumpedBefore(lastClosed, loadAt)) {
      found.push(`overlap:${lastClosed.id}`);
    }
    if (loadAt !== null && backEmptyAfter) {
      const passed = tickets.find(({ id }) => id === backEmptyAfter);
      const ended = passed && (passed.status === 'void' || dumpedBefore(passed, loadAt));
      if (!ended) found.push(`backEmpty:${backEmptyAfter}`);
    }
    if (ticket.status === 'closed') lastClosed = ticket;

    if (found.length === 0 && ticket.findings.length === 0) return ticket;
    const own = ticket.findings.filter((finding) => !isTripFinding(finding));
    const standing = standingOf([...own, ...found], [ticket]);
    return String(standing.findings) === String(ticket.findings)
      ? ticket
      : { ...ticket, ...standing };
  });
}
