import { z } from 'zod';
import { LIMITS } from '../limits';
import { pointSchema, type Point } from './point';

const ring = z
  .array(z.tuple([pointSchema.shape.lng, pointSchema.shape.lat]))
  .min(4, 'An area needs at least three corners')
  .refine((corners) => String(corners[0]) === String(corners.at(-1)), 'An area must be closed');

/** A GeoJSON MultiPolygon, since counties have islands and holes. */
export const boundarySchema = z.object({
  type: z.literal('MultiPolygon'),
  coordinates: z
    .array(z.array(ring).min(1))
    .min(1)
    .refine(
      (parts) => countVertices(parts) <= LIMITS.boundaryVertices,
      `At most ${LIMITS.boundaryVertices} corners`,
    ),
});
export type Boundary = z.infer<typeof boundarySchema>;

export function countVertices(parts: readonly (readonly { length: number }[])[]): number {
  return parts.flat().reduce((sum, corners) => sum + corners.length, 0);
}

type Ring = Boundary['coordinates'][number][number];

/** A stretch of a ring, with the latitudes that it spans. */
interface Run {
  corners: Ring;
  south: number;
  north: number;
}

const EDGES_PER_RUN = 64;
const runsByBoundary = new WeakMap<Boundary, Run[][]>();

function toRuns(ring: Ring): Run[] {
  const runs: Run[] = [];
  for (let from = 0; from < ring.length - 1; from += EDGES_PER_RUN) {
    const corners = ring.slice(from, from + EDGES_PER_RUN + 1);
    const lats = corners.map((corner) => corner[1]);
    runs.push({ corners, south: Math.min(...lats), north: Math.max(...lats) });
  }
  return runs;
}

/** Counts the edges due east of the point, skipping the runs that lie north or south of it. */
function partHolds(runs: Run[], { lat, lng }: Point): boolean {
  let inside = false;
  for (const run of runs) {
    if (lat < run.south || lat > run.north) continue;
    let a: Ring[number] | undefined;
    for (const b of run.corners) {
      if (a && (a[1] - lat) * (b[1] - lat) <= 0) {
        const side = (b[0] - a[0]) * (lat - a[1]) - (b[1] - a[1]) * (lng - a[0]);
        if (side === 0 && (a[0] - lng) * (b[0] - lng) <= 0) return true;
        const crosses = a[1] > lat !== b[1] > lat;
        if (crosses && side > 0 === b[1] > a[1]) inside = !inside;
      }
      a = b;
    }
  }
  return inside;
}

/** A point on the line is inside, and nothing is outside a project that has no boundary yet. */
export function isOutside(boundary: Boundary | null, point: Point): boolean {
  if (boundary === null) return false;
  let parts = runsByBoundary.get(boundary);
  if (!parts) {
    parts = boundary.coordinates.map((rings) => rings.flatMap(toRuns));
    runsByBoundary.set(boundary, parts);
  }
  return !parts.some((runs) => partHolds(runs, point));
}
