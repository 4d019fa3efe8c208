import { SECOND } from '@debris/core/time';
import { MissingPhotos } from '../api/documents';
import { badReply, toClientError, type ErrorCode } from '../client-error';
import type { Upload } from '../outbox/photo-queue';
import { hasRetriesLeft, nextInLine, sendable, type Progress } from '../outbox/progress';
import { photoPath } from '../photos/photos';
import { parseStored } from '../storage/section';
import { countFailure, type Pass, type SyncParts } from './pass';

const TIMEOUT_MS = 20 * SECOND;
/** With this many extensions, a 400 KB photo can be uploaded at 12 kbit/s. */
const MAX_TIMEOUT_EXTENSIONS = 3;
const ASK_ABOUT = 100;

/** Answers that the same photo would only get again, at the cost of its upload. */
const FINAL: Partial<Record<ErrorCode, Progress['blocked']>> = {
  FORBIDDEN: 'needsMember',
  BAD_INPUT: 'refused',
  CONFLICT: 'refused',
  TOO_LARGE: 'refused',
};

export function createUpload(parts: SyncParts) {
  const { ports, api, time, outbox, files } = parts;
  const { photos } = outbox;
  const knownMissing = new WeakSet<Upload>();

  function finish(upload: Upload): void {
    files.note(upload.photoId, 'sent', time.now());
    photos.remove(upload);
  }

  const mayBeThere = (upload: Upload) =>
    !knownMissing.has(upload) && (upload.attempts > 0 || photos.details(upload)?.resent);

  async function skipStored({ signal }: Pass, projectId: string, uploads: Upload[]) {
    const variables = { projectId, photoIds: uploads.map(({ photoId }) => photoId) };
    const { missingPhotos } = await api.query(MissingPhotos, variables, {
      signal,
      timeoutMs: TIMEOUT_MS,
    });
    for (const upload of uploads) {
      if (missingPhotos.includes(upload.photoId)) knownMissing.add(upload);
      else finish(upload);
    }
  }

  async function uploadPhoto(pass: Pass, upload: Upload): Promise<void> {
    const body = await ports.photos.read(upload.photoId);
    if (!body) {
      ports.reporter.report('storage', 'photoMissing');
      return photos.remove(upload);
    }
    knownMissing.delete(upload);
    // A photo cannot be split, so each failed attempt extends the timeout, unless a fact is queued.
    let extensionsLeft = Math.min(upload.attempts, MAX_TIMEOUT_EXTENSIONS);
    const shouldExtendTimeout = () =>
      extensionsLeft-- > 0 && !hasRetriesLeft(outbox.queue.entries, pass.server);
    const reply = await api.send(
      photoPath(upload.projectId, upload.photoId),
      { method: 'PUT', headers: { 'content-type': 'image/jpeg' }, body },
      (response) => response.text(),
      { signal: pass.signal, timeoutMs: TIMEOUT_MS, shouldExtendTimeout },
    );
    // A captive portal also responds with status 200.
    if (!parseStored<{ stored?: string }>(reply)?.stored?.includes(upload.photoId))
      throw badReply();
    finish(upload);
    pass.progressed = true;
  }

  /** One photo at a time, stopping between them if another sync is waiting. */
  return async function uploadPhotos(pass: Pass): Promise<void> {
    do {
      const waiting = sendable(photos.uploads.values(), pass.server);
      const line = nextInLine(waiting);
      const upload = line[0];
      if (!upload) return;
      try {
        upload.sending = true;
        outbox.announce();
        if (mayBeThere(upload)) await skipStored(pass, upload.projectId, line.slice(0, ASK_ABOUT));
        if (photos.uploads.has(upload.photoId)) await uploadPhoto(pass, upload);
      } catch (error) {
        const { code, message } = toClientError(error);
        Object.assign(upload, { blocked: FINAL[code] ?? null, lastError: message });
        if (upload.blocked) continue;
        countFailure(parts, pass, { carried: [upload], waiting, error });
        throw error;
      } finally {
        upload.sending = false;
        outbox.announce();
      }
    } while (!pass.shouldYield());
  };
}
