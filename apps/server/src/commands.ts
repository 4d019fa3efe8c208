import type { Command } from 'commander';
import { openDatabase, type Db } from './database/database';
import { migrate } from './database/migrate';
import { Refusal } from './errors';

/** Adds a feature's subcommands to `admin` itself, or to `admin preview`. */
export type Commands = (parents: { admin: Command; preview: Command }) => void;

/** Runs a command's work on the migrated database that `DATABASE_URL` names. */
export async function withDatabase<T>(work: (db: Db) => Promise<T>): Promise<T> {
  const url = process.env.DATABASE_URL;
  if (!url) {
    throw new Refusal('BAD_INPUT', 'Set DATABASE_URL, such as postgres://user@localhost/debris.');
  }
  const db = openDatabase(url, 2);
  try {
    await migrate(db);
    return await work(db);
  } finally {
    await db.destroy();
  }
}
