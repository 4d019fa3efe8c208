import { LIMITS } from '@debris/core/limits';
import { sql } from 'kysely';
import { z } from 'zod';
import { requireMember } from '../accounts/access';
import type { Tables } from '../database/tables';
import { builder, type Context } from '../graphql/builder';
import { decodeCursor, encodeCursor, pageSize } from './cursor';

const positionSchema = z.object({ epoch: z.string(), seq: z.int().min(0) });

export interface ListPage<T> {
  items: T[];
  cursor: string;
  hasMore: boolean;
}

export const listArgs = builder.args((arg) => ({
  projectId: arg.field({ type: 'UUID' }),
  updatedAfter: arg.string({ required: false, description: 'The cursor of an earlier answer.' }),
  first: arg.int({ defaultValue: LIMITS.pageRecords }),
}));

/** Returns rows in the order of their last change. A cursor from an earlier epoch restarts the list. */
export async function listChanged<T extends 'trucks' | 'tickets'>(
  table: T,
  args: { projectId: string; updatedAfter?: string | null; first: number },
  { services: { db }, caller }: Context,
): Promise<ListPage<Tables[T]['data']>> {
  const { projectId, updatedAfter } = args;
  requireMember(caller, projectId, 'readProject');
  const first = pageSize(args.first);
  const position = updatedAfter ? decodeCursor(positionSchema, updatedAfter) : null;
  const counters = await sql<{ epoch: string }>`-- prepare: project epoch
    select epoch from project_counters where project_id = ${projectId}`.execute(db);
  const epoch = counters.rows[0]?.epoch;
  const after = position && position.epoch === epoch ? position.seq : 0;
  const { rows } = await sql<Pick<Tables[T], 'data' | 'seq'>>`-- prepare: list ${sql.raw(table)}
    select data, seq from ${sql.table(table)}
    where project_id = ${projectId} and seq > ${after} order by seq limit ${first + 1}`.execute(db);
  const page = rows.slice(0, first);
  return {
    items: page.map(({ data }) => data),
    cursor: encodeCursor({ epoch, seq: page.at(-1)?.seq ?? after }),
    hasMore: rows.length > first,
  };
}
