import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { afterAll, expect, test } from 'vitest';
import { apiAt, SIGN_IN } from '../../../../test/support/api';
import { createAccount, createProject, PASSWORD, signInAs } from '../../../../test/support/crew';
import { ME, staffing } from '../../../../test/support/people';
import { startServer } from '../../../../test/support/server';
import { passwords } from './passwords';

const server = await startServer({ passwords });
afterAll(server.stop);

const ADMIN = fileURLToPath(new URL('../admin.ts', import.meta.url));

function admin(input: string, ...args: string[]) {
  const env = { ...process.env, DATABASE_URL: server.databaseUrl };
  return new Promise((resolve) => {
    execFile(process.execPath, ['--import', 'tsx', ADMIN, ...args], { env }, (error, _out, said) =>
      resolve(error ? said.trim() : 'done'),
    ).stdin.end(input);
  });
}

test('create-admin takes its password from a script, and has no default', async () => {
  expect(await admin('', 'create-admin', 'first@example.org')).toContain('Give the password');
  expect(await admin(`${PASSWORD}\r\n`, 'create-admin', 'First@Example.org')).toBe('done');
  const first = await signInAs(server, 'first@example.org');
  expect(await first.ask('{ me { isServerAdmin } }')).toEqual({ me: { isServerAdmin: true } });
});

test('create-admin never promotes whoever holds an address already', async () => {
  const { email } = await createAccount(server);
  expect(await admin(PASSWORD, 'create-admin', email)).toBe(`${email} already has an account.`);
});

test('create-user joins the projects that have invited the address', async () => {
  const { email } = await staffing(server, await createProject(server)).invite();
  expect(await admin(PASSWORD, 'create-user', email)).toBe('done');
  const { me } = await (
    await signInAs(server, email)
  ).ask('{ me { isServerAdmin memberships { role } } }');
  expect(me).toEqual({ isServerAdmin: false, memberships: [{ role: 'loadMonitor' }] });
});

test('reset-password ends every sign-in', async () => {
  const { email, attempt } = await createAccount(server);
  const password = 'contraseña nueva';
  expect(await admin(password.normalize('NFD'), 'reset-password', email)).toBe('done');
  expect((await attempt(ME)).status).toBe(401);
  await apiAt(server.url).ask(SIGN_IN, { email, password, device: { name: 'Test phone' } });
});
