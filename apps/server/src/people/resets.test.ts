import { DAY } from '@debris/core/time';
import { afterAll, expect, test } from 'vitest';
import { apiAt, SIGN_IN } from '../../../../test/support/api';
import { createProject, signInAs } from '../../../../test/support/crew';
import {
  CHANGE_PASSWORD,
  JOIN_PROJECT,
  REDEEM_CODE,
  staffing,
} from '../../../../test/support/people';
import { startServer } from '../../../../test/support/server';

let clock = Date.now();
const server = await startServer({ now: () => clock });
afterAll(server.stop);
const nobody = apiAt(server.url);
const project = await createProject(server);
const { invite, hire, issue } = staffing(server, project);
const elsewhere = staffing(server, await createProject(server));

const password = 'a brand new password';
const ONLY_SERVER_ADMIN = 'only a server admin can reset';

test('a reset code replaces the password, once', async () => {
  const { email, memberId } = await hire();
  const code = await issue(memberId, 'reset');
  await signInAs(server, email);
  await nobody.ask(REDEEM_CODE, { code, password });
  await expect(signInAs(server, email)).rejects.toThrow('SIGN_IN_FAILED');
  await nobody.ask(SIGN_IN, { email, password, device: { name: 'Test phone' } });
  expect((await nobody.attempt(REDEEM_CODE, { code })).code).toBe('NOT_FOUND');
});

test('a project admin cannot reset an account that was made outside the project', async () => {
  const byServerAdmin = await project.add('loadMonitor');
  await expect(issue(byServerAdmin.memberId, 'reset')).rejects.toThrow(ONLY_SERVER_ADMIN);

  const visitor = await elsewhere.hire();
  const { code, memberId } = await invite({ email: visitor.email });
  await expect(issue(memberId, 'reset')).rejects.toThrow('has not joined yet');
  await visitor.ask(JOIN_PROJECT, { code });
  await expect(issue(memberId, 'reset')).rejects.toThrow(ONLY_SERVER_ADMIN);
});

test('a reset code stops working when its account joins another project', async () => {
  const monitor = await hire();
  const code = await issue(monitor.memberId, 'reset');
  await monitor.ask(JOIN_PROJECT, await elsewhere.invite({ email: monitor.email }));
  await expect(nobody.ask(REDEEM_CODE, { code, password })).rejects.toThrow(ONLY_SERVER_ADMIN);
  await expect(issue(monitor.memberId, 'reset')).rejects.toThrow(ONLY_SERVER_ADMIN);
  await signInAs(server, monitor.email);
});

test('an admin cannot get round their own password with a reset', async () => {
  const admin = await hire({ role: 'admin' });
  const own = staffing(server, { ...project, admin }).issue(admin.memberId, 'reset');
  await expect(own).rejects.toThrow('Change your own password');
});

test('changing a password needs the present one, and ends a reset code', async () => {
  const monitor = await hire();
  const code = await issue(monitor.memberId, 'reset');
  const wrong = await monitor.attempt(CHANGE_PASSWORD, { from: 'not my password', to: password });
  expect(wrong).toMatchObject({ status: 200, code: 'SIGN_IN_FAILED' });
  expect((await monitor.attempt(CHANGE_PASSWORD, { to: 'short' })).code).toBe('BAD_INPUT');
  await monitor.ask(CHANGE_PASSWORD, { to: password });
  await expect(signInAs(server, monitor.email)).rejects.toThrow('SIGN_IN_FAILED');
  expect((await nobody.attempt(REDEEM_CODE, { code })).code).toBe('NOT_FOUND');
});

test('a reset code lasts a day', async () => {
  const code = await issue((await hire()).memberId, 'reset');
  clock += DAY;
  expect((await nobody.attempt(REDEEM_CODE, { code })).code).toBe('NOT_FOUND');
});
