import type { Setup, SetupEntity, SetupRows } from '@debris/core/setup/rows';
import type { Cache } from './cache';
import type { OwnWork } from './own-work';

type AnyRow = SetupRows[SetupEntity];

/** The server's set-up rows with this member's own edits already applied. */
export function createSetupView(cache: Cache, own: OwnWork, memberId: string) {
  const tables = new Map<SetupEntity, Map<string, AnyRow>>();
  let setup: Setup | null | undefined;

  function build(entity: SetupEntity) {
    const stored = entity === 'boundary' ? [cache.boundary() ?? []].flat() : cache.rows(entity);
    const table = new Map<string, AnyRow>(stored.map((row) => [row.id, row]));
    for (const { authorId, projectId, rowId: id, baseVersion, values } of own.edits(entity)) {
      const row = table.get(id);
      // A later version from the server is either this edit or the one that it will lose to.
      const applies = row ? row.version <= baseVersion : baseVersion === 0;
      if (!applies || authorId !== memberId) continue;
      const blank = { id, projectId, ...(entity === 'member' && { userSub: null, email: null }) };
      table.set(id, { ...(row ?? blank), ...values, version: baseVersion + 1 } as AnyRow);
    }
    tables.set(entity, table);
    return table;
  }

  const rows = <E extends SetupEntity>(entity: E) =>
    (tables.get(entity) ?? build(entity)) as Map<string, SetupRows[E]>;

  function assemble(): Setup | null {
    const [project] = rows('project').values();
    if (!project) return null;
    return {
      project,
      sites: rows('site'),
      debrisTypes: rows('debrisType'),
      members: rows('member'),
    };
  }

  return {
    rows,
    setup: (): Setup | null => (setup === undefined ? (setup = assemble()) : setup),
    forget(entity: SetupEntity): void {
      tables.delete(entity);
      if (entity !== 'boundary') setup = undefined;
    },
  };
}
export type SetupView = ReturnType<typeof createSetupView>;
