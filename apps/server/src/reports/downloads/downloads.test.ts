import { MINUTE } from '@debris/core/time';
import { sql } from 'kysely';
import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import { afterAll, afterEach, expect, test } from 'vitest';
import { createCrew } from '../../../../../test/support/crew';
import { copyTicket } from '../../../../../test/support/many-tickets';
import { PREPARE_DOWNLOAD, createReportsClient } from '../../../../../test/support/reports';
import { createMemoryPhotos, startServer } from '../../../../../test/support/server';

/** Enough GeoJSON to fill the socket buffers, so that an unread export blocks midway. */
const COPY_COUNT = 12_000;
const LARGE_EXPORT = { is: 'tickets', format: 'geojson', filter: {} } as const;
const EMPTY_EXPORT = { is: 'tickets', format: 'csv', filter: { status: 'void' } } as const;

let now = Date.parse('2026-10-14T16:00Z');
const server = await startServer({ now: () => now });
afterAll(server.stop);
const startSecondServer = (parts = {}) =>
  startServer({ databaseUrl: server.databaseUrl, now: server.now, ...parts });

const crew = await createCrew(server);
const { admin, certifier, loader, tower, projectId } = crew;
const truck = certifier.facts.certified({ at: now - 90 * MINUTE });
const firstLoad = loader.facts.opened(truck, { at: now - 30 * MINUTE });
await certifier.push(truck);
await loader.push(firstLoad);
await copyTicket(server.db, firstLoad.ticketId, COPY_COUNT);
const { prepareDownload } = createReportsClient(server, admin, projectId);

/** Resolves on the response headers and leaves the body unread. */
async function openResponse(url: string): Promise<IncomingMessage> {
  const [response] = await once(get(url, { agent: false }), 'response');
  return response;
}
const expectPolled = <T>(read: () => Promise<T>) => expect.poll(read, { timeout: 20_000 });
const FROM_EXPORT_BACKENDS = sql`from pg_stat_activity where datname = current_database()
  and xact_start is not null and query ~ '^(fetch|declare|close) '`;
const countOpenSnapshots = async () =>
  (await sql`select ${FROM_EXPORT_BACKENDS}`.execute(server.db)).rows.length;
afterEach(() => expectPolled(countOpenSnapshots).toBe(0));

/** Waits for the cursor first, because an export sends its header row before declaring it. */
async function terminateExportConnection() {
  await expectPolled(countOpenSnapshots).toBe(1);
  await sql`select pg_terminate_backend(pid) ${FROM_EXPORT_BACKENDS}`.execute(server.db);
}

const otherCrew = await createCrew(server);

test('prepareDownload is forbidden to field roles and to admins of other projects', async () => {
  for (const user of [certifier, loader, tower, otherCrew.admin]) {
    expect((await user.attempt(PREPARE_DOWNLOAD, { projectId, report: EMPTY_EXPORT })).code).toBe(
      'FORBIDDEN',
    );
  }
});

test('prepareDownload rejects ids from another project', async () => {
  const getErrorCode = async (report: object) =>
    (await otherCrew.admin.attempt(PREPARE_DOWNLOAD, { projectId: otherCrew.projectId, report }))
      .code;
  expect(await getErrorCode({ is: 'ticket', ticketId: firstLoad.ticketId })).toBe('NOT_FOUND');
  expect(await getErrorCode({ is: 'ticket', ticketId: truck.truckId })).toBe('NOT_FOUND');
  expect(await getErrorCode({ is: 'certificate', truckId: truck.truckId })).toBe('NOT_FOUND');
  expect(await getErrorCode({ is: 'towerLog', siteId: crew.siteIds.dump, day: '2026-10-14' })).toBe(
    'NOT_FOUND',
  );
});

test('prepareDownload rejects an invalid day', async () => {
  const report = { is: 'daily', day: '2026-02-30' };
  expect((await admin.attempt(PREPARE_DOWNLOAD, { projectId, report })).code).toBe('BAD_INPUT');
});

test('a download URL works on any server', async () => {
  const secondServer = await startSecondServer();
  const file = await prepareDownload(EMPTY_EXPORT);
  const response = await fetch(secondServer.url + file.path);
  expect(response.headers.get('content-disposition')).toBe(`attachment; filename="${file.name}"`);
  expect(await response.text()).toContain('Ticket,Status');
  await expectPolled(file.getProgress).toMatchObject({ state: 'sent' });
  await secondServer.stop();
});

test('a download URL is single-use', async () => {
  const file = await prepareDownload(EMPTY_EXPORT);
  await (await fetch(file.url)).text();
  expect((await fetch(file.url)).status).toBe(404);
});

test('a download URL expires after two minutes', async () => {
  const file = await prepareDownload(EMPTY_EXPORT);
  now += 2 * MINUTE;
  expect((await fetch(file.url)).status).toBe(404);
  expect(await file.getProgress()).toMatchObject({
    state: 'failed',
    message: expect.stringContaining('did not start'),
  });
});

test('a download URL is invalid after sign-out', async () => {
  const auditor = await crew.add('auditor');
  const file = await createReportsClient(server, auditor, projectId).prepareDownload(EMPTY_EXPORT);
  await auditor.ask('mutation { signOut }');
  expect((await fetch(file.url)).status).toBe(403);
});

