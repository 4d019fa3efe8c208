import { createClient } from 'graphql-ws';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import https from 'node:https';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import WebSocket from 'ws';
import { PUSH } from '../support/api';
import { createCrew, PASSWORD } from '../support/crew';
import { executeAdminQuery } from '../support/database';
import { pictureOf } from '../support/picture';
import { createDeployment } from '../support/production';
import { ON_TICKET_CHANGED, subscribe } from '../support/subscribe';

const METRICS_TOKEN = randomUUID();
const deployment = await createDeployment();
afterAll(deployment.remove);
const server = await deployment.start({ METRICS_TOKEN, LOG_LEVEL: 'debug' });
const { projectId, admin, loader } = await createCrew(server);
const socket = { url: server.url, token: loader.token, cert: deployment.cert };

async function send(method, path, headers, body) {
  const response = await fetch(server.url + path, { method, headers, body, duplex: 'half' });
  return { status: response.status, message: (await response.json()).errors?.[0].message };
}
const post = (person, body) =>
  send('POST', '/graphql', { 'content-type': 'application/json', ...person?.headers }, body);
const ask = (query, variables) => post(loader, JSON.stringify({ query, variables }));
const putPhoto = (id, body) =>
  send(
    'PUT',
    `/projects/${projectId}/photos/${id}`,
    { 'content-type': 'image/jpeg', ...loader.headers },
    body,
  );

test('it answers over TLS with HSTS, and not without', async () => {
  const { headers } = await fetch(`${server.url}/trucks`, { headers: { accept: 'text/html' } });
  expect(headers.get('strict-transport-security')).toBe('max-age=31536000');
  expect(headers.get('content-security-policy')).toContain("script-src 'self';");
  await expect(fetch(`${server.url.replace('https', 'http')}/healthz`)).rejects.toThrow();
});

test('behind a proxy it takes only what that proxy received over TLS', async () => {
  const proxied = await deployment.start({
    TLS_CERT_FILE: '',
    TLS_KEY_FILE: '',
    TLS_PROXY: '127.0.0.1',
  });
  const statusVia = async (headers) => {
    const request = { method: 'POST', body: '{"query":"{ me { email } }"}' };
    const all = { 'content-type': 'application/json', ...loader.headers, ...headers };
    return (await fetch(`${proxied.url}/graphql`, { ...request, headers: all })).status;
  };
  expect(await statusVia({ 'x-forwarded-proto': 'https' })).toBe(200);
  expect(await statusVia({ 'x-forwarded-proto': 'http' })).toBe(400);
  expect(await statusVia({})).toBe(400);
  await proxied.kill('SIGKILL');
});

test('a SIGTERM that arrives twice, as through npm, still drains in-flight requests', async () => {
  const { url, kill } = await deployment.start();
  const request = https.request(`${url}/graphql`, {
    method: 'POST',
    ca: deployment.cert,
    headers: { 'content-type': 'application/json', expect: '100-continue', ...loader.headers },
  });
  await once(request, 'continue');

  void kill('SIGTERM');
  await vi.waitFor(() => expect(fetch(`${url}/healthz`)).rejects.toThrow(), 30_000);
  const exitCode = kill('SIGTERM');
  const [response] = await once(request.end('{"query":"{ me { email } }"}'), 'response');

  expect(response.statusCode).toBe(200);
  expect(await exitCode).toBe(0);
});

test('a photo is kept under its project, and never replaced', async () => {
  const id = randomUUID();
  expect((await putPhoto(id, pictureOf(id))).status).toBe(200);
  expect((await putPhoto(id, pictureOf(id))).status).toBe(200);
  expect((await putPhoto(id, pictureOf('another'))).status).toBe(409);
  expect(await readdir(`${deployment.env.PHOTO_DIR}/projects/${projectId}`)).toEqual([`${id}.jpg`]);
  const stored = await fetch(`${server.url}/projects/${projectId}/photos/${id}`, {
    headers: admin.headers,
  });
  expect(new Uint8Array(await stored.arrayBuffer())).toEqual(pictureOf(id));
});

