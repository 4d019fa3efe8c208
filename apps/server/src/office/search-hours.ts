// `search_hours` only says where to look. It may name an hour whose ticket has since changed, which
// costs a look and no more, so nothing is ever taken out of it.
import type { TicketFilter } from '@debris/core/office/ticket-filter';
import { getNameKey } from '@debris/core/trucks/summary';
import { sql } from 'kysely';
import type { Db } from '../database/database';
import { buildNameKey } from '../database/name-key';
import { readProgress, saveProgress } from './progress';

const CHANGES_PER_STEP = 20_000;
/** One request looks through at most this many hours that hold candidates: about a month's work. */
const HOURS_PER_REQUEST = 360;

/** Notes the hours of the tickets that have changed since it last ran. */
export async function extendSearchHours(db: Db, projectId: string, now: number): Promise<void> {
  const { done, latest } = await readProgress(db, projectId, 'search');
  for (let from = done; from < latest; from += CHANGES_PER_STEP) {
    const to = Math.min(from + CHANGES_PER_STEP, latest);
    // The last step has no end, for tickets renumbered meanwhile. Sorting keeps two servers that
    // do this at once from deadlocking.
    await sql`
      insert into search_hours
      select distinct project_id, term collate "C", floor(date_part('epoch', at) / 3600)::integer
      from tickets, unnest(
        array[truck_id, load_by, close_by, load_site_id, disposal_site_id, debris_type_id]::text[]
        || array[${buildNameKey(sql`contractor`)}, kind, status,
             case when held then 'held' end,
             case when findings <> '{}' or status = 'open' then 'waiting' end,
             case when json_array_length(data -> 'accepted') > 0 then 'accepted' end]
        || findings || array(select split_part(f, ':', 1) from unnest(findings) f)) term
      where project_id = ${projectId} and seq > ${from} ${to < latest ? sql`and seq <= ${to}` : sql``}
        and term is not null
      order by 2, 3
      on conflict do nothing`.execute(db);
    await saveProgress(db, projectId, 'search', to, now);
  }
}

/** Returns the `search_hours` terms of `filter`; none if it has a `number`, which is indexed. */
export function getSearchTerms(filter: TicketFilter): string[] {
  const { number, from, to, flag, contractor, ...exactValues } = filter;
  const terms = [
    ...Object.values(exactValues),
    contractor && getNameKey(contractor),
    flag === 'leftOpen' ? 'open' : flag,
  ];
  return number ? [] : terms.flatMap((term) => term ?? []);
}

/**
 * The latest hours within a span that have every term, newest first. `reached` is the hour that it
 * got back to, if earlier ones may have them too.
 */
export async function hoursWith(
  db: Db,
  projectId: string,
  terms: string[],
  span: { first: number; last: number },
): Promise<{ hours: number[]; reached: number | null }> {
  const { rows } = await sql<{ hours: number[] }>`
    select array(
      select hour from search_hours
      where project_id = ${projectId} and term = wanted and hour between ${span.first} and ${span.last}
      order by hour desc limit ${HOURS_PER_REQUEST}) as hours
    from unnest(${terms}::text[]) wanted`.execute(db);
  const sets = rows.map(({ hours }) => new Set(hours));
  const hours = rows[0]?.hours.filter((hour) => sets.every((set) => set.has(hour))) ?? [];

  // The list that ends soonest limits the search: for good if it is whole, else for this request.
  const endOf = (list: { hours: number[] }) => list.hours.at(-1) ?? Infinity;
  const reached = Math.max(...rows.map(endOf));
  const whole = rows.some((row) => endOf(row) === reached && row.hours.length < HOURS_PER_REQUEST);
  return { hours, reached: whole ? null : reached };
}
