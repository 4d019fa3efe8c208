import { CLOCK_TOLERANCE } from '../facts/history';
import { serialOf } from '../tickets/ticket-id';
import { tripTime } from '../tickets/trips';
import { MINUTE } from '../time';
import { sightingOf, tripOf, type KnownTruck } from './known';

const BACK_EMPTY_AFTER = 10 * MINUTE;

export interface Trip {
  ticketId: string;
  /** When it began or, if not `dated`, a time by which it had. */
  at: number;
  dated: boolean;
  ended: boolean;
}

function tripsOf(truck: KnownTruck): Trip[] {
  const tickets = truck.trips.filter(({ status }) => status !== 'void');
  const passedOver = new Set(tickets.map(({ backEmptyAfter }) => backEmptyAfter));
  const ended = (ticketId: string) =>
    passedOver.has(ticketId) || (sightingOf(truck, ticketId)?.ended ?? false);
  const recorded = tickets.map((ticket) => ({
    ticketId: ticket.id,
    at: tripTime(ticket),
    dated: true,
    ended: ticket.status === 'closed' || ended(ticket.id),
  }));
  const sighted = truck.evidence.sightings
    .filter(({ ticketId }) => !tripOf(truck, ticketId))
    .map(({ ticketId, tripAt, firstSeenAt }) => ({
      ticketId,
      at: Math.min(tripAt ?? Infinity, firstSeenAt),
      dated: tripAt !== null,
      ended: ended(ticketId),
    }));
  return [...recorded, ...sighted];
}

function follows(later: Trip, earlier: Trip, now: number): boolean {
  const [a, b] = [serialOf(later.ticketId), serialOf(earlier.ticketId)];
  // One phone's numbers are in order whatever happened to its clock.
  if (a.deviceCode === b.deviceCode && a.sequence !== b.sequence) return a.sequence > b.sequence;
  // A ticket known only from the tag may be a stale one, until the tag moves on from it.
  if (!later.dated && !later.ended) return false;
  return later.at > earlier.at && later.at <= now + CLOCK_TOLERANCE;
}

/** The truck's trips that nothing shows to have ended, oldest first. Any of them blocks it. */
export function tripsUnderWay(truck: KnownTruck, now: number): Trip[] {
  const trips = tripsOf(truck);
  return trips
    .filter((trip) => !trip.ended && !trips.some((other) => follows(other, trip, now)))
    .sort((a, b) => a.at - b.at);
}

/** A ticket of unknown age keeps no truck waiting: the new one is held until it is accounted for. */
export function backEmptyFrom(trip: Trip, now: number): number {
  return trip.dated && trip.at <= now + CLOCK_TOLERANCE ? trip.at + BACK_EMPTY_AFTER : now;
}
