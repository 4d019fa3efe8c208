import { saveFailed } from '../client-error';
import type { KeyValueStore, StoragePort } from '../ports/storage';

/** Every key begins with this, so a release never misreads or deletes what another one wrote. */
export const STORED_FORMAT = 'v1';

export const joinKey = (...parts: (string | number)[]): string => parts.join('|');
export const splitKey = (key: string): string[] => key.split('|');

/** The keys of a store that begin with `path`, as a store of their own. */
export function section(store: KeyValueStore, ...path: string[]): KeyValueStore {
  const prefix = joinKey(STORED_FORMAT, ...path, '');
  return {
    get: (key) => store.get(prefix + key),
    set: (key, value) => mustWrite(() => store.set(prefix + key, value)),
    delete: (key) => mustWrite(() => store.delete(prefix + key)),
    keys: () =>
      store
        .keys()
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

/** A damaged value reads as a missing one. */
export function parseStored<T>(text: string | undefined): T | undefined {
  try {
    return text === undefined ? undefined : (JSON.parse(text) as T);
  } catch {
    return undefined;
  }
}

export function mustWrite(write: () => void): void {
  try {
    write();
  } catch {
    // The store's own message names the key, which is not for showing or reporting.
    throw saveFailed();
  }
}

/** For a write that work can go on without, so that a full disk does not stop a sync or a form. */
export function tryWrite(write: () => void): boolean {
  try {
    write();
    return true;
  } catch {
    return false;
  }
}

export const flush = (storage: StoragePort): Promise<void> =>
  storage.flush().catch(() => Promise.reject(saveFailed()));
