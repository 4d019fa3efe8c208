import { STORE_NAMES, type KeyValueStore, type StoragePort } from '@debris/client/ports/storage';
import type { DBSchema, IDBPDatabase } from 'idb';
import { createDatabaseGetter } from './indexed-db';

const TABLES = [...STORE_NAMES, 'secrets'] as const;
const ALL_TABLES = [...TABLES, 'opening'] as const;
type Table = (typeof TABLES)[number];

type Schema = DBSchema & Record<(typeof ALL_TABLES)[number], { key: string; value: string }>;
type Database = IDBPDatabase<Schema>;

/** No value means a deletion. */
interface Write {
  table: Table;
  key: string;
  value: string | undefined;
}

export interface BrowserStorage extends StoragePort {
  /** Refuses later writes and stores the earlier ones. */
  close(): Promise<void>;
}

/** Reads everything and, in the same transaction, shuts out whoever opened the database before. */
async function takeOver(database: Database, opening: string) {
  const transaction = database.transaction(ALL_TABLES, 'readwrite');
  const read = async (table: Table) => {
    const store = transaction.objectStore(table);
    const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()]);
    return [table, new Map(keys.map((key, index) => [key, values[index]]))] as const;
  };
  const [tables] = await Promise.all([
    Promise.all(TABLES.map(read)),
    transaction.objectStore('opening').put(opening, 'latest'),
    transaction.done,
  ]);
  return new Map(tables);
}

/** All or nothing, so a later write is never stored without an earlier one. */
async function commit(database: Database, opening: string, writes: Write[]) {
  const transaction = database.transaction(ALL_TABLES, 'readwrite', {
    durability: writes.every(({ table }) => table === 'cache') ? 'relaxed' : 'strict',
  });
  const apply = async () => {
    // A tab that slept through a hand-over wakes with a stale ticket counter.
    if ((await transaction.objectStore('opening').get('latest')) !== opening) {
      throw new Error('The app is now open in another tab.');
    }
    await Promise.all(
      writes.map(({ table, key, value }) => {
        const store = transaction.objectStore(table);
        return value === undefined ? store.delete(key) : store.put(value, key);
      }),
    );
  };
  await Promise.all([apply(), transaction.done]);
}

/** Reads come from memory, and writes follow to IndexedDB in order. */
export async function openBrowserStorage(name: string): Promise<BrowserStorage> {
  const getDatabase = createDatabaseGetter<Schema>(name, ALL_TABLES);
  const opening = crypto.randomUUID();
  const tables = await takeOver(await getDatabase(), opening);
  const unstored = new Map<string, Write>();
  let storing: Promise<unknown> = Promise.resolve();
  let next: Promise<void> | null = null;
  let closed = false;

  /** A batch that fails stays unstored, and goes again with the next. */
  async function storeBatch() {
    next = null;
    if (unstored.size === 0) return;
    const batch = new Map(unstored);
    await commit(await getDatabase(), opening, [...batch.values()]);
    for (const [id, write] of batch) if (unstored.get(id) === write) unstored.delete(id);
  }

  function flush() {
    if (!next) {
      next = storing.then(storeBatch);
      storing = Promise.allSettled([next]);
    }
    return next;
  }

  function storeOf(table: Table): KeyValueStore {
    const values = new Map(tables.get(table));
    function write(key: string, value?: string) {
      if (closed) throw new Error('The app is now open in another tab.');
      if (value === undefined) values.delete(key);
      else values.set(key, value);
      unstored.set(`${table}/${key}`, { table, key, value });
      void flush();
    }
    return {
      get: (key) => values.get(key),
      keys: () => [...values.keys()],
      set: write,
      delete: (key) => write(key),
    };
  }

  return {
    stores: {
      identity: storeOf('identity'),
      own: storeOf('own'),
      mirror: storeOf('mirror'),
      cache: storeOf('cache'),
    },
    secrets: storeOf('secrets'),
    flush,
    close() {
      closed = true;
      return flush().finally(async () => (await getDatabase()).close());
    },
  };
}
