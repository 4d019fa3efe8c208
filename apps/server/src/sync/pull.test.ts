import { LIMITS } from '@debris/core/limits';
import { afterAll, expect, test } from 'vitest';
import { apiAt, PUSH } from '../../../../test/support/api';
import { SITE_VALUES } from '../../../../test/support/county';
import { createCrew } from '../../../../test/support/crew';
import { minute } from '../../../../test/support/offline-crew';
import { startServer } from '../../../../test/support/server';

const server = await startServer();
const second = await startServer({ databaseUrl: server.databaseUrl });
afterAll(async () => {
  await second.stop();
  await server.stop();
});

async function catchUp(person, from) {
  const ticketIds = [];
  let page = { cursor: from, hasMore: true };
  while (page.hasMore) {
    page = await person.pull(page.cursor);
    ticketIds.push(...(page.changes.tickets ?? []).map(([fact]) => fact.ticketId));
  }
  return { ticketIds, cursor: page.cursor };
}

test('set-up comes once, and again only the row that changed', async () => {
  const { admin, loader, siteIds } = await createCrew(server);
  const first = await loader.pull();
  expect(first).toMatchObject({
    hasMore: false,
    reset: false,
    changes: { boundary: [{ version: 1 }] },
  });
  expect((await loader.pull(first.cursor)).changes).toEqual({});
  await admin.push(admin.edit('site', siteIds.dump, { ...SITE_VALUES.dump, name: 'Airfield' }, 1));
  const { changes } = await loader.pull(first.cursor);
  expect(Object.values(changes).flat()).toMatchObject([{ name: 'Airfield', version: 2 }]);
});

test('only admins and auditors receive e-mail addresses', async () => {
  const crew = await createCrew(server);
  const emailsFor = async (person) =>
    (await person.pull()).changes.member.map(({ email }) => email);
  expect(new Set(await emailsFor(crew.loader))).toEqual(new Set([null]));
  expect(await emailsFor(await crew.add('auditor'))).toContain(crew.loader.email);
});

test('a cursor that is damaged, or from another project, starts again', async () => {
  const { loader } = await createCrew(server);
  const foreign = await (await createCrew(server)).loader.pull();
  for (const cursor of ['2026-10-01', foreign.cursor]) {
    expect(await loader.pull(cursor)).toMatchObject({ reset: true, changes: { project: [{}] } });
  }
});

test('a reader misses nothing while two servers write at once', async () => {
  const crew = await createCrew(server);
  const writers = await Promise.all([1, 2, 3, 4, 5, 6].map(() => crew.add('loadMonitor')));
  let { cursor } = await catchUp(crew.tower);
  const written = [];
  const seen = new Set();
  const writing = writers.map(async (writer, index) => {
    const api = apiAt([server, second][index % 2].url, writer.token);
    for (let n = 0; n < 25; n++) {
      const fact = writer.facts.unit('whiteGoods', {});
      await api.ask(PUSH, { projectId: crew.projectId, items: [fact] });
      written.push(fact.ticketId);
    }
  });
  for (let last = false; !last;) {
    last = written.length === 150;
    const caught = await catchUp(crew.tower, cursor);
    caught.ticketIds.forEach((id) => seen.add(id));
    cursor = caught.cursor;
  }
  await Promise.all(writing);
  expect(seen).toEqual(new Set(written));
});

test('a first sync brings the most recent tickets, and older ones only if open', async () => {
  const { certifier, loader, tower } = await createCrew(server);
  const truck = certifier.facts.certified(minute(0));
  const stillOpen = loader.facts.opened(truck, minute(1));
  const done = Array.from({ length: LIMITS.recentTickets + 10 }, (_, n) =>
    loader.facts.unit('whiteGoods', {}, minute(2 + n)),
  );
  await loader.push(stillOpen);
  for (let n = 0; n < done.length; n += LIMITS.pushItems) {
    await loader.push(...done.slice(n, n + LIMITS.pushItems));
  }
  const expected = [stillOpen, ...done.slice(10)].reverse().map(({ ticketId }) => ticketId);
  expect((await catchUp(tower)).ticketIds).toEqual(expected);
});