describe('under a 512 MB heap it refuses, naming the limit,', () => {
  const times = (count, each) => Array.from({ length: count }, (_, n) => each(n)).join(' ');
  const padded = (bytes) => JSON.stringify({ query: '{ __typename }', pad: 'x'.repeat(bytes) });
  const doubling = times(8, (n) => `fragment F${n} on Query { ...F${n + 1} ...F${n + 1} }`);
  const nested = '['.repeat(400_000) + ']'.repeat(400_000);

  test.each([
    ['a stranger’s body', '16 KB', () => post(null, padded(16_000))],
    ['a member’s body', '1000 KB', () => post(loader, padded(1e6))],
    ['a body of unstated length', '1000 KB', () => post(loader, new Blob([padded(1e6)]).stream())],
    ['an admin’s body', '8000 KB', () => post(admin, padded(8e6))],
    ['nested JSON', '32 levels', () => post(loader, `{"query":"","variables":{"a":${nested}}}`)],
    ['a batch', '200 items', () => ask(PUSH, { projectId, items: Array(201).fill({}) })],
    ['a long query', '1000 tokens', () => ask(`{ ${times(1000, () => 'me')} }`)],
    ['aliases', 'aliases', () => ask(`{ ${times(6, (n) => `a${n}: me { email }`)} }`)],
    [
      'depth',
      'depth',
      () => ask(`{ __type(name: "Me") { ${'ofType {'.repeat(15)} name ${'}'.repeat(17)}`),
    ],
    [
      'fragments that multiply',
      'fields',
      () => ask(`{ ...F0 } ${doubling} fragment F8 on Query { __typename }`),
    ],
    ['a large photo', '2000 KB', () => putPhoto(randomUUID(), pictureOf('large', 2_000_001))],
    [
      'a page sent as a photo',
      'JPEG',
      () => putPhoto(randomUUID(), Buffer.from('\xff\xd8\xff<html>', 'latin1')),
    ],
    ['cut-off JSON', 'not valid JSON', () => post(loader, '{"query":')],
  ])('%s', async (_name, limit, attempt) => {
    expect((await attempt()).message).toContain(limit);
    expect((await ask('{ me { email } }')).status).toBe(200);
  });

  test('the costliest bodies that fit, eight at once', async () => {
    const items = `[${'{},'.repeat(2_600_000)}{}]`;
    const body = `{"query":${JSON.stringify(PUSH)},"variables":{"projectId":"${projectId}","items":${items}}}`;
    const answers = await Promise.all(Array.from({ length: 8 }, () => post(admin, body)));
    expect(answers.map(({ status }) => status)).toEqual(Array(8).fill(413));
  });
});

test('a phone whose sign-in has ended hears that, however large its push', async () => {
  const body = JSON.stringify({ query: PUSH, pad: 'x'.repeat(100_000) });
  expect((await post({ headers: { authorization: 'Bearer ended' } }, body)).status).toBe(401);
});

test('a socket runs no query', async () => {
  expect(await subscribe(socket, '{ me { email } }').ended).toMatchObject([
    { message: 'Send queries and mutations by POST.' },
  ]);
});

test('a socket rejects its eleventh subscription', async () => {
  const client = createClient({
    url: `${server.url.replace('https', 'wss')}/graphql`,
    connectionParams: loader.headers,
    webSocketImpl: class extends WebSocket {
      constructor(url, protocol) {
        super(url, protocol, { ca: deployment.cert });
      }
    },
  });
  onTestFinished(() => client.dispose());

  const errors = await new Promise((resolve) => {
    for (let index = 0; index < 11; index++) {
      client.subscribe(
        { query: ON_TICKET_CHANGED, variables: { projectId } },
        { next() {}, complete() {}, error: resolve },
      );
    }
  });

  expect(errors).toMatchObject([{ message: 'At most 10 subscriptions.' }]);
});

test('metrics need their token', async () => {
  expect((await fetch(`${server.url}/metrics`, { headers: admin.headers })).status).toBe(401);
  const metrics = await fetch(`${server.url}/metrics`, {
    headers: { authorization: `Bearer ${METRICS_TOKEN}` },
  });
  expect(await metrics.text()).toContain(
    'http_request_duration_seconds_count{method="POST",route="/graphql",status="200"}',
  );
});

test('while the database is away it is alive and not ready, signs nobody out, then recovers', async () => {
  const { name } = deployment.database;
  const statuses = async () => [
    (await fetch(`${server.url}/healthz`)).status,
    (await fetch(`${server.url}/readyz`)).status,
    (await ask('{ me { email } }')).status,
  ];
  await executeAdminQuery(`alter database ${name} allow_connections false`);
  await executeAdminQuery(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`,
  );
  expect(await statuses()).toEqual([200, 503, 503]);
  await executeAdminQuery(`alter database ${name} allow_connections true`);
  expect(await statuses()).toEqual([200, 200, 200]);
});

test('a fault shows no SQL, and the log holds no token, password or ticket content', async () => {
  await sql`alter table tickets add check (contractor::regclass is null) not valid`.execute(
    server.db,
  );
  const fact = loader.facts.unit('whiteGoods', {}, { notes: 'marker' });
  fact.job.contractor = 'marker';
  expect(await ask(PUSH, { projectId, items: [fact] })).toEqual({
    status: 500,
    message: 'Something went wrong on the server. Try again.',
  });
  await fetch(`${server.url}/marker?token=${loader.token}`);
  await vi.waitFor(() => expect(server.output()).toContain('DatabaseError: 42P01'), 30_000);

  const subscription = subscribe(socket, ON_TICKET_CHANGED, { projectId });
  expect(await server.kill('SIGTERM')).toBe(0);
  await subscription.ended;
  const lines = server
    .output()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines.at(-1).msg).toBe('stopped');
  for (const secret of ['marker', loader.token, PASSWORD, loader.email]) {
    expect(server.output()).not.toContain(secret);
  }
});
