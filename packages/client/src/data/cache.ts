import type { Fact } from '@debris/core/facts/fact';
import type { BoundaryRow, SetupEntity, SetupRows } from '@debris/core/setup/rows';
import type { Changes } from '@debris/core/sync/wire';
import type { StoragePort } from '../ports/storage';
import { parseStored, section } from '../storage/section';
import { openBoundaryIndex } from './boundary-index';
import { openTruckNameIndex } from './truck-name-index';

export type RecordKind = 'truck' | 'ticket';

/** The boundary is stored apart, since it can be a thousand times the size of the rest. */
export const SMALL_ENTITIES = ['project', 'site', 'debrisType', 'member'] as const;
export type SmallEntity = Exclude<SetupEntity, 'boundary'>;

/** How far the cache has got. It is written after the records that it vouches for. */
export interface Bookmark {
  server: string;
  cursor: string;
  /** The first pull has reached its last page. */
  filled: boolean;
  /** What this phone sent up to this time has come back from the server. */
  echoedAt: number;
}

/** What the server has sent of one project, as it is stored. */
export function openCache({ stores }: StoragePort, projectId: string) {
  const all = section(stores.cache, projectId);
  const records = {
    truck: section(stores.cache, projectId, 'truck'),
    ticket: section(stores.cache, projectId, 'ticket'),
  };
  const read = <T>(key: string) => parseStored<T>(all.get(key));
  const write = (key: string, value: unknown) => all.set(key, JSON.stringify(value));
  const rows = <E extends SmallEntity>(entity: E) => read<SetupRows[E][]>(entity) ?? [];

  const boundaryIndex = openBoundaryIndex(section(stores.cache, projectId, 'boundaryIndex'));

  function replaceBoundary(row: BoundaryRow | undefined): void {
    // Cleared first, so that an interrupted write leaves no index of the previous boundary.
    boundaryIndex.clear();
    if (!row) return all.delete('boundary');
    write('boundary', row);
    boundaryIndex.write(row.geometry);
  }

  return {
    rows,
    boundaryIndex,
    truckNames: openTruckNameIndex(section(stores.cache, projectId, 'names')),
    boundary: () => read<BoundaryRow>('boundary'),
    bookmark: () => read<Bookmark>('bookmark'),
    ids: (kind: RecordKind) => records[kind].keys(),
    text: (kind: RecordKind, id: string) => records[kind].get(id),
    facts: (kind: RecordKind, id: string) => parseStored<Fact[]>(records[kind].get(id)) ?? [],

    setBookmark: (bookmark: Bookmark) => write('bookmark', bookmark),
    dropBookmark: () => all.delete('bookmark'),
    drop: (kind: RecordKind, id: string) => records[kind].delete(id),
    putRecord: (kind: RecordKind, id: string, facts: Fact[]) =>
      records[kind].set(id, JSON.stringify(facts)),

    putSetup(changes: Changes, replace: boolean): void {
      for (const entity of SMALL_ENTITIES) {
        const changed = changes[entity] ?? [];
        if (changed.length === 0 && !replace) continue;
        const merged = [...(replace ? [] : rows(entity)), ...changed];
        write(entity, [...new Map(merged.map((row) => [row.id, row])).values()]);
      }
      if (changes.boundary?.[0] || replace) replaceBoundary(changes.boundary?.[0]);
    },
  };
}
export type Cache = ReturnType<typeof openCache>;
