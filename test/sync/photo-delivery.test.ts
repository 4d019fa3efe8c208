import { photoKey } from '@debris/core/facts/photos';
import { MINUTE } from '@debris/core/time';
import { expect, test } from 'vitest';
import { SITE_VALUES } from '../support/county';
import type { Interference } from '../support/phone-link';
import { openField, statusOf, sync } from './field';

const { world, newCrew } = await openField();

const hasPhoto = (projectId: string, photoId: string) =>
  world.server.photos.has(photoKey(projectId, photoId));

function failOperation(operationName: string): Interference {
  return async ({ name }, deliver) =>
    name === operationName ? new Response('', { status: 500 }) : deliver();
}

/** A request that the phone aborts before its last byte never reaches the server. */
function limitUploadRate(kbitPerSecond: number): Interference {
  return async ({ size, init }, deliver) => {
    await new Promise<void>((resolve) => world.clock.after((size * 8) / kbitPerSecond, resolve));
    init.signal?.throwIfAborted();
    return deliver();
  };
}

test('photos are uploaded while every pull fails', async () => {
  const { crew, loader, truckId, load } = await newCrew();
  loader.link.interference = failOperation('Pull');
  const photoId = (await loader.client.photos.take())!;
  await load(loader, truckId, { photoId });
  await world.pass(MINUTE);

  expect(await hasPhoto(crew.projectId, photoId)).toBe(true);
  expect(statusOf(loader).problem).toMatchObject({ code: 'UNAVAILABLE' });
});

test('photos are uploaded from a phone whose disk is full', async () => {
  const { crew, certifier, loader, truckId, certify, load } = await newCrew();
  const photoIds = [(await loader.client.photos.take())!, (await loader.client.photos.take())!];
  for (const photoId of photoIds) await load(loader, truckId, { photoId });
  loader.diskIsFull = true;
  await certify(certifier);
  await world.pass(10 * MINUTE);

  for (const photoId of photoIds) expect(await hasPhoto(crew.projectId, photoId)).toBe(true);
});

test('a 400 KB photo is uploaded at 20 kbit/s', async () => {
  const { crew, truckId, load } = await newCrew();
  const phone = await world.phoneOf(crew.loader, { photoBytes: 400_000 });
  phone.link.interference = limitUploadRate(20);
  const photoId = (await phone.client.photos.take())!;
  await load(phone, truckId, { photoId });
  await world.pass(8 * MINUTE);

  expect(await hasPhoto(crew.projectId, photoId)).toBe(true);
});

test('a photo upload that hangs delays a new ticket by one timeout at most', async () => {
  const { crew, loader, truckId, load } = await newCrew();
  loader.link.interference = ({ name }, deliver) =>
    name === 'PUT' ? new Promise(() => {}) : deliver();
  await load(loader, truckId, { photoId: (await loader.client.photos.take())! });
  await world.pass(8 * MINUTE);
  const ticketId = await load(loader, truckId);
  await world.pass(MINUTE / 2);

  expect(await crew.ticket(ticketId)).toMatchObject({ status: 'open' });
});

test('an edit that waits for a refused edit does not block photos', async () => {
  const { crew, truckId, load } = await newCrew();
  const admin = await world.phoneOf(crew.admin);
  const renameSite = (name: string) =>
    admin.client.edits.save('site', crew.siteIds.dump, { ...SITE_VALUES.dump, name });
  admin.link.interference = async (_call, deliver) =>
    new Response((await (await deliver()).text()).replace('"stored"', '"unknownOutcome"'));
  await renameSite('North gate');
  await sync(admin);

  // The request limit ends the test if the client syncs in an infinite loop.
  admin.link.interference = async (_call, deliver) =>
    admin.link.calls.length > 30 ? new Response('', { status: 500 }) : deliver();
  await renameSite('South gate');
  const photoId = (await admin.client.photos.take())!;
  await load(admin, truckId, { photoId });
  await world.pass(MINUTE);

  expect(await hasPhoto(crew.projectId, photoId)).toBe(true);
});

test('a photo uploaded before a restore is resent with a fact first pushed after it', async () => {
  const { crew, loader, truckId, load } = await newCrew();
  const backup = await world.backUp();
  loader.link.interference = failOperation('Push');
  const photoId = (await loader.client.photos.take())!;
  await load(loader, truckId, { photoId });
  await world.pass(5 * MINUTE);
  expect(statusOf(loader)).toMatchObject({ pending: 1, photos: 0 });

  await world.restore(backup);
  loader.link.interference = null;
  await world.signIn(loader, crew.loader);

  expect(await hasPhoto(crew.projectId, photoId)).toBe(true);
});
