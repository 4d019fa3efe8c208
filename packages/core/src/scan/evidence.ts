import { z } from 'zod';
import type { PaperCode, TagCode } from '../codes/code';
import { loadSummarySchema } from '../facts/ticket-facts';
import { id, instant } from '../input/fields';
import type { Ticket } from '../tickets/ticket';
import { DAY } from '../time';
import { truckSummarySchema, type TruckSummary } from '../trucks/summary';

/** A later trip ends the earlier ones, so only the last few can matter. */
const KEPT_SIGHTINGS = 6;

const sightingSchema = z.object({
  ticketId: id,
  firstSeenAt: instant,
  /** Where it stands among the truck's trips. A tag does not say. */
  tripAt: instant.nullable(),
  wasOnTag: z.boolean(),
  ended: z.boolean(),
  loadCopy: z
    .object({ truck: truckSummarySchema, load: loadSummarySchema, scannedAt: instant })
    .optional(),
});
export type Sighting = z.infer<typeof sightingSchema>;

export const evidenceSchema = z.object({
  v: z.literal(1),
  placard: truckSummarySchema.nullable(),
  sightings: z.array(sightingSchema),
});
/** What one phone has read from a truck's tag and paper. It unblocks a truck, and closes nothing. */
export type Evidence = z.infer<typeof evidenceSchema>;

export const NO_EVIDENCE: Evidence = { v: 1, placard: null, sightings: [] };

export type TruckCode = Extract<TagCode, { is: 'tag' }> | PaperCode;

export const isTruckCode = (code: { is: string }): code is TruckCode =>
  ['tag', 'placard', 'loadCopy', 'finalCopy'].includes(code.is);

export const truckIdOf = (code: TruckCode): string =>
  'truck' in code ? code.truck.truckId : code.truckId;

/** A placard dated in the future would otherwise outrank every true one for good. */
export function newerOf(
  known: TruckSummary | null,
  shown: TruckSummary,
  now: number,
): TruckSummary {
  const date = ({ certifiedAt }: TruckSummary) =>
    certifiedAt > now + DAY ? -Infinity : certifiedAt;
  if (!known) return shown;
  return shown.certificationId !== known.certificationId && date(shown) >= date(known)
    ? shown
    : known;
}

function sight(evidence: Evidence, ticketId: string, now: number, seen: Partial<Sighting>) {
  const earlier = evidence.sightings.find((sighting) => sighting.ticketId === ticketId);
  const first = { ticketId, firstSeenAt: now, tripAt: null, wasOnTag: false, ended: false };
  const others = evidence.sightings.filter((sighting) => sighting !== earlier);
  const sightings = [...others, { ...(earlier ?? first), ...seen }].slice(-KEPT_SIGHTINGS);
  return { ...evidence, sightings };
}

function withTag(evidence: Evidence, named: string | null, trips: readonly Ticket[], now: number) {
  const onceNamed = [
    ...evidence.sightings.filter((s) => s.wasOnTag && !s.ended).map((s) => s.ticketId),
    ...trips.filter((trip) => trip.tagged && trip.status === 'open').map((trip) => trip.id),
  ];
  const cleared = onceNamed
    .filter((ticketId) => ticketId !== named)
    .reduce((sum, ticketId) => sight(sum, ticketId, now, { ended: true }), evidence);
  return named ? sight(cleared, named, now, { wasOnTag: true }) : cleared;
}

function withPlacard(evidence: Evidence, shown: TruckSummary, now: number): Evidence {
  // After a correction the same certification is printed again, so the paper in hand wins.
  const reprinted = evidence.placard?.certificationId === shown.certificationId;
  return { ...evidence, placard: reprinted ? shown : newerOf(evidence.placard, shown, now) };
}

/** Adds what a code shows. `trips` are the truck's tickets on this phone. */
export function learn(
  evidence: Evidence,
  code: TruckCode,
  trips: readonly Ticket[],
  now: number,
): Evidence {
  switch (code.is) {
    case 'tag':
      return withTag(evidence, code.ticketId, trips, now);
    case 'placard':
      return withPlacard(evidence, code.truck, now);
    case 'loadCopy':
      return sight(withPlacard(evidence, code.truck, now), code.ticketId, now, {
        tripAt: code.load.at,
        loadCopy: { truck: code.truck, load: code.load, scannedAt: now },
      });
    case 'finalCopy':
      return sight(evidence, code.ticketId, now, {
        tripAt: code.loadAt ?? code.closeAt,
        ended: true,
      });
  }
}
