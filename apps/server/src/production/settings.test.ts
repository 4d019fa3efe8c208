import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { readSettings, SETTING_NAMES } from './settings';

const GOOD = {
  DATABASE_URL: 'postgres://debris@localhost/debris',
  JWT_SECRET: '0123456789abcdef0123456789abcdef',
  TLS_CERT_FILE: 'cert.pem',
  TLS_KEY_FILE: 'key.pem',
  PHOTO_DIR: 'photos',
};

test('nothing that matters has a default, and all that is missing is named at once', () => {
  expect(() => readSettings({})).toThrow(
    /^DATABASE_URL .*\nJWT_SECRET .*\nTLS is required.*\nSet one of PHOTO_DIR/,
  );
  expect(readSettings({ ...GOOD, PORT: ' ', TLS_PROXY: '127.0.0.1, ::1' })).toMatchObject({
    PORT: 8443,
    TLS_PROXY: ['127.0.0.1', '::1'],
  });
});

test.each([
  ['JWT_SECRET', 'changeme'],
  ['JWT_SECRET', 'a'.repeat(64)],
  ['PORT', 'https'],
  ['TLS_KEY_FILE', ''],
  ['TLS_PROXY', 'true'],
  ['S3_BUCKET', 'photos'],
  ['S3_ENDPOINT', 'http://s3.example.org'],
  ['MAP_ORIGINS', "https://a.example; script-src 'unsafe-eval'"],
  ['DATABASE_URL', 'mysql://localhost'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ ...GOOD, [name]: value })).toThrow(name);
});

test('the manual lists every setting', async () => {
  const manual = await readFile('docs/deploying.md', 'utf8');
  expect(SETTING_NAMES.filter((name) => !manual.includes(`\`${name}\``))).toEqual([]);
});
