import { expect, test } from 'vitest';
import { DAY } from '../time';
import { FOOT } from './length';
import { expiresSoon, repeatWarnings, sizeWarnings } from './warnings';

const bed = (length, width, height) => ({
  style: 'feet',
  length: Math.round(length * FOOT),
  width: Math.round(width * FOOT),
  height: Math.round(height * FOOT),
  shapes: [],
  deduction: 0,
});
const current = {
  truckNumber: 'T-12',
  plate: 'FL 123',
  contractor: 'Hauler 1',
  expiresAt: 90 * DAY,
};
const truck = { id: 'a', current, certifications: [], revocations: [] };

test('a number or plate in use is noticed however it is spelled', () => {
  expect(repeatWarnings({ truckId: 'b', truckNumber: 't 12', plate: 'fl-123' }, [truck])).toEqual([
    'Truck number T-12 is already used by Hauler 1.',
    'Plate FL 123 is already on truck T-12.',
  ]);
});

test('a truck being recertified does not repeat itself', () => {
  expect(repeatWarnings({ ...current, truckId: 'a' }, [truck])).toEqual([]);
});

test.each([
  [bed(18, 8, 5), 'dump'],
  [bed(22.5, 7.5, 9.2), 'knuckleboom'],
  [bed(53, 8.5, 9), 'trailer'],
  [bed(8, 5, 2), 'trailer'],
])('real trucks raise no size warning', (measured, bodyType) => {
  expect(sizeWarnings(measured, bodyType)).toEqual([]);
});

test.each([
  [bed(8, 18, 5), ['18.0 ft is wider than roads allow.', 'The bed is wider than it is long.']],
  [bed(18, 1.8, 5), ['1.8 ft is unusually narrow.']],
  [bed(48, 8, 5), ['48.0 ft is unusually long for a dump body.']],
  [
    bed(18, 8, 50),
    ['50.0 ft is taller than roads allow.', '267 CY is unusually large for a dump body.'],
  ],
])('swapped sides and slipped decimal points are named', (measured, warnings) => {
  expect(sizeWarnings(measured, 'dump')).toEqual(warnings);
});

test('a truck is about to expire in its last seven days only', () => {
  expect([82, 83, 90, 91].map((day) => expiresSoon(truck, day * DAY))).toEqual([
    false,
    true,
    true,
    false,
  ]);
});
