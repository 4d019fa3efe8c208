import { distance } from '@turf/distance';
import { z } from 'zod';

export const pointSchema = z.object({
  lat: z.number().min(-90, '−90 to 90').max(90, '−90 to 90'),
  lng: z.number().min(-180, '−180 to 180').max(180, '−180 to 180'),
});
export type Point = z.infer<typeof pointSchema>;

export const METRES_PER_MILE = 1609.344;

export function metresBetween(a: Point, b: Point): number {
  return distance([a.lng, a.lat], [b.lng, b.lat], { units: 'meters' });
}

export function nearestFirst<T extends Point>(places: readonly T[], here: Point): T[] {
  return places
    .map((place) => ({ place, metres: metresBetween(place, here) }))
    .sort((a, b) => a.metres - b.metres)
    .map(({ place }) => place);
}
