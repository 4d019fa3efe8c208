import { createServer } from '@debris/server/create-server';
import { openDatabase } from '@debris/server/database/database';
import { migrate } from '@debris/server/database/migrate';
import { listenForNotifications } from '@debris/server/database/notifications';
import { createDiskStore } from '@debris/server/photos/disk-store';
import type { ServerParts } from '@debris/server/services';
import getPort from 'get-port';
import { demoPhones, describeDemo } from '../demo/handout';
import { demoPasswords } from '../demo/passwords';
import { seedDemo } from '../demo/seed';
import { fakeTokens } from '../stand-ins/fake-tokens';
import { serveOfficeBuild } from './office-build';
import { createPageServer, type Bundler } from './page-server';
import { getStaleDemoAdvice } from './stale-demo';

export const HOST = '127.0.0.1';

interface Settings {
  databaseUrl: string;
  photoFolder: string;
  /** The page's port, or 0 for any. The server takes the next one if it is free. */
  port: number;
  bundler: Bundler;
}

/** Starts the real server on the demo project, and the dev page in front of it. */
export async function startDemo({ databaseUrl, photoFolder, port, bundler }: Settings) {
  const db = openDatabase(databaseUrl, 5);
  await migrate(db);
  const parts: ServerParts = {
    db,
    notifications: await listenForNotifications(databaseUrl),
    tokens: fakeTokens,
    passwords: demoPasswords,
    photos: createDiskStore(photoFolder),
    now: Date.now,
    reportError: console.error,
  };
  const projectId = await seedDemo(parts);

  const server = await createServer(parts, { forceCloseConnections: true });
  const buildOffice = serveOfficeBuild(server);
  const serverPort = port && (await getPort({ host: HOST, port: port + 1 }));
  const serverUrl = await server.listen({ host: HOST, port: serverPort });

  const page = createPageServer({ ...bundler, serverUrl, phones: demoPhones(projectId) });
  page.get('/dev/demo', () => describeDemo(db, projectId));
  page.get('/dev/office', async (_request, reply) => {
    await buildOffice();
    return reply.redirect(serverUrl);
  });
  page.get<{ Querystring: { zpl: string } }>('/dev/label.png', async ({ query }, reply) => {
    // The renderer is 9 MB, so it waits for the first label.
    const { renderLabel } = await import('../stand-ins/printer/render');
    const picture = await renderLabel(query.zpl);
    return reply.type('image/png').header('cache-control', 'max-age=86400').send(picture);
  });

  return {
    serverUrl,
    staleDemoAdvice: await getStaleDemoAdvice(db, projectId, parts.now()),
    pageUrl: await page.listen({ host: HOST, port }),
    async stop() {
      await page.close();
      await server.close();
      await parts.notifications.close();
      await db.destroy();
    },
  };
}
