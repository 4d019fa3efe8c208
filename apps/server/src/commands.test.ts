import { spawnSync } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { createScratchDatabase } from '../../../test/support/database';
import { withDatabase } from './commands';
import { openDatabase } from './database/database';

const workingDirectory = await mkdtemp(join(tmpdir(), 'debris-admin-'));
await writeFile(join(workingDirectory, 'crew.csv'), 'email,role\nloader1@example.org,loader');
afterAll(() => rm(workingDirectory, { recursive: true }));

function previewMembers(npmFlags) {
  const args = ['--prefix', process.cwd(), 'run', ...npmFlags, 'admin', '--'];
  return spawnSync('npm', [...args, 'preview', 'members', 'crew.csv'], {
    cwd: workingDirectory,
    env: { PATH: process.env.PATH, HOME: workingDirectory, npm_config_update_notifier: 'false' },
    encoding: 'utf8',
  });
}

test('with --silent, a preview of a path relative to the caller prints only JSON', () => {
  const { stdout, stderr } = previewMembers(['--silent']);

  expect(stderr).not.toContain('--silent');
  expect(JSON.parse(stdout)).toMatchObject([{ email: 'loader1@example.org' }]);
});

test('without --silent, redirected output gets a warning about the npm banner', () => {
  expect(previewMembers([]).stderr).toContain('npm run --silent admin');
});

test('a database without accounts is rejected and left empty for a restore', async () => {
  const database = await createScratchDatabase();
  const db = openDatabase(database.url, 1);
  onTestFinished(async () => {
    vi.unstubAllEnvs();
    await db.destroy();
    await database.drop();
  });
  vi.stubEnv('DATABASE_URL', database.url);

  await expect(withDatabase(async () => {})).rejects.toThrow('has no accounts');
  expect(await db.introspection.getTables({ withInternalKyselyTables: true })).toEqual([]);
});
