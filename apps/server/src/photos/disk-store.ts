import { randomUUID } from 'node:crypto';
import { link, mkdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { PhotoStore } from './photo-store';

const nullOn = (expected: string) => (error: NodeJS.ErrnoException) => {
  if (error.code !== expected) throw error;
  return null;
};

export function createDiskStore(folder: string): PhotoStore {
  return {
    async put(key, bytes) {
      const path = join(folder, key);
      const partial = `${path}.${randomUUID()}.part`;
      await mkdir(dirname(path), { recursive: true });
      try {
        await writeFile(partial, bytes, { flush: true, mode: 0o640 });
        // A link appears whole or not at all and, unlike a rename, replaces nothing.
        return (await link(partial, path).catch(nullOn('EEXIST'))) !== null;
      } finally {
        await rm(partial, { force: true });
      }
    },
    get: (key) => readFile(join(folder, key)).catch(nullOn('ENOENT')),
    has: async (key) => (await stat(join(folder, key)).catch(nullOn('ENOENT'))) !== null,
  };
}
