import { UNFINISHED_KINDS, type UnfinishedKind } from '@debris/core/reports/unfinished';
import { memberName } from '@debris/core/setup/row-names';
import { deviceCodeOf } from '@debris/core/tickets/ticket-id';
import { sql, type RawBuilder } from 'kysely';
import { readChangedInvoices } from '../../billing/changes';
import { readInvoices } from '../../billing/invoices';
import { readQuietPhones, type QuietPhone } from '../../office/quiet-phones';
import { countSetAside } from '../../office/set-aside';
import type { Snapshot } from '../snapshot';

interface Summary {
  count: number;
  /** Up to `MAX_EXAMPLES` display names. */
  examples: string[];
}
export type UnfinishedItem = Summary & { kind: UnfinishedKind };

const MAX_EXAMPLES = 3;

const summarizeNames = (names: string[]): Summary => ({
  count: names.length,
  examples: names.slice(0, MAX_EXAMPLES),
});

/** Returns one item per kind, including kinds with a count of zero. */
export async function readUnfinished(snapshot: Snapshot): Promise<UnfinishedItem[]> {
  const { db, projectId, setup, now } = snapshot;

  async function summarizeQuery(names: RawBuilder<unknown>): Promise<Summary> {
    const { rows } = await sql<Summary>`
      select count(*), coalesce((array_agg(distinct name))[:${MAX_EXAMPLES}], '{}') as examples
      from (${names}) names(name)`.execute(db);
    return rows[0] ?? summarizeNames([]);
  }
  const summarizeTickets = (condition: RawBuilder<unknown>) =>
    summarizeQuery(
      sql`select ticket_no from tickets where project_id = ${projectId} and ${condition}`,
    );
  const summarizePhones = (phones: QuietPhone[]) =>
    summarizeNames(
      phones.map(
        (phone) => `${memberName(setup, phone.memberId)} (${deviceCodeOf(phone.deviceId)})`,
      ),
    );
  const summarizeInvoices = (invoices: { number: string }[]) =>
    summarizeNames(invoices.map(({ number }) => number));

  const withUnsentWork = db
    .selectFrom('deviceSyncs')
    .selectAll()
    .where('projectId', '=', projectId)
    .where('unsent', '>', 0)
    .orderBy('unsent', 'desc');
  const summaries: Record<UnfinishedKind, Summary> = {
    open: await summarizeTickets(sql`status = 'open'`),
    held: await summarizeTickets(sql`findings <> '{}' and held`),
    flagged: await summarizeTickets(sql`findings <> '{}' and not held`),
    photos: await summarizeQuery(
      sql`select owner from awaited_photos where project_id = ${projectId}`,
    ),
    unsentPhones: summarizePhones(await withUnsentWork.execute()),
    quietPhones: summarizePhones(
      (await readQuietPhones(db, projectId, now)).filter((phone) => phone.unsent === 0),
    ),
    setAside: { count: await countSetAside(db, projectId), examples: [] },
    invoices: summarizeInvoices(
      (await readInvoices(db, projectId)).filter((i) => i.status === 'waiting'),
    ),
    changedInvoices: summarizeInvoices(await readChangedInvoices(db, projectId)),
  };
  return UNFINISHED_KINDS.map((kind) => ({ kind, ...summaries[kind] }));
}
