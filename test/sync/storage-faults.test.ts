import { STORE_NAMES } from '@debris/client/ports/storage';
import { SECOND } from '@debris/core/time';
import { expect, test } from 'vitest';
import { copyContents } from '../../dev/stand-ins/storage';
import { goOffline, openField, sessionOf, statusOf, sync } from './field';

const { world, newCrew } = await openField();

const distinctNumbers = (tickets: { ticketNo: string }[]) =>
  new Set(tickets.map(({ ticketNo }) => ticketNo)).size;

test('killed with the camera open, the draft and its photo return', async () => {
  const { crew, certifier } = await newCrew();
  const draft = { id: certifier.client.newId(), plate: 'FL 9-XYZ' };
  certifier.client.drafts.set('certify', draft);
  certifier.whileInCamera = certifier.kill;
  await expect(certifier.client.photos.take('certify:1')).rejects.toThrow('Killed');
  certifier.restart();

  const { drafts, photos, session } = certifier.client;
  expect(drafts.get('certify')).toEqual(draft);
  expect(await photos.recover('load')).toBeNull();
  expect(await photos.uri((await photos.recover('certify:1'))!)).toMatch(/^file:/);
  expect(await photos.recover('certify:1')).toBeNull();

  await session.signOut();
  await world.signIn(certifier, crew.admin);
  expect(drafts.keys()).toEqual([]);
});

test('killed between any two writes of a save and its sync, record, queue and counter agree', async () => {
  const { crew, loader, truckId, load, agreed } = await newCrew();
  const shown: string[] = [];
  for (let writes = 0, survived = false; !survived; writes++) {
    const factId = loader.client.newId();
    const photoId = (await loader.client.photos.take())!;
    loader.client.drafts.set('load', { id: factId });
    loader.killAfterWrites(writes);
    const saved = await load(loader, truckId, { photoId }, factId).catch(() => null);
    await world.pass(SECOND);
    survived = loader.isAlive();
    loader.restart();

    const { data, drafts } = loader.client;
    const ticket = data.trips(truckId).find(({ photos }) => photos[0]?.id === photoId);
    if (saved) expect(ticket?.id).toBe(saved);
    expect(drafts.get('load')).toEqual(ticket ? undefined : { id: factId });
    const arrived = (await crew.tickets()).some(({ id }) => id === ticket?.id);
    if (ticket && !arrived) expect(data.syncState(ticket.id)).toBe('pending');
    if (ticket) shown.push(ticket.id);
    await sync(loader);
    const key = `projects/${crew.projectId}/${photoId}.jpg`;
    if (ticket) expect(await world.server.photos.has(key)).toBe(true);
  }

  const tickets = await agreed(loader);
  expect(shown.length).toBeGreaterThan(15);
  expect(tickets).toMatchObject(shown.map((id) => ({ id, version: 1, findings: [] })));
  expect(distinctNumbers(tickets)).toBe(shown.length);
});

test.each(['first', 'later'])('killed anywhere in a %s pull, nothing is skipped', async (which) => {
  const { crew, certifier, loader, tower, certify, load, agreed } = await newCrew();
  const before = copyContents(which === 'later' ? tower.contents : undefined);
  const truckIds = [await certify(certifier), await certify(certifier, { plate: 'LAST' })];
  await sync(certifier, loader);
  for (const truckId of truckIds) await load(loader, truckId);
  await sync(loader);
  await crew.add('auditor');

  for (let writes = 0, survived = false; !survived; writes++) {
    tower.contents.cache = new Map(before.cache);
    tower.restart();
    tower.killAfterWrites(writes);
    await sync(tower);
    survived = tower.isAlive();
    tower.restart();

    expect(await agreed(tower)).toHaveLength(2);
    expect(tower.client.data.trucksNamed('last')).toMatchObject([{ id: truckIds[1] }]);
    expect(tower.client.data.setup()?.members.size).toBe(5);
  }
});

