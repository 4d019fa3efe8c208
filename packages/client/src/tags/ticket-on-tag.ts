import type { Ticket } from '@debris/core/tickets/ticket';
import { recordIdOfTicket } from '@debris/core/tickets/ticket-id';
import { MINUTE } from '@debris/core/time';
import { TagRefusal } from './tag-faults';

/** For this long after a close the truck is taken to be at the tower still, and so empty. */
const STILL_AT_TOWER = 10 * MINUTE;

interface Named {
  id: string;
  /** Null if this phone has never heard of it. */
  ticket: Ticket | null;
}

/**
 * The id that a tag should hold once it is brought up to date for `ticket`. Writing from an old
 * ticket's page must not wipe out the trip that the truck is on now.
 */
export function ticketOnTag(ticket: Ticket, named: Named | null, now: number): string | null {
  const own = ticket.status === 'open' ? ticket.id : null;
  if (!named || recordIdOfTicket(named.id) === recordIdOfTicket(ticket.id)) return own;
  const other = named.ticket;
  if (named.id === ticket.backEmptyAfter || (other && other.status !== 'open')) return own;

  if (ticket.status === 'open') {
    const movedOn = other ? other.at > ticket.at : ticket.tagged;
    if (movedOn) throw new TagRefusal('laterTicket');
    return own;
  }
  const dumpedAt = ticket.closeAt ?? -Infinity;
  const stale = other ? other.at <= dumpedAt : now - dumpedAt < STILL_AT_TOWER;
  return stale ? null : named.id;
}
