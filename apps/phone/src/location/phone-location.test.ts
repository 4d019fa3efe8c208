import { judgeGps } from '@debris/core/places/gps';
import { MINUTE, SECOND } from '@debris/core/time';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createFakeLocation } from '../../../../test/phone/fakes/location';
import { phoneClock } from '../system/phone-clock';
import { createPhoneLocation } from './phone-location';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());
const pass = (ms) => vi.advanceTimersByTimeAsync(ms);

async function watching(os, conditions = {}) {
  const gps = Object.assign(createFakeLocation(os), conditions);
  const linking = { openSettings: vi.fn(), sendIntent: vi.fn() };
  const port = createPhoneLocation({ location: gps.library, linking, os, clock: phoneClock });
  const watch = { fix: null, startedAt: Date.now() };
  await port.requestAccess();
  const stop = port.watch((fix) => (watch.fix = fix));
  await pass(0);
  return {
    ...{ gps, linking, port, stop },
    read: (reading) => gps.read({ lat: 26.6, lng: -81.9, timestamp: Date.now(), ...reading }),
    state: async () => judgeGps({ ...watch, access: await port.access() }, Date.now()).state,
  };
}

describe.each(['ios', 'android'])('location on %s', (os) => {
  it.each([
    [{ accuracy: null }, 'weak'],
    [{ accuracy: 0 }, 'weak'],
    [{ accuracy: -1 }, 'weak'],
    [{ accuracy: 50 }, 'good'],
    [{ accuracy: 50.1 }, 'weak'],
    [{ mocked: true }, 'mocked'],
  ])('reads %o as %s', async (reading, expected) => {
    const { read, state } = await watching(os);
    read(reading);
    expect(await state()).toBe(expected);
  });

  it.each([
    [{ answer: 'approximate' }, 'approximate'],
    [{ answer: 'denied' }, 'denied'],
    [{ servicesOn: false }, 'servicesOff'],
    [{ airplaneMode: true }, 'good'],
  ])('with %o is %s', async (conditions, expected) => {
    const { read, state } = await watching(os, conditions);
    read();
    expect(await state()).toBe(expected);
  });

  it('stops waiting when no fix comes, and takes no stored fix for a new one', async () => {
    const { read, state } = await watching(os);
    expect(await state()).toBe('searching');
    await pass(15 * SECOND);
    expect(await state()).toBe('noFix');
    read({ timestamp: Date.now() - 10 * MINUTE });
    expect(await state()).toBe('stale');
  });

  it('improves while the user stands still', async () => {
    const { read, state } = await watching(os);
    read({ accuracy: 200 });
    read({ accuracy: 8 });
    expect(await state()).toBe('good');
  });

  it('does not prompt again once approximate location was chosen', async () => {
    const { gps, port } = await watching(os, { answer: 'approximate' });
    await port.requestAccess();
    expect(gps.prompts).toBe(1);
  });

  it('resumes with one watch when a withdrawn permission is given back', async () => {
    const { gps, read, state } = await watching(os);
    gps.withdrawPermission();
    await pass(MINUTE);
    expect(await state()).toBe('denied');
    gps.permission = 'precise';
    await pass(2 * SECOND);
    read();
    expect([await state(), gps.watches.size]).toEqual(['good', 1]);
  });

  it('leaves the receiver off after a stop, even one that came before the start', async () => {
    const { gps, port, stop } = await watching(os);
    stop();
    port.watch(() => {})();
    await pass(MINUTE);
    expect([gps.watches.size, vi.getTimerCount()]).toEqual([0, 0]);
  });

  it('opens the app’s settings when denied', async () => {
    const { port, linking } = await watching(os, { answer: 'denied' });
    port.openSettings();
    expect(linking.openSettings).toHaveBeenCalledOnce();
  });
});

it('opens Android’s location switch when that is off', async () => {
  const { port, linking } = await watching('android', { servicesOn: false });
  port.openSettings();
  expect(linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
});

it('gets a position on an Android phone whose clock is ahead of the satellites', async () => {
  const { read, state } = await watching('android');
  read({ timestamp: Date.now() - 5 * MINUTE });
  await pass(SECOND);
  read({ timestamp: Date.now() - 5 * MINUTE });
  expect(await state()).toBe('good');
});
