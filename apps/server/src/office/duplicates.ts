import type { FactBody } from '@debris/core/facts/fact';
import type { Finding } from '@debris/core/findings/finding';
import { findRepeatedPlates } from '@debris/core/office/repeated-plates';
import { ALL_KINDS, KINDS } from '@debris/core/tickets/work';
import { sql } from 'kysely';
import type { Db } from '../database/database';
import { buildNameKey } from '../database/name-key';
import type { ServerParts } from '../services';
import { appendNotes } from './append-notes';
import { readProgress, saveProgress } from './progress';

type Parts = Pick<ServerParts, 'db' | 'now'>;

const WEIGHED_KINDS = ALL_KINDS.filter((kind) => KINDS[kind].unit === 'ton');

/** The site and normalized receipt number of a `tickets` row. Null unless it is closed by weight. */
const RECEIPT_KEY = sql`case when status = 'closed' then disposal_site_id || '/'
  || ltrim(${buildNameKey(sql`data -> 'measure' ->> 'receiptNo'`)}, '0') end`;

/** Returns a note for each of `ticketIds` whose receipt another ticket had first, and still has. */
async function readReceiptNotes(
  db: Db,
  projectId: string,
  ticketIds: string[],
): Promise<FactBody<'noted'>[]> {
  // `offset 0` keeps each lookup on its index, whatever the table statistics are.
  const { rows } = await sql<{ ticketId: string; finding: Finding }>`
    select ids.ticket_id, original.finding from unnest(${ticketIds}::uuid[]) ids(ticket_id),
      lateral (
        select findings, data, ${RECEIPT_KEY} as receipt_key from tickets
        where project_id = ${projectId} and id = ids.ticket_id offset 0) ticket,
      lateral (
        select r.ticket_id, 'repeatedReceipt:' || r.ticket_id as finding from scale_receipts r
        where r.project_id = ${projectId} and r.receipt_key = ticket.receipt_key
          and r.receipt_key = (
            select ${RECEIPT_KEY} from tickets where project_id = ${projectId} and id = r.ticket_id)
        order by r.seq limit 1) original
    where original.ticket_id <> ids.ticket_id and original.finding <> all(ticket.findings)
      and not (ticket.data -> 'accepted')::jsonb ? original.finding`.execute(db);
  return rows.map((row) => ({ type: 'noted', ...row }));
}

async function checkReceipts(parts: Parts, projectId: string, afterSeq: number): Promise<void> {
  // Inserting in order prevents a deadlock between two servers.
  const { rows } = await sql<{ id: string }>`
    with changed as (
      select project_id, ${RECEIPT_KEY} as receipt_key, id, seq from tickets
      where project_id = ${projectId} and seq > ${afterSeq}
        and status = 'closed' and kind = any(${WEIGHED_KINDS}::text[])
    ), inserted as (insert into scale_receipts select * from changed order by id on conflict do nothing)
    select id from changed`.execute(parts.db);
  if (rows.length === 0) return;
  const changedIds = rows.map(({ id }) => id);
  // Only the duplicates are read again under the project's lock.
  const notes = await readReceiptNotes(parts.db, projectId, changedIds);
  const duplicateIds = notes.map(({ ticketId }) => ticketId);
  await appendNotes(parts, projectId, (db) => readReceiptNotes(db, projectId, duplicateIds));
}

async function checkPlates(parts: Parts, projectId: string, afterSeq: number): Promise<void> {
  const selectTrucks = (db: Db) => db.selectFrom('trucks').where('projectId', '=', projectId);
  const changedTrucks = selectTrucks(parts.db).select('id').where('seq', '>', afterSeq);
  if (!(await changedTrucks.limit(1).executeTakeFirst())) return;
  await appendNotes(parts, projectId, async (db) => {
    const trucks = await selectTrucks(db).select('data').execute();
    return findRepeatedPlates(trucks.flatMap(({ data }) => data.certifications));
  });
}

/** Notes repeated scale receipts and plates among the records changed since the last run. */
export async function checkDuplicates(parts: Parts, projectId: string): Promise<void> {
  const { done, latest } = await readProgress(parts.db, projectId, 'duplicates');
  if (done >= latest) return;
  await checkReceipts(parts, projectId, done);
  await checkPlates(parts, projectId, done);
  await saveProgress(parts.db, projectId, 'duplicates', latest, parts.now());
}
