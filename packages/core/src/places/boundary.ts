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

/** Consecutive vertices of one ring, with the range of their latitudes. */
export interface Polyline {
  vertices: Ring;
  south: number;
  north: number;
}

const EDGES_PER_POLYLINE = 256;
const polylinesByBoundary = new WeakMap<Boundary, Polyline[][]>();

function splitRing(ring: Ring): Polyline[] {
  const polylines: Polyline[] = [];
  for (let offset = 0; offset < ring.length - 1; offset += EDGES_PER_POLYLINE) {
    const vertices = ring.slice(offset, offset + EDGES_PER_POLYLINE + 1);
    const latitudes = vertices.map((vertex) => vertex[1]);
    polylines.push({ vertices, south: Math.min(...latitudes), north: Math.max(...latitudes) });
  }
  return polylines;
}

/** Returns the polylines of each polygon of `boundary`, its holes included. */
export const splitBoundary = (boundary: Boundary): Polyline[][] =>
  boundary.coordinates.map((rings) => rings.flatMap(splitRing));

export const spansLatitude = (range: Omit<Polyline, 'vertices'>, lat: number): boolean =>
  range.south <= lat && lat <= range.north;

/** Casts a ray due east. Of the polygon's `polylines`, only those that span `lat` are needed. */
export function isInPolygon(polylines: Polyline[], { lat, lng }: Point): boolean {
  let inside = false;
  for (const polyline of polylines) {
    if (!spansLatitude(polyline, lat)) continue;
    let a: Ring[number] | undefined;
    for (const b of polyline.vertices) {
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

/** A point on an edge is inside. Every point is inside a null `boundary`. */
export function isOutside(boundary: Boundary | null, point: Point): boolean {
  if (boundary === null) return false;
  let polygons = polylinesByBoundary.get(boundary);
  if (!polygons) {
    polygons = splitBoundary(boundary);
    polylinesByBoundary.set(boundary, polygons);
  }
  return !polygons.some((polylines) => isInPolygon(polylines, point));
}
