import { passwords } from '@debris/server/accounts/passwords';
import { createDiskStore } from '@debris/server/photos/disk-store';
import { readSettings } from '@debris/server/production/settings';
import { startConfiguredServer } from '@debris/server/production/start';
import type { FastifyInstance } from 'fastify';
import { channel } from 'node:diagnostics_channel';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writeCertificate } from '../support/certificate';
import { PASSWORD } from '../support/crew';
import { startServer, TEST_SECRET } from '../support/server';

/** Starts the production server in this process, and records each route that it registers. */
async function startProductionServer(environment: Record<string, string>) {
  const routeNames = new Set<string>();
  let app!: FastifyInstance;

  function recordRoutes(message: unknown) {
    app = (message as { fastify: FastifyInstance }).fastify;
    app.addHook('onRoute', (route) => {
      // Fastify derives each HEAD route from a GET route and runs the same handler.
      const methods = [route.method].flat().filter((method) => method !== 'HEAD');
      for (const method of methods) routeNames.add(`${method} ${route.url}`);
    });
  }

  const initialization = channel('fastify.initialization');
  initialization.subscribe(recordRoutes);
  const { stop } = await startConfiguredServer(readSettings(environment));
  initialization.unsubscribe(recordRoutes);
  const [{ port }] = app.addresses();
  return { url: `https://127.0.0.1:${port}`, routeNames, stop };
}

/**
 * Starts two servers that share a database, a photo directory and a JWT secret. Tests call
 * `productionServer`. Fixtures sign in through `fixtureServer`, which skips the memory-hard hash.
 */
export async function startServers() {
  const directory = await mkdtemp(join(tmpdir(), 'debris-access-'));
  const { cert, settings } = await writeCertificate(directory);
  const passwordHash = await passwords.hash(PASSWORD);
  const fixtureServer = await startServer({
    photos: createDiskStore(directory),
    passwords: { hash: async () => passwordHash, verify: async () => true },
  });
  const productionServer = await startProductionServer({
    ...settings,
    DATABASE_URL: fixtureServer.databaseUrl,
    DATABASE_CONNECTIONS: '5',
    HOST: '127.0.0.1',
    PORT: '0',
    JWT_SECRET: TEST_SECRET,
    METRICS_TOKEN: 'a metrics token of at least 32 characters',
    PHOTO_DIR: directory,
    LOG_LEVEL: 'error',
  });

  async function stopServers() {
    await productionServer.stop();
    await fixtureServer.stop();
    await rm(directory, { recursive: true });
  }

  return { fixtureServer, productionServer: { ...productionServer, cert }, stopServers };
}
