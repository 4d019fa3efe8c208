import type { FactBody } from '../facts/fact';
import { happenedAt } from '../facts/history';
import { monitorOf, type Closed } from '../tickets/halves';
import type { Ticket } from '../tickets/ticket';

/** Why this ticket cannot take a close that now stands on `from`, if it cannot. */
export function whyNotMoveTo(target: Ticket, from: Ticket): string | null {
  if (target.id === from.id) return 'The close is on that ticket already';
  if (target.status === 'void') return 'That ticket is void';
  return target.truckId === null ? 'That ticket is for unit work, which has no close' : null;
}

/**
 * Two facts, to be saved together: one enters the close on the right ticket, and one takes it off
 * the wrong one. What the tower read from paper stays behind, since it describes the wrong ticket.
 */
export function moveClose(close: Closed, from: Ticket, toTicketId: string, reason: string) {
  const { siteId, truckId, via, measure, position, outOfBoundary } = close;
  const { photoId, receiptPhotoId, debrisTypeId } = close;
  const seen = { siteId, truckId, via, measure, position, outOfBoundary, debrisTypeId };
  const entered = { at: happenedAt(close), monitorId: monitorOf(close), reason };
  return {
    onto: { type: 'closed', ticketId: toTicketId, ...seen, photoId, receiptPhotoId, entered },
    off: { type: 'closeMoved', ticketId: from.id, closeId: close.id, toTicketId, reason },
  } satisfies Record<string, FactBody>;
}
