import { id, instant } from '@debris/core/input/fields';
import { LIMITS } from '@debris/core/limits';
import type { Changes } from '@debris/core/sync/wire';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../database/database';
import { readSetupChanges } from '../setup/read-setup';
import type { Counter } from './check-in';
import { encodeCursor, readCursor } from './cursor';

const seq = z.int().min(0);

const positionSchema = z.object({
  epoch: z.string(),
  withEmails: z.boolean(),
  setup: seq,
  trucks: seq,
  tickets: seq,
  /** A first sync goes back in time: `left` more tickets of any status, then only open ones. */
  back: z.object({ left: z.int(), at: instant.optional(), id: id.optional() }).optional(),
});
type Position = z.infer<typeof positionSchema>;

export interface Page {
  /** A serialized `Changes`. */
  changesJson: string;
  cursor: string;
  hasMore: boolean;
  reset: boolean;
}

interface Request {
  projectId: string;
  counter: Counter;
  withEmails: boolean;
  updatedAfter: string | null;
  limit: number;
}

/** A truck's or ticket's record, with its facts as the JSON text of an array. */
interface RecordRow {
  recordId: string;
  factsJson: string;
}

/** Selects `factsJson` for the record whose id is in the column `recordIdColumn`. */
function selectFactsJson(projectId: string, recordIdColumn: string) {
  return sql<string>`array_to_json(array(
    select body from facts where project_id = ${projectId} and record_id = ${sql.ref(recordIdColumn)}
    order by position))::text`;
}

/** Reads one page of the records that changed after `afterSeq`. */
async function readChangedRecords(
  db: Db,
  table: 'trucks' | 'tickets',
  { projectId, counter, limit }: Request,
  afterSeq: number,
) {
  if (afterSeq >= counter.seq) return { rows: [], lastSeq: counter.seq };
  const recordIdColumn = table === 'trucks' ? 'trucks.id' : 'tickets.record_id';
  const { rows } = await sql<RecordRow & { seq: number }>`-- prepare: changed ${sql.raw(table)}
    select seq, ${sql.ref(recordIdColumn)} as record_id,
      ${selectFactsJson(projectId, recordIdColumn)} as facts_json
    from ${sql.table(table)}
    where project_id = ${projectId} and seq > ${afterSeq} and seq <= ${counter.seq}
    order by seq limit ${limit}`.execute(db);
  return { rows, lastSeq: rows[limit - 1]?.seq ?? counter.seq };
}

/** Reads one page of a first sync, newest ticket first. */
async function readOlderTickets(
  db: Db,
  { projectId, limit }: Request,
  from: NonNullable<Position['back']>,
) {
  const onlyOpen = from.left <= 0;
  const pageSize = onlyOpen ? limit : Math.min(limit, from.left);
  const rows = await db
    .selectFrom('tickets')
    .select([
      'id',
      'recordId',
      'at',
      selectFactsJson(projectId, 'tickets.record_id').as('factsJson'),
    ])
    .where('projectId', '=', projectId)
    .$if(onlyOpen, (query) => query.where('status', '=', sql.lit('open')))
    .$if(from.id !== undefined, (query) =>
      query.where(sql<boolean>`(at, id) < (${new Date(from.at ?? 0)}, ${from.id})`),
    )
    .orderBy('at', 'desc')
    .orderBy('id', 'desc')
    .limit(pageSize)
    .execute();
  const last = rows[pageSize - 1];
  return { rows, back: last && { left: from.left - pageSize, at: last.at.getTime(), id: last.id } };
}

/** Facts are spliced in as stored, because parsing and serializing them would dominate a pull. */
function serializeChanges(
  setup: Changes,
  records: Record<'trucks' | 'tickets', RecordRow[]>,
): string {
  const members = Object.entries(setup).map(([key, rows]) => `"${key}":${JSON.stringify(rows)}`);
  for (const [key, rows] of Object.entries(records)) {
    // Twin tickets share one record, which is sent once.
    const factsByRecordId = new Map(rows.map((row) => [row.recordId, row.factsJson]));
    if (rows.length > 0) members.push(`"${key}":[${[...factsByRecordId.values()].join()}]`);
  }
  return `{${members.join()}}`;
}

/** A phone this far behind would download more than it can keep, so it starts afresh. */
async function isFarBehind(db: Db, { projectId, counter }: Request, position: Position) {
  const tooMany = 2 * LIMITS.recentTickets;
  if (counter.seq - position.tickets <= tooMany || position.back) return false;
  const beyond = await db
    .selectFrom('tickets')
    .select('seq')
    .where('projectId', '=', projectId)
    .where('seq', '>', position.tickets)
    .orderBy('seq')
    .offset(tooMany)
    .limit(1)
    .executeTakeFirst();
  return beyond !== undefined;
}

async function resume(db: Db, request: Request): Promise<Position | null> {
  const { counter, withEmails, updatedAfter } = request;
  const position = updatedAfter ? readCursor(positionSchema, updatedAfter) : null;
  if (position?.epoch !== counter.epoch || position.withEmails !== withEmails) return null;
  return position.setup > counter.seq || (await isFarBehind(db, request, position))
    ? null
    : position;
}

/** Reads the next page after the request's cursor: set-up, then trucks, then tickets. */
export async function readPullPage(db: Db, request: Request): Promise<Page> {
  const { projectId, counter, withEmails } = request;
  const resumed = await resume(db, request);
  const position: Position = resumed ?? {
    epoch: counter.epoch,
    withEmails,
    setup: 0,
    trucks: 0,
    tickets: counter.seq,
    back: { left: LIMITS.recentTickets },
  };

  const setup =
    position.setup < counter.setupSeq
      ? await readSetupChanges(db, projectId, { after: position.setup, withEmails })
      : {};
  position.setup = counter.seq;

  const trucks = await readChangedRecords(db, 'trucks', request, position.trucks);
  position.trucks = trucks.lastSeq;

  let ticketRows: RecordRow[] = [];
  if (position.trucks === counter.seq) {
    const tickets = position.back
      ? await readOlderTickets(db, request, position.back)
      : await readChangedRecords(db, 'tickets', request, position.tickets);
    ticketRows = tickets.rows;
    if ('lastSeq' in tickets) position.tickets = tickets.lastSeq;
    else position.back = tickets.back;
  }

  return {
    changesJson: serializeChanges(setup, { trucks: trucks.rows, tickets: ticketRows }),
    cursor: encodeCursor(position),
    hasMore:
      position.back !== undefined || Math.min(position.trucks, position.tickets) < counter.seq,
    reset: request.updatedAfter !== null && resumed === null,
  };
}
