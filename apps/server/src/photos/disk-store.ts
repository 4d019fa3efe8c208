import { randomUUID } from 'node:crypto';
import { link, mkdir, open, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { PhotoStore } from './photo-store';

const nullOn = (expected: string) => (error: NodeJS.ErrnoException) => {
  if (error.code !== expected) throw error;
  return null;
};

/** A new directory entry survives a power failure only after the directory's own fsync. */
async function syncDirectory(path: string): Promise<void> {
  const handle = await open(path);
  // Some network file systems do not implement it, and return EINVAL.
  await handle
    .sync()
    .catch(nullOn('EINVAL'))
    .finally(() => handle.close());
}

export function createDiskStore(rootDirectory: string): PhotoStore {
  return {
    async put(key, bytes) {
      const path = join(rootDirectory, key);
      const temporaryPath = `${path}.${randomUUID()}.part`;
      await mkdir(dirname(path), { recursive: true });
      try {
        await writeFile(temporaryPath, bytes, { flush: true, mode: 0o640 });
        // `link` is atomic and, unlike `rename`, never overwrites.
        const isCreated = (await link(temporaryPath, path).catch(nullOn('EEXIST'))) !== null;
        await syncDirectory(dirname(path));
        return isCreated;
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },
    get: (key) => readFile(join(rootDirectory, key)).catch(nullOn('ENOENT')),
    has: async (key) => (await stat(join(rootDirectory, key)).catch(nullOn('ENOENT'))) !== null,
  };
}
