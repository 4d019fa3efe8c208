import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { generate } from 'selfsigned';
import Fastify from 'fastify';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { executeAdminQuery, createScratchDatabase } from '../../../../test/support/database';
import { readSettings } from './settings';
import { startConfiguredServer } from './start';

const directory = await mkdtemp(join(tmpdir(), 'debris-start-'));
afterAll(() => rm(directory, { recursive: true }));

const SETTINGS = {
  DATABASE_URL: 'postgres://debris:pass#word@127.0.0.1/debris',
  JWT_SECRET: '0123456789abcdef0123456789abcdef',
  TLS_PROXY: '127.0.0.1',
  PHOTO_DIR: directory,
};

const startWith = (overrides) => startConfiguredServer(readSettings({ ...SETTINGS, ...overrides }));

test('an unparsable DATABASE_URL is rejected without printing its password', async () => {
  await expect(startWith({})).rejects.toThrow(
    /^Check DATABASE_URL: it is not a URL\. Percent-encode #, \/ and \? in a password\.$/,
  );
});

test('a database that cannot store all of Unicode is rejected', async () => {
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  await database.drop();
  await executeAdminQuery(
    `create database ${database.name} encoding 'LATIN1' locale 'C' template template0`,
  );

  await expect(startWith({ DATABASE_URL: database.url })).rejects.toThrow('encoding is LATIN1');
});

test('an expired certificate is rejected', async () => {
  const { cert, private: key } = await generate([{ name: 'commonName', value: 'Expired' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    notBeforeDate: new Date('2020-01-01'),
    notAfterDate: new Date('2020-04-01'),
  });
  const pemPath = join(directory, 'expired.pem');
  await writeFile(pemPath, `${cert}\n${key}`);

  await expect(startWith({ TLS_CERT_FILE: pemPath, TLS_KEY_FILE: pemPath })).rejects.toThrow(
    /TLS_CERT_FILE.*expired on Apr +1 .*2020/,
  );
});

test('a PHOTO_DIR that cannot be written is rejected', async () => {
  const filePath = join(directory, 'not-a-directory');
  await writeFile(filePath, '');

  await expect(startWith({ PHOTO_DIR: filePath })).rejects.toThrow('Check PHOTO_DIR');
});

test('a read-only S3 key is rejected with the HTTP status', async () => {
  const store = Fastify({ forceCloseConnections: true });
  store.addHook('onRequest', async ({ method, url }, reply) => {
    if (method === 'PUT') return reply.status(403).send('<Error><Code>AccessDenied</Code></Error>');
    return reply.status(/^\/photos\/?$/.test(url) ? 200 : 404).send();
  });
  const endpoint = await store.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => store.close());

  const starting = startWith({
    PHOTO_DIR: '',
    S3_BUCKET: 'photos',
    S3_ENDPOINT: endpoint,
    S3_ACCESS_KEY_ID: 'id',
    S3_SECRET_ACCESS_KEY: 'secret',
  });

  await expect(starting).rejects.toThrow(/^Check S3_BUCKET.*HTTP 403 \(AccessDenied\)$/);
});
