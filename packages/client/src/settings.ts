import { createStore } from 'zustand/vanilla';
import type { StoragePort } from './ports/storage';
import { parseStored, section, tryWrite } from './storage/section';

/** Choices that a form offers again, such as the disposal site. */
export function createSettings({ stores }: StoragePort) {
  const home = section(stores.identity);
  const store = createStore(() => ({
    lastUsed: parseStored<Record<string, string>>(home.get('lastUsed')) ?? {},
  }));

  return {
    store,
    remember(key: string, value: string): void {
      if (store.getState().lastUsed[key] === value) return;
      const lastUsed = { ...store.getState().lastUsed, [key]: value };
      store.setState({ lastUsed });
      tryWrite(() => home.set('lastUsed', JSON.stringify(lastUsed)));
    },
  };
}
