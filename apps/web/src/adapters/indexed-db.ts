import { openDB, type DBSchema, type IDBPDatabase, type StoreNames } from 'idb';

/**
 * Returns a getter for a connection to database `name`. The getter reconnects after the browser
 * has terminated the connection, as Safari does while a tab is in the background.
 */
export function createDatabaseGetter<Schema extends DBSchema>(
  name: string,
  storeNames: readonly StoreNames<Schema>[],
): () => Promise<IDBPDatabase<Schema>> {
  let connection: Promise<IDBPDatabase<Schema>> | null = null;

  async function openConnection() {
    try {
      const database = await openDB<Schema>(name, 1, {
        upgrade: (created) => storeNames.forEach((store) => created.createObjectStore(store)),
        blocking: () => database.close(),
        terminated: () => (connection = null),
      });
      return database;
    } catch (error) {
      connection = null;
      throw error;
    }
  }

  return () => (connection ??= openConnection());
}
