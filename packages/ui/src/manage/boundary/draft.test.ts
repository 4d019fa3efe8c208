import { boundarySchema, isOutside } from '@debris/core/places/boundary';
import { cornersOf } from '@debris/core/places/boundary-corners';
import { expect, test } from 'vitest';
import { afterTap, shapeOfSketch, withCornerAfter, withoutCorner, withShape } from './draft';

const at = (lng, lat) => ({ lng, lat });
const SQUARE = shapeOfSketch([at(0, 0), at(4, 0), at(4, 4), at(0, 4)]);
const TRIANGLE = shapeOfSketch([at(1, 1), at(3, 1), at(2, 3)]);
const pickUp = (boundary, point) => afterTap({ tool: 'corners', boundary, held: null }, point);

test('any corner moves in two taps, and the outline stays closed', () => {
  for (const { lng, lat } of cornersOf(SQUARE)) {
    const outward = at(2 * lng - 2, 2 * lat - 2);
    const { boundary, held } = afterTap(pickUp(SQUARE, at(lng + 0.3, lat)), outward);
    expect(cornersOf(boundarySchema.parse(boundary))).toHaveLength(4);
    expect([isOutside(SQUARE, outward), isOutside(boundary, outward), held]).toEqual([
      true,
      false,
      null,
    ]);
  }
});

test('an added corner halves an edge, the closing one too', () => {
  for (const corner of cornersOf(SQUARE)) {
    const { boundary, held } = withCornerAfter(SQUARE, corner);
    expect(cornersOf(boundarySchema.parse(boundary))).toContainEqual(held);
    expect(Math.hypot(held.lng - corner.lng, held.lat - corner.lat)).toBe(2);
  }
});

test('a triangle that loses a corner goes, whether hole or outline', () => {
  const holed = withShape(SQUARE, TRIANGLE, 'cut');
  expect(isOutside(holed, at(2, 2))).toBe(true);
  expect(withoutCorner(holed, pickUp(holed, at(2, 3)).held).boundary).toEqual(SQUARE);
  expect(withoutCorner(TRIANGLE, cornersOf(TRIANGLE)[0])).toEqual({ tool: 'view', boundary: null });
});

test('a shape that would leave no boundary is refused', () => {
  expect(() => withShape(TRIANGLE, SQUARE, 'cut')).toThrow('the whole boundary');
  expect(() => withShape(null, shapeOfSketch([at(0, 0), at(1, 1), at(2, 2)]), 'replace')).toThrow(
    'no ground',
  );
});
