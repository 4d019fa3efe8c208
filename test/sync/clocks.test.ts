import { DAY, HOUR, MINUTE } from '@debris/core/time';
import { expect, test } from 'vitest';
import { goOffline, openField, sessionOf, sync } from './field';

const { world, newCrew } = await openField();

const YEAR = 365 * DAY;

test.each([
  { story: 'is a year slow', atSync: -YEAR, later: -YEAR },
  { story: 'is a year fast', atSync: YEAR, later: YEAR },
  { story: 'is set back without signal', atSync: 0, later: -DAY },
  { story: 'was fast and is put right without signal', atSync: 3 * HOUR, later: 0 },
  { story: 'was slow and is put right without signal', atSync: -3 * HOUR, later: 0 },
])('a clock that $story still gives the true time', async ({ atSync, later }) => {
  const { loader, truckId, load, agreed } = await newCrew();
  loader.skew = atSync;
  await sync(loader);
  goOffline(loader);
  loader.restart();
  await world.pass(10 * MINUTE);
  loader.skew = later;
  await world.pass(10 * MINUTE);
  await load(loader, truckId);

  expect(await agreed(loader)).toMatchObject([{ loadAt: world.clock.now(), findings: [] }]);
});

test.each([
  { story: 'forward', skew: DAY },
  { story: 'back to 1970', skew: -57 * YEAR },
])(
  'a clock that goes $story while the app is closed raises one finding and loses nothing',
  async ({ skew }) => {
    const { loader, truckId, load, agreed } = await newCrew();
    goOffline(loader);
    loader.skew = skew;
    loader.restart();
    await load(loader, truckId);
    await load(loader, truckId);

    const flagged = { findings: [`clockWrong:${sessionOf(loader).deviceId}`], held: false };
    expect(await agreed(loader)).toMatchObject([flagged, flagged]);
    expect(loader.client.now()).toBe(world.clock.now());
  },
);

test('a slow reply does not move a clock that was measured well', async () => {
  const { loader } = await newCrew();
  loader.link.interference = async (_call, deliver) => {
    const reply = await deliver();
    return new Promise((resolve) => world.clock.after(15_000, () => resolve(reply)));
  };
  await world.pass(5 * MINUTE);
  expect(loader.client.now()).toBe(world.clock.now());
});

test('sleep, which stops the steady clock, is not taken for a change of time', async () => {
  const { loader } = await newCrew();
  loader.skew = -5 * MINUTE;
  await sync(loader);
  for (const nap of [5 * MINUTE, 8 * HOUR]) {
    world.clock.set(world.clock.now() + nap);
    expect(loader.client.now()).toBe(world.clock.now());
  }
});
