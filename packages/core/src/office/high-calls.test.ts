import { expect, test } from 'vitest';
import { addDays } from '../time';
import { compareCalls, findHighDays, type CallTally } from './high-calls';

const dayNo = (n: number) => addDays('2026-10-01', n);

/** Calls that scatter by ten points around their average. */
function tally(monitorId: string, calls: number, average: number, more = {}): CallTally {
  const sums = { calls, sum: calls * average, sumOfSquares: calls * (average ** 2 + 100) };
  return { monitorId, day: dayNo(0), cargo: 'vegetative', contractor: 'A', ...sums, ...more };
}
const high = (...tallies: CallTally[]) =>
  compareCalls(tallies).flatMap((m) => (m.high ? m.monitorId : []));

test('a wide gap is flagged, but not a small one however sure, nor one from a few calls', () => {
  const others = [tally('b', 5000, 75), tally('c', 5000, 75)];
  expect(high(tally('a', 40, 88), ...others)).toEqual(['a']);
  expect(high(tally('a', 5000, 79.5), ...others)).toEqual([]);
  expect(high(tally('a', 25, 84), ...others)).toEqual([]);
  expect(high(tally('a', 10, 100), ...others)).toEqual([]);
  expect(high(tally('a', 500, 100))).toEqual([]);
});

test('one busy monitor who calls low does not make the rest look high', () => {
  expect(high(tally('low', 2000, 50), ...['a', 'b', 'c'].map((id) => tally(id, 100, 78)))).toEqual(
    [],
  );
});

test('a monitor who gets the fuller loads is compared on those loads', () => {
  for (const fuller of [{ contractor: 'B' }, { cargo: 'mulch' }]) {
    const mostlyFuller = [tally('a', 20, 70), tally('a', 300, 92, fuller)];
    expect(high(...mostlyFuller, tally('b', 300, 70), tally('b', 20, 92, fuller))).toEqual([]);
  }
});

test('a contractor who dumps at one tower only is no hiding place', () => {
  expect(high(tally('a', 100, 97, { contractor: 'B' }), tally('b', 100, 75))).toEqual(['a']);
});

test('at a quiet tower the week shows it, and the days before it began stay clear', () => {
  const tallies = Array.from({ length: 14 }, (_, n) => [
    tally('quiet', 6, n < 7 ? 76 : 92, { day: dayNo(n) }),
    tally('busy', 80, 75, { day: dayNo(n) }),
  ]).flat();
  expect(findHighDays(tallies)).toEqual(
    [7, 8, 9, 10, 11, 12, 13].map((n) => ({ monitorId: 'quiet', day: dayNo(n) })),
  );
});

test('monitors who take turns at the only tower are compared across days', () => {
  const tallies = [tally('a', 60, 75), tally('b', 60, 93, { day: dayNo(1) })];
  expect(findHighDays(tallies)).toEqual([{ monitorId: 'b', day: dayNo(1) }]);
});

function findHighDayIndexes(gaps: number[]) {
  const tallies = gaps.flatMap((gap, index) => [
    tally('a', 24, 75 + gap, { day: dayNo(index) }),
    tally('b', 96, 75, { day: dayNo(index) }),
  ]);
  return findHighDays(tallies).map(({ day }) => gaps.findIndex((_, index) => dayNo(index) === day));
}

test('a slightly elevated day before or after a padded run is not flagged', () => {
  expect(findHighDayIndexes([0, 6, 15, 15, 15, 15, 6, 0])).toEqual([2, 3, 4, 5]);
});

test('a slightly elevated day inside a padded run is flagged', () => {
  expect(findHighDayIndexes([0, 15, 15, 6, 15, 15, 0])).toEqual([1, 2, 3, 4, 5]);
});
