import type { PushItem } from '@debris/core/sync/wire';
import type { StoragePort } from '../ports/storage';
import { mirrored } from '../storage/mirrored';
import { tryWrite } from '../storage/section';

/** Items that must be queued together, such as the two facts that move a close. */
export interface Save {
  server: string;
  items: readonly PushItem[];
}

/** A write-ahead log that makes a save of several items atomic, since stores have no transactions. */
export function createSaveJournal(storage: StoragePort) {
  const store = mirrored<Save>(storage, 'journal');

  return {
    /** Stores `save` as one value for as long as `writeItems` runs. */
    async runAtomically(save: Save, writeItems: () => Promise<void>): Promise<void> {
      const [firstItem, secondItem] = save.items;
      if (!firstItem || !secondItem) return writeItems();
      store.set(firstItem.id, save);
      try {
        await writeItems();
      } finally {
        tryWrite(() => store.delete(firstItem.id));
      }
    },

    /** Calls `completeSave` for each interrupted save. One that throws is kept for the next start. */
    replaySaves(completeSave: (save: Save) => void): void {
      for (const key of store.keysAtStart) {
        tryWrite(() => {
          const save = store.get(key);
          if (save) completeSave(save);
          store.delete(key);
        });
      }
    },
  };
}
