import type { Db } from '../database/database';
import type { SearchedProject } from './ticket-condition';

export const readProject = (db: Db, projectId: string): Promise<SearchedProject> =>
  db
    .selectFrom('projects')
    .select(['id', 'shortCode', 'timeZone'])
    .where('id', '=', projectId)
    .executeTakeFirstOrThrow();
