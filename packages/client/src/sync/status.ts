import { createStore } from 'zustand/vanilla';
import type { ClientError } from '../client-error';
import { hasFailed } from '../outbox/progress';
import { section, tryWrite } from '../storage/section';
import type { SyncParts } from './pass';
import { createWaitingList, type SetAside } from './waiting';

interface SyncStatus {
  online: boolean;
  running: boolean;
  lastSuccessAt: number | null;
  /** Unsent facts and edits, the failed ones included. */
  pending: number;
  /** Facts, edits and photos that are out of retries. */
  failed: number;
  photos: number;
  /** Why the last sync stopped short. */
  problem: Pick<ClientError, 'code' | 'message'> | null;
  setAside: SetAside[];
}

/** What screens show of sync. */
export function createSyncStatus(parts: SyncParts) {
  const { ports, outbox, account } = parts;
  const home = section(ports.storage.stores.identity);
  const { waiting, setAside } = createWaitingList(parts);

  const counts = () => ({
    pending: outbox.queue.entries.size,
    photos: outbox.photos.uploads.size,
    failed: [...outbox.queue.entries, ...outbox.photos.uploads.values()].filter(hasFailed).length,
  });
  const store = createStore<SyncStatus>(() => ({
    online: ports.network.isOnline(),
    running: false,
    lastSuccessAt: Number(home.get('lastSuccessAt')) || null,
    problem: null,
    setAside: setAside(),
    ...counts(),
  }));

  outbox.changes.subscribe(() => store.setState(counts()));
  for (const source of [outbox.notices.store, account.store]) {
    source.subscribe(() => store.setState({ setAside: setAside() }));
  }

  return {
    store,
    waiting,
    succeeded(at: number): void {
      tryWrite(() => home.set('lastSuccessAt', String(at)));
      store.setState({ lastSuccessAt: at, problem: null });
    },
  };
}
