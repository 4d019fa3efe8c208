import { z } from 'zod';
import { id, instant, requiredText } from '../input/fields';
import { LIMITS } from '../limits';

export const BODY_TYPES = { dump: 'Dump', trailer: 'Trailer', knuckleboom: 'Knuckleboom' } as const;
export type BodyType = keyof typeof BODY_TYPES;

export const truckDetailsSchema = z.object({
  contractor: requiredText(LIMITS.name),
  truckNumber: z.string().toUpperCase().pipe(requiredText(LIMITS.truckNumber)),
  plate: z.string().toUpperCase().pipe(requiredText(LIMITS.plate)),
  driverName: requiredText(LIMITS.name),
  handLoaded: z.boolean(),
  noTailgate: z.boolean(),
});

/** One certification of a truck, as a placard carries it and a ticket cites it. */
export const truckSummarySchema = truckDetailsSchema.extend({
  truckId: id,
  certificationId: id,
  capacityCy: z.int().min(1).max(200_000),
  certifiedAt: instant,
  expiresAt: instant,
});
export type TruckSummary = z.infer<typeof truckSummarySchema>;

const SUMMARY_KEYS = Object.keys(truckSummarySchema.shape) as (keyof TruckSummary)[];

/** Leaves out whatever else a certification holds. */
export function summaryOf(certification: TruckSummary): TruckSummary {
  return Object.fromEntries(SUMMARY_KEYS.map((key) => [key, certification[key]])) as TruckSummary;
}

/** The server also runs this pattern in PostgreSQL, so it must be valid in both dialects. */
export const IGNORED_NAME_CHARACTERS = /[\s\-–—_.,#/'"()]/g;

/** Returns the key by which names are compared: `fl 123-abc` and `FL123ABC` are one plate. */
export const getNameKey = (name: string): string =>
  name.toUpperCase().replace(IGNORED_NAME_CHARACTERS, '');
