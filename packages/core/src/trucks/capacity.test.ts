import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bedOf } from '../../../../test/support/facts';
import { buildArithmeticLines, bedSchema, capacityOf } from './capacity';
import { FOOT, formatLength, INCH, parseLength } from './length';

const shape = (form, effect, ...inches) => {
  const [length, width, height] = inches.map((side) => side * INCH);
  return { name: 'Shape', form, effect, length, width, height };
};

test.each([
  ['18 × 8 × 5 ft less 2 CY', bedOf(18, 8, 5, 2), 25],
  ['an exact half, which floats round down', bedOf(22.5, 7.5, 9.2), 58],
  ['sideboards', { ...bedOf(30, 8, 6), shapes: [shape('box', 'add', 360, 96, 16)] }, 65],
  [
    'a wedge cut off',
    { ...bedOf(27, 8, 6), shapes: [shape('wedge', 'subtract', 108, 96, 72)] },
    40,
  ],
  [
    'a round bottom',
    { ...bedOf(27, 8, 2), shapes: [shape('halfCylinder', 'add', 324, 96, 48)] },
    41,
  ],
])('capacity with %s', (_name, bed, capacity) => {
  expect(capacityOf(bed)).toBe(capacity);
});

test('capacity is the whole number nearest the exact volume, halves up', () => {
  const tenths = fc.integer({ min: 10, max: 600 });
  fc.assert(
    fc.property(tenths, tenths, tenths, fc.nat(2000), (l, w, h, deduction) => {
      // In 27,000ths of a cubic yard, where every term is an integer.
      const exact = l * w * h - deduction * 270;
      const error = capacityOf(bedOf(l / 10, w / 10, h / 10, deduction / 100)) * 27_000 - exact;
      expect(error > -13_500 && error <= 13_500).toBe(true);
    }),
    { numRuns: 20_000 },
  );
});

test.each([
  [bedOf(0, 8, 5), '1–60 ft'],
  [bedOf(18, 60.1, 5), '1–60 ft'],
  [bedOf(2, 2, 2), 'Capacity must be more than 0 CY'],
  [bedOf(18, 8, 5, 27), 'Capacity must be more than 0 CY'],
])('an impossible bed is refused with its cause (%#)', (bed, message) => {
  expect(bedSchema.safeParse(bed).error.issues.map((issue) => issue.message)).toEqual([message]);
});

test('the working shows each step', () => {
  expect(buildArithmeticLines(bedOf(18, 8, 5, 2)).map(Object.values)).toEqual([
    ['Bed', '18.0 ft × 8.0 ft × 5.0 ft', '26.67 CY'],
    ['Deduction', '', '-2.00 CY'],
    ['Capacity', '24.67 CY, rounded', '25 CY'],
  ]);
});

test('a volume that displays as a half but rounds down is labelled', () => {
  // 16 × 7 × 4.7 ft is 19.496 CY.
  expect(buildArithmeticLines(bedOf(16, 7, 4.7)).at(-1)).toMatchObject({
    working: 'Just under 19.50 CY, rounded',
    result: '19 CY',
  });
});

test.each(['18', '18.0', ' 18 ', '18,0', '18.', '18.00', "18'", '18 FT', '216 in', '216"'])(
  '%j is 18 ft',
  (typed) => expect(parseLength(typed)).toBe(18 * FOOT),
);

test.each(['18.5', `18' 6"`, `18'6`, '18’ 6”', '18 ft 6 in', '18-6', `18'-6"`, '18 6'])(
  '%j is 18 ft 6 in',
  (typed) => expect(formatLength(parseLength(typed), 'feetAndInches')).toBe('18 ft 6 in'),
);

test.each(['', '.', 'abc', '-18', '18.25', '1e1', `18' 12"`, '18.5.1', '5 m'])(
  '%j is no length',
  (typed) => {
    expect(parseLength(typed)).toBeNull();
  },
);
