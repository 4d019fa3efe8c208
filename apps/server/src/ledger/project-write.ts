import { sql, type Selectable } from 'kysely';
import type { Db } from '../database/database';
import { notify } from '../database/notifications';
import type { Tables } from '../database/tables';
import type { ServerParts } from '../services';

/** As many ids as fit a notification with room to spare. */
export const NAMED_TICKETS = 100;

/** A transaction that holds one project's lock. */
export interface ProjectWrite {
  trx: Db;
  projectId: string;
  at: number;
  counter: Readonly<Omit<Selectable<Tables['projectCounters']>, 'projectId'>>;
  /** Numbers a changed row, which makes phones pull it. */
  nextSeq(): number;
  nextSetupSeq(): number;
  changedTicketIds: string[];
}

/** Takes the project's lock within `trx`, and announces on commit whatever `work` changed. */
export async function lockProject<T>(
  trx: Db,
  now: () => number,
  projectId: string,
  work: (write: ProjectWrite) => Promise<T>,
): Promise<T> {
  const { rows } = await sql<ProjectWrite['counter']>`-- prepare: lock project
    select seq, setup_seq, epoch, restored_at from project_counters
    where project_id = ${projectId} for update`.execute(trx);
  if (!rows[0]) throw new Error('A project has no counter');
  const counter = { ...rows[0] };
  const write: ProjectWrite = {
    trx,
    projectId,
    at: now(),
    counter,
    nextSeq: () => ++counter.seq,
    nextSetupSeq: () => (counter.setupSeq = ++counter.seq),
    changedTicketIds: [],
  };
  const result = await work(write);
  if (counter.seq > rows[0].seq) {
    const notice = notify(`project:${projectId}`, write.changedTicketIds.slice(0, NAMED_TICKETS));
    await sql`-- prepare: advance counter
      update project_counters set seq = ${counter.seq}, setup_seq = ${counter.setupSeq}
      where project_id = ${projectId} returning ${notice}`.execute(trx);
  }
  return result;
}

/** Every write to a project goes through here, one at a time across all servers. */
export function writeProject<T>(
  { db, now }: Pick<ServerParts, 'db' | 'now'>,
  projectId: string,
  work: (write: ProjectWrite) => Promise<T>,
): Promise<T> {
  return db.transaction().execute((trx) => lockProject(trx, now, projectId, work));
}
