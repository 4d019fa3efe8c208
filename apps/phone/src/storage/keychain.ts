import type { StoragePort } from '@debris/client/ports/storage';
import type * as SecureStore from 'expo-secure-store';

export type SecureStoreLibrary = Pick<
  typeof SecureStore,
  'getItem' | 'setItem' | 'AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY'
>;

type Secrets = Record<string, string | undefined>;

/** Android's keystore can fail transiently, and a lost token cannot be replaced offline. */
const READ_RETRIES = 2;

/** What secure storage holds for one installation of the app. */
export function openKeychain(library: SecureStoreLibrary, installation: string) {
  // Readable while the phone is locked, for background sync, and never moved to another phone.
  const options = { keychainAccessible: library.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  const writeItem = (item: string, value: string) => library.setItem(item, value, options);

  /** Null if `item` is missing or unreadable, as every item is on iOS until the first unlock. */
  function readItem(item: string, retriesLeft = READ_RETRIES): string | null {
    try {
      return library.getItem(item, options);
    } catch {
      return retriesLeft > 0 ? readItem(item, retriesLeft - 1) : null;
    }
  }

  return {
    storeKey: () => readItem(`key-${installation}`),
    setStoreKey: (key: string) => writeItem(`key-${installation}`, key),

    /** An iPhone's keychain outlives the app, so an earlier installation's secrets are dropped. */
    openSecrets(): StoragePort['secrets'] {
      const saved: Record<string, Secrets> = JSON.parse(readItem('secrets') ?? '{}');
      let secrets = saved[installation] ?? {};
      function set(key: string, value?: string) {
        const changed = { ...secrets, [key]: value };
        writeItem('secrets', JSON.stringify({ [installation]: changed }));
        secrets = changed;
      }
      return { get: (key) => secrets[key], set, delete: (key) => set(key) };
    },
  };
}
