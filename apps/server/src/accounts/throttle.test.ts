import { HOUR, MINUTE } from '@debris/core/time';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { SIGN_IN } from '../../../../test/support/api';
import { createAccount, PASSWORD } from '../../../../test/support/crew';
import { CHANGE_PASSWORD, CHECK_CODE, REDEEM_CODE } from '../../../../test/support/people';
import { startServer } from '../../../../test/support/server';
import { createUser } from './users';

let clock = Date.now();
const now = () => clock;
const server = await startServer({ now });
const second = await startServer({ now, databaseUrl: server.databaseUrl });
afterAll(() => second.stop().finally(server.stop));
beforeEach(() => void (clock += 4 * HOUR));

const WRONG = 'not the password';
const YARD = '192.0.2.1';

/** Requests go to the two servers in turn. They are injected, to seem to come from anywhere. */
let turn = 0;
async function from(remoteAddress: string, query: string, variables: object) {
  const { app } = turn++ % 2 ? server : second;
  const reply = await app.inject({
    method: 'POST',
    url: '/graphql',
    remoteAddress,
    payload: { query, variables },
  });
  return reply.json().errors?.[0].message ?? 'OK';
}

function signIn(address: string, email: string, password: string, phone?) {
  const device = { id: phone?.deviceId, secret: phone?.deviceSecret, name: 'Test phone' };
  return from(address, SIGN_IN, { email, password, device });
}

/** Sends all at once, and counts the answers of each kind. */
async function tally(length: number, attempt: (n: number) => Promise<string>) {
  const counts: Record<string, number> = {};
  for (const answer of await Promise.all(Array.from({ length }, (_, n) => attempt(n)))) {
    counts[answer] = (counts[answer] ?? 0) + 1;
  }
  return counts;
}

const FAILED = 'Sign-in failed, try again';
const wait = (time: string) => `Too many wrong tries. Try again in ${time}.`;

test('guesses sent together stop at ten, whether or not the address has an account', async () => {
  const { email } = await createAccount(server);
  for (const address of [email, 'nobody@example.org']) {
    const answers = await tally(40, (n) =>
      signIn(YARD, n % 2 ? address : ` ${address.toUpperCase()}`, WRONG),
    );
    expect(answers).toEqual({ [FAILED]: 10, [wait('6 minutes')]: 30 });
  }
  expect(await signIn(YARD, email, PASSWORD)).toBe(wait('6 minutes'));
  expect(await signIn('192.0.2.2', email, PASSWORD)).toBe('OK');
  clock += 6 * MINUTE;
  expect(await signIn(YARD, email, PASSWORD)).toBe('OK');
});

test('guesses from many addresses stop at thirty, and the monitor’s own phone still signs in', async () => {
  const monitor = await createAccount(server);
  const stranger = await createAccount(server);
  const answers = await tally(50, (n) => signIn(`198.51.100.${n}`, monitor.email, WRONG, stranger));
  expect(answers).toEqual({ [FAILED]: 30, [wait('2 minutes')]: 20 });
  const forged = { deviceId: monitor.deviceId, deviceSecret: stranger.deviceSecret };
  expect(await signIn(YARD, monitor.email, PASSWORD, forged)).toBe(wait('2 minutes'));
  expect(await signIn(YARD, monitor.email, PASSWORD, monitor)).toBe('OK');
});

test('one IPv6 network counts as one address', async () => {
  const answers = await tally(12, (n) => signIn(`2001:db8:0:1::${n}`, 'nobody@example.org', WRONG));
  expect(answers[FAILED]).toBe(10);
});

test('a found phone gets ten guesses, at sign-in and Change password together', async () => {
  const phone = await createAccount(server);
  expect(await tally(6, () => signIn(YARD, phone.email, WRONG, phone))).toEqual({ [FAILED]: 6 });
  const change = async () =>
    (await phone.attempt(CHANGE_PASSWORD, { from: WRONG, to: WRONG })).code;
  expect(await tally(6, change)).toEqual({ SIGN_IN_FAILED: 4, TOO_MANY: 2 });
});

test('200 monitors behind one address sign in after three typos each, but spraying stops', async () => {
  const regular = await createAccount(server);
  const morning = await tally(200, async (n) => {
    const { email } = await createUser(server, {
      email: `monitor${n}@example.org`,
      password: PASSWORD,
      isServerAdmin: false,
    });
    for (const typo of [1, 2, 3]) expect(await signIn(YARD, email, PASSWORD + typo)).toBe(FAILED);
    return signIn(YARD, email, PASSWORD);
  });
  expect(morning).toEqual({ OK: 200 });

  const sprayed = await tally(410, (n) => signIn(YARD, `someone${n}@example.org`, WRONG));
  expect(sprayed).toEqual({ [FAILED]: 400, [wait('a minute')]: 10 });
  expect(await signIn(YARD, regular.email, PASSWORD, regular)).toBe('OK');
});

test('guessing codes stops too', async () => {
  const code = 'AAAA-BBBB-CCCC-DDDD';
  const answers = await tally(1010, (n) => from(YARD, n % 2 ? CHECK_CODE : REDEEM_CODE, { code }));
  expect(answers[wait('a minute')]).toBe(10);
});

test('forgiven guesses are deleted, and no e-mail address is kept', async () => {
  await signIn(YARD, 'nobody@example.org', WRONG);
  const kept = await server.db.selectFrom('guesses').select('key').execute();
  expect(kept).toHaveLength(3);
  expect(JSON.stringify(kept)).not.toContain('example.org');
});
