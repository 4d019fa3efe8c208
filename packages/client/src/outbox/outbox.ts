import { recordedAt } from '@debris/core/facts/history';
import { photosOf } from '@debris/core/facts/photos';
import { LIMITS } from '@debris/core/limits';
import type { PushItem } from '@debris/core/sync/wire';
import { DAY } from '@debris/core/time';
import { createStore } from 'zustand/vanilla';
import type { ClientPorts } from '../ports';
import { eachInSlices } from '../slices';
import { flush, tryWrite } from '../storage/section';
import { createNotices } from './notices';
import { createPhotoQueue } from './photo-queue';
import type { Scope } from './progress';
import { createQueue, targetOf, type Entry } from './queue';
import { createSaveJournal, type Save } from './save-journal';
import { createSentLog, type Vouching } from './sent-log';

export const RESEND_WINDOW = LIMITS.resendDays * DAY;

// Tickets name sites and debris types, so those are made again. Any other edit could undo what an
// admin has done since the restore.
const isResent = (item: PushItem) =>
  item.type !== 'edit' ||
  (item.baseVersion === 0 && (item.entity === 'site' || item.entity === 'debrisType'));

interface Change {
  /** Those that came or went. None if only their progress changed. */
  entries: readonly Entry[];
  /** The types of what came. */
  saved: readonly PushItem['type'][];
}

/** Everything recorded on this device, from saving it until no restore can need it any more. */
export function createOutbox(ports: Pick<ClientPorts, 'storage' | 'clock' | 'reporter'>) {
  const { storage, clock } = ports;
  const queue = createQueue(storage);
  const photos = createPhotoQueue(storage);
  const sent = createSentLog(storage);
  const journal = createSaveJournal(storage);
  const changes = createStore<Change>(() => ({ entries: [], saved: [] }));
  const announce = (entries: Change['entries'] = [], saved: Change['saved'] = []) =>
    changes.setState({ entries, saved });
  const epochs = new Map<string, Vouching>();

  /** With `resent`, the uploader first asks the server whether it lacks each photo. */
  function enqueuePhotos(scope: Scope, item: PushItem, { resent }: { resent: boolean }): void {
    if (item.type === 'edit') return;
    const details = { recordId: targetOf(item).recordId, at: recordedAt(item), resent };
    for (const { id } of photosOf(item)) {
      if (!photos.uploads.has(id)) photos.add(scope, id, details);
    }
  }

  /** Photos are written first: a crash may leave a photo without its fact, but not the reverse. */
  function writeEntry(entry: Entry, item: PushItem, options: { resent: boolean }): void {
    enqueuePhotos(entry, item, options);
    queue.write(entry, item);
  }

  /** Resolves once all `items` are stored. If it rejects, none is queued. */
  async function enqueueItems(
    server: string,
    items: Iterable<PushItem>,
    options: { resent: boolean },
  ): Promise<void> {
    const added: Entry[] = [];
    const types = new Set<PushItem['type']>();
    try {
      await eachInSlices(clock, items, (item) => {
        const entry = queue.entryFor(server, item);
        added.push(entry);
        types.add(item.type);
        writeEntry(entry, item, options);
      });
      await flush(storage);
    } catch (error) {
      for (const entry of added) tryWrite(() => queue.remove(entry));
      ports.reporter.report('storage', 'saveFailed');
      throw error;
    }
    added.forEach(queue.admit);
    announce(added, [...types]);
  }

  const isQueued = (item: PushItem) =>
    queue.about(targetOf(item).recordId).some(({ id }) => id === item.id);

  function completeSave({ server, items }: Save): void {
    for (const item of items) {
      if (isQueued(item)) continue;
      const entry = queue.entryFor(server, item);
      writeEntry(entry, item, { resent: false });
      queue.admit(entry);
    }
  }
  journal.replaySaves(completeSave);

  return {
    queue,
    photos,
    sent,
    notices: createNotices(storage),
    changes,
    announce,

    /** Queues all `items` or none, even if the app is killed between two writes. */
    add: (server: string, items: readonly PushItem[]): Promise<void> =>
      journal.runAtomically({ server, items }, () =>
        enqueueItems(server, items, { resent: false }),
      ),

    /**
     * Keeps `items` for resending after a restore. A photo that was uploaded before its fact is
     * queued again, since a restore between the two would otherwise lose it.
     */
    logAcknowledged(scope: Scope, response: Vouching, items: PushItem[]): void {
      for (const item of items) enqueuePhotos(scope, item, { resent: true });
      sent.add(scope, response, items);
    },

    /** Projects with work that the server has not vouched for since the sign-in began. */
    unconfirmed: (server: string): string[] =>
      sent.projectsOn(server).filter((projectId) => !epochs.has(projectId)),

    /** A restore ends every sign-in, so each new one starts in doubt. */
    doubtAll: () => epochs.clear(),

    /**
     * Queues again what the server acknowledged under another epoch, and forgets what it has held
     * for longer than any restore goes back. True if there is something to send.
     */
    async confirm(scope: Scope, { epoch, serverTime }: Vouching): Promise<boolean> {
      const known = epochs.get(scope.projectId);
      if (known?.epoch === epoch && serverTime - known.serverTime < DAY) return false;
      const doubtful = sent.outside(scope, epoch);
      function* items() {
        for (const batch of doubtful) {
          yield* sent.items(batch).filter((item) => isResent(item) && !isQueued(item));
        }
      }
      if (doubtful.length > 0) await enqueueItems(scope.server, items(), { resent: true });
      await eachInSlices(clock, doubtful, sent.remove);
      await eachInSlices(clock, sent.before(scope, serverTime - RESEND_WINDOW), sent.remove);
      epochs.set(scope.projectId, { epoch, serverTime });
      return doubtful.length > 0;
    },
  };
}
export type Outbox = ReturnType<typeof createOutbox>;
