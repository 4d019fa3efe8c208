import type { Boundary } from './boundary';
import { roundDegrees } from './coordinates';
import type { Point } from './point';

/** Where one corner is kept in a boundary. */
export interface CornerPlace {
  part: number;
  ring: number;
  index: number;
}
export type Corner = CornerPlace & Point;

/** East of `from`, the short way round. */
const degreesEast = (from: number, to: number) => ((to - from + 540) % 360) - 180;

export function cornersOf({ coordinates }: Boundary): Corner[] {
  return coordinates.flatMap((rings, part) =>
    rings.flatMap((corners, ring) =>
      corners.slice(0, -1).map(([lng, lat], index) => ({ part, ring, index, lat, lng })),
    ),
  );
}

export function nearestCorner(boundary: Boundary, to: Point): Corner {
  const narrowing = Math.cos((to.lat * Math.PI) / 180);
  const apart = ({ lat, lng }: Point) =>
    (lat - to.lat) ** 2 + (degreesEast(to.lng, lng) * narrowing) ** 2;
  return cornersOf(boundary).reduce((best, next) => (apart(next) < apart(best) ? next : best));
}

/** The corner that would halve the edge after `place`. */
export function cornerAfter({ coordinates }: Boundary, place: Corner): Corner {
  const index = place.index + 1;
  const [lng = place.lng, lat = place.lat] = coordinates[place.part]?.[place.ring]?.[index] ?? [];
  const halfway = place.lng + degreesEast(place.lng, lng) / 2;
  return { ...place, index, lat: (place.lat + lat) / 2, lng: degreesEast(0, halfway) };
}

/**
 * Takes `removed` corners out at `place` and puts `added` in. A hole with under three corners
 * closes, and such an outline goes with its holes. Null if nothing is left.
 */
export function spliceCorners(
  boundary: Boundary,
  place: CornerPlace,
  removed: 0 | 1,
  added?: Point,
): Boundary | null {
  const rings = [...(boundary.coordinates[place.part] ?? [])];
  const corners = rings[place.ring]?.slice(0, -1) ?? [];
  corners.splice(place.index, removed);
  if (added) corners.splice(place.index, 0, [roundDegrees(added.lng), roundDegrees(added.lat)]);
  if (corners.length >= 3) rings[place.ring] = [...corners, ...corners.slice(0, 1)];
  else rings.splice(place.ring, place.ring === 0 ? rings.length : 1);
  const coordinates = boundary.coordinates
    .map((others, part) => (part === place.part ? rings : others))
    .filter((left) => left.length > 0);
  return coordinates.length > 0 ? { type: 'MultiPolygon', coordinates } : null;
}
