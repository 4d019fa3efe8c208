import { LIMITS } from '@debris/core/limits';
import type { PushItem, PushOutcome } from '@debris/core/sync/wire';
import { SECOND } from '@debris/core/time';
import type { ResultOf } from 'gql.tada';
import { Push, RenewDevice } from '../api/documents';
import { badReply, toClientError } from '../client-error';
import { nextInLine, sendable, type Scope } from '../outbox/progress';
import type { Entry } from '../outbox/queue';
import { paired } from '../storage/paired';
import { adaptiveSize, countFailure, type Pass, type SyncParts } from './pass';

/** Under three seconds at 200 kbit/s. A larger item, such as a boundary, goes alone. */
const BATCH_BYTES = 64_000;
const PATIENCE = 20 * SECOND;

type Batch = Map<Entry, PushItem | undefined>;
type Answer = ResultOf<typeof Push>['push'];

export function createPush(parts: SyncParts) {
  const { ports, api, time, outbox, account, session } = parts;
  const { queue } = outbox;
  const size = adaptiveSize(1, LIMITS.pushItems);
  /** The server says so only once, so it is kept until the device has a new id. */
  const clonedId = paired<string | null>(ports.storage, 'cloned');

  function isAnothers(item: PushItem | undefined): boolean {
    const { memberships } = account.store.getState();
    return memberships.some(
      (m) => m.project.id === item?.projectId && m.memberId !== item.authorId,
    );
  }

  /** Edits of one row must arrive in the order they were made. Facts may arrive in any. */
  const waitsForEarlier = (item: PushItem | undefined, batch: Batch) =>
    item?.type === 'edit' &&
    queue.about(item.rowId).some((entry) => entry.id === item.afterEditId && !batch.has(entry));

  function nextBatch(waiting: Entry[]): Batch {
    const batch: Batch = new Map();
    const line = nextInLine(waiting);
    let bytes = 0;
    for (const entry of line) {
      bytes += queue.text(entry).length;
      if (batch.size === size.get() || (batch.size > 0 && bytes > BATCH_BYTES)) break;
      const item = queue.item(entry);
      if (item?.type === 'edit' && isAnothers(item)) entry.blocked = 'needsAuthor';
      else if (!waitsForEarlier(item, batch)) batch.set(entry, item);
    }
    const allWait = batch.size === 0 && line.length > 0;
    return allWait ? nextBatch(waiting.filter((entry) => !line.includes(entry))) : batch;
  }

  async function ask({ signal }: Pass, projectId: string, items: unknown[]): Promise<Answer> {
    const askedAt = time.now();
    const { push } = await api.mutate(Push, { projectId, items }, { signal, patience: PATIENCE });
    if (push.results.length !== items.length) throw badReply();
    time.meet(push.serverTime, askedAt);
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

  /** Each item is somewhere else before it leaves the queue, so a kill can only repeat it. */
  function settle(scope: Scope, batch: Batch, answer: Answer): void {
    if (answer.deviceIsCloned) clonedId.set(account.store.getState().deviceId);
    const done = [...batch].flatMap(([entry, item], at) => {
      const { outcome, message } = answer.results[at] ?? {};
      entry.blocked = whyKept(item, outcome);
      return entry.blocked ? [] : { entry, item, outcome, message: message ?? '' };
    });
    const readable = done.flatMap(({ item, ...result }) => (item ? { item, ...result } : []));
    const held = readable.filter(({ outcome }) => outcome !== 'notApplied').map(({ item }) => item);
    if (held.length > 0) outbox.sent.add(scope, answer, held);
    outbox.notices.add(readable.filter(({ outcome }) => outcome !== 'stored'));
    const entries = done.map(({ entry }) => entry);
    entries.forEach(queue.remove);
    outbox.announce(entries);
  }

  async function send(pass: Pass, batch: Batch, waiting: Entry[]): Promise<void> {
    const carried = [...batch.keys()];
    const scope = carried[0] as Scope;
    try {
      for (const entry of carried) entry.sending = true;
      outbox.announce();
      // What this phone cannot read any more, the server still keeps whole for an admin.
      const items = [...batch].map(([entry, item]) => item ?? { damaged: queue.text(entry) });
      const answer = await ask(pass, scope.projectId, items);
      await outbox.confirm(scope, answer);
      settle(scope, batch, answer);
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
    async queued(pass: Pass): Promise<void> {
      for (;;) {
        const waiting = sendable(queue.entries, pass.server);
        const batch = nextBatch(waiting);
        if (batch.size === 0) break;
        await send(pass, batch, waiting);
      }
      if (clonedId.get() !== account.store.getState().deviceId) return;
      const { renewDevice } = await api.mutate(RenewDevice, {}, { ...pass, patience: PATIENCE });
      await session.adopt(renewDevice);
    },

    /** An empty push shows whether a project that is no longer pulled has been restored. */
    async checkOn(pass: Pass, projectId: string): Promise<boolean> {
      try {
        return await outbox.confirm(
          { server: pass.server, projectId },
          await ask(pass, projectId, []),
        );
      } catch (error) {
        if (toClientError(error).code === 'FORBIDDEN') return false;
        throw error;
      }
    },
  };
}
