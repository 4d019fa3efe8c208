import { formatDecimal } from '@debris/core/input/decimal';
import type { Ticket, TicketStatus } from '@debris/core/tickets/ticket';
import type { Kind } from '@debris/core/tickets/work';

export interface TicketFilter {
  siteId: string | null;
  debrisTypeId: string | null;
  kind: Kind | null;
}

export const NO_FILTER: TicketFilter = { siteId: null, debrisTypeId: null, kind: null };

const GROUP_TITLES: [TicketStatus, string][] = [
  ['open', 'Open'],
  ['closed', 'Closed'],
  ['void', 'Void'],
];

export type Period = { from: number; to: number };
export const isWithin = ({ from, to }: Period, at: number): boolean => from <= at && at < to;

/** Each group's heading, then its tickets. An open ticket is listed whatever its date. */
export function groupTickets(
  tickets: readonly Ticket[],
  period: Period | null,
  { siteId, debrisTypeId, kind }: TicketFilter,
): (string | Ticket)[] {
  const groups: Record<TicketStatus, Ticket[]> = { open: [], closed: [], void: [] };
  for (const ticket of tickets) {
    const isMatch =
      (!period || ticket.status === 'open' || isWithin(period, ticket.at)) &&
      (!siteId || ticket.loadSiteId === siteId || ticket.disposalSiteId === siteId) &&
      (!debrisTypeId || ticket.debrisTypeId === debrisTypeId) &&
      (!kind || ticket.kind === kind);
    if (isMatch) groups[ticket.status].push(ticket);
  }

  let rows: (string | Ticket)[] = [];
  for (const [status, title] of GROUP_TITLES) {
    const group = groups[status];
    if (group.length > 0) rows = rows.concat(`${title} · ${formatDecimal(group.length, 0)}`, group);
  }
  return rows;
}

/**
 * Whether a partial cache may lack tickets of the period. An old ticket comes back whenever it is
 * reviewed, so the oldest one held says little; the newer half of the cache has no gaps.
 */
export function mayBePartial(newestFirst: readonly Ticket[], period: Period | null): boolean {
  const middle = newestFirst[Math.floor(newestFirst.length / 2)];
  return !period || !middle || period.from <= middle.at;
}
