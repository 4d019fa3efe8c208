import { startTruckPhotoPrefetch } from '@debris/client/photos/truck-photo-prefetch';
import { DAY } from '@debris/core/time';
import { expect, onTestFinished, test } from 'vitest';
import { goOffline, openField, sync } from './field';

const { world, newCrew } = await openField();

async function certifyWithPhoto() {
  const { certifier, tower, certify } = await newCrew();
  const photoId = (await certifier.client.photos.take())!;
  await certify(certifier, { photoIds: [photoId] });
  await sync(certifier);
  return { tower, photoId };
}

test('a certification photo is available offline without having been viewed', async () => {
  const { tower, photoId } = await certifyWithPhoto();
  onTestFinished(startTruckPhotoPrefetch(tower.client));
  await sync(tower);
  await expect.poll(() => tower.photoFiles.has(photoId), { timeout: 10_000 }).toBe(true);
  goOffline(tower);
  expect(await tower.client.photos.uri(photoId)).toMatch(/^file:/);
});

test('a repeated prefetch keeps a photo past the 3-day retention of downloads', async () => {
  const { tower, photoId } = await certifyWithPhoto();
  for (let round = 0; round < 2; round++) {
    await tower.client.photos.prefetch(photoId);
    world.clock.set(world.clock.now() + 2 * DAY);
    await sync(tower);
  }
  expect(tower.photoFiles.has(photoId)).toBe(true);
});
