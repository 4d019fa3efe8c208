import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { createBatchLoader } from './batch-loader';

test('keys requested during a batch are read again in one later batch', async () => {
  let finishFirstBatch;
  const loadBatch = vi
    .fn()
    .mockReturnValueOnce(new Promise((resolve) => (finishFirstBatch = resolve)))
    .mockResolvedValueOnce(['new a', 'new b']);
  const loadValue = createBatchLoader(loadBatch);
  const values = [loadValue('a')];
  await vi.waitFor(() => expect(loadBatch).toHaveBeenCalled());
  values.push(loadValue('a'));
  await setImmediate();
  values.push(loadValue('b'));
  finishFirstBatch(['old a']);
  expect(await Promise.all(values)).toEqual(['old a', 'new a', 'new b']);
});

test('a failed batch does not block the next one', async () => {
  const loadBatch = vi
    .fn()
    .mockRejectedValueOnce(new Error('Connection lost'))
    .mockResolvedValueOnce([1]);
  const loadValue = createBatchLoader(loadBatch);
  await expect(loadValue('a')).rejects.toThrow('Connection lost');
  expect(await loadValue('a')).toBe(1);
});
