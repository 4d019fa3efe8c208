import { LogController } from 'fastify';
import { access, constants, mkdir } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import { pino } from 'pino';
import { passwords } from '../accounts/passwords';
import { createTokens } from '../accounts/tokens';
import { createServer } from '../create-server';
import { openDatabase } from '../database/database';
import { migrate } from '../database/migrate';
import { listenForNotifications } from '../database/notifications';
import { wasRestored } from '../database/restored';
import { createDiskStore } from '../photos/disk-store';
import type { PhotoStore } from '../photos/photo-store';
import { startErrorReports } from './error-reports';
import { addMonitoring } from './monitoring';
import { CannotStart, type Settings } from './settings';
import { requireTls, transportOptions } from './tls';
import { webApp } from './web-app';

const WEB_BUILD = fileURLToPath(new URL('../../../web/dist', import.meta.url));

const blame = (names: string) => (error: NodeJS.ErrnoException) => {
  throw new CannotStart(`Check ${names}: ${error.message || error.code}`);
};

async function openPhotoStore(settings: Settings): Promise<PhotoStore> {
  const { PHOTO_DIR: folder, S3_ENDPOINT: endpoint, S3_REGION: region } = settings;
  if (folder) {
    await mkdir(folder, { recursive: true })
      .then(() => access(folder, constants.W_OK))
      .catch(blame('PHOTO_DIR'));
    return createDiskStore(folder);
  }
  const { S3_BUCKET: bucket = '', S3_ACCESS_KEY_ID: accessKeyId = '' } = settings;
  const { S3_SECRET_ACCESS_KEY: secretAccessKey = '' } = settings;
  const { openS3Store } = await import('../photos/s3-store');
  return openS3Store({ bucket, endpoint, region, accessKeyId, secretAccessKey }).catch(
    blame('S3_BUCKET, its endpoint and its key'),
  );
}

/** Builds the real parts, checks each, and listens. */
export async function start(settings: Settings, webBuildDirectory = WEB_BUILD) {
  const { DATABASE_URL, TLS_CERT_FILE } = settings;
  const log = pino({ level: settings.LOG_LEVEL });
  const transport = await transportOptions(settings).catch(blame('TLS_CERT_FILE and TLS_KEY_FILE'));
  const photos = await openPhotoStore(settings);
  const errors = await startErrorReports(log, { dsn: settings.SENTRY_DSN });

  const db = openDatabase(DATABASE_URL, settings.DATABASE_CONNECTIONS);
  await migrate(db).catch(blame('DATABASE_URL'));
  if (await wasRestored(db)) {
    throw new CannotStart(
      'This database was restored. Run `npm run admin -- after-restore` first.',
    );
  }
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
  requireTls(app);
  addMonitoring(app, db, settings.METRICS_TOKEN);
  await app.register(webApp, { root: webBuildDirectory, mapOrigins: settings.MAP_ORIGINS });

  // Unencrypted traffic for a proxy stays on this machine unless HOST says otherwise.
  const host = settings.HOST ?? (TLS_CERT_FILE ? '0.0.0.0' : '127.0.0.1');
  const scheme = TLS_CERT_FILE ? 'https' : 'http';
  const listenTextResolver = () =>
    `listening on ${scheme}://${host}:${(app.server.address() as AddressInfo).port}`;
  await app.listen({ host, port: settings.PORT, listenTextResolver }).catch(blame('HOST and PORT'));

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
