import { appendFileSync, existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/**
 * react-native-mmkv's API over a log file whose first line stands for the cipher. As in MMKV, a
 * long key is cut short, and a store opened with another key is emptied without a word.
 */
export function createFakeMmkv(disk) {
  function createMMKV({ id, path, encryptionKey = '', encryptionType }) {
    const file = join(path, id);
    const cipher = encryptionKey.slice(0, encryptionType === 'AES-256' ? 32 : 16);
    const [savedCipher, ...log] = existsSync(file) ? readFileSync(file, 'utf8').split('\n') : [];
    const values = new Map();
    const apply = ([key, value]) => (value === null ? values.delete(key) : values.set(key, value));
    if (savedCipher === cipher) log.forEach((line) => apply(JSON.parse(line)));
    else writeFileSync(file, cipher);

    function write(key, value) {
      appendFileSync(file, `\n${JSON.stringify([key, value])}`);
      return apply([key, value]);
    }
    return {
      getString: (key) => values.get(key),
      contains: (key) => values.has(key),
      getAllKeys: () => [...values.keys()].reverse(),
      remove: (key) => write(key, null),
      set(key, value) {
        if (disk.full) throw new Error(`Failed to set value for key "${key}"!`);
        write(key, value);
      },
    };
  }
  return { createMMKV };
}
