import { shrinkPhoto } from '@debris/client/photos/shrink-photo';
import { PhotoError, type PhotoPort } from '@debris/client/ports/photos';
import type { DBSchema } from 'idb';
import { chooseFile } from './choose-file';
import { createDatabaseGetter } from './indexed-db';

const JPEG = 'image/jpeg';

interface Schema extends DBSchema {
  photos: { key: string; value: Uint8Array<ArrayBuffer> };
}

async function toJpeg(file: File) {
  const picture = await createImageBitmap(file).catch(() => {
    throw new PhotoError('This browser cannot read that picture. Choose a JPEG or PNG file.');
  });
  return shrinkPhoto(picture, async ({ width, height }, quality) => {
    const context = new OffscreenCanvas(width, height).getContext('2d');
    if (!context) throw new PhotoError('The photo could not be prepared. Try again.');
    // A transparent PNG would otherwise come out black.
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(picture, 0, 0, width, height);
    const blob = await context.canvas.convertToBlob({ type: JPEG, quality });
    return new Uint8Array(await blob.arrayBuffer());
  }).finally(() => picture.close());
}

/** `name` is that of the storage; photos have a database of their own beside it. */
export async function openBrowserPhotos(name: string): Promise<PhotoPort> {
  const getDatabase = createDatabaseGetter<Schema>(`${name}-photos`, ['photos']);
  await getDatabase();
  const urls = new Map<string, string>();

  async function readPhoto(id: string) {
    const database = await getDatabase();
    return (await database.get('photos', id)) ?? null;
  }

  async function savePhoto(id: string, bytes: Uint8Array<ArrayBuffer>) {
    const database = await getDatabase();
    const transaction = database.transaction('photos', 'readwrite', { durability: 'strict' });
    await Promise.all([transaction.store.put(bytes, id), transaction.done]);
  }

  return {
    read: readPhoto,
    save: savePhoto,
    async take(id) {
      const file = await chooseFile({ accept: 'image/*', capture: 'environment' });
      if (!file) return false;
      await savePhoto(id, await toJpeg(file)).catch(() => {
        throw new PhotoError('The photo could not be saved. Free some space and try again.');
      });
      return true;
    },
    recover: async () => false,
    async uri(id) {
      const bytes = urls.has(id) ? null : await readPhoto(id);
      if (bytes) urls.set(id, URL.createObjectURL(new Blob([bytes], { type: JPEG })));
      return urls.get(id) ?? null;
    },
    async delete(id) {
      const database = await getDatabase();
      await database.delete('photos', id);
      URL.revokeObjectURL(urls.get(id) ?? '');
      urls.delete(id);
    },
  };
}
