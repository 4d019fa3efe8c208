import { pricing } from '@debris/core/billing/price';
import type { TicketFilter } from '@debris/core/office/ticket-filter';
import type { ExportFormat } from '@debris/core/reports/report';
import type { Ticket } from '@debris/core/tickets/ticket';
import { sql } from 'kysely';
import { readRates } from '../../billing/rates';
import { readContractorNames } from '../../ledger/contractor-names';
import { buildTicketCondition } from '../../office/ticket-condition';
import { streamPages, type Snapshot, type ProgressCounter } from '../snapshot';
import { streamCsv } from './csv';
import { streamGeoJson } from './geojson';
import { buildTicketColumns } from './ticket-columns';
import { streamXlsx } from './xlsx';

interface ExportOptions {
  format: ExportFormat;
  filter: TicketFilter;
}

export async function countTickets({ db, setup, now }: Snapshot, filter: TicketFilter) {
  const { count } = await db
    .selectFrom('tickets')
    .select(sql<number>`count(*)`.as('count'))
    .where(buildTicketCondition(setup.project, filter, now))
    .executeTakeFirstOrThrow();
  return count;
}

/** Streams the tickets that match `filter`, oldest first, and counts them in `progress.done`. */
export async function* exportTickets(
  snapshot: Snapshot,
  { format, filter }: ExportOptions,
  progress: Pick<ProgressCounter, 'done'> = { done: 0 },
): AsyncGenerator<string | Buffer> {
  const { db, projectId, setup, now } = snapshot;
  const getPrice = pricing(await readRates(db, projectId));
  const query = sql<{ data: Ticket }>`
    select data from tickets where ${buildTicketCondition(setup.project, filter, now)} order by at, id`;

  async function* readPages() {
    for await (const rows of streamPages(snapshot, query)) {
      yield rows.map(({ data }) => Object.assign(data, { price: getPrice(data) }));
      progress.done += rows.length;
    }
  }
  const columns = buildTicketColumns(setup, await readContractorNames(db, projectId), now);
  const table = { columns, pages: readPages() };
  if (format === 'xlsx') yield* streamXlsx(table, { name: 'Tickets', now });
  else if (format === 'csv') yield* streamCsv(table);
  else yield* streamGeoJson(table);
}
