import type { Role } from '@debris/core/permissions';
import type { Member, Project, Setup } from '@debris/core/setup/rows';
import type { Changes } from '@debris/core/sync/wire';
import type { Db } from '../database/database';
import type { Tables } from '../database/tables';

export interface ServerSetup extends Setup {
  members: ReadonlyMap<string, Member & { rolesHeld: Role[] }>;
}

export function toProject({ seq, createdAt, ...row }: Tables['projects']): Project {
  return { ...row, createdAt: createdAt.getTime() };
}

type ChildTable = 'boundaries' | 'sites' | 'debrisTypes' | 'members';

async function rowsAfter<T extends ChildTable>(db: Db, table: T, projectId: string, after = 0) {
  const rows = await db
    .selectFrom(table as ChildTable)
    .selectAll()
    .where('projectId', '=', projectId)
    .where('seq', '>', after)
    .orderBy('seq')
    .execute();
  return (rows as unknown as Tables[T][]).map(({ seq, ...row }) => row);
}

const projectRow = (db: Db, projectId: string) =>
  db.selectFrom('projects').selectAll().where('id', '=', projectId);

const byId = <T extends { id: string }>(rows: T[]) => new Map(rows.map((row) => [row.id, row]));

/** Everything but the boundary, which is large and which the server's rules do not need. */
export async function readSetup(db: Db, projectId: string): Promise<ServerSetup> {
  return {
    project: toProject(await projectRow(db, projectId).executeTakeFirstOrThrow()),
    sites: byId(await rowsAfter(db, 'sites', projectId)),
    debrisTypes: byId(await rowsAfter(db, 'debrisTypes', projectId)),
    members: byId(await rowsAfter(db, 'members', projectId)),
  };
}

export async function readSetupChanges(
  db: Db,
  projectId: string,
  { after, withEmails }: { after: number; withEmails: boolean },
): Promise<Changes> {
  const members = await rowsAfter(db, 'members', projectId, after);
  return {
    project: (await projectRow(db, projectId).where('seq', '>', after).execute()).map(toProject),
    boundary: await rowsAfter(db, 'boundaries', projectId, after),
    site: await rowsAfter(db, 'sites', projectId, after),
    debrisType: await rowsAfter(db, 'debrisTypes', projectId, after),
    member: members.map(({ rolesHeld, ...row }) => ({
      ...row,
      email: withEmails ? row.email : null,
    })),
  };
}
