import { compareNames } from '@debris/core/compare-names';
import { debrisName, memberName, siteName } from '@debris/core/setup/row-names';
import type { Kind } from '@debris/core/tickets/work';
import type { Day } from '@debris/core/time';
import { sql } from 'kysely';
import { buildNameKey } from '../../database/name-key';
import { readContractorNames } from '../../ledger/contractor-names';
import { readTotals } from '../../ledger/totals';
import { buildTicketCondition } from '../../office/ticket-condition';
import type { Snapshot } from '../snapshot';
import { compareKinds } from './formatting';

interface Sum {
  tickets: number;
  quantity: number;
}

export interface TotalRow {
  kind: Kind;
  /** The group name, or null for the total of `kind`. */
  name: string | null;
  ofDay: Sum;
  toDate: Sum;
}

type Dimension = 'debrisTypeId' | 'loadSiteId' | 'disposalSiteId' | 'contractor';

const ZERO_SUM: Sum = { tickets: 0, quantity: 0 };

async function readTotalRows({ db, projectId, setup }: Snapshot, day: Day, dimension?: Dimension) {
  const columns = dimension ? [dimension] : [];
  const ofDay = await readTotals(db, projectId, columns, { from: day, to: day });
  const toDate = await readTotals(db, projectId, columns, { to: day });
  function getGroupName(key: string | null): string {
    if (key === null || dimension === 'contractor') return key ?? 'None';
    return (dimension === 'debrisTypeId' ? debrisName : siteName)(setup, key);
  }
  return toDate
    .map((total): TotalRow => ({
      kind: total.kind,
      name: dimension ? getGroupName(total[dimension]) : null,
      ofDay:
        ofDay.find(
          (row) => row.kind === total.kind && (!dimension || row[dimension] === total[dimension]),
        ) ?? ZERO_SUM,
      toDate: total,
    }))
    .sort((a, b) => compareKinds(a, b) || compareNames(a.name ?? '', b.name ?? ''));
}

interface TruckActivity extends Sum {
  truckId: string;
  truckNumber: string | null;
  contractor: string | null;
  kind: Kind;
  counted: number;
}

/** Reads all data of the daily report for `day`. */
export async function readDailySummary(snapshot: Snapshot, day: Day) {
  const { db, setup, now } = snapshot;
  const dayCondition = buildTicketCondition(setup.project, { from: day, to: day }, now);
  const { getDisplayName } = await readContractorNames(db, snapshot.projectId);
  const trucks = await sql<TruckActivity>`
    select work.*, trucks.truck_number from (
      select truck_id, min(contractor) as contractor, kind, count(*) as tickets,
        count(*) filter (where payable) as counted,
        coalesce(sum(quantity) filter (where payable), 0) as quantity
      from tickets where ${dayCondition} and status <> 'void' and truck_id is not null
      group by truck_id, ${buildNameKey(sql`contractor`)}, kind) work
    left join trucks on trucks.project_id = ${setup.project.id} and trucks.id = work.truck_id
  `.execute(db);
  const monitors = await sql<{ id: string; loaded: number; closed: number; units: number }>`
    select ends.id, count(*) filter (where act = 'load') as loaded,
      count(*) filter (where act = 'close') as closed, count(*) filter (where act = 'unit') as units
    from tickets, lateral (values (load_by, 'load'), (close_by, 'close'), (load_by, 'unit')) ends(id, act)
    where ${dayCondition} and status <> 'void' and ends.id is not null
      and (act = 'unit') = (truck_id is null)
    group by ends.id`.execute(db);
  const statusCounts = await db
    .selectFrom('tickets')
    .select([
      sql<number>`count(*) filter (where status = 'open' and not held)`.as('open'),
      sql<number>`count(*) filter (where held)`.as('held'),
      sql<number>`count(*) filter (where status = 'void')`.as('voided'),
      sql<number>`count(*) filter (where payable and findings <> '{}')`.as('flagged'),
    ])
    .where(dayCondition)
    .executeTakeFirstOrThrow();
  return {
    setup,
    statusCounts,
    kinds: await readTotalRows(snapshot, day),
    debrisTypes: await readTotalRows(snapshot, day, 'debrisTypeId'),
    loadSites: await readTotalRows(snapshot, day, 'loadSiteId'),
    disposalSites: await readTotalRows(snapshot, day, 'disposalSiteId'),
    contractors: await readTotalRows(snapshot, day, 'contractor'),
    trucks: trucks.rows
      .map((truck) => ({
        ...truck,
        contractor: truck.contractor && getDisplayName(truck.contractor),
      }))
      .sort((a, b) => compareNames(a.truckNumber ?? '', b.truckNumber ?? '') || compareKinds(a, b)),
    monitors: monitors.rows
      .map((monitor) => ({ ...monitor, name: memberName(setup, monitor.id) }))
      .sort((a, b) => compareNames(a.name, b.name)),
  };
}
