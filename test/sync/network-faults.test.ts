import { MINUTE, SECOND } from '@debris/core/time';
import { expect, onTestFinished, test } from 'vitest';
import { dropped } from '../support/phone-link';
import { startServer } from '../support/server';
import { goOffline, openField, sessionOf, statusOf, sync } from './field';

const { world, newCrew } = await openField();

const refusal = (status: number, code: string) =>
  Response.json({ errors: [{ message: 'Refused', extensions: { code } }] }, { status });

test('one batch sent 32 times at once to two servers is stored once', async () => {
  const { loader, truckId, load, agreed } = await newCrew();
  const other = await startServer({ databaseUrl: world.server.databaseUrl, now: world.clock.now });
  onTestFinished(other.stop);
  const answers = new Set<string>();
  loader.link.interference = async ({ name, init }, deliver) => {
    if (name !== 'Push') return deliver();
    const copies = Array.from({ length: 32 }, async (_, n) => {
      const reply = await fetch(`${(n % 2 ? other : world.server).url}/graphql`, init);
      answers.add(await reply.text());
    });
    await Promise.all(copies);
    return new Response([...answers][0]);
  };
  const id = await load(loader, truckId);

  expect(await agreed(loader)).toMatchObject([{ id, version: 1, findings: [] }]);
  expect(answers.size).toBe(1);
});

test('a retry after a reply lost past the commit gets the same answer', async () => {
  const { crew, loader, truckId, load } = await newCrew();
  const answers: unknown[] = [];
  loader.link.interference = async ({ name }, deliver) => {
    const reply = await deliver();
    if (name !== 'Push') return reply;
    return answers.push((await reply.clone().json()).data.push.results) === 1 ? dropped() : reply;
  };
  const id = await load(loader, truckId);
  await world.pass(2 * SECOND);

  const stored = [{ outcome: 'stored', message: null }];
  expect(answers).toEqual([stored, stored]);
  expect(loader.client.data.syncState(id)).toBe('synced');
  expect(await crew.tickets()).toMatchObject([{ id, version: 1, findings: [] }]);
});

test('two different loads under one id are both kept and flagged', async () => {
  const { certifier, loader, truckId, certify, load, agreed } = await newCrew();
  const otherTruckId = await certify(certifier);
  await sync(certifier, loader);
  const factId = loader.client.newId();
  await load(loader, truckId, {}, factId);
  await world.pass(MINUTE);
  await load(loader, otherTruckId, {}, factId);

  expect(await agreed(loader)).toMatchObject([
    { truckId, findings: ['sharedId'] },
    { truckId: otherTruckId, findings: ['reusedId'], held: true },
  ]);
});

test('a double tap makes one ticket, even across a sync and a restart', async () => {
  const { loader, truckId, load, agreed } = await newCrew();
  const factId = loader.client.newId();
  const tap = () => load(loader, truckId, {}, factId);
  const ids = await Promise.all([tap(), tap()]);
  await world.pass(SECOND);
  loader.restart();
  ids.push(await tap());

  expect(new Set(ids).size).toBe(1);
  expect(await agreed(loader)).toMatchObject([{ version: 1, findings: [] }]);
});

test.each<[string, (whole: string) => Response | Promise<Response>]>([
  ['our 500', () => refusal(500, 'INTERNAL')],
  ['a gateway’s 502', () => new Response('<h1>Bad gateway</h1>', { status: 502 })],
  ['a proxy’s 401', () => Response.json({ errors: [{ message: 'Log in' }] }, { status: 401 })],
  ['our code under another status', () => refusal(200, 'UNAUTHENTICATED')],
  ['cut-off JSON', (whole) => new Response(whole.slice(0, -9))],
  ['a hotel Wi-Fi’s page', () => new Response('<html>Welcome, guest</html>')],
  ['some other service’s JSON', () => Response.json({ data: { ok: true } })],
  ['too few answers', (whole) => new Response(whole.replace('{"outcome":"stored"}', ''))],
  ['silence', () => new Promise(() => {})],
])('%s removes nothing and signs nobody out', async (_name, answer) => {
  const { crew, loader, truckId, load, agreed } = await newCrew();
  const push = {
    results: [{ outcome: 'stored' }],
    epoch: 'x',
    serverTime: 1,
    deviceIsCloned: false,
  };
  const fault = async () => answer(JSON.stringify({ data: { push } }));
  loader.link.interference = fault;
  const photoId = (await loader.client.photos.take())!;
  const id = await load(loader, truckId, { photoId });
  await world.pass(2 * MINUTE);
  expect(statusOf(loader)).toMatchObject({ pending: 1, photos: 1, problem: expect.anything() });

  loader.link.interference = ({ name }, deliver) =>
    name === 'Push' || name === 'Pull' ? deliver() : fault();
  await world.pass(5 * MINUTE);
  expect(statusOf(loader)).toMatchObject({ pending: 0, photos: 1 });
  expect(sessionOf(loader).user).not.toBeNull();

  loader.link.interference = null;
  loader.restart();
  expect(await agreed(loader)).toMatchObject([{ id, findings: [] }]);
  expect(await world.server.photos.has(`projects/${crew.projectId}/${photoId}.jpg`)).toBe(true);
});

