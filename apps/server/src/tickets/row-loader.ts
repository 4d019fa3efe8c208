import { createBatchLoader } from '../database/batch-loader';
import type { Db } from '../database/database';
import { defineStatement, unnestArray } from '../database/statement';
import type { Tables } from '../database/tables';
import { createNotFoundError } from './find';

type Table = 'trucks' | 'tickets';

interface RowKey {
  projectId: string;
  id: string;
}

export type RowLoader<T extends Table> = (key: RowKey) => Promise<Tables[T]['data']>;

/** Like `findIn`, but concurrent requests share one query. */
export function createRowLoader<T extends Table>(db: Db, table: T): RowLoader<T> {
  type Values = (Tables[T]['data'] | null)[];
  const createQuery = defineStatement<readonly RowKey[], { values: Values }>(
    `load ${table}`,
    (bind) => {
      const projectIds = bind((keys) => keys.map(({ projectId }) => projectId));
      const ids = bind((keys) => keys.map(({ id }) => id));
      return `
        select json_agg(
          (select data from ${table} where project_id = keys.project_id and id = keys.id)
          order by position) as values
        from rows from (${unnestArray(projectIds, 'uuid')}, ${unnestArray(ids, 'uuid')})
          with ordinality keys(project_id, id, position)`;
    },
  );
  const loadValue = createBatchLoader(async (keys: readonly RowKey[]) => {
    const { rows } = await db.executeQuery(createQuery(keys));
    return rows[0]?.values ?? [];
  });
  return async (key) => {
    const value = await loadValue(key);
    if (!value) throw createNotFoundError(table);
    return value;
  };
}
