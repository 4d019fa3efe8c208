import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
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

/** A point on the line is inside, and nothing is outside a project that has no boundary yet. */
export function isOutside(boundary: Boundary | null, point: Point): boolean {
  return boundary !== null && !booleanPointInPolygon([point.lng, point.lat], boundary);
}
