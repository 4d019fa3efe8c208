import { MINUTE } from '@debris/core/time';
import { LogController } from 'fastify';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import { passwords } from '../accounts/passwords';
import { createTokens } from '../accounts/tokens';
import { createServer } from '../create-server';
import { openDatabase, type QueryTimeouts } from '../database/database';
import { migrate } from '../database/migrate';
import { listenForNotifications } from '../database/notifications';
import { wasRestored } from '../database/restored';
import { CannotStart } from '../errors';
import { createDiskStore } from '../photos/disk-store';
import type { PhotoStore } from '../photos/photo-store';
import { drainOnClose, expireRejectedUpgrades } from './connections';
import { checkDatabase } from './database-checks';
import { createLogger, startErrorReports } from './error-reports';
import { addMonitoring } from './monitoring';
import type { Settings } from './settings';
import { requireTls, loadTransportOptions } from './tls';
import { webApp } from './web-app';

const WEB_BUILD = fileURLToPath(new URL('../../../web/dist', import.meta.url));

/** Node's default of 511 drops connections when thousands of phones reconnect at once. */
const LISTEN_BACKLOG = 4096;

/** After a failover that sends no TCP reset, the kernel would wait about 15 minutes. */
const QUERY_TIMEOUTS: QueryTimeouts = { shortMs: MINUTE, longMs: 5 * MINUTE };

/** Written at start, so that a read-only store fails then and not at the first photo. */
const WRITE_CHECK_KEY = 'write-check';

type StartError = NodeJS.ErrnoException & { $metadata?: { httpStatusCode?: number } };

/** Returns a rejection handler that throws `CannotStart`, naming `settingNames` and the cause. */
const rejectSettings = (settingNames: string) => (error: StartError) => {
  // An S3 HEAD response has no body, so its status is the only information.
  const status = error.$metadata?.httpStatusCode;
  const cause = status ? `HTTP ${status} (${error.name})` : error.message || error.code;
  throw new CannotStart(`Check ${settingNames}: ${cause}`);
};

async function checkWritable(store: PhotoStore): Promise<PhotoStore> {
  await store.put(WRITE_CHECK_KEY, Buffer.from('ok'));
  return store;
}

async function openPhotoStore(settings: Settings): Promise<PhotoStore> {
  const { PHOTO_DIR: directory, S3_ENDPOINT: endpoint, S3_REGION: region } = settings;
  if (directory)
    return checkWritable(createDiskStore(directory)).catch(rejectSettings('PHOTO_DIR'));
  const { S3_BUCKET: bucket = '', S3_ACCESS_KEY_ID: accessKeyId = '' } = settings;
  const { S3_SECRET_ACCESS_KEY: secretAccessKey = '' } = settings;
  const { openS3Store } = await import('../photos/s3-store');
  return openS3Store({ bucket, endpoint, region, accessKeyId, secretAccessKey })
    .then(checkWritable)
    .catch(rejectSettings('S3_BUCKET, its endpoint, its region and its key'));
}

/** Uses a pool without timeouts, because a migration may take any time. */
async function prepareDatabase(databaseUrl: string): Promise<void> {
  const db = openDatabase(databaseUrl, 1);
  try {
    await checkDatabase(db);
    await migrate(db).catch(rejectSettings('DATABASE_URL'));
    if (await wasRestored(db)) {
      throw new CannotStart(
        'This database was restored. Run `npm run admin -- after-restore` first.',
      );
    }
  } finally {
    await db.destroy();
  }
}

/** Builds the real parts, checks each, and listens. */
export async function startConfiguredServer(settings: Settings, webBuildDirectory = WEB_BUILD) {
  const { DATABASE_URL, TLS_CERT_FILE } = settings;
  const log = createLogger(settings.LOG_LEVEL);
  const transport = await loadTransportOptions(settings).catch(
    rejectSettings('TLS_CERT_FILE and TLS_KEY_FILE'),
  );
  const photos = await openPhotoStore(settings);
  const errors = await startErrorReports(log, { dsn: settings.SENTRY_DSN });

  await prepareDatabase(DATABASE_URL);
  const db = openDatabase(DATABASE_URL, settings.DATABASE_CONNECTIONS, QUERY_TIMEOUTS);
  const notifications = await listenForNotifications(DATABASE_URL);
  const tokens = await createTokens(settings.JWT_SECRET);

  const app = await createServer(
    { db, notifications, tokens, passwords, photos, now: Date.now, reportError: errors.report },
    {
      ...transport,
      loggerInstance: log,
      logController: new LogController({ disableRequestLogging: true }),
      requestsPerMinute: settings.REQUESTS_PER_MINUTE,
    },
  );
  drainOnClose(app);
  expireRejectedUpgrades(app);
  requireTls(app);
  addMonitoring(app, db, settings.METRICS_TOKEN);
  await app.register(webApp, { root: webBuildDirectory, mapOrigins: settings.MAP_ORIGINS });

  // Unencrypted traffic for a proxy stays on this machine unless HOST says otherwise.
  const host = settings.HOST ?? (TLS_CERT_FILE ? '0.0.0.0' : '127.0.0.1');
  const scheme = TLS_CERT_FILE ? 'https' : 'http';
  const listenTextResolver = () =>
    `listening on ${scheme}://${host}:${(app.server.address() as AddressInfo).port}`;
  await app
    .listen({ host, port: settings.PORT, backlog: LISTEN_BACKLOG, listenTextResolver })
    .catch(rejectSettings('HOST and PORT'));

  return {
    /** Finishes the requests under way first. */
    async stop(fault?: unknown): Promise<void> {
      if (fault) errors.report(fault);
      await app.close();
      await Promise.all([notifications.close(), db.destroy(), errors.close()]);
      log.info('stopped');
    },
  };
}
