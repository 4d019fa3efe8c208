import { sql } from 'kysely';
import { endSessions } from '../accounts/sessions';
import { acceptRestore } from '../database/restored';
import type { ServerParts } from '../services';

/**
 * Starts a new epoch, which makes every phone resend its recent work. Sign-ins and codes end,
 * because the backup may bring back some that had been ended since.
 */
export function afterRestore({ db, now }: Pick<ServerParts, 'db' | 'now'>): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await trx
      .updateTable('projectCounters')
      .set({ epoch: sql`gen_random_uuid()`, restoredAt: new Date(now()) })
      .execute();
    await acceptRestore(trx);
    await endSessions(trx, {});
    await trx.deleteFrom('codes').execute();
  });
}
