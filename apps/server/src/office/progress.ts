import { sql } from 'kysely';
import type { Db } from '../database/database';

type Job = 'search' | 'calls' | 'duplicates';

interface Progress {
  /** Tickets numbered after `done`, up to `latest`, have changed since the job last ran. */
  done: number;
  latest: number;
  at: Date | null;
}

export async function readProgress(db: Db, projectId: string, job: Job): Promise<Progress> {
  const { rows } = await sql<Progress>`
    select coalesce(p.seq, 0) as done, c.seq as latest, p.at
    from project_counters c
    left join office_progress p on p.project_id = c.project_id and job = ${job}
    where c.project_id = ${projectId}`.execute(db);
  if (!rows[0]) throw new Error('A project has no counter');
  return rows[0];
}

export async function saveProgress(db: Db, projectId: string, job: Job, seq: number, now: number) {
  await sql`
    insert into office_progress values (${projectId}, ${job}, ${seq}, ${new Date(now)})
    on conflict (project_id, job) do update
    set seq = greatest(office_progress.seq, excluded.seq), at = excluded.at`.execute(db);
}
