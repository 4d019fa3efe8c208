import { deviceCodeOf } from '@debris/core/tickets/ticket-id';
import { sql } from 'kysely';
import type { Membership } from '../accounts/caller';
import { endSessions } from '../accounts/sessions';
import type { Db } from '../database/database';
import { Refusal } from '../errors';
import { writeProject } from '../ledger/project-write';
import type { ServerParts } from '../services';
import { logChange } from '../setup/change-log';

export interface ProjectDevice {
  id: string;
  name: string;
  /** The members who are signed in on it. */
  signedIn: { userId: string; name: string }[];
  lastSyncBy: string | null;
  lastSyncAt: Date | null;
  unsent: number | null;
}

/** Each device that has synced this project, or could. Those with unsent work come first. */
export async function listDevices(db: Db, projectId: string): Promise<ProjectDevice[]> {
  const { rows } = await sql<ProjectDevice>`
    with synced as (select * from device_syncs where project_id = ${projectId}),
    live as (
      select s.device_id,
        jsonb_agg(distinct jsonb_build_object('name', m.display_name, 'userId', s.user_id)) as people
      from members m join sessions s on s.user_id = m.user_sub and s.ended_at is null
      where m.project_id = ${projectId}
        and (m.active or s.device_id in (select device_id from synced))
      group by s.device_id
    )
    select d.id, d.name, coalesce(live.people, '[]') as signed_in,
      m.display_name as last_sync_by, synced.synced_at as last_sync_at, synced.unsent
    from synced full join live using (device_id)
    join devices d on d.id = device_id
    left join members m on m.project_id = ${projectId} and m.id = synced.member_id
    order by synced.unsent > 0 desc nulls last, synced.synced_at desc, d.id`.execute(db);
  return rows;
}

/** Ends the sign-ins of this project's members on a device, and nobody else's. */
export function signOutDevice(
  parts: ServerParts,
  admin: Membership,
  deviceId: string,
): Promise<void> {
  return writeProject(parts, admin.projectId, async (write) => {
    const devices = await listDevices(write.trx, write.projectId);
    const device = devices.find(({ id }) => id === deviceId);
    if (!device) throw new Refusal('NOT_FOUND', 'This project has no such device.');
    for (const { userId, name } of device.signedIn) {
      await endSessions(write.trx, { userId, deviceId });
      const after = { summary: `Signed ${name} out of device ${deviceCodeOf(deviceId)}` };
      await logChange(write, { authorId: admin.id, entity: 'device', rowId: deviceId, after });
    }
  });
}
