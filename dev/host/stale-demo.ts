import { DAY } from '@debris/core/time';
import type { Db } from '@debris/server/database/database';

/** Returns advice if the newest ticket of `projectId` is a day or more before `now`, or else null. */
export async function getStaleDemoAdvice(
  db: Db,
  projectId: string,
  now: number,
): Promise<string | null> {
  const newestTicket = await db
    .selectFrom('tickets')
    .select('at')
    .where('projectId', '=', projectId)
    .orderBy('at', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow();
  if (now - newestTicket.at.getTime() < DAY) return null;
  return 'The demo has no tickets from today. For a week that ends today, drop its database and start again.';
}
