import { STORE_NAMES } from '@debris/client/ports/storage';
import { codeOf } from '@debris/core/findings/finding';
import type { Ticket } from '@debris/core/tickets/ticket';
import { MINUTE } from '@debris/core/time';
import { endSessions } from '@debris/server/accounts/sessions';
import { expect, onTestFinished, test } from 'vitest';
import { copyContents } from '../../dev/stand-ins/storage';
import { createCrew } from '../support/crew';
import { dropped, HOME_SERVER } from '../support/phone-link';
import { startServer } from '../support/server';
import { goOffline, openField, sessionOf, statusOf, sync } from './field';

const { world, newCrew } = await openField();

const findingsOf = (tickets: Ticket[]) => tickets.map(({ findings }) => findings.map(codeOf));

test('a signed-in phone starts and works without signal', async () => {
  const { crew, loader, truckId, load } = await newCrew();
  goOffline(loader);
  loader.restart();
  const id = await load(loader, truckId);

  const { current, deviceId } = sessionOf(loader);
  expect(current).toMatchObject({ role: 'loadMonitor', project: { id: crew.projectId } });
  expect(loader.client.data.ticket(id)?.ticketNo).toBe(
    `${crew.shortCode}-${deviceId?.slice(-4)}-000001`,
  );
});

test('signing out hides the project, ends the token and keeps the queue', async () => {
  const { loader, truckId, load } = await newCrew();
  const { init } = loader.link.calls.at(-1)!;
  await load(loader, truckId);
  await loader.client.session.signOut();
  loader.restart();

  expect(sessionOf(loader)).toMatchObject({ user: null, current: null, signInEnded: false });
  expect([loader.client.data.setup(), loader.client.data.tickets()]).toEqual([null, []]);
  expect(statusOf(loader).pending).toBe(1);
  expect((await fetch(`${world.server.url}/graphql`, init)).status).toBe(401);
});

test('on a shared phone the next person hands in field work, and the rest waits for its author', async () => {
  const { crew, truckId, load } = await newCrew();
  const phone = await world.phoneOf(crew.admin);
  const { client } = phone;
  goOffline(phone);
  const ticketId = await load(phone, truckId, { photoId: (await client.photos.take())! });
  await client.recorder.record(client.newId(), { type: 'voided', ticketId, reason: 'Wrong truck' });
  await client.session.signOut();
  phone.link.setOnline(true);

  await world.signIn(phone, crew.tower);
  expect(await crew.tickets()).toMatchObject([{ status: 'open', loadBy: crew.admin.memberId }]);
  expect(findingsOf(await crew.tickets())).toEqual([['handedIn']]);
  expect(client.sync.waiting()).toMatchObject([
    {
      title: expect.stringMatching(/^Void/),
      state: 'pending',
      why: expect.stringMatching(/to sign in/),
    },
  ]);

  await client.session.signOut();
  await world.signIn(phone, crew.admin);
  expect(await crew.tickets()).toMatchObject([{ status: 'void' }]);
});

test('work that the server will not count from the next person still counts from its author', async () => {
  const { crew, loader, truckId, load, agreed } = await newCrew();
  await load(loader, truckId);
  loader.contents.secrets.clear();
  loader.restart();
  await world.signIn(loader, crew.tower);
  expect([await crew.tickets(), statusOf(loader).pending]).toEqual([[], 1]);

  await loader.client.session.signOut();
  expect(findingsOf(await agreed(await world.signIn(loader, crew.loader)))).toEqual([['handedIn']]);
});

test('work waits on a phone that passes to someone from another project', async () => {
  const { crew, loader, truckId, load, agreed } = await newCrew();
  await load(loader, truckId, { photoId: (await loader.client.photos.take())! });
  await loader.client.session.signOut();
  await world.signIn(loader, (await createCrew(world.server)).loader);

  const why = 'Waits for a member of its project to sign in.';
  expect(loader.client.sync.waiting()).toMatchObject([{ why }, { why }]);
  expect(loader.client.data.tickets()).toEqual([]);
  await loader.client.session.signOut();
  expect(findingsOf(await agreed(await world.signIn(loader, crew.loader)))).toEqual([[]]);
});

test('our 401 forces a sign-in, costs no retry and loses nothing', async () => {
  const { crew, loader, truckId, load, agreed } = await newCrew();
  const { deviceId } = sessionOf(loader);
  await endSessions(world.server.db, { userId: crew.loader.userId });
  await load(loader, truckId);
  await world.pass(30 * MINUTE);

  expect(sessionOf(loader)).toMatchObject({
    user: null,
    signInEnded: true,
    lastEmail: crew.loader.email,
  });
  expect(statusOf(loader)).toMatchObject({ pending: 1, failed: 0 });
  await expect(loader.client.session.signIn(crew.loader.email, 'not the password')).rejects.toThrow(
    'Sign-in failed, try again',
  );
  expect(findingsOf(await agreed(await world.signIn(loader, crew.loader)))).toEqual([[]]);
  expect(sessionOf(loader)).toMatchObject({ deviceId, signInEnded: false });
});

