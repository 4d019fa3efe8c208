import { sql } from 'kysely';
import type { Db } from '../../database/database';
import { readSetup } from '../../setup/read-setup';
import { describeChange, type Description, type Values } from './describe-change';

const PAGE = 50;

export interface LogEntry extends Description {
  id: string;
  at: number;
  author: string;
  notApplied: string | null;
}

export interface LogPage {
  entries: LogEntry[];
  older: string | null;
}

/**
 * A boundary runs to megabytes, so only the number of its corners leaves the database. In its JSON
 * `],[` follows every corner, and also comes between rings.
 */
function valuesIn(column: 'before' | 'after') {
  const json = sql`${sql.ref(column)}::text`;
  const times = (mark: string) =>
    sql`(octet_length(${json}) - octet_length(replace(${json}, ${mark}, ''))) / ${mark.length}`;
  return sql<Values | null>`case when entity = 'boundary' and ${json} is not null
    then json_build_object('corners', ${times('],[')} - ${times(']],[[')})
    else ${sql.ref(column)} end`;
}

/** Newest first. */
export async function readLog(
  db: Db,
  projectId: string,
  olderThan: number | null,
): Promise<LogPage> {
  const rows = await db
    .selectFrom('changes')
    .select(['id', 'number', 'at', 'authorId', 'entity', 'rowId', 'notApplied'])
    .select([valuesIn('before').as('before'), valuesIn('after').$notNull().as('after')])
    .where('projectId', '=', projectId)
    .where('number', '<', olderThan ?? Number.MAX_SAFE_INTEGER)
    .orderBy('number', 'desc')
    .limit(PAGE + 1)
    .execute();
  const setup = await readSetup(db, projectId);
  const page = rows.slice(0, PAGE);
  return {
    entries: page.map((row) => ({
      ...describeChange(row, setup),
      id: row.id,
      at: row.at.getTime(),
      author: setup.members.get(row.authorId)?.displayName ?? 'Someone not on record',
      notApplied: row.notApplied,
    })),
    older: rows.length > PAGE ? String(page.at(-1)?.number) : null,
  };
}
