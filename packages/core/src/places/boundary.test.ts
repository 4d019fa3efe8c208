import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { boundarySchema, isOutside } from './boundary';
import { shapeBoundary } from './boundary-shapes';

const box = (west, south, east, north) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
];
const holds = (boundary, lng, lat) => !isOutside(boundary, { lat, lng });

test('agrees with an independent test, on edges and corners too', () => {
  const corner = fc.tuple(fc.integer({ min: -9, max: 9 }), fc.integer({ min: -9, max: 9 }));
  fc.assert(
    fc.property(fc.array(corner, { minLength: 3, maxLength: 150, size: 'max' }), (corners) => {
      const boundary = { type: 'MultiPolygon', coordinates: [[[...corners, corners[0]]]] };
      for (let lng = -10; lng <= 10; lng += 2.5) {
        for (let lat = -10; lat <= 10; lat++) {
          expect(holds(boundary, lng, lat)).toBe(booleanPointInPolygon([lng, lat], boundary));
        }
      }
    }),
  );
});

test('nothing is outside a project with no boundary', () => {
  expect(holds(null, 1, 1)).toBe(true);
});

test('neighbours join without a seam', () => {
  const joined = shapeBoundary([[box(0, 0, 1, 1)], [box(1, 0, 2, 1).reverse()]]);
  expect(boundarySchema.parse(joined).coordinates.flat()).toHaveLength(1);
});

test('a city cut from a county is outside, and the enclave in it stays inside', () => {
  const county = shapeBoundary([[box(0, 0, 9, 9)]], [[box(2, 2, 7, 7), box(4, 4, 5, 5)]]);
  expect([1, 3, 4.5].map((at) => holds(county, at, at))).toEqual([true, false, true]);
  expect(county.coordinates.map((rings) => rings.length)).toEqual([2, 1]);
});

test('cutting everything leaves no boundary', () => {
  expect(shapeBoundary([[box(1, 1, 2, 2)]], [[box(0, 0, 3, 3)]])).toBeNull();
});

test('an outline that crosses itself keeps both of its loops', () => {
  const bow = shapeBoundary([
    [
      [
        [0, 0],
        [4, 2],
        [4, 0],
        [0, 2],
      ],
    ],
  ]);
  expect([holds(bow, 1, 1), holds(bow, 3, 1), holds(bow, 2, 1.9)]).toEqual([true, true, false]);
});

test.each([-179, 181])('an area from 179 to %d degrees is split at the 180th meridian', (east) => {
  const island = boundarySchema.parse(shapeBoundary([[box(179, 51, east, 52)]]));
  expect([179.5, -179.5, 0].map((lng) => holds(island, lng, 51.5))).toEqual([true, true, false]);
});
