import { LIMITS } from '@debris/core/limits';
import type { PushItem, PushOutcome } from '@debris/core/sync/wire';
import { SECOND } from '@debris/core/time';
import type { ResultOf } from 'gql.tada';
import { Push } from '../api/documents';
import { badReply, toClientError } from '../client-error';
import { nextInLine, sendable, type Scope } from '../outbox/progress';
import type { Entry } from '../outbox/queue';
import type { CloneDetection } from './clone-detection';
import { adaptiveSize, countFailure, type Pass, type SyncParts } from './pass';

/** Under three seconds at 200 kbit/s. A larger item, such as a boundary, goes alone. */
const BATCH_BYTES = 64_000;
const TIMEOUT_MS = 20 * SECOND;

type Batch = Map<Entry, PushItem | undefined>;
type PushResponse = ResultOf<typeof Push>['push'];

export function createPush(parts: SyncParts, cloneDetection: CloneDetection) {
  const { api, time, outbox, account } = parts;
  const { queue } = outbox;
  const size = adaptiveSize(1, LIMITS.pushItems);

  function isAnothers(item: PushItem | undefined): boolean {
    const { memberships } = account.store.getState();
    return memberships.some(
      (m) => m.project.id === item?.projectId && m.memberId !== item.authorId,
    );
  }

  /** Returns the queued edit that must reach the server before `item`. Facts have no ordering. */
  function findPredecessor(item: PushItem | undefined, batch: Batch): Entry | undefined {
    if (item?.type !== 'edit') return undefined;
    return queue
      .about(item.rowId)
      .find((entry) => entry.id === item.afterEditId && !batch.has(entry));
  }

  function buildBatch(waiting: Entry[]): Batch {
    const batch: Batch = new Map();
    const candidates = nextInLine(waiting);
    let byteCount = 0;
    for (const entry of candidates) {
      byteCount += queue.text(entry).length;
      if (batch.size === size.get() || (batch.size > 0 && byteCount > BATCH_BYTES)) break;
      const item = queue.item(entry);
      const predecessor = findPredecessor(item, batch);
      if (item?.type === 'edit' && isAnothers(item)) entry.blocked = 'needsAuthor';
      else if (predecessor) entry.blocked = predecessor.blocked;
      else batch.set(entry, item);
    }
    if (batch.size > 0 || candidates.length === 0) return batch;
    return buildBatch(waiting.filter((entry) => !candidates.includes(entry)));
  }

  async function pushItems(
    { signal }: Pass,
    projectId: string,
    items: unknown[],
  ): Promise<PushResponse> {
    const requestedAt = time.now();
    const { push } = await api.mutate(
      Push,
      { projectId, items },
      { signal, timeoutMs: TIMEOUT_MS },
    );
    if (push.results.length !== items.length) throw badReply();
    time.meet(push.serverTime, requestedAt);
    return push;
  }

  function whyKept(item: PushItem | undefined, outcome: PushOutcome | undefined): Entry['blocked'] {
    switch (outcome) {
      case 'stored':
      case 'notApplied':
        return null;
      case 'setAside':
        // What does not count from this sender may still count from its author.
        return isAnothers(item) ? 'needsAuthor' : null;
      case 'needsAuthor':
        return outcome;
      default:
        return 'refused';
    }
  }

  /** Each item is logged before it is dequeued, so a crash can only cause a repeated push. */
  function applyResults(scope: Scope, batch: Batch, response: PushResponse): void {
    if (response.deviceIsCloned) cloneDetection.markCloned();
    const completed = [...batch].flatMap(([entry, item], index) => {
      const { outcome, message } = response.results[index] ?? {};
      entry.blocked = whyKept(item, outcome);
      return entry.blocked ? [] : { entry, item, outcome, message: message ?? '' };
    });
    const readable = completed.flatMap(({ item, ...result }) => (item ? { item, ...result } : []));
    const acknowledged = readable
      .filter(({ outcome }) => outcome !== 'notApplied')
      .map(({ item }) => item);
    if (acknowledged.length > 0) outbox.logAcknowledged(scope, response, acknowledged);
    outbox.notices.add(readable.filter(({ outcome }) => outcome !== 'stored'));
    const entries = completed.map(({ entry }) => entry);
    entries.forEach(queue.remove);
    outbox.announce(entries);
  }

  async function sendBatch(pass: Pass, batch: Batch, waiting: Entry[]): Promise<void> {
    const carried = [...batch.keys()];
    const scope = carried[0] as Scope;
    try {
      for (const entry of carried) entry.sending = true;
      outbox.announce();
      // What this phone cannot read any more, the server still keeps whole for an admin.
      const items = [...batch].map(([entry, item]) => item ?? { damaged: queue.text(entry) });
      const response = await pushItems(pass, scope.projectId, items);
      await outbox.confirm(scope, response);
      applyResults(scope, batch, response);
      size.grow();
      pass.progressed = true;
    } catch (error) {
      if (toClientError(error).code === 'FORBIDDEN') {
        for (const entry of waiting)
          if (entry.projectId === scope.projectId) entry.blocked = 'needsMember';
        return;
      }
      if (!pass.signal.aborted) size.shrinkFrom(carried.length);
      countFailure(parts, pass, { carried, waiting, error });
      throw error;
    } finally {
      for (const entry of carried) entry.sending = false;
      outbox.announce();
    }
  }

  return {
    /** Sends all that the person signed in may send, whichever project it is for. */
    async drainQueue(pass: Pass): Promise<void> {
      for (;;) {
        const waiting = sendable(queue.entries, pass.server);
        const batch = buildBatch(waiting);
        if (batch.size === 0) break;
        await sendBatch(pass, batch, waiting);
      }
      await cloneDetection.renewDeviceIfCloned(pass);
    },

    /** An empty push shows whether a project that is no longer pulled has been restored. */
    async checkOn(pass: Pass, projectId: string): Promise<boolean> {
      try {
        return await outbox.confirm(
          { server: pass.server, projectId },
          await pushItems(pass, projectId, []),
        );
      } catch (error) {
        if (toClientError(error).code === 'FORBIDDEN') return false;
        throw error;
      }
    },
  };
}
