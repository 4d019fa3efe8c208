import { passwords } from '@debris/server/accounts/passwords';
import { openDatabase } from '@debris/server/database/database';
import { spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writeCertificate } from './certificate';
import { createScratchDatabase } from './database';

type Env = Record<string, string | undefined>;

/** An empty database, a photo directory and a certificate, on which to run `npm start`'s process. */
export async function createDeployment() {
  const directory = await mkdtemp(join(tmpdir(), 'debris-'));
  const database = await createScratchDatabase();
  const { cert, settings } = await writeCertificate(directory);
  const db = openDatabase(database.url, 2);
  const children: ChildProcess[] = [];
  const env: Env = {
    PATH: process.env.PATH,
    HOME: process.env.HOME,
    PGPASSWORD: process.env.PGPASSWORD,
    DATABASE_URL: database.url,
    DATABASE_CONNECTIONS: '5',
    HOST: '127.0.0.1',
    PORT: '0',
    JWT_SECRET: randomBytes(32).toString('hex'),
    PHOTO_DIR: join(directory, 'photos'),
    ...settings,
  };

  /** Resolves once it listens. Rejects with what it printed, if it exits first. */
  async function start(changes: Env = {}) {
    const command = ['--max-old-space-size=512', '--import', 'tsx', 'apps/server/src/main.ts'];
    const child = spawn(process.execPath, command, {
      env: { ...env, ...changes } as NodeJS.ProcessEnv,
    });
    children.push(child);
    const exited = once(child, 'close').then(([code]) => code as number | null);
    let output = '';
    const url = await new Promise<string>((resolve, reject) => {
      const hear = (chunk: Buffer) => {
        const address = /listening on (https?:[\d/.:]+)/.exec(String(chunk))?.[1];
        output += chunk;
        if (address) resolve(address);
      };
      child.stdout.on('data', hear);
      child.stderr.on('data', hear);
      void exited.then(() => reject(new Error(output)));
    });
    return {
      ...{ url, db, passwords, now: Date.now, pid: child.pid },
      output: () => output,
      /** Gives the exit code. */
      kill: (signal: NodeJS.Signals) => (child.kill(signal), exited),
    };
  }

  async function remove(): Promise<void> {
    for (const child of children) child.kill('SIGKILL');
    await db.destroy();
    await database.drop();
    await rm(directory, { recursive: true, force: true });
  }

  return { directory, database, cert, env, start, remove };
}
