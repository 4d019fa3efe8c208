import { DAY } from '@debris/core/time';
import { sql } from 'kysely';
import { extractText } from 'unpdf';
import { afterAll, expect, test } from 'vitest';
import { apiAt } from '../../../../test/support/api';
import { createAccount, createProject, signInAs } from '../../../../test/support/crew';
import {
  ADD_MEMBERS,
  CHECK_CODE,
  JOIN_PROJECT,
  ME,
  newMember,
  REDEEM_CODE,
  staffing,
} from '../../../../test/support/people';
import { startServer } from '../../../../test/support/server';
import { readSetup } from '../setup/read-setup';

let clock = Date.now();
const server = await startServer({ now: () => clock });
afterAll(server.stop);
const nobody = apiAt(server.url);
const project = await createProject(server);
const other = await createProject(server);
const { projectId, admin } = project;
const { invite, hire, issue, change } = staffing(server, project);

const isLive = async (code: string) => !(await nobody.attempt(CHECK_CODE, { code })).errors;
const memberCount = async () => (await readSetup(server.db, projectId)).members.size;
const printSheet = (codes: string[], by = admin, id = projectId) =>
  fetch(`${server.url}/projects/${id}/invitations.pdf`, {
    method: 'POST',
    headers: { ...by.headers, 'content-type': 'application/json' },
    body: JSON.stringify({ serverUrl: 'https://debris.example.org', codes }),
  });

test('a code, however it is typed, creates the account and joins the project', async () => {
  const { code } = await invite({ email: ' Tower.One@Example.org', role: 'disposalMonitor' });
  const typed = code.toLowerCase().replaceAll('-', ' ');
  expect((await nobody.ask(CHECK_CODE, { code: typed })).checkCode).toEqual({
    purpose: 'invitation',
    projectName: 'Test County',
    email: 'tower.one@example.org',
    displayName: 'Loader 1',
    role: 'disposalMonitor',
    hasAccount: false,
  });
  await expect(nobody.ask(REDEEM_CODE, { code, password: 'short' })).rejects.toThrow('At least 10');
  await nobody.ask(REDEEM_CODE, { code: typed });
  const { me } = await (await signInAs(server, 'tower.one@example.org')).ask(ME);
  expect(me.memberships).toEqual([{ role: 'disposalMonitor', project: { id: projectId } }]);
});

test('of many who redeem one code together, one gets in', async () => {
  const { code } = await invite();
  const tries = await Promise.all(
    [1, 2, 3, 4, 5, 6].map((n) =>
      nobody.attempt(REDEEM_CODE, { code, password: `password number ${n}` }),
    ),
  );
  expect(tries.filter(({ errors }) => !errors)).toHaveLength(1);
  expect(await isLive(code)).toBe(false);
});

test('the database holds no code', async () => {
  const code = await issue((await invite()).memberId, 'invitation');
  const { rows } =
    await sql`select codes::text from codes union all select changes::text from changes`.execute(
      server.db,
    );
  expect(JSON.stringify(rows).replaceAll('-', '')).not.toContain(code.replaceAll('-', ''));
});

test('a new code ends the old one, and deactivation ends both', async () => {
  const { code, memberId } = await invite();
  const second = await issue(memberId, 'invitation');
  expect([await isLive(code), await isLive(second)]).toEqual([false, true]);
  await change(memberId, { active: false });
  expect(await isLive(second)).toBe(false);
});

test('a removed admin cannot come back by a code that they issued', async () => {
  const leaver = await project.add('admin');
  const { code } = await staffing(server, { ...project, admin: leaver }).invite({ role: 'admin' });
  await change(leaver.memberId, { active: false });
  expect(await isLive(code)).toBe(false);
});

test('an account that a server admin made joins at once', async () => {
  const account = await createAccount(server);
  expect((await account.ask(ME)).me.memberships).toEqual([]);
  expect(await invite({ email: account.email })).toMatchObject({
    outcome: 'joined',
    code: undefined,
  });
  expect((await account.ask(ME)).me.memberships).toHaveLength(1);
});

