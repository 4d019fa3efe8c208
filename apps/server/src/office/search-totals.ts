import type { TicketFilter } from '@debris/core/office/ticket-filter';
import { sql } from 'kysely';
import type { Db } from '../database/database';
import type { Total } from '../ledger/totals';
import { buildTicketCondition, type SearchedProject } from './ticket-condition';

/** Bounds the work of one request, which an open search repeats after every sync. */
const MAX_SCANNED_TICKETS = 25_000;

export type KindTotal = Total<never>;

export interface SearchTotals {
  /** All matching tickets, payable or not. Null if counting would scan too many. */
  ticketCount: number | null;
  /** The payable matches by kind. Null if adding them up would scan too many. */
  payable: KindTotal[] | null;
}

interface TotalsQuery {
  project: SearchedProject;
  filter: TicketFilter;
  now: number;
}

const sumTickets = (totals: KindTotal[]) => totals.reduce((sum, { tickets }) => sum + tickets, 0);

/** Reads the `totals` table. Returns null if `filter` has a key that the table has no column for. */
async function readStoredTotals(db: Db, { project, filter, now }: TotalsQuery) {
  const {
    from,
    to,
    status = 'closed',
    contractor,
    siteId,
    debrisTypeId,
    kind,
    ...otherKeys
  } = filter;
  if (status !== 'closed' || Object.keys(otherKeys).length > 0) return null;
  const days =
    from || to
      ? sql`day between ${from ?? '-infinity'} and ${to ?? '9999-12-31'}`
      : sql`day = 'infinity'`;
  // These four keys use the same column names in `totals` as in `tickets`.
  const { rows } = await sql<KindTotal>`
    select kind, sum(tickets.tickets) as tickets, sum(quantity)::bigint as quantity
    from totals tickets
    where ${buildTicketCondition(project, { contractor, siteId, debrisTypeId, kind }, now)} and ${days}
    group by kind having sum(tickets.tickets) > 0 order by kind`.execute(db);
  return rows;
}

/** Returns the narrowest superset of `filter` that the indexes of `tickets` can serve. */
function getIndexedFilter({ number, truckId, from, to, status, flag }: TicketFilter): TicketFilter {
  return {
    number,
    truckId,
    from,
    to,
    status: status === 'open' ? status : undefined,
    flag: flag && flag !== 'accepted' ? 'waiting' : undefined,
  };
}

/** Returns null if there are more than `scanLimit` candidates. */
async function scanTickets(
  db: Db,
  { project, filter, now }: TotalsQuery,
  scanLimit: number,
): Promise<SearchTotals | null> {
  const { rows } = await sql<KindTotal & { scannedCount: number; matchCount: number }>`
    select kind, count(*) as scanned_count, count(*) filter (where is_match) as match_count,
      count(*) filter (where is_match and payable) as tickets,
      sum(quantity) filter (where is_match and payable) as quantity
    from (
      select kind, payable, quantity, ${buildTicketCondition(project, filter, now)} as is_match
      from tickets where ${buildTicketCondition(project, getIndexedFilter(filter), now)}
      limit ${scanLimit + 1}) candidates
    group by kind order by kind`.execute(db);
  if (rows.reduce((sum, row) => sum + row.scannedCount, 0) > scanLimit) return null;
  return {
    ticketCount: rows.reduce((sum, row) => sum + row.matchCount, 0),
    payable: rows.flatMap(({ kind, tickets, quantity }) =>
      tickets > 0 ? { kind, tickets, quantity } : [],
    ),
  };
}

export async function readSearchTotals(
  db: Db,
  query: TotalsQuery,
  scanLimit = MAX_SCANNED_TICKETS,
): Promise<SearchTotals> {
  const storedTotals = { ticketCount: null, payable: await readStoredTotals(db, query) };
  if (sumTickets(storedTotals.payable ?? []) > scanLimit) return storedTotals;
  return (await scanTickets(db, query, scanLimit)) ?? storedTotals;
}
