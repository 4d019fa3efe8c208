import { toClientError } from '../client-error';
import { hasRetriesLeft, sendable } from '../outbox/progress';
import { createCloneDetection } from './clone-detection';
import type { Pass, SyncParts } from './pass';
import { createPull } from './pull';
import { createPush } from './push';
import { createUpload } from './upload';

export type Extent = 'push' | 'full';

/** What one sync does: push, then pull, then photos. */
export function createStages(parts: SyncParts, onPulled: (projectId: string) => void) {
  const { outbox, current, session, files, time } = parts;
  const cloneDetection = createCloneDetection(parts);
  const push = createPush(parts, cloneDetection);
  const pullChanges = createPull(parts, cloneDetection);
  const uploadPhotos = createUpload(parts);
  let othersChecked = false;

  /** Pulls the current project and checks the others for a restore. False if work remains. */
  async function pullProjects(pass: Pass): Promise<boolean> {
    const replica = current.get();
    if (!replica) await session.refresh();
    else if (await pullChanges(pass, replica)) onPulled(replica.scope.projectId);
    else return false;

    let resending = false;
    for (const projectId of othersChecked ? [] : outbox.unconfirmed(pass.server)) {
      if (await push.checkOn(pass, projectId)) resending = true;
    }
    othersChecked = true;
    return !resending;
  }

  /** Queued facts and edits go before photos, unless they have used up their retries. */
  const canUploadPhotos = ({ server }: Pass) => !hasRetriesLeft(outbox.queue.entries, server);

  async function pullAndUploadPhotos(pass: Pass): Promise<boolean> {
    try {
      if (!(await pullProjects(pass))) return false;
    } catch (error) {
      // A pull that always fails, as it does on a full disk, must not block uploads.
      const isReachable = !pass.signal.aborted && toClientError(error).code !== 'OFFLINE';
      if (isReachable && canUploadPhotos(pass)) await Promise.allSettled([uploadPhotos(pass)]);
      throw error;
    }
    if (!canUploadPhotos(pass)) return outbox.photos.uploads.size === 0;
    await uploadPhotos(pass);
    await files.sweep(time.now());
    return sendable(outbox.photos.uploads.values(), pass.server).length === 0;
  }

  return {
    /** False if there is more to do at once. */
    async run(pass: Pass, extent: Extent): Promise<boolean> {
      try {
        await push.drainQueue(pass);
      } catch (error) {
        // An item that always fails its request must not block the pull.
        if (!pass.signal.aborted) await Promise.allSettled([pullAndUploadPhotos(pass)]);
        throw error;
      }
      if (extent === 'push') return true;
      // If the pull detected a clone, the next pass renews the device id.
      return (await pullAndUploadPhotos(pass)) && !cloneDetection.isCloned();
    },

    /** Lets everything be tried again, as for a new sign-in or "Sync now". */
    unblock(): void {
      for (const unsent of [...outbox.queue.entries, ...outbox.photos.uploads.values()]) {
        unsent.blocked = null;
      }
    },

    doubtAll(): void {
      outbox.doubtAll();
      othersChecked = false;
    },
  };
}
