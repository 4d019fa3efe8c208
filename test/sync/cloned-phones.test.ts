import { expect, test } from 'vitest';
import { copyContents } from '../../dev/stand-ins/storage';
import { openField, sessionOf, sync } from './field';

const { world, newCrew } = await openField();

test('a phone restored with its keychain gets a new device id before it repeats a number', async () => {
  const { loader, truckId, load, agreed } = await newCrew();
  const backup = copyContents(loader.contents);
  await load(loader, truckId);
  await sync(loader);
  loader.kill();

  const restored = world.newPhone({ contents: backup });
  await sync(restored);
  await load(restored, truckId);

  expect(await agreed(restored)).toMatchObject([{ findings: [] }, { findings: [] }]);
  expect(sessionOf(restored).deviceId).not.toBe(sessionOf(loader).deviceId);
});

test('a phone that pulls its own tickets keeps its device id', async () => {
  const { loader, truckId, load } = await newCrew();
  const { deviceId } = sessionOf(loader);
  await load(loader, truckId);
  await sync(loader);

  loader.contents.cache.clear();
  loader.restart();
  await sync(loader);

  expect(sessionOf(loader).deviceId).toBe(deviceId);
});
