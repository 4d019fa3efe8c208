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

/** Rows in the order they last changed. A cursor from before a restore starts again. */
export async function listChanged<T extends 'trucks' | 'tickets'>(
  table: T,
  args: { projectId: string; updatedAfter?: string | null; first: number },
  { services: { db }, caller }: Context,
): Promise<ListPage<Tables[T]['data']>> {
  const { projectId, updatedAfter } = args;
  requireMember(caller, projectId, 'readProject');
  const first = pageSize(args.first);
  const position = updatedAfter ? decodeCursor(positionSchema, updatedAfter) : null;
  const { epoch } = await db
    .selectFrom('projectCounters')
    .select('epoch')
    .where('projectId', '=', projectId)
    .executeTakeFirstOrThrow();
  const after = position?.epoch === epoch ? position.seq : 0;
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
