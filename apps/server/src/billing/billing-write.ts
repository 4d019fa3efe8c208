import { sql } from 'kysely';
import type { Db } from '../database/database';
import { lockProject } from '../ledger/project-write';
import type { ServerParts } from '../services';
import { logChange } from '../setup/change-log';
import { inTurn } from './pace';

export type Parts = Pick<ServerParts, 'db' | 'now'>;

export interface Author {
  projectId: string;
  authorId: string;
}

type Entry = Omit<Parameters<typeof logChange>[1], 'authorId'>;

/**
 * One transaction, and one at a time among a project's rates and invoices. `work` gives its entry
 * for the change log, or null for a repeat. Phones wait on the project's own lock, so that is taken
 * only at the end.
 */
export function writeBilling(
  { db, now }: Parts,
  { projectId, authorId }: Author,
  work: (trx: Db) => Promise<Entry | null>,
): Promise<void> {
  return inTurn(() =>
    db.transaction().execute(async (trx) => {
      await sql`select pg_advisory_xact_lock(hashtext('billing'), hashtext(${projectId}))`.execute(
        trx,
      );
      const entry = await work(trx);
      if (!entry) return;
      await lockProject(trx, now, projectId, (write) => logChange(write, { ...entry, authorId }));
    }),
  );
}
