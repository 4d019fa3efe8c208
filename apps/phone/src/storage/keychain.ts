import type { StoragePort } from '@debris/client/ports/storage';
import type * as SecureStore from 'expo-secure-store';

export type SecureStoreLibrary = Pick<
  typeof SecureStore,
  'getItem' | 'setItem' | 'AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY'
>;

type Secrets = Record<string, string | undefined>;

/** What secure storage holds for one installation of the app. */
export function openKeychain(library: SecureStoreLibrary, installation: string) {
  // Readable while the phone is locked, for background sync, and never moved to another phone.
  const options = { keychainAccessible: library.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  const write = (item: string, value: string) => library.setItem(item, value, options);

  /** iOS throws until the first unlock; Android throws, or forgets an item it cannot decrypt. */
  function read(item: string) {
    try {
      return library.getItem(item, options);
    } catch {
      return null;
    }
  }

  return {
    storeKey: () => read(`key-${installation}`),
    setStoreKey: (key: string) => write(`key-${installation}`, key),

    /** An iPhone's keychain outlives the app, so an earlier installation's secrets are dropped. */
    openSecrets(): StoragePort['secrets'] {
      const saved: Record<string, Secrets> = JSON.parse(read('secrets') ?? '{}');
      let secrets = saved[installation] ?? {};
      function set(key: string, value?: string) {
        const changed = { ...secrets, [key]: value };
        write('secrets', JSON.stringify({ [installation]: changed }));
        secrets = changed;
      }
      return { get: (key) => secrets[key], set, delete: (key) => set(key) };
    },
  };
}
