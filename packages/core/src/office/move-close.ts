import type { FactBody } from '../facts/fact';
import { happenedAt } from '../facts/history';
import { codeOf } from '../findings/finding';
import { FINDINGS } from '../findings/table';
import { monitorOf, type Closed } from '../tickets/halves';
import type { Ticket } from '../tickets/ticket';
import { getHalfFindings } from '../tickets/ticket-checks';

/** Returns the error message if a close cannot be moved from `source` to `target`, else null. */
export function getMoveError(source: Ticket, target: Ticket): string | null {
  if (target.id === source.id) return 'The close is on that ticket already';
  if (target.status === 'void') return 'That ticket is void';
  return target.truckId === null ? 'That ticket is for unit work, which has no close' : null;
}

/** Returns the warnings that an admin must confirm before moving `close` to `target`. */
export function getMoveWarnings(close: Closed, target: Ticket): string[] {
  const warnings: string[] = [];
  if (target.truckId !== close.truckId) {
    warnings.push('That ticket is for another truck, so it will be held.');
  }
  if (target.status === 'closed') {
    warnings.push('That ticket is closed already, so it will have two closes.');
  }
  // The moved close is a new fact by the admin, and does not inherit the findings of `close`.
  for (const finding of getHalfFindings(close)) {
    warnings.push(`Moving the close also accepts “${FINDINGS[codeOf(finding)].title}”.`);
  }
  return warnings;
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
