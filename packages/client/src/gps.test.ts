import { MINUTE, SECOND } from '@debris/core/time';
import { expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { createVirtualClock } from '../../../dev/stand-ins/clock';
import { createLocation, type Whereabouts } from '../../../dev/stand-ins/location';
import { createGpsWatcher } from './gps';

function setUp(changes: Partial<Whereabouts> = {}) {
  const clock = createVirtualClock();
  const whereabouts = createStore<Whereabouts>(() => ({
    locationAccess: 'precise',
    position: { lat: 26.64, lng: -81.87 },
    accuracyM: 5,
    mocked: false,
    ...changes,
  }));
  const location = createLocation(whereabouts, clock, () => {});
  const gps = createGpsWatcher({ clock, location });
  return {
    clock,
    whereabouts,
    location,
    gps,
    state: () => gps.store.getState().gps.state,
  };
}

test('screens share one watch, which outlasts the gap between them', async () => {
  const { clock, location, gps, state } = setUp();
  const watch = vi.spyOn(location, 'watch');
  const stops = [gps.watch(), gps.watch()];
  await clock.advance(SECOND);
  for (const stop of stops) stop();
  await clock.advance(40 * SECOND);
  const stop = gps.watch();
  expect([state(), watch.mock.calls.length]).toEqual(['good', 1]);

  stop();
  await clock.advance(2 * MINUTE);
  expect(gps.current().position).toBeNull();
});

test('time alone turns a search into no fix, and an old fix stale', async () => {
  const { clock, whereabouts, gps, state } = setUp({ position: null });
  gps.watch();
  await clock.advance(14 * SECOND);
  expect(state()).toBe('searching');
  await clock.advance(SECOND);
  expect(state()).toBe('noFix');
  whereabouts.setState({ position: { lat: 26.64, lng: -81.87 }, accuracyM: 50.1 });
  expect(state()).toBe('weak');
  whereabouts.setState({ position: null });
  await clock.advance(31 * SECOND);
  expect(state()).toBe('stale');
});

test('a permission changed in the system’s settings counts within a second', async () => {
  const { clock, whereabouts, gps, state } = setUp({ locationAccess: 'denied' });
  gps.watch();
  await clock.advance(SECOND);
  const states = [state()];
  for (const locationAccess of ['approximate', 'precise', 'denied'] as const) {
    whereabouts.setState({ locationAccess });
    await clock.advance(SECOND);
    states.push(state());
  }
  expect(states).toEqual(['denied', 'approximate', 'good', 'denied']);
});
