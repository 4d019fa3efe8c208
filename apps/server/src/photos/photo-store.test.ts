import { photoKey } from '@debris/core/facts/photos';
import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { startSeaweed } from '../../../../test/support/seaweed';
import { createDiskStore } from './disk-store';
import { openS3Store } from './s3-store';

// TEST_S3 adds a real S3 store, which needs SeaweedFS. `.ci/run` sets it.
describe.each(process.env.TEST_S3 ? ['disk', 'S3'] : ['disk'])('photos on %s', (place) => {
  let folder, seaweed, store;
  const newKey = () => photoKey(randomUUID(), randomUUID());

  beforeAll(async () => {
    folder = await mkdtemp(join(tmpdir(), 'debris-photos-'));
    seaweed = place === 'S3' ? await startSeaweed(folder) : null;
    store = seaweed ? await openS3Store(seaweed.settings) : createDiskStore(folder);
  });
  afterAll(async () => {
    await seaweed?.stop();
    await rm(folder, { recursive: true });
  });

  test('are absent until stored, then come back whole', async () => {
    const [key, bytes] = [newKey(), randomBytes(400_000)];
    expect([await store.has(key), await store.get(key)]).toEqual([false, null]);
    expect([await store.put(key, bytes), await store.has(key)]).toEqual([true, true]);
    expect((await store.get(key)).equals(bytes)).toBe(true);
  });

  test('are never replaced, even by uploads that race', async () => {
    const key = newKey();
    const rivals = Array.from({ length: 8 }, () => randomBytes(50_000));
    const stored = await Promise.all(rivals.map((bytes) => store.put(key, bytes)));
    expect(stored.filter(Boolean)).toHaveLength(1);
    expect(await store.put(key, randomBytes(10))).toBe(false);
    expect((await store.get(key)).equals(rivals[stored.indexOf(true)])).toBe(true);
  });
});

test('the disk store does not acknowledge a photo if the directory fsync fails', async () => {
  const directory = await mkdtemp(join(tmpdir(), 'debris-photos-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const handle = await open(directory);
  await handle.close();
  const syncSpy = vi.spyOn(Object.getPrototypeOf(handle), 'sync');
  onTestFinished(() => syncSpy.mockRestore());
  syncSpy.mockImplementation(async function () {
    if ((await this.stat()).isDirectory()) throw new Error('EIO');
  });

  await expect(createDiskStore(directory).put('a.jpg', randomBytes(10))).rejects.toThrow('EIO');
});
