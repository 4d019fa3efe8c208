import { sql } from 'kysely';
import type { Db } from './database';

/** A dump brings back the stored fingerprint, but its objects get new ids. */
export async function wasRestored(db: Db): Promise<boolean> {
  const { rows } = await sql`select from home where fingerprint <> home_fingerprint()`.execute(db);
  return rows.length > 0;
}

export async function acceptRestore(db: Db): Promise<void> {
  await sql`update home set fingerprint = home_fingerprint()`.execute(db);
}
