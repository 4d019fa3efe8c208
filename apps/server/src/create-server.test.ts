import { afterAll, expect, test } from 'vitest';
import { createAccount } from '../../../test/support/crew';
import { startServer } from '../../../test/support/server';
import { createServer } from './create-server';

const server = await startServer();
afterAll(server.stop);

test('one sign-in that floods the server slows no other behind the same address', async () => {
  const app = await createServer(server, { requestsPerMinute: 2 });
  const [noisy, quiet] = [await createAccount(server), await createAccount(server)];
  const statuses = [];
  for (const { headers } of [noisy, noisy, noisy, quiet]) {
    const payload = { query: '{ me { email } }' };
    statuses.push(
      (await app.inject({ method: 'POST', url: '/graphql', headers, payload })).statusCode,
    );
  }
  expect(statuses).toEqual([200, 200, 429, 200]);
});
