import type { PushItem } from '@debris/core/sync/wire';
import type { StoragePort } from '../ports/storage';
import { joinKey, parseStored, section, splitKey } from '../storage/section';
import type { Scope } from './progress';

/** What every answer says of the server. Under another epoch, it may have lost what it had. */
export interface Vouching {
  epoch: string;
  serverTime: number;
}

/** A batch's key begins with when it was acknowledged, always later than the batch before. */
const timeOf = (batch: string) => parseInt(batch);

/** What the server has acknowledged, kept in case it is restored from an older backup. */
export function createSentLog({ stores }: StoragePort) {
  const store = section(stores.own, 'sent');
  const batches = new Set(store.keys());
  let latest = 0;
  for (const batch of batches) latest = Math.max(latest, timeOf(batch));

  function within({ server, projectId }: Scope, wanted: (batch: string) => boolean): string[] {
    const place = joinKey('', server, projectId, '');
    return [...batches]
      .filter((batch) => wanted(batch) && batch.includes(place))
      .sort((a, b) => timeOf(a) - timeOf(b));
  }

  return {
    latest: () => latest,
    items: (batch: string) => parseStored<PushItem[]>(store.get(batch)) ?? [],
    since: (scope: Scope, at: number) => (at < latest ? within(scope, (b) => timeOf(b) > at) : []),
    before: (scope: Scope, at: number) => within(scope, (batch) => timeOf(batch) < at),
    outside: (scope: Scope, epoch: string) =>
      within(scope, (batch) => !batch.endsWith(`|${epoch}`)),

    projectsOn(server: string): string[] {
      const projectIds = new Set<string>();
      for (const batch of batches) {
        const [, sentTo, projectId = ''] = splitKey(batch);
        if (sentTo === server) projectIds.add(projectId);
      }
      return [...projectIds];
    },

    add({ server, projectId }: Scope, { epoch, serverTime }: Vouching, items: PushItem[]): void {
      const batch = joinKey(Math.max(serverTime, latest + 1), server, projectId, epoch);
      store.set(batch, JSON.stringify(items));
      batches.add(batch);
      latest = timeOf(batch);
    },

    remove(batch: string): void {
      store.delete(batch);
      batches.delete(batch);
    },
  };
}
