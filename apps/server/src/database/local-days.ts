// PostgreSQL is never given a time zone name. Its zone database can lack names that Node and phones
// accept, such as America/Indianapolis on a host without the legacy zones.
import { dayOf, dayRange, type Day } from '@debris/core/time';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from './database';

/** Returns, in ascending order, the days of the tickets that match `condition`. */
export async function readTicketDays(
  db: Db,
  condition: RawBuilder<unknown>,
  timeZone: string,
): Promise<Day[]> {
  // A 12-hour bin overlaps at most two days, so its first and last ticket give all of its days.
  const { rows } = await sql<{ at: Date }>`
    select unnest(array[min(at), max(at)]) as at from tickets where ${condition}
    group by date_bin('12 hours', tickets.at, 'epoch')`.execute(db);
  return [...new Set(rows.map(({ at }) => dayOf(at.getTime(), timeZone)))].sort();
}

/** Returns SQL for a ticket's day. `days` must be ascending, and must include that day. */
export function buildTicketDay(days: Day[], timeZone: string) {
  const dayStarts = days.map((day) => new Date(dayRange(day, timeZone).from));
  return sql<Day>`(${days}::date[])[width_bucket(at, ${dayStarts}::timestamptz[])]`;
}
