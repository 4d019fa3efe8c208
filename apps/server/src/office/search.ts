import { id } from '@debris/core/input/fields';
import type { TicketFilter } from '@debris/core/office/ticket-filter';
import type { Ticket } from '@debris/core/tickets/ticket';
import { dayRange, HOUR } from '@debris/core/time';
import { sql } from 'kysely';
import { z } from 'zod';
import type { ServerParts } from '../services';
import { extendSearchHours, getSearchTerms, hoursWith } from './search-hours';
import { buildTicketCondition, type SearchedProject } from './ticket-condition';

const LOWEST_ID = '00000000-0000-0000-0000-000000000000';
/** Beyond the time of any ticket, however wrong its clock. */
const END_OF_TIME = 1e14;

/** A page holds the tickets that sort before this time and id. */
export const cursorSchema = z
  .string()
  .regex(/^-?\d{1,14}_[^_]+$/, 'Not a cursor')
  .transform((cursor) => ({ at: parseInt(cursor), id: cursor.split('_')[1] ?? '' }))
  .pipe(z.object({ at: z.number(), id }));

interface Search {
  filter: TicketFilter;
  limit: number;
  cursor?: z.infer<typeof cursorSchema> | null;
}

export interface Found {
  tickets: Ticket[];
  older: string | null;
}

/** Newest first. The work of one call is bounded, so a page may be short and still not the last. */
export async function searchTickets(
  { db, now }: Pick<ServerParts, 'db' | 'now'>,
  project: SearchedProject,
  { filter, limit, cursor }: Search,
): Promise<Found> {
  const start = cursor ?? { at: END_OF_TIME, id: LOWEST_ID };
  const matchCondition = sql`${buildTicketCondition(project, filter, now())}
    ${cursor ? sql`and (at, id) < (${new Date(cursor.at)}, ${cursor.id})` : sql``}`;

  async function page(query: ReturnType<typeof sql>, older: string | null): Promise<Found> {
    const { rows } = await sql<{ data: Ticket }>`${query} limit ${limit + 1}`.execute(db);
    const tickets = rows.slice(0, limit).map(({ data }) => data);
    const last = rows.length > limit ? tickets.at(-1) : undefined;
    return { tickets, older: last ? `${last.at}_${last.id}` : older };
  }

  const terms = getSearchTerms(filter);
  // Open tickets have an index of their own too.
  if (terms.length === 0 || filter.status === 'open' || filter.flag === 'leftOpen') {
    // `offset 0` keeps the planner from walking the whole project in order, in hope of a number.
    const fence = filter.number ? sql`offset 0` : sql``;
    const matches = sql`(select at, id, data from tickets where ${matchCondition} ${fence})`;
    return page(sql`select data from ${matches} tickets order by at desc, id desc`, null);
  }

  await extendSearchHours(db, project.id, now());
  const from = filter.from ? dayRange(filter.from, project.timeZone).from : -END_OF_TIME;
  const to = filter.to ? dayRange(filter.to, project.timeZone).to : END_OF_TIME;
  const { hours, reached } = await hoursWith(db, project.id, terms, {
    first: Math.floor(from / HOUR),
    last: Math.floor(Math.min(to, start.at) / HOUR),
  });
  // The hours are read in the order given, and no further than the page needs.
  return page(
    sql`
      select data from unnest(${hours}::bigint[]) hours(hour), lateral (
        select * from tickets
        where project_id = ${project.id}
          and at >= to_timestamp(hour * 3600) and at < to_timestamp((hour + 1) * 3600)
        order by at desc, id desc offset 0) tickets
      where ${matchCondition}`,
    reached === null ? null : `${reached * HOUR}_${LOWEST_ID}`,
  );
}
