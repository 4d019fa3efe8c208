import type { Api } from '../api/api';
import type { ClientPorts } from '../ports';
import type { Account } from '../session/account';
import { parseStored, section, tryWrite } from '../storage/section';
import type { PhotoFiles } from './photo-files';

interface Parts {
  ports: Pick<ClientPorts, 'photos' | 'storage' | 'system'>;
  account: Account;
  api: Api;
  files: PhotoFiles;
  now(): number;
}

export const photoPath = (projectId: string, photoId: string): string =>
  `/projects/${projectId}/photos/${photoId}`;

export function createPhotos({ ports, account, api, files, now }: Parts) {
  const { photos } = ports;
  const home = section(ports.storage.stores.own);
  const downloads = new Map<string, Promise<string | null>>();
  let interrupted = parseStored<{ slot: string; id: string }>(home.get('camera'));

  async function download(id: string): Promise<string | null> {
    const projectId = account.store.getState().current?.project.id;
    if (!projectId) return null;
    const body = await api.send(photoPath(projectId, id), {}, async (response) =>
      response.headers.get('content-type') === 'image/jpeg' ? response.arrayBuffer() : null,
    );
    if (!body) return null;
    files.note(id, 'fetched', now());
    await photos.save(id, new Uint8Array(body));
    return photos.uri(id);
  }

  /** Returns null if the photo is not stored locally and cannot be downloaded. */
  async function getUri(id: string): Promise<string | null> {
    const localUri = await photos.uri(id);
    if (localUri) return localUri;
    const pendingDownload =
      downloads.get(id) ??
      download(id)
        .catch(() => null)
        .finally(() => downloads.delete(id));
    downloads.set(id, pendingDownload);
    return pendingDownload;
  }

  return {
    uri: getUri,
    discard: files.discard,

    /** Gives the new photo's id, or null if the user cancels. `slot` names the field it is for. */
    async take(slot = ''): Promise<string | null> {
      const id = ports.system.newId();
      // Android may kill the app while the camera is in front.
      files.note(id, 'taken', now());
      tryWrite(() => home.set('camera', JSON.stringify({ slot, id })));
      try {
        return (await photos.take(id)) ? id : null;
      } finally {
        tryWrite(() => home.delete('camera'));
      }
    },

    /** The photo that was being taken for this field when the app was killed. */
    async recover(slot: string): Promise<string | null> {
      if (interrupted?.slot !== slot) return null;
      const { id } = interrupted;
      interrupted = undefined;
      const found = (await photos.uri(id)) !== null || (await photos.recover(id));
      tryWrite(() => home.delete('camera'));
      return found ? id : null;
    },

    /** Downloads the photo if necessary and keeps it from being evicted. Never rejects. */
    async prefetch(id: string): Promise<void> {
      files.renewDownload(id, now());
      await Promise.allSettled([getUri(id)]);
    },
  };
}
