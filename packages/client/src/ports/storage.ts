/** One key at a time, with no transactions. `set` throws when the value cannot be kept. */
export interface KeyValueStore {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  delete(key: string): void;
  keys(): string[];
}

/**
 * The stores are separate files, so that any one can be lost: `identity` holds the device and its
 * counter, `own` what was recorded here, `mirror` a second copy of the counter and of unsent work,
 * and `cache` what the server can send again.
 */
export const STORE_NAMES = ['identity', 'own', 'mirror', 'cache'] as const;
export type StoreName = (typeof STORE_NAMES)[number];

export interface StoragePort {
  stores: Record<StoreName, KeyValueStore>;
  /** The platform's secure storage, for the session token and the device's secret. */
  secrets: Omit<KeyValueStore, 'keys'>;
  /** Resolves once every earlier write is stored, and rejects if one could not be. */
  flush(): Promise<void>;
}