test('an account that an invitation made needs the code to join a second project', async () => {
  const monitor = await staffing(server, other).hire();
  const { code } = await invite({ email: monitor.email });
  expect((await monitor.ask(ME)).me.memberships).toHaveLength(1);
  expect((await (await hire()).attempt(JOIN_PROJECT, { code })).code).toBe('FORBIDDEN');
  await monitor.ask(JOIN_PROJECT, { code });
  expect((await monitor.ask(ME)).me.memberships).toHaveLength(2);
  expect(await isLive(code)).toBe(false);
});

test('an invitation never sets the password of an account that exists', async () => {
  const monitor = await staffing(server, other).hire();
  const { code } = await invite({ email: monitor.email });
  const takeover = await nobody.attempt(REDEEM_CODE, { code, password: 'chosen by the admin' });
  expect(takeover.code).toBe('SIGN_IN_FAILED');
  await nobody.ask(REDEEM_CODE, { code });
  expect((await monitor.ask(ME)).me.memberships).toHaveLength(2);
});

test.each([
  ['Not an e-mail address', [newMember(), newMember({ email: 'loader at example' })]],
  [
    'a@example.org is listed twice',
    [newMember({ email: 'a@example.org' }), newMember({ email: 'A@example.org' })],
  ],
  ['at most 1000', Array.from({ length: 1001 }, () => newMember())],
])('a list is added whole or not at all: %s', async (message, members) => {
  const before = await memberCount();
  await expect(admin.ask(ADD_MEMBERS, { projectId, members })).rejects.toThrow(message);
  expect(await memberCount()).toBe(before);
});

test('a repeated list changes nobody, and printed codes still work', async () => {
  const people = [await invite(), await hire(), await hire()];
  await change(people[2].memberId, { active: false });
  const before = await readSetup(server.db, projectId);
  const members = people.map(({ email }) => newMember({ email, role: 'admin' }));
  const { addMembers } = await admin.ask(ADD_MEMBERS, { projectId, members });
  expect(addMembers.map(({ outcome }) => outcome)).toEqual([
    'invited',
    'alreadyMember',
    'deactivated',
  ]);
  expect(await readSetup(server.db, projectId)).toEqual(before);
  expect([await isLive(people[0].code), await isLive(addMembers[0].invitation.code)]).toEqual([
    true,
    true,
  ]);
});

test('200 invitations print eight to a page, with every name spelled right', async () => {
  const names = ['Peña', 'Nguyễn', ...Array.from({ length: 198 }, (_, n) => `Monitor ${n + 1}`)];
  const members = names.map((displayName) => newMember({ displayName }));
  const { addMembers } = await admin.ask(ADD_MEMBERS, { projectId, members });
  const codes = addMembers.map(({ invitation }) => invitation.code);
  const { totalPages, text } = await extractText(await (await printSheet(codes)).arrayBuffer());
  expect(totalPages).toBe(25);
  const cards = text.join('\n').split('DEBRIS OPERATIONS FIELD');
  for (const [index, { displayName, email }] of members.entries()) {
    const card = cards.find((words) => words.includes(codes[index]));
    expect(card).toContain(`${displayName}\nLoading monitor\n${email}`);
  }
});

test('only its own admins invite to a project and print its invitations', async () => {
  const { code, memberId } = await invite();
  for (const person of [await project.add('auditor'), other.admin]) {
    const theirs = staffing(server, { ...project, admin: person });
    await expect(theirs.invite()).rejects.toThrow('FORBIDDEN');
    await expect(theirs.issue(memberId, 'invitation')).rejects.toThrow('FORBIDDEN');
    expect((await printSheet([code], person)).status).toBe(403);
  }
  await expect(staffing(server, other).issue(memberId, 'invitation')).rejects.toThrow('NOT_FOUND');
  expect((await printSheet([code], other.admin, other.projectId)).status).toBe(404);
});

test('an invitation lasts 14 days', async () => {
  const { code } = await invite();
  clock += 14 * DAY - 1;
  expect(await isLive(code)).toBe(true);
  clock += 1;
  expect((await nobody.attempt(REDEEM_CODE, { code })).code).toBe('NOT_FOUND');
});
