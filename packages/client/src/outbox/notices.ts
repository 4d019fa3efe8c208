import type { Fact } from '@debris/core/facts/fact';
import type { Edit } from '@debris/core/setup/edit';
import type { PushItem } from '@debris/core/sync/wire';
import { createStore } from 'zustand/vanilla';
import type { StoragePort } from '../ports/storage';
import { parseStored, section, tryWrite } from '../storage/section';

/** Something that the server took but did not apply, and its reason. */
export interface Notice {
  /** A boundary is too large to keep. */
  item: Fact | Edit | (Omit<Edit, 'values'> & { values: null });
  message: string;
}

/** Kept until someone dismisses them. */
export function createNotices({ stores }: StoragePort) {
  const home = section(stores.own);
  const store = createStore(() => ({ all: parseStored<Notice[]>(home.get('notices')) ?? [] }));
  const without = (ids: string[]) => store.getState().all.filter((n) => !ids.includes(n.item.id));

  return {
    store,
    add(refusals: { item: PushItem; message: string }[]): void {
      if (refusals.length === 0) return;
      const added = refusals.map(({ item, message }): Notice => {
        const isBoundary = item.type === 'edit' && item.entity === 'boundary';
        return { item: isBoundary ? { ...item, values: null } : item, message };
      });
      const all = [...without(added.map(({ item }) => item.id)), ...added];
      home.set('notices', JSON.stringify(all));
      store.setState({ all });
    },
    dismiss(id: string): void {
      const all = without([id]);
      tryWrite(() => home.set('notices', JSON.stringify(all)));
      store.setState({ all });
    },
  };
}
