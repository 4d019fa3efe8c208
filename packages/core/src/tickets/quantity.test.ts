import fc from 'fast-check';
import { expect, test } from 'vitest';
import { stumpQuantity, volumeQuantity, weightQuantity } from './quantity';
import { formatQuantity } from './units';

const truck = (capacityCy, reductions) => ({
  capacityCy,
  handLoaded: false,
  noTailgate: false,
  ...reductions,
});

test.each([
  [truck(25), 80, '20.0 CY'],
  [truck(27), 85, '23.0 CY'],
  [truck(25), 0, '0.0 CY'],
  [truck(10, { handLoaded: true }), 100, '5.0 CY'],
  [truck(20, { noTailgate: true }), 85, '14.5 CY'],
  [truck(20, { noTailgate: true, handLoaded: true }), 85, '7.2 CY'],
])('%j at %i%% is %s', (loaded, percent, quantity) => {
  expect(formatQuantity(volumeQuantity(loaded, percent), 'cy')).toBe(quantity);
});

test('a quantity is the tenth nearest the exact product, halves up', () => {
  const capacity = fc.integer({ min: 1, max: 8000 });
  fc.assert(
    fc.property(
      capacity,
      fc.nat(20),
      fc.boolean(),
      fc.boolean(),
      (cy, step, handLoaded, noTailgate) => {
        // In millionths of a cubic yard.
        const exact = cy * step * 5 * (handLoaded ? 50 : 100) * (noTailgate ? 85 : 100);
        const quantity = volumeQuantity(truck(cy, { handLoaded, noTailgate }), step * 5);
        const error = quantity * 10_000 - exact;
        expect(quantity % 10 === 0 && error > -50_000 && error <= 50_000).toBe(true);
      },
    ),
    { numRuns: 20_000 },
  );
});

test('a 36 inch stump is 9.3 CY', () => {
  expect(formatQuantity(stumpQuantity(36), 'cy')).toBe('9.3 CY');
});

test('net tons are gross less tare', () => {
  expect(formatQuantity(weightQuantity({ grossLb: 61_250, tareLb: 32_000 }), 'ton')).toBe(
    '14.63 tons',
  );
});