test('a paused export keeps its snapshot while phones push', async () => {
  const file = await prepareDownload(LARGE_EXPORT);
  const response = await openResponse(file.url);
  await expectPolled(file.getProgress).toMatchObject({ state: 'running', total: COPY_COUNT + 1 });
  // The close moves the first ticket, which is already sent, to the end of the order.
  await tower.push(tower.facts.closed(firstLoad, 80));
  await loader.push(loader.facts.opened(truck));
  expect((await file.getProgress()).done).toBeLessThan(COPY_COUNT);

  const ids = JSON.parse(await text(response)).features.map(({ id }) => id);
  expect([ids.length, new Set(ids).size]).toEqual([COPY_COUNT + 1, COPY_COUNT + 1]);
  await expectPolled(file.getProgress).toMatchObject({ state: 'sent', done: COPY_COUNT + 1 });
});

/** Starts the maximum number of downloads that hold a database connection. */
async function saturateDownloads() {
  const files = [
    await prepareDownload(LARGE_EXPORT),
    await prepareDownload(LARGE_EXPORT),
    await prepareDownload({ is: 'closeOut' }),
  ];
  const responses = await Promise.all(files.map(({ url }) => openResponse(url)));
  async function disconnectAll() {
    for (const response of responses) response.destroy();
    for (const file of files)
      await expectPolled(file.getProgress).toMatchObject({
        state: 'failed',
        message: expect.stringContaining('stopped'),
      });
  }
  return { disconnectAll };
}

test('an export beyond the concurrency limit is rejected until a client disconnects', async () => {
  const { disconnectAll } = await saturateDownloads();
  const extra = await prepareDownload(EMPTY_EXPORT);
  expect((await fetch(extra.url)).status).toBe(429);
  expect((await extra.getProgress()).message).toContain('busy');
  await disconnectAll();
  expect((await fetch((await prepareDownload(EMPTY_EXPORT)).url)).status).toBe(200);
});

test('phones can push while downloads are at the concurrency limit', async () => {
  const { disconnectAll } = await saturateDownloads();
  expect((await certifier.push(certifier.facts.certified())).results).toMatchObject([
    { outcome: 'stored' },
  ]);
  await disconnectAll();
});

test.for([
  ['it is cancelled', 'cancelled', ({ file }) => file.cancelDownload()],
  [
    'its client exceeds the idle timeout',
    'failed',
    async ({ file }) => {
      await expectPolled(() => {
        now += MINUTE;
        return countOpenSnapshots();
      }).toBe(0);
      await expectPolled(file.getProgress).toMatchObject({
        message: expect.stringContaining('The download stopped'),
      });
    },
  ],
  ['its server stops', 'failed', ({ secondServer }) => secondServer.app.close()],
  ['its database connection breaks', 'failed', terminateExportConnection],
] as const)('an export is aborted when %s', async ([, state, interruptDownload]) => {
  const secondServer = await startSecondServer();
  const file = await prepareDownload(LARGE_EXPORT);
  const response = await openResponse(secondServer.url + file.path);
  await interruptDownload({ file, secondServer });
  await expectPolled(countOpenSnapshots).toBe(0);
  await expect(text(response)).rejects.toThrow('aborted');
  await expectPolled(file.getProgress).toMatchObject({ state });
  await secondServer.stop();
});

test('an export is aborted when its user loses the role', async () => {
  const auditor = await crew.add('auditor');
  const response = await openResponse(
    (await createReportsClient(server, auditor, projectId).prepareDownload(LARGE_EXPORT)).url,
  );
  const demoted = { displayName: 'Monitor', role: 'loadMonitor', active: true } as const;
  await admin.push(admin.edit('member', auditor.memberId, demoted, 1));
  await expectPolled(countOpenSnapshots).toBe(0);
  await expect(text(response)).rejects.toThrow('aborted');
});

test('a gzip export fails when its client disconnects', async () => {
  const file = await prepareDownload(LARGE_EXPORT);
  await (await fetch(file.url)).body?.cancel();
  await expectPolled(file.getProgress).toMatchObject({ state: 'failed' });
});

test('a gzip export is aborted when its database connection breaks', async () => {
  const file = await prepareDownload(LARGE_EXPORT);
  const response = await fetch(file.url);
  expect(response.headers.get('content-encoding')).toBe('gzip');
  await terminateExportConnection();
  await expect(response.text()).rejects.toThrow('terminated');
  await expectPolled(file.getProgress).toMatchObject({ state: 'failed' });
});

test('a photo store error fails the download instead of reporting missing photos', async () => {
  const connectionError = Object.assign(new Error('No answer'), { code: 'ECONNREFUSED' });
  const secondServer = await startSecondServer({
    photos: { ...createMemoryPhotos(), get: () => Promise.reject(connectionError) },
  });
  const smallCrew = await createCrew(secondServer);
  const certified = smallCrew.certifier.facts.certified();
  await smallCrew.certifier.push(certified);
  const reports = createReportsClient(secondServer, smallCrew.admin, smallCrew.projectId);
  await expect(
    reports.downloadReport({ is: 'certificate', truckId: certified.truckId }),
  ).rejects.toThrow('UNAVAILABLE');
  await expect(reports.downloadReport({ is: 'closeOut' })).rejects.toThrow('terminated');
  await secondServer.stop();
});
