import {
  isInPolygon,
  spansLatitude,
  splitBoundary,
  type Boundary,
  type Polyline,
} from '@debris/core/places/boundary';
import type { Point } from '@debris/core/places/point';
import type { KeyValueStore } from '../ports/storage';
import { joinKey, parseStored } from '../storage/section';

type LatitudeRange = Omit<Polyline, 'vertices'> & { key: string };

/** Deleted first and written last, so that it exists only while the index is complete. */
const RANGES_KEY = 'ranges';

/**
 * The cached boundary, stored again with one key per polyline. A point test then reads a few
 * kilobytes, whereas parsing a county's whole boundary takes several frames.
 */
export function openBoundaryIndex(store: KeyValueStore) {
  return {
    clear(): void {
      store.delete(RANGES_KEY);
      for (const key of store.keys()) store.delete(key);
    },

    /** Requires an empty index. */
    write(boundary: Boundary): void {
      const rangesByPolygon = splitBoundary(boundary).map((polylines, polygonIndex) =>
        polylines.map((polyline, polylineIndex): LatitudeRange => {
          const key = joinKey(polygonIndex, polylineIndex);
          store.set(key, JSON.stringify(polyline));
          return { key, south: polyline.south, north: polyline.north };
        }),
      );
      store.set(RANGES_KEY, JSON.stringify(rangesByPolygon));
    },

    /** Returns undefined if a value that `point` needs is missing or corrupt. */
    isOutside(point: Point): boolean | undefined {
      const rangesByPolygon = parseStored<LatitudeRange[][]>(store.get(RANGES_KEY));
      if (!rangesByPolygon) return undefined;
      for (const ranges of rangesByPolygon) {
        const polylines = ranges
          .filter((range) => spansLatitude(range, point.lat))
          .map(({ key }) => parseStored<Polyline>(store.get(key)));
        if (!polylines.every((polyline) => polyline !== undefined)) return undefined;
        if (isInPolygon(polylines, point)) return false;
      }
      return true;
    },
  };
}
