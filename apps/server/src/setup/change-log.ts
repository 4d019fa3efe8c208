import type { Insertable } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Tables } from '../database/tables';
import type { ProjectWrite } from '../ledger/project-write';

type Entry = Omit<Insertable<Tables['changes']>, 'projectId' | 'at' | 'id'> & { id?: string };

/** Adds to the log of what admins did. */
export async function logChange({ trx, projectId, at }: ProjectWrite, entry: Entry): Promise<void> {
  await trx
    .insertInto('changes')
    .values({ ...entry, id: entry.id ?? randomUUID(), projectId, at: new Date(at) })
    .execute();
}
