import type { Command } from 'commander';
import { sql } from 'kysely';
import { openDatabase, type Db } from './database/database';
import { migrate } from './database/migrate';
import { Refusal } from './errors';
import { checkDatabase } from './production/database-checks';

/** Adds a feature's subcommands to `admin` itself, or to `admin preview`. */
export type Commands = (parents: { admin: Command; preview: Command }) => void;

async function hasAccounts(db: Db): Promise<boolean> {
  const usersTable = await sql`select where to_regclass('users') is not null`.execute(db);
  if (usersTable.rows.length === 0) return false;
  return (await db.selectFrom('users').select('id').limit(1).execute()).length > 0;
}

/**
 * Runs `work` on the migrated database that `DATABASE_URL` names. Unless `allowEmpty` is set, a
 * database without accounts is left untouched: the URL is wrong, or a restore has failed.
 */
export async function withDatabase<T>(
  work: (db: Db) => Promise<T>,
  { allowEmpty = false } = {},
): Promise<T> {
  const url = process.env.DATABASE_URL?.trim();
  if (!url) {
    throw new Refusal('BAD_INPUT', 'Set DATABASE_URL, such as postgres://user@localhost/debris.');
  }
  const db = openDatabase(url, 2);
  try {
    await checkDatabase(db);
    if (!allowEmpty && !(await hasAccounts(db))) {
      throw new Refusal(
        'NOT_FOUND',
        'This database has no accounts. Check DATABASE_URL, and that any restore succeeded.',
      );
    }
    await migrate(db);
    return await work(db);
  } finally {
    await db.destroy();
  }
}
