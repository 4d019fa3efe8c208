import { DAY, SECOND } from '@debris/core/time';
import { createClient } from 'graphql-ws';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { apiAt, PULL } from '../../../../test/support/api';
import { createAccount, createProject, signInAs } from '../../../../test/support/crew';
import {
  CHANGE_PASSWORD,
  ME,
  REDEEM_CODE,
  SIGN_OUT_DEVICE,
  staffing,
} from '../../../../test/support/people';
import { startServer, TEST_SECRET } from '../../../../test/support/server';
import { readSetup } from '../setup/read-setup';

let clock = Date.now();
const server = await startServer({ now: () => clock });
let whileVerifying = async () => {};
const second = await startServer({
  now: server.now,
  databaseUrl: server.databaseUrl,
  passwords: {
    hash: server.passwords.hash,
    verify: (...pair) => whileVerifying().then(() => server.passwords.verify(...pair)),
  },
});
afterAll(() => second.stop().finally(server.stop));

const statusWith = async (token: string) => (await apiAt(server.url, token).attempt(ME)).status;

test('unsigned, wrongly signed and altered tokens get a 401', async () => {
  const { token } = await createAccount(server);
  const claims = decodeJwt(token);
  const sign = (payload, secret = TEST_SECRET, alg = 'HS256') =>
    new SignJWT(payload).setProtectedHeader({ alg }).sign(Buffer.from(secret));
  const [, othersClaims] = (await createAccount(server)).token.split('.');
  expect(await statusWith(await sign(claims))).toBe(200);
  for (const bad of [
    new UnsecuredJWT(claims).encode(),
    await sign(claims, 'another secret, of at least 32 characters'),
    await sign(claims, TEST_SECRET, 'HS512'),
    await sign({ ...claims, exp: undefined }),
    token.split('.').with(1, othersClaims).join('.'),
    'nonsense',
  ]) {
    expect(await apiAt(server.url, bad).attempt(ME)).toMatchObject({
      status: 401,
      code: 'UNAUTHENTICATED',
    });
  }
});

test('a token lasts 30 days, and a sync renews it', async () => {
  const { admin } = await createProject(server);
  expect((await admin.pull()).token).toBeNull();
  clock += 30 * DAY - SECOND;
  const renewed = (await admin.pull()).token;
  clock += SECOND;
  expect([await statusWith(admin.token), await statusWith(renewed)]).toEqual([401, 200]);
});

test.each([
  [
    'deactivation',
    'FORBIDDEN',
    ({ staff, member }) => staff.change(member.memberId, { active: false }),
  ],
  ['signing out', 'UNAUTHENTICATED', ({ phone }) => phone.ask('mutation { signOut }')],
  [
    'signing out the device',
    'UNAUTHENTICATED',
    ({ admin, projectId, phone }) =>
      admin.ask(SIGN_OUT_DEVICE, { projectId, deviceId: phone.deviceId }),
  ],
  [
    'a reset',
    'UNAUTHENTICATED',
    async ({ staff, member }) =>
      apiAt(server.url).ask(REDEEM_CODE, { code: await staff.issue(member.memberId, 'reset') }),
  ],
  [
    'a change of password elsewhere',
    'UNAUTHENTICATED',
    async ({ member }) => {
      await member.ask(CHANGE_PASSWORD, { to: 'a brand new password' });
      await member.ask(ME);
    },
  ],
])(
  '%s ends access and an open subscription, on another server too',
  async (_what, refusal, end) => {
    const project = await createProject(server);
    const { projectId } = project;
    const staff = staffing(server, project);
    const member = await staff.hire();
    const phone = await signInAs(second, member.email);
    const socket = createClient({
      url: `${second.url.replace('http', 'ws')}/graphql`,
      webSocketImpl: WebSocket,
      connectionParams: phone.headers,
      retryAttempts: 0,
    });
    onTestFinished(() => socket.dispose());
    const heard = socket
      .iterate({
        query: `subscription { onTicketChanged(projectId: "${projectId}") { projectId } }`,
      })
      .next();
    const listeners = () => second.notifications.events.listenerCount(`user:${phone.userId}`);
    await expect.poll(listeners, { timeout: 10 * SECOND }).toBe(1);

    await end({ ...project, staff, member, phone });
    expect((await phone.attempt(PULL, { projectId })).code).toBe(refusal);
    expect((await heard).done).toBe(true);
  },
);

test('a sign-in that is under way does not outlive a change of password', async () => {
  const owner = await createAccount(server);
  whileVerifying = () => owner.ask(CHANGE_PASSWORD, { to: 'a brand new password' });
  onTestFinished(() => void (whileVerifying = async () => {}));
  await expect(signInAs(second, owner.email)).rejects.toThrow('SIGN_IN_FAILED');
});

test('the last admin stays, and an admin who has not joined does not count', async () => {
  const project = await createProject(server);
  const { invite, change } = staffing(server, project);
  await invite({ role: 'admin' });
  for (const values of [{ active: false }, { role: 'auditor' }]) {
    const { message } = await change(project.admin.memberId, values);
    expect(message).toBe('A project’s last admin cannot be removed.');
  }
});

test('of two admins who step down together, one stays', async () => {
  const project = await createProject(server);
  const { change } = staffing(server, project);
  const admins = [project.admin, await project.add('admin')];
  await Promise.all(admins.map((admin) => change(admin.memberId, { active: false }, admin)));
  const { members } = await readSetup(server.db, project.projectId);
  expect([...members.values()].filter(({ active }) => active)).toHaveLength(1);
});
