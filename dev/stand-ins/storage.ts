import { STORE_NAMES, type KeyValueStore, type StoragePort } from '@debris/client/ports/storage';

const PLACES = [...STORE_NAMES, 'secrets'] as const;
export type Place = (typeof PLACES)[number];
export type Contents = Record<Place, Map<string, string>>;

const byPlace = <T>(make: (place: Place) => T) =>
  Object.fromEntries(PLACES.map((place) => [place, make(place)])) as Record<Place, T>;

/** A backup of the contents, or empty contents. Putting one map back rolls that store back. */
export const copyContents = (contents?: Contents): Contents =>
  byPlace((place) => new Map(contents?.[place]));

/** Stores in memory. A write or flush fails, changing nothing, if `beforeWrite` throws. */
export function createMemoryStorage(
  contents: Contents = copyContents(),
  beforeWrite: (place: Place | 'flush') => void = () => {},
): StoragePort {
  const { secrets, ...stores } = byPlace((place): KeyValueStore => ({
    get: (key) => contents[place].get(key),
    keys: () => [...contents[place].keys()],
    set(key, value) {
      beforeWrite(place);
      contents[place].set(key, value);
    },
    delete(key) {
      beforeWrite(place);
      contents[place].delete(key);
    },
  }));
  return { stores, secrets, flush: async () => beforeWrite('flush') };
}
