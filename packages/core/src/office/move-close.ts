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

/** Returns the measure and site of `close`, as corrected if it is the close that counts on `source`. */
function getCorrectedValues(close: Closed, source: Ticket): Pick<Closed, 'measure' | 'siteId'> {
  const { measure, disposalSiteId } = source;
  return source.closeId === close.id && measure && measure.by !== 'unit' && disposalSiteId
    ? { measure, siteId: disposalSiteId }
    : close;
}

/**
 * Returns two facts that must be saved together: `onto` closes the target, and `off` removes `close`
 * from `source`. `close.paper` is not copied, because it describes `source`.
 */
export function moveClose(close: Closed, source: Ticket, toTicketId: string, reason: string) {
  const { measure, siteId } = getCorrectedValues(close, source);
  const { truckId, via, position, outOfBoundary, photoId, receiptPhotoId, debrisTypeId } = close;
  const values = { siteId, truckId, via, measure, position, outOfBoundary, debrisTypeId };
  const entered = { at: happenedAt(close), monitorId: monitorOf(close), reason };
  return {
    onto: { type: 'closed', ticketId: toTicketId, ...values, photoId, receiptPhotoId, entered },
    off: { type: 'closeMoved', ticketId: source.id, closeId: close.id, toTicketId, reason },
  } satisfies Record<string, FactBody>;
}
