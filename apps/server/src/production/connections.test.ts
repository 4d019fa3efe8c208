import websocket from '@fastify/websocket';
import Fastify from 'fastify';
import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import WebSocket from 'ws';
import { drainOnClose, expireRejectedUpgrades } from './connections';

/** Longer than the test timeout, so that a test fails if it depends on one of these. */
const LONG_TIMEOUT_MS = 3_600_000;

async function startApp({ drainTimeoutMs = LONG_TIMEOUT_MS, upgradeTimeoutMs = LONG_TIMEOUT_MS }) {
  const app = Fastify({ keepAliveTimeout: LONG_TIMEOUT_MS });
  await app.register(async (scope) => {
    await scope.register(websocket, { options: { closeTimeout: LONG_TIMEOUT_MS } });
    scope.get('/socket', { websocket: true }, () => {});
  });
  app.post('/echo', async ({ body }) => body);
  drainOnClose(app, drainTimeoutMs);
  expireRejectedUpgrades(app, upgradeTimeoutMs);
  await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => app.close());
  return { app, port: app.server.address().port };
}

function sendHeaders(port, requestLine, headers) {
  const socket = connect(port, '127.0.0.1');
  socket.write([`${requestLine} HTTP/1.1`, 'host: test', ...headers, '', ''].join('\r\n'));
  return socket;
}

/** Resolves with the socket once the server is waiting for a body of 4 bytes. */
async function startUpload(app, port) {
  const socket = sendHeaders(port, 'POST /echo', ['content-type: text/plain', 'content-length: 4']);
  await once(app.server, 'request');
  return socket;
}

async function openWebSocket(port) {
  const client = new WebSocket(`ws://127.0.0.1:${port}/socket`);
  onTestFinished(() => client.terminate());
  await once(client, 'open');
  return client;
}

test('close completes an in-flight request, then ends its keep-alive socket', async () => {
  const { app, port } = await startApp({});
  const socket = await startUpload(app, port);

  void app.close();
  await expect.poll(() => app.server.listening).toBe(false);
  socket.write('body');

  expect(await text(socket)).toMatch(/^HTTP\/1.1 200 .*body$/s);
});

test('close aborts a stalled request after the drain timeout', async () => {
  const { app, port } = await startApp({ drainTimeoutMs: 1 });
  const socket = await startUpload(app, port);

  await app.close();

  expect(await text(socket)).toBe('');
});

test('close does not wait for an unresponsive WebSocket client', async () => {
  const { app, port } = await startApp({});
  const client = await openWebSocket(port);
  client.pause();

  await expect(app.close()).resolves.toBeUndefined();
});

test('the socket of a rejected upgrade is closed', async () => {
  const { port } = await startApp({ upgradeTimeoutMs: 1 });

  const socket = sendHeaders(port, 'GET /unknown', ['connection: upgrade', 'upgrade: websocket']);

  expect(await text(socket)).toMatch(/^HTTP\/1.1 404 /);
});

test('the socket of an accepted upgrade has no timeout', async () => {
  const { app, port } = await startApp({});

  const [[socket]] = await Promise.all([once(app.server, 'connection'), openWebSocket(port)]);

  expect(socket.timeout).toBe(0);
});
