import type { Project } from '../setup/rows';
import type { Ticket } from '../tickets/ticket';
import type { TicketSerial } from '../tickets/ticket-id';
import { summaryOf, type TruckSummary } from '../trucks/summary';
import { hasExpired, truckStatus, type Truck, type TruckStatus } from '../trucks/truck';
import { newerOf, type Evidence, type Sighting } from './evidence';

/** All that a phone knows of one truck, which may be nothing. */
export interface KnownTruck {
  id: string;
  record: Truck | null;
  trips: readonly Ticket[];
  evidence: Evidence;
}

/** What a phone knows at the moment of a scan, from its records and from paper. */
export interface Known {
  now: number;
  project: Pick<Project, 'shortCode' | 'status' | 'timeZone'>;
  truck(truckId: string): KnownTruck;
  truckIdOfTag(uid: string): string | null;
  truckIdsNamed(numberOrPlate: string): string[];
  ticketsNumbered(serial: TicketSerial): { id: string; truckId: string | null }[];
}

/** The certification to load under: the record's, unless a placard shows a later one. */
export function certificationOf(
  { record, evidence }: KnownTruck,
  now: number,
): TruckSummary | null {
  const recorded = record && summaryOf(record.current);
  const { placard } = evidence;
  const onRecord = record?.certifications.some(
    ({ certificationId }) => certificationId === placard?.certificationId,
  );
  return placard && !onRecord ? newerOf(recorded, placard, now) : recorded;
}

export function statusUnder({ record }: KnownTruck, under: TruckSummary, now: number): TruckStatus {
  if (record?.current.certificationId === under.certificationId) return truckStatus(record, now);
  // A placard does not say which revocations it lifts. The server holds the load if it lifts none.
  if (record?.revocations.some(({ at }) => at >= under.certifiedAt)) return 'revoked';
  return hasExpired(under, now) ? 'expired' : 'certified';
}

export const tripOf = (truck: KnownTruck, ticketId: string): Ticket | undefined =>
  truck.trips.find(({ id }) => id === ticketId);

export const sightingOf = (truck: KnownTruck, ticketId: string): Sighting | undefined =>
  truck.evidence.sightings.find((sighting) => sighting.ticketId === ticketId);
