import { id, instant } from '@debris/core/input/fields';
import { LIMITS } from '@debris/core/limits';
import type { Changes } from '@debris/core/sync/wire';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../database/database';
import { readRecords } from '../ledger/records';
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
  changes: Changes;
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

async function changedAfter(db: Db, table: 'trucks' | 'tickets', request: Request, after: number) {
  const head = request.counter.seq;
  if (after >= head) return { ids: [], reached: head };
  const { rows } = await sql<{ id: string; seq: number }>`-- prepare: changed ${sql.raw(table)}
    select ${sql.ref(table === 'trucks' ? 'id' : 'record_id')} as id, seq from ${sql.table(table)}
    where project_id = ${request.projectId} and seq > ${after} and seq <= ${head}
    order by seq limit ${request.limit}`.execute(db);
  return { ids: rows.map((row) => row.id), reached: rows[request.limit - 1]?.seq ?? head };
}

async function goBack(db: Db, { projectId, limit }: Request, from: NonNullable<Position['back']>) {
  const onlyOpen = from.left <= 0;
  const size = onlyOpen ? limit : Math.min(limit, from.left);
  const rows = await db
    .selectFrom('tickets')
    .select(['id', 'recordId', 'at'])
    .where('projectId', '=', projectId)
    .$if(onlyOpen, (query) => query.where('status', '=', sql.lit('open')))
    .$if(from.id !== undefined, (query) =>
      query.where(sql<boolean>`(at, id) < (${new Date(from.at ?? 0)}, ${from.id})`),
    )
    .orderBy('at', 'desc')
    .orderBy('id', 'desc')
    .limit(size)
    .execute();
  const last = rows[size - 1];
  return {
    ids: rows.map(({ recordId }) => recordId),
    back: last && { left: from.left - size, at: last.at.getTime(), id: last.id },
  };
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

/** One page of what a phone lacks: set-up, then trucks, then tickets. */
export async function pull(db: Db, request: Request): Promise<Page> {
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
  const factsOf = async (ids: string[]) => [...(await readRecords(db, projectId, ids)).values()];

  const changes: Changes =
    position.setup < counter.setupSeq
      ? await readSetupChanges(db, projectId, { after: position.setup, withEmails })
      : {};
  position.setup = counter.seq;

  const trucks = await changedAfter(db, 'trucks', request, position.trucks);
  if (trucks.ids.length > 0) changes.trucks = await factsOf(trucks.ids);
  position.trucks = trucks.reached;

  if (position.trucks === counter.seq) {
    const tickets = position.back
      ? await goBack(db, request, position.back)
      : await changedAfter(db, 'tickets', request, position.tickets);
    if (tickets.ids.length > 0) changes.tickets = await factsOf(tickets.ids);
    if ('reached' in tickets) position.tickets = tickets.reached;
    else position.back = tickets.back;
  }

  return {
    changes,
    cursor: encodeCursor(position),
    hasMore:
      position.back !== undefined || Math.min(position.trucks, position.tickets) < counter.seq,
    reset: request.updatedAfter !== null && resumed === null,
  };
}
