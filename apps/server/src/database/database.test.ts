import { sql } from 'kysely';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase } from '../../../../test/support/database';
import { explainError } from '../explain-error';
import { openDatabase } from './database';

const scratch = await createScratchDatabase();
afterAll(scratch.drop);

/** Opens a pool through a proxy. `stallConnections` stops its open sockets without closing them. */
async function openProxiedDatabase(timeouts) {
  const url = new URL(scratch.url);
  const { hostname, port } = url;
  const sockets = [];
  const proxy = createServer((socket) => {
    const upstream = connect(Number(port || 5432), hostname);
    socket.pipe(upstream).pipe(socket);
    sockets.push(socket, upstream);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${proxy.address().port}`;
  const db = openDatabase(url.href, 1, timeouts);
  onTestFinished(async () => {
    for (const socket of sockets) socket.destroy();
    await db.destroy();
    proxy.close();
  });
  await sql`select`.execute(db);
  return { db, stallConnections: () => sockets.forEach((socket) => socket.unpipe()) };
}

const TIMEOUTS = { shortMs: 100, longMs: 0 };
const runPreparedStatement = (db) => sql`-- prepare: nothing\nselect`.execute(db);
const runTransaction = (db) => db.transaction().execute(runPreparedStatement);

test.each([
  ['a prepared statement', runPreparedStatement],
  ['a transaction', runTransaction],
])('a stalled connection makes %s fail as UNAVAILABLE', async (_name, runQuery) => {
  const { db, stallConnections } = await openProxiedDatabase(TIMEOUTS);
  stallConnections();
  const refusal = await runQuery(db).catch((error) => explainError(error, () => {}));
  expect(refusal.code).toBe('UNAVAILABLE');
});

test('the pool replaces a connection that timed out', async () => {
  const { db, stallConnections } = await openProxiedDatabase(TIMEOUTS);
  stallConnections();
  await expect(runPreparedStatement(db)).rejects.toThrow();
  expect((await sql`select 1 as value`.execute(db)).rows).toEqual([{ value: 1 }]);
});
