import { expect, test } from 'vitest';
import { formatDecimal, parseDecimal } from './decimal';
import { text } from './fields';

test('a note is limited in characters, so an emoji counts once and is never cut', () => {
  expect(text(500).safeParse('🌀'.repeat(500)).success).toBe(true);
  expect(text(500).safeParse('x'.repeat(501)).error.issues[0].message).toBe(
    'At most 500 characters',
  );
});

test('text loses only what cannot be stored', () => {
  expect(text(50).parse(' Pen\u0303a\0\ud83d\nline two ')).toBe('Peña\nline two');
});

test.each([
  ['32,000', 0, 32_000],
  ['1,234.50', 2, 123_450],
  ['8,85', 2, 885],
  ['.5', 1, 5],
  ['2.5', 0, null],
  ['32.000', 0, null],
  ['1.500', 2, null],
  ['-1', 0, null],
])('%j at %i decimals is %s', (typed, decimals, value) => {
  expect(parseDecimal(typed, decimals)).toBe(value);
});

test('amounts are written with grouped thousands', () => {
  expect([formatDecimal(123_450, 2), formatDecimal(-5, 2), formatDecimal(1000, 0)]).toEqual([
    '1,234.50',
    '-0.05',
    '1,000',
  ]);
});

test('curly quotes from the iOS keyboard are stored as straight quotes', () => {
  expect(text(40).parse('Bob’s “Big” Hauling')).toBe(`Bob's "Big" Hauling`);
});
