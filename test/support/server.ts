import type { Passwords } from '@debris/server/accounts/passwords';
import { createTokens } from '@debris/server/accounts/tokens';
import { createServer } from '@debris/server/create-server';
import { openDatabase } from '@debris/server/database/database';
import { migrate } from '@debris/server/database/migrate';
import { listenForNotifications } from '@debris/server/database/notifications';
import { readImport, type ImportJob } from '@debris/server/imports/readers';
import type { PhotoStore } from '@debris/server/photos/photo-store';
import type { ServerParts, Services } from '@debris/server/services';
import { hash } from 'node:crypto';
import { createScratchDatabase } from './database';

export const TEST_SECRET = 'a secret for tests, at least 32 characters';

/** Tests sign in thousands of times, so they skip the memory-hard hash unless they hand it in. */
const quickPasswords: Passwords = {
  hash: async (password) => hash('sha256', password),
  verify: async (hashed, password) => hashed === hash('sha256', password),
};

/** Skips the child process, which takes a second to start. `readApart` is the real reader. */
const readInProcess = async (job: ImportJob) => JSON.stringify(await readImport(job));

export function createMemoryPhotos(files = new Map<string, Buffer>()): PhotoStore {
  return {
    put: async (key, bytes) => !files.has(key) && Boolean(files.set(key, bytes)),
    get: async (key) => files.get(key) ?? null,
    has: async (key) => files.has(key),
  };
}

interface Options extends Partial<ServerParts> {
  /** Without one, the server gets a scratch database that `stop` drops. */
  databaseUrl?: string;
  port?: number;
  readUpload?: Services['readUpload'];
}

/** The real server on loopback. `stop` fails if the server met a fault of its own. */
export async function startServer({
  databaseUrl,
  port = 0,
  readUpload = readInProcess,
  ...handedIn
}: Options = {}) {
  const scratch = databaseUrl ? null : await createScratchDatabase();
  const address = databaseUrl ?? scratch?.url ?? '';
  const db = openDatabase(address, 4);
  await migrate(db);
  const faults: unknown[] = [];
  const parts: ServerParts = {
    db,
    notifications: await listenForNotifications(address),
    tokens: await createTokens(TEST_SECRET),
    passwords: quickPasswords,
    photos: createMemoryPhotos(),
    now: Date.now,
    reportError: (error) => void faults.push(error),
    ...handedIn,
  };
  const app = await createServer(parts, { forceCloseConnections: true, readUpload });
  const url = await app.listen({ host: '127.0.0.1', port });
  return {
    ...parts,
    app,
    url,
    databaseUrl: address,
    async stop(): Promise<void> {
      await app.close();
      await parts.notifications.close();
      await db.destroy();
      await scratch?.drop();
      if (faults.length > 0) throw faults[0];
    },
  };
}
export type TestServer = Awaited<ReturnType<typeof startServer>>;
