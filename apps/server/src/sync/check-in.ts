import { sql } from 'kysely';
import type { Db } from '../database/database';
import type { Tables } from '../database/tables';

export interface Counter {
  seq: number;
  setupSeq: number;
  epoch: string;
}

/** Notes that a phone was heard from, and reads how far its project has got. */
export async function checkIn(db: Db, visit: Tables['deviceSyncs']): Promise<Counter> {
  const { projectId, deviceId, memberId, syncedAt, unsent } = visit;
  const { rows } = await sql<Counter>`-- prepare: check in
    with noted as (
      insert into device_syncs values (${projectId}, ${deviceId}, ${memberId}, ${syncedAt}, ${unsent})
      on conflict (project_id, device_id) do update
      set member_id = excluded.member_id, synced_at = excluded.synced_at, unsent = excluded.unsent
    )
    select seq, setup_seq, epoch from project_counters where project_id = ${projectId}`.execute(db);
  if (!rows[0]) throw new Error('A project has no counter');
  return rows[0];
}
