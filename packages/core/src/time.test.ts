import { expect, test } from 'vitest';
import { addDays, dayOf, dayRange, formatDateTime, HOUR, isTimeZone } from './time';

const ZONE = 'America/New_York';

test('a day is the project’s, not the machine’s', () => {
  const lateEvening = Date.parse('2026-10-02T03:59:59Z');
  expect(dayOf(lateEvening, ZONE)).toBe('2026-10-01');
  expect(dayOf(lateEvening + 1000, ZONE)).toBe('2026-10-02');
  expect(formatDateTime(lateEvening, ZONE)).toBe('10/01/2026 11:59 PM');
});

test.each([
  ['2026-03-08', 23],
  ['2026-10-31', 24],
  ['2026-11-01', 25],
])('%s has %i hours, and ends where the next begins', (day, hours) => {
  const { from, to } = dayRange(day, ZONE);
  expect(to - from).toBe(hours * HOUR);
  expect(dayRange(addDays(day, 1), ZONE).from).toBe(to);
});

test('only named zones are accepted', () => {
  expect([ZONE, 'EST', '-05:00', 'America/Nowhere'].filter(isTimeZone)).toEqual([ZONE]);
});
