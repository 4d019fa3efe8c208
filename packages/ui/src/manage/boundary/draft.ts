import { LIMITS } from '@debris/core/limits';
import { countVertices, type Boundary } from '@debris/core/places/boundary';
import {
  cornerAfter,
  nearestCorner,
  spliceCorners,
  type Corner,
} from '@debris/core/places/boundary-corners';
import { shapeBoundary } from '@debris/core/places/boundary-shapes';
import type { Point } from '@debris/core/places/point';
import { counted } from '../../kit/counted';

/** One step of the editor's history. */
export type Draft =
  | { tool: 'view'; boundary: Boundary | null }
  | { tool: 'draw'; boundary: Boundary | null; sketch: Point[] }
  | { tool: 'corners'; boundary: Boundary; held: Corner | null };

/** What a drawn or imported shape does to the boundary. */
export type Use = 'replace' | 'add' | 'cut';

export const viewing = (boundary: Boundary | null): Draft => ({ tool: 'view', boundary });

export function withShape(boundary: Boundary | null, shape: Boundary | null, use: Use): Boundary {
  if (!shape) throw new Error('This encloses no ground. An area needs at least three corners.');
  if (!boundary || use === 'replace') return shape;
  const result =
    use === 'add'
      ? shapeBoundary([...boundary.coordinates, ...shape.coordinates])
      : shapeBoundary(boundary.coordinates, shape.coordinates);
  if (!result) throw new Error('This would cut out the whole boundary.');
  if (countVertices(result.coordinates) > LIMITS.boundaryVertices) {
    throw new Error(`A boundary may have at most ${counted(LIMITS.boundaryVertices, 'corner')}.`);
  }
  return result;
}

export const shapeOfSketch = (sketch: Point[]) =>
  shapeBoundary([[sketch.map(({ lng, lat }) => [lng, lat])]]);

const holding = (boundary: Boundary | null, held: Corner | null): Draft =>
  boundary ? { tool: 'corners', boundary, held } : viewing(null);

/** A corner moves in two taps, since a gloved finger cannot drag one. */
export function afterTap(draft: Draft, point: Point): Draft {
  switch (draft.tool) {
    case 'view':
      return draft;
    case 'draw':
      return { ...draft, sketch: [...draft.sketch, point] };
    case 'corners':
      return draft.held
        ? holding(spliceCorners(draft.boundary, draft.held, 1, point), null)
        : holding(draft.boundary, nearestCorner(draft.boundary, point));
  }
}

export const withoutCorner = (boundary: Boundary, corner: Corner): Draft =>
  holding(spliceCorners(boundary, corner, 1), null);

export function withCornerAfter(boundary: Boundary, corner: Corner): Draft {
  const added = cornerAfter(boundary, corner);
  return holding(spliceCorners(boundary, added, 0, added), added);
}
