import { HOUR } from '@debris/core/time';
import { sql } from 'kysely';
import type { Db } from '../database/database';
import type { Tables } from '../database/tables';

/** A night, or a shift without signal, is normal for a phone that had sent everything. */
const QUIET_AFTER = { withUnsentWork: 2 * HOUR, otherwise: 16 * HOUR };

export type QuietPhone = Omit<Tables['deviceSyncs'], 'projectId'>;

/** Phones that may hold work which the server has not seen. Known unsent work comes first. */
export async function readQuietPhones(db: Db, projectId: string, now: number) {
  const { rows } = await sql<QuietPhone>`
    select d.device_id, d.member_id, d.synced_at, d.unsent
    from device_syncs d join members m on m.project_id = d.project_id and m.id = d.member_id
    where d.project_id = ${projectId} and case
      when d.unsent > 0 then d.synced_at < ${new Date(now - QUIET_AFTER.withUnsentWork)}
      else d.synced_at < ${new Date(now - QUIET_AFTER.otherwise)}
        and m.active and m.role not in ('admin', 'auditor')
        and exists (select from sessions s
                    where s.device_id = d.device_id and s.user_id = m.user_sub and s.ended_at is null)
      end
    order by d.unsent > 0 desc, d.synced_at desc, d.device_id`.execute(db);
  return rows;
}
