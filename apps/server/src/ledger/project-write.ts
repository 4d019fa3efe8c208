import { sql, type Selectable } from 'kysely';
import type { Db } from '../database/database';
import { buildNotification } from '../database/notifications';
import type { Tables } from '../database/tables';
import type { ServerParts } from '../services';

/** As many ids as fit a notification with room to spare. */
export const NAMED_TICKETS = 100;

export type ProjectCounter = Readonly<Omit<Selectable<Tables['projectCounters']>, 'projectId'>>;

/** One atomic change to a project. */
export interface ProjectWrite {
  /** Holds the project's lock, except while the ledger prepares an optimistic commit. */
  trx: Db;
  projectId: string;
  at: number;
  counter: ProjectCounter;
  /** The value of `counter.seq` before this write advanced it. */
  initialSeq: number;
  /** Numbers a changed row, which makes phones pull it. */
  nextSeq(): number;
  nextSetupSeq(): number;
  changedTicketIds: string[];
}

export function createProjectWrite(
  trx: Db,
  projectId: string,
  at: number,
  initialCounter: ProjectCounter,
): ProjectWrite {
  const counter = { ...initialCounter };
  return {
    trx,
    projectId,
    at,
    counter,
    initialSeq: counter.seq,
    nextSeq: () => ++counter.seq,
    nextSetupSeq: () => (counter.setupSeq = ++counter.seq),
    changedTicketIds: [],
  };
}

export function getNotifiedTicketIds(write: ProjectWrite): string[] {
  return write.changedTicketIds.slice(0, NAMED_TICKETS);
}

/** Locks the project within `trx`. If `work` advances the counter, servers are notified on commit. */
export async function lockProject<T>(
  trx: Db,
  now: () => number,
  projectId: string,
  work: (write: ProjectWrite) => Promise<T>,
): Promise<T> {
  const { rows } = await sql<ProjectCounter>`-- prepare: lock project
    select seq, setup_seq, epoch, restored_at from project_counters
    where project_id = ${projectId} for update`.execute(trx);
  if (!rows[0]) throw new Error(`project_counters has no row for project ${projectId}`);
  const write = createProjectWrite(trx, projectId, now(), rows[0]);
  const result = await work(write);
  const { seq, setupSeq } = write.counter;
  if (seq > write.initialSeq) {
    const notification = buildNotification(`project:${projectId}`, getNotifiedTicketIds(write));
    await sql`-- prepare: advance counter
      update project_counters set seq = ${seq}, setup_seq = ${setupSeq}
      where project_id = ${projectId} returning ${notification}`.execute(trx);
  }
  return result;
}

/** Runs `work` in a transaction that excludes every other write to the project, on any server. */
export function writeProject<T>(
  { db, now }: Pick<ServerParts, 'db' | 'now'>,
  projectId: string,
  work: (write: ProjectWrite) => Promise<T>,
): Promise<T> {
  return db.transaction().execute((trx) => lockProject(trx, now, projectId, work));
}
