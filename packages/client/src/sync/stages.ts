import { hasFailed, sendable } from '../outbox/progress';
import type { Pass, SyncParts } from './pass';
import { createPull } from './pull';
import { createPush } from './push';
import { createUpload } from './upload';

export type Extent = 'push' | 'full';

/** What one sync does: push, then pull, then photos. */
export function createStages(parts: SyncParts, onPulled: (projectId: string) => void) {
  const { outbox, current, session, files, time } = parts;
  const push = createPush(parts);
  const pull = createPull(parts);
  const uploadPhotos = createUpload(parts);
  let othersChecked = false;

  async function catchUp(pass: Pass): Promise<boolean> {
    const replica = current.get();
    if (!replica) await session.refresh();
    else if (await pull(pass, replica)) onPulled(replica.scope.projectId);
    else return false;

    let resending = false;
    for (const projectId of othersChecked ? [] : outbox.unconfirmed(pass.server)) {
      if (await push.checkOn(pass, projectId)) resending = true;
    }
    othersChecked = true;
    return !resending;
  }

  async function afterPush(pass: Pass): Promise<boolean> {
    if (!(await catchUp(pass))) return false;
    // Photos wait for tickets, but not for ones that are out of retries.
    if (!sendable(outbox.queue.entries, pass.server).every(hasFailed)) {
      return outbox.photos.uploads.size === 0;
    }
    await uploadPhotos(pass);
    await files.sweep(time.now());
    return sendable(outbox.photos.uploads.values(), pass.server).length === 0;
  }

  return {
    /** False if there is more to do at once. */
    async run(pass: Pass, extent: Extent): Promise<boolean> {
      try {
        await push.queued(pass);
      } catch (error) {
        // An item that the server chokes on must not keep other phones' news away.
        if (!pass.signal.aborted) await Promise.allSettled([afterPush(pass)]);
        throw error;
      }
      return extent === 'push' || afterPush(pass);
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
