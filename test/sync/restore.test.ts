import { photoKey } from '@debris/core/facts/photos';
import { codeOf } from '@debris/core/findings/finding';
import { DAY, MINUTE } from '@debris/core/time';
import { expect, test } from 'vitest';
import { PROJECT_VALUES, SITE_VALUES } from '../support/county';
import { openField, sessionOf, sync } from './field';

const { world, newCrew } = await openField();

test('after a restore every acknowledged ticket returns, though others push past the old cursor', async () => {
  const { crew, certifier, loader, tower, truckId, certify, load, close, agreed } = await newCrew();
  const backup = await world.backUp();
  const photoId = (await loader.client.photos.take())!;
  const id = await load(loader, truckId, { photoId });
  await world.pass(20 * MINUTE);
  await close(tower, id, 80);
  const before = await agreed(tower, loader);

  await world.restore(backup);
  expect(await crew.tickets()).toEqual([]);
  await world.pass(MINUTE);
  expect(sessionOf(loader)).toMatchObject({ user: null, signInEnded: true });
  certifier.link.calls = [];
  await world.signIn(certifier, crew.certifier);
  expect(certifier.link.calls.map(({ name }) => name)).not.toContain('PUT');
  for (let n = 0; n < 5; n++) await certify(certifier);
  await sync(certifier);
  await world.signIn(tower, crew.tower);
  await world.signIn(loader, crew.loader);

  expect(await agreed(tower, loader, certifier)).toEqual(before);
  expect(tower.client.data.trucks()).toHaveLength(6);
  expect(await world.server.photos.has(photoKey(crew.projectId, photoId))).toBe(true);
});

test('work on a project that the phone has since left returns too, with the site it names', async () => {
  const { crew, truckId, load } = await newCrew();
  const admin = await world.phoneOf(crew.admin);
  const { session, newId } = admin.client;
  const nextId = newId();
  await session.createProject(nextId, 'NEXT', PROJECT_VALUES);
  session.selectProject(crew.projectId);
  const backup = await world.backUp();
  const siteId = admin.client.newId();
  await admin.client.edits.save('site', siteId, { ...SITE_VALUES.curb, name: 'Zone 2' });
  const id = await load(admin, truckId, { siteId });
  session.selectProject(nextId);
  await sync(admin);

  await world.restore(backup);
  await world.signIn(admin, crew.admin);
  expect(sessionOf(admin).current?.project.shortCode).toBe('NEXT');
  expect(await crew.tickets()).toMatchObject([{ id, loadSiteId: siteId, findings: [] }]);
});

test('a phone that the backup never knew registers anew, and its work is kept and held', async () => {
  const { crew, truckId, load, agreed } = await newCrew();
  const backup = await world.backUp();
  const phone = await world.phoneOf(crew.loader);
  const { deviceId } = sessionOf(phone);
  await load(phone, truckId);
  await sync(phone);

  await world.restore(backup);
  await world.signIn(phone, crew.loader);
  expect(sessionOf(phone).deviceId).not.toBe(deviceId);
  expect((await agreed(phone)).map(({ findings }) => findings.map(codeOf))).toEqual([
    ['unknownDevice'],
  ]);
});

test('sent facts and photos leave the phone after 30 days, but not a draft’s photo', async () => {
  const { loader, truckId, load } = await newCrew();
  const take = async () => (await loader.client.photos.take())!;
  const [sent, abandoned, drafted, retaken] = [
    await take(),
    await take(),
    await take(),
    await take(),
  ];
  loader.client.drafts.set('load', { photoId: drafted });
  const id = await load(loader, truckId, { photoId: sent });
  await sync(loader);
  await loader.client.photos.discard(retaken);
  await loader.client.photos.discard(sent);
  const holdsFact = () => [...loader.contents.own.values()].some((value) => value.includes(id));

  world.clock.set(world.clock.now() + 29 * DAY);
  await sync(loader);
  expect([holdsFact(), ...loader.photoFiles.keys()]).toEqual([true, sent, abandoned, drafted]);
  world.clock.set(world.clock.now() + 3 * DAY);
  await sync(loader);
  expect([holdsFact(), ...loader.photoFiles.keys()]).toEqual([false, drafted]);
  // The token was renewed on the way, and the photo comes back when someone looks at it.
  expect(await loader.client.photos.uri(sent)).toMatch(/^file:/);
});

test('a void by an admin whom the backup lacks is set aside for the office', async () => {
  const { crew, loader, truckId, load } = await newCrew();
  const ticketId = await load(loader, truckId);
  await sync(loader);
  const backup = await world.backUp();
  const phone = await world.phoneOf(await crew.add('admin'));
  const factId = phone.client.newId();
  await phone.client.recorder.record(factId, { type: 'voided', ticketId, reason: 'Private road' });
  await sync(phone);

  await world.restore(backup);
  await world.signIn(phone, await crew.add('admin'));

  const rows = await world.server.db.selectFrom('setAside').select('body').execute();
  expect(rows.filter(({ body }) => body.includes(factId))).toHaveLength(1);
});
