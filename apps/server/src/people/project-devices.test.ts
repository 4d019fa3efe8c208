import { afterAll, expect, test } from 'vitest';
import { createCrew, createProject, signInAs } from '../../../../test/support/crew';
import { ME, SIGN_OUT_DEVICE } from '../../../../test/support/people';
import { startServer } from '../../../../test/support/server';

const NOW = Date.now();
const server = await startServer({ now: () => NOW });
afterAll(server.stop);
const { projectId, admin, loader, tower, add } = await createCrew(server);
const auditor = await add('auditor');
const other = await createProject(server);

const DEVICES = `{ devices(projectId: "${projectId}") { id name signedIn lastSyncBy lastSyncAt unsent } }`;

test('devices show who uses each, with unsent work first', async () => {
  await admin.pull();
  await loader.ask(`{ pull(projectId: "${projectId}", unsent: 4) { hasMore } }`);
  const { devices } = await auditor.ask(DEVICES);
  expect(devices).toHaveLength(5);
  expect(devices[0]).toEqual({
    id: loader.deviceId,
    name: 'Test phone',
    signedIn: ['Monitor 2'],
    lastSyncBy: 'Monitor 2',
    lastSyncAt: NOW,
    unsent: 4,
  });
  expect(devices.find(({ id }) => id === tower.deviceId)).toMatchObject({
    signedIn: ['Monitor 3'],
    lastSyncAt: null,
  });
});

test('signing out a device spares other devices and other projects’ members', async () => {
  const { deviceId } = loader;
  const spare = await signInAs(server, loader.email);
  const outsider = await other.add('loadMonitor', loader);
  await loader.pull();
  await admin.ask(SIGN_OUT_DEVICE, { projectId, deviceId });
  const answers = await Promise.all([loader, spare, outsider].map((phone) => phone.attempt(ME)));
  expect(answers.map(({ status }) => status)).toEqual([401, 200, 200]);
  const { devices } = await admin.ask(DEVICES);
  expect(devices.find(({ id }) => id === deviceId)).toMatchObject({
    signedIn: [],
    lastSyncBy: 'Monitor 2',
  });
});

test('only a project’s admins sign out its devices', async () => {
  const { deviceId } = tower;
  expect((await tower.attempt(DEVICES)).code).toBe('FORBIDDEN');
  expect((await auditor.attempt(SIGN_OUT_DEVICE, { projectId, deviceId })).code).toBe('FORBIDDEN');
  const foreign = await other.admin.attempt(SIGN_OUT_DEVICE, {
    projectId: other.projectId,
    deviceId,
  });
  expect(foreign.code).toBe('NOT_FOUND');
  expect((await tower.attempt(ME)).status).toBe(200);
});