test('with all 8 retries used, a restarted phone drains its queue unaided within 60 s', async () => {
  const { crew, loader, truckId, load } = await newCrew();
  const pushes = () => loader.link.calls.filter(({ name }) => name === 'Push').length;
  const id = await load(loader, truckId);
  goOffline(loader);
  await world.pass(30 * MINUTE);
  expect(loader.client.sync.waiting()).toMatchObject([
    { state: 'pending', why: 'Waits for signal.' },
  ]);

  loader.link.interference = async () => refusal(503, 'UNAVAILABLE');
  loader.link.setOnline(true);
  while (loader.client.data.syncState(id) !== 'failed') await world.pass(SECOND);
  expect(pushes()).toBe(9);
  await world.pass(5 * MINUTE);
  expect(pushes()).toBe(14);
  expect(loader.reports).toEqual(['sync:UNAVAILABLE']);

  loader.restart();
  await world.pass(10 * MINUTE);
  // The system never says that anything changed.
  loader.link.interference = null;
  await world.pass(60 * SECOND);
  expect(statusOf(loader)).toMatchObject({ pending: 0, failed: 0, problem: null });
  expect(await crew.tickets()).toMatchObject([{ id }]);
});

test('an item that the server cannot read holds up neither the other 49 nor another phone', async () => {
  const { loader, tower, truckId, load, close, agreed } = await newCrew();
  const ids: string[] = [];
  for (let n = 0; n < 50; n++) ids.push(await load(loader, truckId, { notes: `load ${n}.` }));
  for (const store of [loader.contents.own, loader.contents.mirror]) {
    for (const [key, value] of store) store.set(key, value.replace('"load 7."', '7'));
  }
  await sync(loader, tower);
  await close(tower, ids[49]!, 80);

  expect(await agreed(loader, tower)).toHaveLength(49);
  loader.restart();
  const [notice] = statusOf(loader).setAside;
  expect(notice).toMatchObject({ recordId: ids[7], title: expect.stringMatching(/000008$/) });
  const kept = await world.server.db.selectFrom('setAside').select('body').execute();
  expect(kept.filter(({ body }) => body.includes(ids[7]!))).toHaveLength(1);
  loader.client.sync.dismiss(notice!.id);
  expect(statusOf(loader).setAside).toEqual([]);
});

test('an item that fails its whole request holds up neither the other 49 nor the pull', async () => {
  const { crew, certifier, loader, truckId, certify, load } = await newCrew();
  loader.link.interference = async ({ init }, deliver) =>
    String(init.body).includes('load 7.') ? new Response('Blocked', { status: 403 }) : deliver();
  for (let n = 0; n < 50; n++) await load(loader, truckId, { notes: `load ${n}.` });
  const newTruckId = await certify(certifier);
  await world.pass(60 * SECOND);

  expect(await crew.tickets()).toHaveLength(49);
  expect(statusOf(loader).pending).toBe(1);
  expect(loader.client.data.truck(newTruckId)).not.toBeNull();
});

test('a pull never erases unsent work, even one that starts from nothing', async () => {
  const { loader, tower, truckId, load, close, agreed } = await newCrew();
  const id = await load(loader, truckId);
  await sync(loader, tower);
  tower.link.interference = async ({ name }, deliver) => (name === 'Push' ? dropped() : deliver());
  await close(tower, id, 80);
  await loader.client.printing.printTicket(id);
  tower.contents.cache.clear();
  tower.restart();
  await sync(loader, tower);

  expect(tower.client.data.ticket(id)).toMatchObject({ status: 'closed', printCount: 1 });
  expect(tower.client.data.syncState(id)).toBe('pending');
  tower.link.interference = null;
  expect(await agreed(tower, loader)).toMatchObject([{ status: 'closed', quantity: 2000 }]);
});

test('work that was acknowledged but not yet pulled back survives a restart', async () => {
  const { loader, truckId, load } = await newCrew();
  loader.link.interference = async ({ name }, deliver) => (name === 'Pull' ? dropped() : deliver());
  const id = await load(loader, truckId);
  await sync(loader);
  loader.restart();

  expect(loader.client.data.syncState(id)).toBe('synced');
  expect(loader.client.data.trips(truckId)).toMatchObject([{ id, status: 'open' }]);
});

test('a phone’s own echo does not undo its later close', async () => {
  const { crew, truckId, load, close, agreed } = await newCrew();
  const admin = await world.phoneOf(crew.admin);
  const id = await load(admin, truckId);
  const seen: unknown[] = [];
  admin.link.interference = async ({ name }, deliver) => {
    const echo = await deliver();
    if (name !== 'Pull') return echo;
    admin.link.interference = null;
    await close(admin, id, 80);
    admin.client.data.store.subscribe(() => seen.push(admin.client.data.ticket(id)?.status));
    return echo;
  };

  expect(await agreed(admin)).toMatchObject([{ status: 'closed' }]);
  expect(new Set(seen)).toEqual(new Set(['closed']));
});
