import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../database/database';
import { readSetup, type ServerSetup } from '../setup/read-setup';

/** A consistent view of one project. `db` is a repeatable-read transaction. */
export interface Snapshot {
  db: Db;
  setup: ServerSetup;
  projectId: string;
  now: number;
}

export type SnapshotSource = Omit<Snapshot, 'setup'>;

/** Work units of a download. The file's generator mutates both fields. */
export interface ProgressCounter {
  done: number;
  total: number;
}

/** Holds one connection until the generator completes or its consumer stops. */
export async function* streamSnapshot<Item, Result>(
  { db, projectId, now }: SnapshotSource,
  read: (snapshot: Snapshot) => AsyncIterable<Item, Result>,
): AsyncGenerator<Item, Result> {
  const trx = await db.startTransaction().setIsolationLevel('repeatable read').execute();
  try {
    // The transaction is idle under backpressure. It holds no lock that blocks writes.
    await sql`set local idle_in_transaction_session_timeout = '10min'`.execute(trx);
    return yield* read({ db: trx, setup: await readSetup(trx, projectId), projectId, now });
  } finally {
    await trx.rollback().execute();
  }
}

export const readSnapshot = <Result>(
  { db, projectId, now }: SnapshotSource,
  read: (snapshot: Snapshot) => Promise<Result>,
): Promise<Result> =>
  db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (trx) =>
      read({ db: trx, setup: await readSetup(trx, projectId), projectId, now }),
    );

/** Reads `query` through a cursor. A small `pageSize` bounds memory and event-loop delay. */
export async function* streamPages<Row>(
  { db }: Snapshot,
  query: RawBuilder<Row>,
  pageSize = 50,
): AsyncGenerator<Row[]> {
  await sql`declare pages no scroll cursor for ${query}`.execute(db);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(pageSize)} from pages`.execute(db);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close pages`.execute(db);
}
