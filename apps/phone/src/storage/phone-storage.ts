import type { Reporter } from '@debris/client/ports/reporter';
import type { KeyValueStore, StoragePort, StoreName } from '@debris/client/ports/storage';
import { base64 } from '@scure/base';
import type * as Crypto from 'expo-crypto';
import type * as Mmkv from 'react-native-mmkv';
import { dataFolder, type FileSystemLibrary } from './data-folder';
import { openKeychain, type SecureStoreLibrary } from './keychain';

interface StorageParts {
  mmkv: Pick<typeof Mmkv, 'createMMKV'>;
  secureStore: SecureStoreLibrary;
  fileSystem: FileSystemLibrary;
  random: Pick<typeof Crypto, 'getRandomValues' | 'randomUUID'>;
  reporter: Reporter;
}

/** The stores exist but their key cannot be read. They have been left untouched. */
export class KeyUnavailableError extends Error {}

/**
 * Every store holds this key for good. An encrypted store with a single key is overwritten in
 * place, which has lost values; and MMKV empties a damaged store without saying so.
 */
const FORMAT_KEY = '.format';

/** Each installation is a folder of stores with a key of its own, named `<number>-<uuid>`. */
function installations({ fileSystem }: StorageParts): string[] {
  return dataFolder(fileSystem, 'stores')
    .list()
    .map(({ name }) => name)
    .sort((a, b) => parseInt(a, 10) - parseInt(b, 10));
}

/** Begins empty stores beside any earlier ones, so the phone registers as a new device. */
export function beginInstallation(parts: StorageParts): string {
  const { random, secureStore, fileSystem } = parts;
  const installation = `${installations(parts).length + 1}-${random.randomUUID()}`;
  // MMKV uses the characters of the key as its bytes: 24 bytes encode to the 32 that AES-256 takes.
  const key = base64.encode(random.getRandomValues(new Uint8Array(24)));
  openKeychain(secureStore, installation).setStoreKey(key);
  dataFolder(fileSystem, 'stores', installation);
  return installation;
}

export function openPhoneStorage(parts: StorageParts): StoragePort {
  const { mmkv, secureStore, fileSystem, reporter } = parts;
  const installation = installations(parts).at(-1) ?? beginInstallation(parts);
  const keychain = openKeychain(secureStore, installation);
  const encryptionKey = keychain.storeKey();
  // Opened with any other key, a store looks empty and the next write destroys it.
  if (!encryptionKey) throw new KeyUnavailableError();
  const folder = dataFolder(fileSystem, 'stores', installation);
  const files = folder.list().map(({ name }) => name);

  const open = (id: StoreName): KeyValueStore => {
    const store = mmkv.createMMKV({
      id,
      path: decodeURIComponent(new URL(folder.uri).pathname),
      encryptionKey,
      encryptionType: 'AES-256',
      recoveryStrategy: 'recover-on-error',
    });
    if (!store.contains(FORMAT_KEY)) {
      if (files.includes(id)) reporter.report('storage', `emptied.${id}`);
      store.set(FORMAT_KEY, '1');
    }
    return {
      get: (key) => store.getString(key),
      set: (key, value) => store.set(key, value),
      delete: (key) => void store.remove(key),
      keys: () => store.getAllKeys().filter((key) => key !== FORMAT_KEY),
    };
  };

  return {
    stores: {
      identity: open('identity'),
      own: open('own'),
      mirror: open('mirror'),
      cache: open('cache'),
    },
    secrets: keychain.openSecrets(),
    // MMKV writes before `set` returns.
    flush: async () => {},
  };
}
