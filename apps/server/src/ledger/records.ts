import type { Fact } from '@debris/core/facts/fact';
import { sql } from 'kysely';
import type { Db } from '../database/database';

/** Facts by record id, in the order they arrived. */
export type Records = Map<string, Fact[]>;

/** Every id asked for gets an entry, in the order asked, even if it has no facts yet. */
export async function readRecords(
  db: Db,
  projectId: string,
  recordIds: Iterable<string>,
): Promise<Records> {
  const records: Records = new Map([...recordIds].map((id) => [id, []]));
  if (records.size === 0) return records;
  const { rows } = await sql<{ id: string; facts: Fact[] | null }>`-- prepare: read records
    select r.id, (select json_agg(body order by position) from facts
                  where project_id = ${projectId} and record_id = r.id) as facts
    from unnest(${[...records.keys()]}::uuid[]) r(id)`.execute(db);
  for (const { id, facts } of rows) if (facts) records.set(id, facts);
  return records;
}
