import DataLoader from 'dataloader';

/**
 * Runs one `loadBatch` at a time. Keys requested during a batch share the next one, so a value is
 * always read after it was requested. `loadBatch` returns the values in the order of its keys.
 */
export function createBatchLoader<Key, Value>(
  loadBatch: (keys: readonly Key[]) => Promise<Value[]>,
): (key: Key) => Promise<Value> {
  let runningBatch: Promise<unknown> = Promise.resolve();
  const loader = new DataLoader<Key, Value>(
    (keys) => {
      const values = loadBatch(keys);
      runningBatch = Promise.allSettled([values]);
      return values;
    },
    {
      cache: false,
      batchScheduleFn: (dispatch) => void runningBatch.then(() => setImmediate(dispatch)),
    },
  );
  return (key) => loader.load(key);
}
