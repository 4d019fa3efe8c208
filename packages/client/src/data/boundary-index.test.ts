import { isOutside } from '@debris/core/places/boundary';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createMemoryStorage } from '../../../../dev/stand-ins/storage';
import { openBoundaryIndex } from './boundary-index';

const coordinate = fc.integer({ min: -9, max: 9 });
const point = fc.record({ lat: coordinate, lng: coordinate });
// Sorting by latitude gives the polylines of a long ring different latitude ranges.
const ring = fc
  .array(fc.tuple(coordinate, coordinate), { minLength: 3, maxLength: 700, size: 'max' })
  .map((vertices) => vertices.sort((a, b) => a[1] - b[1]))
  .map((vertices) => [...vertices, vertices[0]]);
const polygons = fc.array(fc.array(ring, { minLength: 1, maxLength: 2 }), { maxLength: 2 });

test('the index agrees with a test of the whole boundary', () => {
  fc.assert(
    fc.property(polygons, fc.array(point, { minLength: 10 }), (coordinates, points) => {
      const boundary = { type: 'MultiPolygon', coordinates };
      const index = openBoundaryIndex(createMemoryStorage().stores.cache);
      index.write(boundary);

      expect(points.map(index.isOutside)).toEqual(points.map((each) => isOutside(boundary, each)));
    }),
    { numRuns: 40 },
  );
});
