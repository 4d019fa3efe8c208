import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { requireTls } from './tls';

const PROXY_ADDRESS = '192.0.2.1';

async function getResponseBody(remoteAddress, forwardedProtocol) {
  const app = Fastify({ trustProxy: [PROXY_ADDRESS] });
  requireTls(app);
  app.get('/', async () => 'accepted');
  const headers = { 'x-forwarded-proto': forwardedProtocol };
  return (await app.inject({ url: '/', remoteAddress, headers })).body;
}

test.each(['https', 'wss'])(
  'X-Forwarded-Proto: %s from the proxy is accepted',
  async (protocol) => {
    expect(await getResponseBody(PROXY_ADDRESS, protocol)).toBe('accepted');
  },
);

test.each(['http', 'ws'])('X-Forwarded-Proto: %s from the proxy is rejected', async (protocol) => {
  expect(await getResponseBody(PROXY_ADDRESS, protocol)).toContain('HTTPS only');
});

test('X-Forwarded-Proto from another address is ignored', async () => {
  expect(await getResponseBody('192.0.2.2', 'https')).toContain('HTTPS only');
});
