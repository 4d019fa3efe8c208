import type { SetupEntity, SetupValues } from '@debris/core/setup/rows';
import { sql, type Kysely } from 'kysely';
import { buildNotification } from '../database/notifications';
import type { Tables } from '../database/tables';
import type { ProjectWrite } from '../ledger/project-write';
import { rebuildTotals } from '../ledger/totals';
import { logChange } from './change-log';

const TABLES = {
  project: 'projects',
  boundary: 'boundaries',
  site: 'sites',
  debrisType: 'debrisTypes',
  member: 'members',
} as const satisfies Record<SetupEntity, keyof Tables>;

type AnyRow = Record<string, unknown> & { version: number };

/** The five set-up tables, seen by the columns that they share. */
const setupTables = ({ trx }: ProjectWrite) => trx as unknown as Kysely<Record<string, AnyRow>>;

const keyOf = ({ projectId }: ProjectWrite, entity: SetupEntity, id: string) =>
  entity === 'project' ? { id: projectId } : { projectId, id };

export function readRow(write: ProjectWrite, entity: SetupEntity, rowId: string) {
  return setupTables(write)
    .selectFrom(TABLES[entity])
    .selectAll()
    .where((where) => where.and(keyOf(write, entity, rowId)))
    .$castTo<AnyRow>()
    .executeTakeFirst();
}

type Account = Pick<Tables['members'], 'email' | 'userSub'>;

type RowChange = {
  [E in SetupEntity]: {
    entity: E;
    /** All of them for a new row. */
    values: Partial<SetupValues<E> & (E extends 'member' ? Account : unknown)>;
  };
}[SetupEntity] & { id?: string; rowId: string; authorId: string };

/** The one way to create or change a set-up row: it is versioned, logged and sent to phones. */
export async function saveRow(write: ProjectWrite, change: RowChange): Promise<void> {
  const { id, entity, rowId, authorId, values } = change;
  const key = keyOf(write, entity, rowId);
  const earlier = await readRow(write, entity, rowId);
  const row: AnyRow = {
    ...values,
    version: (earlier?.version ?? 0) + 1,
    seq: write.nextSetupSeq(),
  };

  if (change.entity === 'member') {
    const member = earlier as Tables['members'] | undefined;
    row.rolesHeld = [
      ...new Set([...(member?.rolesHeld ?? []), change.values.role ?? member?.role]),
    ];
    if (member?.userSub)
      await sql`select ${buildNotification(`user:${member.userSub}`)}`.execute(write.trx);
  }
  const table = TABLES[entity];
  await (earlier
    ? setupTables(write)
        .updateTable(table)
        .set(row)
        .where((where) => where.and(key))
        .execute()
    : setupTables(write)
        .insertInto(table)
        .values({ ...key, ...row })
        .execute());
  if (typeof row.timeZone === 'string' && row.timeZone !== earlier?.timeZone) {
    await rebuildTotals(write, row.timeZone);
  }

  const before = earlier && Object.fromEntries(Object.keys(values).map((k) => [k, earlier[k]]));
  await logChange(write, { id, authorId, entity, rowId, before, after: values });
}
