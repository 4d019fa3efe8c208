import { photoKey } from '@debris/core/facts/photos';
import { codeOf } from '@debris/core/findings/finding';
import { ALL_KINDS } from '@debris/core/tickets/work';
import { DAY } from '@debris/core/time';
import { passwords } from '@debris/server/accounts/passwords';
import { afterAll, expect, test } from 'vitest';
import { startServer } from '../../test/support/server';
import { getStaleDemoAdvice } from '../host/stale-demo';
import { fakeTokens } from '../stand-ins/fake-tokens';
import { DEMO_PASSWORD, demoPasswords } from './passwords';
import { seedDemo } from './seed';

const server = await startServer({ passwords: demoPasswords });
afterAll(server.stop);

const rows = (table) => server.db.selectFrom(table).selectAll().execute();

test('an interrupted seed leaves nothing behind', async () => {
  const photos = { ...server.photos, put: () => Promise.reject(new Error('Disk full')) };
  await expect(seedDemo({ ...server, photos })).rejects.toThrow('Disk full');
  expect([...(await rows('projects')), ...(await rows('users'))]).toEqual([]);
});

test('the server takes the whole demo, once', async () => {
  const projectId = await seedDemo(server);
  const facts = await rows('facts');
  expect(await seedDemo(server)).toBe(projectId);
  expect(await rows('facts')).toHaveLength(facts.length);

  const tickets = (await rows('tickets')).map(({ data }) => data);
  expect(new Set(tickets.map(({ kind }) => kind))).toEqual(new Set(ALL_KINDS));
  const held = tickets.filter(({ held }) => held).flatMap(({ findings }) => findings.map(codeOf));
  expect(held.sort()).toEqual(['missingLoad', 'noFix']);
  for (const { id } of tickets.flatMap(({ photos }) => photos)) {
    const jpeg = await server.photos.get(photoKey(projectId, id));
    expect(jpeg.toString('hex', 0, 3)).toBe('ffd8ff');
  }
});

test.each([
  [0, null],
  [2, expect.stringContaining('drop its database')],
])('advises a new demo only if it is stale: %i days old', async (dayCount, expectedAdvice) => {
  const projectId = await seedDemo(server);
  const now = server.now() + dayCount * DAY;
  expect(await getStaleDemoAdvice(server.db, projectId, now)).toEqual(expectedAdvice);
});

test('the demo password opens no account on a production server', async () => {
  const hashed = await demoPasswords.hash(DEMO_PASSWORD);
  expect(await demoPasswords.verify(hashed, DEMO_PASSWORD)).toBe(true);
  expect(await demoPasswords.verify(hashed, 'another password')).toBe(false);
  expect(await passwords.verify(hashed, DEMO_PASSWORD)).toBe(false);
});

test('a fake token carries sub and email, and a production server refuses it', async () => {
  const claims = { sub: 'user', email: 'a@example.org', sessionId: 'session', issuedAt: 1000 };
  const token = await fakeTokens.sign(claims);
  expect(await fakeTokens.verify(token, 2000)).toEqual(claims);
  expect(await server.tokens.verify(token, 2000)).toBeNull();
});
