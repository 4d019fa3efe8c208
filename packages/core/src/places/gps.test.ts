import { expect, test } from 'vitest';
import { judgeGps } from './gps';

const NOW = 100_000;
const fix = { lat: 26.64, lng: -81.87, accuracyM: 5, at: NOW, mocked: false };
const stateOf = (watch) => judgeGps({ access: 'precise', fix, startedAt: 0, ...watch }, NOW).state;

test.each([
  [50, 'good'],
  [50.01, 'weak'],
  [null, 'weak'],
  [0, 'weak'],
  [-1, 'weak'],
])('an accuracy of %s is %s', (accuracyM, state) => {
  expect(stateOf({ fix: { ...fix, accuracyM } })).toBe(state);
});

test.each([
  [{ access: 'denied' }, 'denied'],
  [{ access: 'servicesOff' }, 'servicesOff'],
  [{ access: 'approximate' }, 'approximate'],
  [{ access: null }, 'searching'],
  [{ fix: null, startedAt: NOW - 14_000 }, 'searching'],
  [{ fix: null }, 'noFix'],
  [{ fix: { ...fix, at: NOW - 31_000 } }, 'stale'],
  [{ fix: { ...fix, mocked: true } }, 'mocked'],
])('%j is %s', (watch, state) => {
  expect(stateOf(watch)).toBe(state);
});
