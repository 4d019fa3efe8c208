import { isPayable, type Ticket } from '@debris/core/tickets/ticket';
import { dayOf, type Day } from '@debris/core/time';
import { dequal } from 'dequal/lite';
import { sql } from 'kysely';
import type { Db } from '../database/database';
import { bindColumns } from '../database/bulk-insert';
import { buildTicketDay, readTicketDays } from '../database/local-days';
import type { Bind } from '../database/statement';
import { readContractorNames } from './contractor-names';
import type { ProjectWrite } from './project-write';

type Dimension = 'debrisTypeId' | 'loadSiteId' | 'disposalSiteId' | 'contractor';
type Dimensions = Pick<Ticket, Dimension> & { day: Day };

const GROUP = 'kind, debris_type_id, load_site_id, disposal_site_id, contractor';

/** Reads a CTE, `deltas`, with `project_id`, `day`, the `GROUP` columns, `tickets` and `quantity`. */
const UPSERT_TOTALS = `
  insert into totals
  select project_id, days.day, ${GROUP}, sum(tickets), sum(quantity)
  from deltas, lateral (values (deltas.day::date), ('infinity')) days(day)
  group by project_id, days.day, ${GROUP}
  on conflict (project_id, day, ${GROUP}) do update
  set tickets = totals.tickets + excluded.tickets, quantity = totals.quantity + excluded.quantity`;

export interface Revision {
  before: Ticket | undefined;
  after: Ticket;
}

/** What one ticket adds to the totals or, with negative amounts, takes from them. */
export type TotalDelta = Pick<Ticket, 'kind' | Dimension> & {
  day: Day;
  tickets: number;
  quantity: number;
};

const DELTA_COLUMN_TYPES = {
  day: 'text',
  kind: 'text',
  debrisTypeId: 'uuid',
  loadSiteId: 'uuid',
  disposalSiteId: 'uuid',
  contractor: 'text',
  tickets: 'integer',
  quantity: 'integer',
} as const;

function createDelta(ticket: Ticket | undefined, timeZone: string): TotalDelta | null {
  if (!ticket || !isPayable(ticket)) return null;
  const { kind, debrisTypeId, loadSiteId, disposalSiteId, contractor } = ticket;
  const day = dayOf(ticket.at, timeZone);
  const quantity = ticket.quantity ?? 0;
  return { day, kind, debrisTypeId, loadSiteId, disposalSiteId, contractor, tickets: 1, quantity };
}

export function getTotalDeltas(revisions: Revision[], timeZone: string): TotalDelta[] {
  const deltas: TotalDelta[] = [];
  for (const { before, after } of revisions) {
    const removed = createDelta(before, timeZone);
    const added = createDelta(after, timeZone);
    if (dequal(removed, added)) continue;
    if (removed) deltas.push({ ...removed, tickets: -1, quantity: -removed.quantity });
    if (added) deltas.push(added);
  }
  return deltas;
}

/** Returns SQL that applies the deltas to the project in the statement's `project` CTE. */
export function buildTotalsAdjustment<Input>(
  bind: Bind<Input>,
  getDeltas: (input: Input) => TotalDelta[],
): string {
  const { names, values } = bindColumns(bind, DELTA_COLUMN_TYPES, getDeltas);
  return `
    with deltas(project_id, ${names}) as (select project_id, ${values} from project)
    ${UPSERT_TOTALS}`;
}

/** Needed when the project's time zone changes, because that moves the boundaries of its days. */
export async function rebuildTotals(
  { trx, projectId }: ProjectWrite,
  timeZone: string,
): Promise<void> {
  await sql`delete from totals where project_id = ${projectId}`.execute(trx);
  const condition = sql`project_id = ${projectId} and payable`;
  const ticketDay = buildTicketDay(await readTicketDays(trx, condition, timeZone), timeZone);
  await sql`
    with deltas as (select *, ${ticketDay} as day, 1 as tickets from tickets where ${condition})
    ${sql.raw(UPSERT_TOTALS)}`.execute(trx);
}

export type Total<By extends keyof Dimensions> = Pick<Dimensions, By> &
  Pick<Ticket, 'kind'> & { tickets: number; quantity: number };

/** Returns the `totals` relation with each contractor spelling replaced by its display name. */
async function buildMergedTotals(db: Db, projectId: string) {
  const { spellings, getDisplayName } = await readContractorNames(db, projectId);
  return sql`(
    select project_id, day, kind, debris_type_id, load_site_id, disposal_site_id, tickets, quantity,
      coalesce(display_name, contractor) as contractor
    from totals left join unnest(${spellings}::text[], ${spellings.map(getDisplayName)}::text[])
      names(contractor, display_name) using (contractor)) totals`;
}

/**
 * Payable tickets added up by kind and by the given columns, over days that include both ends.
 * Without `from` the period starts with the project, and cannot be broken down by day.
 */
export async function readTotals<By extends keyof Dimensions>(
  db: Db,
  projectId: string,
  by: readonly By[],
  { from, to = '9999-12-31' }: { from?: Day; to?: Day } = {},
): Promise<Total<By>[]> {
  const groups = sql.join(['kind', ...by].map((column) => sql.ref(column)));
  // From the start, it is quicker to take the later days off the all-time rows.
  const days = from ? sql`day between ${from} and ${to}` : sql`day > ${to}`;
  const sign = from ? sql`1` : sql`case when day = 'infinity' then 1 else -1 end`;
  const isByContractor = by.some((column) => column === 'contractor');
  const source = isByContractor ? await buildMergedTotals(db, projectId) : sql`totals`;
  const { rows } = await sql<Total<By>>`
    select ${groups}, sum(${sign} * tickets) as tickets, sum(${sign} * quantity)::bigint as quantity
    from ${source} where project_id = ${projectId} and ${days}
    group by ${groups} having sum(${sign} * tickets) <> 0 order by ${groups}`.execute(db);
  return rows;
}