test('a deactivated member hands in unsent work, held, and is left with nothing to read', async () => {
  const { crew, loader, truckId, load } = await newCrew();
  await load(loader, truckId, { photoId: (await loader.client.photos.take())! });
  const values = { displayName: 'Loader 1', role: 'loadMonitor', active: false } as const;
  await crew.admin.push(crew.admin.edit('member', crew.loader.memberId, values, 1));
  await sync(loader);

  expect(findingsOf(await crew.tickets())).toEqual([['roleLost']]);
  expect(statusOf(loader)).toMatchObject({ pending: 0, photos: 0 });
  expect(sessionOf(loader)).toMatchObject({ current: null, memberships: [] });
  expect([...loader.contents.cache.values()].join()).not.toMatch(/\w/);
});

test('a new role takes effect with the next pull', async () => {
  const { crew, loader, truckId, load } = await newCrew();
  const values = { displayName: 'Auditor 1', role: 'auditor', active: true } as const;
  await crew.admin.push(crew.admin.edit('member', crew.loader.memberId, values, 1));
  await sync(loader);

  expect(sessionOf(loader).current?.role).toBe('auditor');
  await expect(load(loader, truckId)).rejects.toThrow('Your role cannot do this');
});

test.each([
  ['reinstalled, with its keychain left', STORE_NAMES],
  ['restored from a backup, without its keychain', ['secrets'] as const],
])('a phone that was %s registers anew', async (_name, lost) => {
  const { crew, loader, truckId, load, agreed } = await newCrew();
  const contents = copyContents(loader.contents);
  await load(loader, truckId);
  await sync(loader);
  for (const place of lost) contents[place].clear();
  const reborn = world.newPhone({ contents });
  expect(sessionOf(reborn)).toMatchObject({ user: null, deviceId: null });
  await load(await world.signIn(reborn, crew.loader), truckId);

  const [first, second] = await agreed(reborn);
  expect(first?.ticketNo).not.toBe(second?.ticketNo);
  expect(findingsOf([first!, second!])).toEqual([[], []]);
});

test('a clone’s load is kept beside the original’s, and the clone takes a new number', async () => {
  const { loader, truckId, load, agreed } = await newCrew();
  const clone = world.newPhone({ contents: copyContents(loader.contents) });
  goOffline(clone);
  await load(loader, truckId, { notes: 'original' });
  await world.pass(30 * MINUTE);
  await load(clone, truckId, { notes: 'clone' });
  clone.link.interference = async ({ name }, deliver) =>
    name === 'RenewDevice' ? dropped() : deliver();
  await sync(clone);
  clone.link.interference = null;
  clone.restart();
  await world.pass(MINUTE);
  await load(clone, truckId, { notes: 'renewed' });

  expect(sessionOf(clone).deviceId).not.toBe(sessionOf(loader).deviceId);
  expect(await agreed(clone, loader)).toMatchObject([
    { notes: 'original', findings: ['sharedId'], held: false },
    { notes: 'clone', findings: ['reusedId'], held: true },
    { notes: 'renewed', findings: [] },
  ]);
});

test('another server gets neither the queue, the token nor the device’s secret', async () => {
  const { crew, loader, truckId, load, agreed } = await newCrew();
  const other = await startServer({ now: world.clock.now });
  onTestFinished(other.stop);
  loader.link.interference = ({ url, init }, deliver) =>
    url.host === 'other.test' ? fetch(other.url + url.pathname, init) : deliver();
  const { session } = loader.client;
  const { token, deviceSecret } = JSON.parse([...loader.contents.secrets.values()][0]!);
  await load(loader, truckId, { photoId: (await loader.client.photos.take())! });

  expect(() => session.changeServer('other.test')).toThrow('Sign out before changing the server');
  await session.signOut();
  session.changeServer('other.test');
  loader.link.calls = [];
  await world.signIn(loader, (await createCrew(other)).loader);
  const sent = JSON.stringify(loader.link.calls);
  for (const secret of [token, deviceSecret, crew.projectId]) expect(sent).not.toContain(secret);
  expect(loader.client.sync.waiting()[0]?.why).toContain(HOME_SERVER);

  await session.signOut();
  session.changeServer(HOME_SERVER);
  expect(await agreed(await world.signIn(loader, crew.loader))).toMatchObject([{ held: false }]);
});
