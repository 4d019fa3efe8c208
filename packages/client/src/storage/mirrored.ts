import type { KeyValueStore, StoragePort } from '../ports/storage';
import { parseStored, section, tryWrite } from './section';

/** A section kept in two stores. Opening takes the union and copies back what either has lost. */
export function mirrored<T>({ stores }: StoragePort, name: string) {
  const own = section(stores.own, name);
  const mirror = section(stores.mirror, name);
  const copy = (key: string, from: KeyValueStore, to: KeyValueStore) =>
    tryWrite(() => to.set(key, from.get(key) ?? ''));

  const keysAtStart = own.keys();
  const onlyMirrored = new Set(mirror.keys());
  for (const key of keysAtStart) if (!onlyMirrored.delete(key)) copy(key, own, mirror);
  for (const key of onlyMirrored) {
    copy(key, mirror, own);
    keysAtStart.push(key);
  }

  return {
    keysAtStart,
    get: (key: string) => parseStored<T>(own.get(key)) ?? parseStored<T>(mirror.get(key)),
    text: (key: string): string => own.get(key) ?? mirror.get(key) ?? '',
    set(key: string, value: T): void {
      const text = JSON.stringify(value);
      own.set(key, text);
      // With one copy stored it is saved, and saying otherwise would have it entered twice.
      tryWrite(() => mirror.set(key, text));
    },
    delete(key: string): void {
      own.delete(key);
      mirror.delete(key);
    },
  };
}