const PLACES = [...STORE_NAMES, 'secrets'] as const;

test.each(
  PLACES.flatMap((place) => [[place, 'emptied'] as const, [place, 'rolled back'] as const]),
)('with the %s store %s, unsent tickets survive and no number repeats', async (place, fault) => {
  const { crew, loader, truckId, load, agreed } = await newCrew();
  await load(loader, truckId);
  await world.pass(SECOND);
  goOffline(loader);
  await load(loader, truckId);
  const earlier = copyContents(fault === 'rolled back' ? loader.contents : undefined);
  await load(loader, truckId, { photoId: (await loader.client.photos.take())! });

  loader.contents[place] = earlier[place];
  loader.restart();
  expect(statusOf(loader)).toMatchObject({ pending: 2, photos: 1 });
  await sync(loader);
  expect(sessionOf(loader).user === null).toBe(place === 'secrets' && fault === 'emptied');
  await world.signIn(loader, crew.loader);
  await load(loader, truckId);

  const tickets = await agreed(loader);
  expect(tickets.map(({ held }) => held)).toEqual([false, false, false, false]);
  expect(distinctNumbers(tickets)).toBe(4);
});

test('start-up mends a lost copy, so that the other may be lost next', async () => {
  const { loader, truckId, load, agreed } = await newCrew();
  await load(loader, truckId);
  for (const place of ['own', 'mirror', 'identity', 'own'] as const) {
    loader.contents[place].clear();
    loader.restart();
  }
  await load(loader, truckId);
  expect(distinctNumbers(await agreed(loader))).toBe(2);
});

test('a power cut that rolls back every store repeats no number', async () => {
  const { loader, truckId, load, agreed } = await newCrew();
  const earlier = copyContents(loader.contents);
  await load(loader, truckId);
  await world.pass(SECOND);
  for (const name of STORE_NAMES) loader.contents[name] = earlier[name];
  loader.restart();
  await load(loader, truckId);
  expect(distinctNumbers(await agreed(loader))).toBe(2);
});

test('a damaged copy is read from the other, and an item with none left still reaches an admin', async () => {
  const { loader, truckId, load, agreed } = await newCrew();
  const [mended, lost] = [await load(loader, truckId), await load(loader, truckId)];
  const damage = (store: Map<string, string>, id: string) =>
    store.forEach((value, key) => key.includes(id) && store.set(key, value.slice(0, -5)));
  damage(loader.contents.own, mended);
  damage(loader.contents.own, lost);
  damage(loader.contents.mirror, lost);
  loader.restart();

  expect(await agreed(loader)).toMatchObject([{ id: mended }]);
  const kept = await world.server.db.selectFrom('setAside').select('body').execute();
  expect(kept.filter(({ body }) => body.includes(lost))).toHaveLength(1);
});

test('a full disk fails the save in plain words, and the same form then saves once', async () => {
  const { loader, truckId, load, agreed } = await newCrew();
  const factId = loader.client.newId();
  loader.diskIsFull = true;
  await expect(load(loader, truckId, {}, factId)).rejects.toMatchObject({
    code: 'SAVE_FAILED',
    message: 'Not saved. Free some storage on this device and try again.',
  });
  expect(loader.client.data.tickets()).toEqual([]);

  loader.diskIsFull = false;
  await load(loader, truckId, {}, factId);
  expect(await agreed(loader)).toHaveLength(1);
});

test('a full disk does not keep saved tickets from the server', async () => {
  const { crew, loader, truckId, load } = await newCrew();
  for (let n = 0; n < 150; n++) await load(loader, truckId);
  loader.diskIsFull = true;
  await world.pass(60 * SECOND);

  expect(await crew.tickets()).toHaveLength(150);
  expect(statusOf(loader)).toMatchObject({ pending: 150, problem: { code: 'SAVE_FAILED' } });
});
