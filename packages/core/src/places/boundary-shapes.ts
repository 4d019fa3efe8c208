import { area } from '@turf/area';
import {
  booleanOpWithPolyTree,
  ClipType,
  FillRule,
  getBoundsPaths,
  intersect,
  makePath,
  PolyTree64,
  translatePaths,
  union,
  type Path64,
  type PolyPath64,
} from 'clipper2-ts';
import type { Boundary } from './boundary';
import { METRES_PER_MILE } from './point';

/** Rings of longitude and latitude, in any direction, closed or not. */
export type LoosePolygon = number[][][];
type Parts = Boundary['coordinates'];

/** Shapes are joined on a centimetre grid of integers, where shared borders meet exactly. */
const GRID = 1e7;
const HALF_TURN = 180 * GRID;
const WORLD = makePath([-1, -1, 1, -1, 1, 1, -1, 1].map((side) => side * HALF_TURN));

/** Untangles one polygon, and splits it where it crosses the 180th meridian. */
function toPaths(polygon: LoosePolygon): Path64[] {
  const start = polygon[0]?.[0]?.[0] ?? 0;
  const rings = polygon.map((ring) =>
    ring.map(([lng = 0, lat = 0]) => ({
      x: Math.round((lng - 360 * Math.round((lng - start) / 360)) * GRID),
      y: Math.round(lat * GRID),
    })),
  );
  const paths = union(rings, FillRule.EvenOdd);
  const { left, right } = getBoundsPaths(paths);
  if (left >= -HALF_TURN && right <= HALF_TURN) return paths;
  return [-2, 0, 2].flatMap((halves) =>
    intersect(translatePaths(paths, halves * HALF_TURN, 0), [WORLD], FillRule.NonZero),
  );
}

const childrenOf = (node: PolyPath64) =>
  Array.from({ length: node.count }, (_, index) => node.child(index));

function toRing({ polygon }: PolyPath64): Parts[number][number] {
  const corners = polygon ?? [];
  return [...corners, ...corners.slice(0, 1)].map(({ x, y }) => [x / GRID, y / GRID]);
}

function toParts(node: PolyPath64): Parts {
  return childrenOf(node).flatMap((outline) => {
    const holes = childrenOf(outline);
    return [[outline, ...holes].map(toRing), ...holes.flatMap(toParts)];
  });
}

/** The ground that any of `included` covers and none of `excluded`. Null if that is nothing. */
export function shapeBoundary(
  included: readonly LoosePolygon[],
  excluded: readonly LoosePolygon[] = [],
): Boundary | null {
  const tree = new PolyTree64();
  booleanOpWithPolyTree(
    ClipType.Difference,
    included.flatMap(toPaths),
    excluded.flatMap(toPaths),
    tree,
    FillRule.NonZero,
  );
  const coordinates = toParts(tree);
  return coordinates.length > 0 ? { type: 'MultiPolygon', coordinates } : null;
}

export const squareMilesOf = (coordinates: LoosePolygon[]): number =>
  area({ type: 'MultiPolygon', coordinates }) / METRES_PER_MILE ** 2;
