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
  const changes = createStore<Change>(() => ({ entries: [], saved: [] }));
  const announce = (entries: Change['entries'] = [], saved: Change['saved'] = []) =>
    changes.setState({ entries, saved });
  const epochs = new Map<string, Vouching>();

  /** Resolves once all are stored. If it rejects, none is queued. */
  async function add(server: string, items: Iterable<PushItem>, resent = false): Promise<void> {
    const added: Entry[] = [];
    const types = new Set<PushItem['type']>();
    try {
      await eachInSlices(clock, items, (item) => {
        const entry = queue.entryFor(server, item);
        added.push(entry);
        types.add(item.type);
        // Photos first: a kill may leave a photo without its fact, but never the reverse.
        if (item.type !== 'edit') {
          const details = { recordId: entry.recordId, at: recordedAt(item), resent };
          for (const { id } of photosOf(item)) photos.add(entry, id, details);
        }
        queue.write(entry, item);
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

  return {
    queue,
    photos,
    sent,
    notices: createNotices(storage),
    changes,
    announce,
    add,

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
      if (doubtful.length > 0) await add(scope.server, items(), true);
      await eachInSlices(clock, doubtful, sent.remove);
      await eachInSlices(clock, sent.before(scope, serverTime - RESEND_WINDOW), sent.remove);
      epochs.set(scope.projectId, { epoch, serverTime });
      return doubtful.length > 0;
    },
  };
}
export type Outbox = ReturnType<typeof createOutbox>;
