import { LIMITS } from '@debris/core/limits';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createAccount, createProject } from '../../../../test/support/crew';
import { shoreOf } from '../../../../test/support/import-files';
import { startServer } from '../../../../test/support/server';
import { readSetup } from '../setup/read-setup';
import { readApart } from './read-apart';

const server = await startServer({ readUpload: readApart });
afterAll(server.stop);

const IMPORT = `mutation ($projectId: UUID!, $sites: [JSON!]!) {
  importSites(projectId: $projectId, sites: $sites)
}`;
const CSV = 'Name;Kind;Lat;Lng\nYard;DMS;26,7;-81,8\nZone 9;loading;26,6;-81,9';

async function upload(person, path, payload) {
  const headers = { authorization: `Bearer ${person.token}`, 'content-type': 'text/plain' };
  const reply = await server.app.inject({
    method: 'POST',
    url: `/imports/${path}`,
    headers,
    payload,
  });
  return { status: reply.statusCode, ...reply.json() };
}

const sitesOf = async (projectId) => [...(await readSetup(server.db, projectId)).sites.values()];

test('a previewed list is applied once, and a later list changes only what it states', async () => {
  const { projectId, admin } = await createProject(server);
  const apply = async (sites) => (await admin.ask(IMPORT, { projectId, sites })).importSites;
  const before = await sitesOf(projectId);
  const rows = (await upload(admin, `sites?projectId=${projectId}`, CSV)).rows.map(
    (it) => it.values,
  );
  expect(await sitesOf(projectId)).toEqual(before);

  expect((await Promise.all([apply(rows), apply(rows)])).sort()).toEqual([0, 2]);
  expect(await apply([{ name: 'YARD', kind: 'disposal', lat: 26.71, lng: -81.8 }])).toBe(1);
  expect((await sitesOf(projectId)).slice(before.length)).toMatchObject([
    { name: 'Zone 9', radiusM: 1000, version: 1 },
    { name: 'YARD', lat: 26.71, temporary: true, radiusM: 300, version: 2 },
  ]);
});

test('one bad site stops the whole list', async () => {
  const { projectId, admin } = await createProject(server);
  const before = await sitesOf(projectId);
  const good = { name: 'Yard', kind: 'loading', lat: 26.7, lng: -81.8 };
  for (const [bad, message] of [
    [{ ...good, lat: 95 }, 'sites.1.lat'],
    [good, 'listed twice'],
  ]) {
    await expect(admin.ask(IMPORT, { projectId, sites: [good, bad] })).rejects.toThrow(message);
  }
  expect(await sitesOf(projectId)).toEqual(before);
});

test('only admins preview, and only a server admin does so without a project', async () => {
  const { projectId, add } = await createProject(server);
  const serverAdmin = await createAccount(server, true);
  const statusFor = async (person, path) => (await upload(person, path, shoreOf(9))).status;
  expect(await statusFor({}, `boundary?projectId=${projectId}`)).toBe(401);
  expect(await statusFor(await add('auditor'), `boundary?projectId=${projectId}`)).toBe(403);
  expect(await statusFor(serverAdmin, `boundary?projectId=${projectId}`)).toBe(403);
  expect(await statusFor(await add('admin'), 'boundary')).toBe(403);
  expect(await statusFor(serverAdmin, 'sites')).toBe(400);
  expect(await statusFor(serverAdmin, 'boundary')).toBe(200);
});

test('a refusal names its cause, and files past the limits are not read', async () => {
  const admin = await createAccount(server, true);
  const refusalOf = async (payload) => (await upload(admin, 'boundary', payload)).errors[0].message;
  expect(await refusalOf(Buffer.alloc(LIMITS.importBytes + 1))).toBe(
    'This file is larger than 30 MB.',
  );
  expect((await Promise.all([...'     '].map(refusalOf))).sort()).toEqual([
    'The server is reading other files. Try again in a minute.',
    ...Array(4).fill('This file is empty.'),
  ]);
  expect(await refusalOf(CSV)).toMatch('not a map file');
});

test('the admin command previews without a database', () => {
  const folder = mkdtempSync(join(tmpdir(), 'preview-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  function preview(kind, content) {
    writeFileSync(join(folder, kind), content);
    const command = [
      '--import',
      'tsx',
      'apps/server/src/admin.ts',
      'preview',
      kind,
      join(folder, kind),
    ];
    return spawnSync(process.execPath, command, { encoding: 'utf8', env: {} });
  }
  expect(JSON.parse(preview('boundary', shoreOf(9)).stdout)).toMatchObject({
    type: 'MultiPolygon',
  });
  expect(preview('members', 'email,role\nx,admin')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: 'Row 2: E-mail “x”: Not an e-mail address.\n',
  });
});
