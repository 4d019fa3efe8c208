import type { StoragePort } from '../ports/storage';
import { mirrored } from '../storage/mirrored';
import { joinKey, splitKey } from '../storage/section';
import { untried, type Progress, type Scope } from './progress';

export interface Upload extends Scope, Progress {
  key: string;
  photoId: string;
}

interface Details {
  /** The truck or ticket that cites it. */
  recordId: string;
  at: number;
  /** It was sent before a restore, so the server may well have it. */
  resent: boolean;
}

/** Photos that facts cite and the server has not acknowledged. */
export function createPhotoQueue(storage: StoragePort) {
  const store = mirrored<Details>(storage, 'upload');
  const uploads = new Map<string, Upload>();

  function admit(key: string) {
    const [server = '', projectId = '', photoId = ''] = splitKey(key);
    uploads.set(photoId, { ...untried(), key, server, projectId, photoId });
  }
  store.keysAtStart.forEach(admit);

  return {
    /** By photo id. */
    uploads: uploads as ReadonlyMap<string, Upload>,
    details: (upload: Upload) => store.get(upload.key),
    add({ server, projectId }: Scope, photoId: string, details: Details): void {
      const key = joinKey(server, projectId, photoId);
      store.set(key, details);
      admit(key);
    },
    remove(upload: Upload): void {
      store.delete(upload.key);
      uploads.delete(upload.photoId);
    },
  };
}
