import {
  changesSite,
  siteAfterImport,
  siteFinder,
  type SiteImport,
} from '@debris/core/imports/site-import';
import { SETUP_VALUES } from '@debris/core/setup/rows';
import { randomUUID } from 'node:crypto';
import type { ProjectWrite } from '../ledger/project-write';
import { readSetup } from '../setup/read-setup';

const REPLACED = [...SETUP_VALUES.site.keyof().options, 'version', 'seq'] as const;

/**
 * Versions and logs each site as `saveRow` does, but in two statements: row by row, a long list
 * would keep the project's lock, and so every phone, waiting for seconds. Gives how many changed.
 */
export async function saveSites(
  write: ProjectWrite,
  authorId: string,
  rows: SiteImport[],
): Promise<number> {
  const { trx, projectId } = write;
  const find = siteFinder((await readSetup(trx, projectId)).sites.values());
  const changes = rows.flatMap((row) => {
    const earlier = find(row);
    if (earlier && !changesSite(row, earlier)) return [];
    return { id: earlier?.id ?? randomUUID(), earlier, values: siteAfterImport(row, earlier) };
  });
  if (changes.length === 0) return 0;

  const sites = changes.map(({ id, earlier, values }) => ({
    ...values,
    id,
    projectId,
    version: (earlier?.version ?? 0) + 1,
    seq: write.nextSetupSeq(),
  }));
  await trx
    .insertInto('sites')
    .values(sites)
    .onConflict((conflict) =>
      conflict
        .columns(['projectId', 'id'])
        .doUpdateSet(({ ref }) =>
          Object.fromEntries(REPLACED.map((key) => [key, ref(`excluded.${key}`)])),
        ),
    )
    .execute();

  const log = changes.map(({ id, earlier, values }) => ({
    id: randomUUID(),
    projectId,
    at: new Date(write.at),
    authorId,
    entity: 'site',
    rowId: id,
    before: earlier ? SETUP_VALUES.site.parse(earlier) : null,
    after: values,
  }));
  await trx.insertInto('changes').values(log).execute();
  return changes.length;
}
