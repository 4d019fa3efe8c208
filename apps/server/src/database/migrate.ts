import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import { readdir, readFile } from 'node:fs/promises';
import type { Db } from './database';

const MIGRATIONS_DIRECTORY = new URL('../../migrations/', import.meta.url);

function createMigration(file: string): Migration {
  return {
    async up(db) {
      await sql.raw(await readFile(new URL(file, MIGRATIONS_DIRECTORY), 'utf8')).execute(db);
    },
  };
}

/** Applies the SQL files that have not run yet, in one transaction and under a database lock. */
export async function migrate(db: Db): Promise<void> {
  const files = (await readdir(MIGRATIONS_DIRECTORY)).filter((file) => file.endsWith('.sql'));
  const migrations = Object.fromEntries(files.map((file) => [file, createMigration(file)]));
  const { error } = await new Migrator({
    db: db.withoutPlugins(),
    provider: { getMigrations: async () => migrations },
  }).migrateToLatest();
  if (error) throw error;
}
