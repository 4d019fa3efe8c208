import { sql } from 'kysely';
import type { Db } from '../database/database';
import type { Tables } from '../database/tables';
import { Refusal } from '../errors';

export function createNotFoundError(table: 'trucks' | 'tickets'): Refusal {
  return new Refusal('NOT_FOUND', `That is not one of this project’s ${table}.`);
}

/** One truck or ticket of this project. */
export async function findIn<T extends 'trucks' | 'tickets'>(
  db: Db,
  table: T,
  projectId: string,
  id: string,
): Promise<Tables[T]['data']> {
  const { rows } = await sql<Pick<Tables[T], 'data'>>`-- prepare: find in ${sql.raw(table)}
    select data from ${sql.table(table)} where project_id = ${projectId} and id = ${id}`.execute(
    db,
  );
  if (!rows[0]) throw createNotFoundError(table);
  return rows[0].data;
}
