import { isPayable, type Ticket } from '@debris/core/tickets/ticket';
import type { Day } from '@debris/core/time';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../database/database';
import type { ProjectWrite } from './project-write';

const DIMENSIONS = ['debrisTypeId', 'loadSiteId', 'disposalSiteId', 'contractor'] as const;
type Dimensions = Pick<Ticket, (typeof DIMENSIONS)[number]> & { day: Day };

const GROUP = sql.raw('kind, debris_type_id, load_site_id, disposal_site_id, contractor');

/** `source` gives `at`, the group's columns, `tickets` and `quantity`. */
const addToTotals = (projectId: string, source: RawBuilder<unknown>) => sql`
  insert into totals
  select p.id, d.day, ${GROUP}, sum(s.tickets), sum(s.quantity)
  from projects p, ${source} s(at, ${GROUP}, tickets, quantity),
    lateral (values ((s.at at time zone p.time_zone)::date), ('infinity')) d(day)
  where p.id = ${projectId}
  group by p.id, d.day, ${GROUP}
  on conflict (project_id, day, ${GROUP}) do update
  set tickets = totals.tickets + excluded.tickets, quantity = totals.quantity + excluded.quantity`;

export interface Revision {
  before: Ticket | undefined;
  after: Ticket;
}

function share(ticket: Ticket | undefined, sign: number) {
  if (!ticket || !isPayable(ticket)) return [];
  const group = DIMENSIONS.map((name) => ticket[name]);
  return [
    [new Date(ticket.at).toISOString(), ticket.kind, ...group, sign, sign * (ticket.quantity ?? 0)],
  ];
}

export async function adjustTotals({ trx, projectId }: ProjectWrite, revisions: Revision[]) {
  const shares = revisions
    .filter(({ before, after }) => String(share(before, 1)) !== String(share(after, 1)))
    .flatMap(({ before, after }) => [...share(before, -1), ...share(after, 1)]);
  if (shares.length === 0) return;
  const columns = ['timestamptz', 'text', 'uuid', 'uuid', 'uuid', 'text', 'int', 'int'].map(
    (type, index) => sql`${shares.map((row) => row[index])}::${sql.raw(type)}[]`,
  );
  await sql`-- prepare: adjust totals
    ${addToTotals(projectId, sql`unnest(${sql.join(columns)})`)}`.execute(trx);
}

/** Another time zone puts midnight elsewhere. */
export async function rebuildTotals({ trx, projectId }: ProjectWrite): Promise<void> {
  await sql`delete from totals where project_id = ${projectId}`.execute(trx);
  const payable = sql`(select at, ${GROUP}, 1, quantity from tickets
                       where project_id = ${projectId} and payable)`;
  await addToTotals(projectId, payable).execute(trx);
}

export type Total<By extends keyof Dimensions> = Pick<Dimensions, By> &
  Pick<Ticket, 'kind'> & { tickets: number; quantity: number };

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
  const { rows } = await sql<Total<By>>`
    select ${groups}, sum(${sign} * tickets) as tickets, sum(${sign} * quantity)::bigint as quantity
    from totals where project_id = ${projectId} and ${days}
    group by ${groups} having sum(${sign} * tickets) <> 0 order by ${groups}`.execute(db);
  return rows;
}
