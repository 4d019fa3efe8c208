import { recordIdOf, type Fact } from '@debris/core/facts/fact';
import { LIMITS } from '@debris/core/limits';
import type { Changes } from '@debris/core/sync/wire';
import { ownerPrefix, recordIdOfTicket } from '@debris/core/tickets/ticket-id';
import { unreachable } from '../client-error';
import type { Outbox } from '../outbox/outbox';
import type { Scope } from '../outbox/progress';
import type { Target } from '../outbox/queue';
import type { ClientPorts } from '../ports';
import { eachInSlices, pause } from '../slices';
import { flush } from '../storage/section';
import { openCache, SMALL_ENTITIES, type RecordKind } from './cache';
import { createLists } from './lists';
import { createOwnWork } from './own-work';
import { createRecords } from './records';
import { createSetupView } from './setup-view';
import { createVisitors } from './visitors';

interface Parts {
  ports: Pick<ClientPorts, 'storage' | 'clock'>;
  outbox: Outbox;
  scope: Scope;
  memberId: string;
  /** Tells screens to read again. */
  publish(): void;
}

interface Page {
  changes: Changes;
  cursor: string;
  hasMore: boolean;
  reset: boolean;
}

/** Old tickets are dropped this many at a time. */
const TRIM_SLACK = 250;

/** This phone's copy of one project, and how the server's pages get into it. */
export function openReplica({
  ports: { storage, clock },
  outbox,
  scope,
  memberId,
  publish,
}: Parts) {
  const cache = openCache(storage, scope.projectId);
  let bookmark = cache.bookmark();
  if (bookmark?.server !== scope.server || !cache.rows('project')[0]) bookmark = undefined;
  let echoedAt = bookmark?.echoedAt ?? outbox.sent.latest();
  let closed = false;

  const own = createOwnWork(outbox, scope, echoedAt);
  const view = createSetupView(cache, own, memberId);
  const records = createRecords(cache, own, view);
  const lists = createLists(records, clock, publish);
  const visitors = createVisitors(records);

  function touch({ subject, recordId }: Target): void {
    if (subject === 'truck' || subject === 'ticket') {
      if (subject === 'truck') lists.trucks.touch(recordId);
      for (const owner of records.forget(subject, recordId).map(ownerPrefix)) {
        lists.tickets.touch(owner);
        visitors.forget(owner);
      }
      return;
    }
    view.forget(subject);
    if (subject === 'member' || subject === 'boundary') return;
    records.forgetAllTickets();
    lists.tickets.touchAll();
    visitors.forget('');
  }

  /** Set-up is reread a table at a time, so one row stands for all of its table. */
  function touchAll(targets: readonly Target[]): void {
    const keyOf = ({ subject, recordId }: Target) =>
      subject === 'truck' || subject === 'ticket' ? recordId : subject;
    new Map(targets.map((target) => [keyOf(target), target])).forEach(touch);
  }

  // A replica opened later on the same cache would not see what this one went on to write.
  function checkOpen() {
    if (closed) throw unreachable();
  }

  const drop = (kind: RecordKind, ids: Iterable<string>) =>
    eachInSlices(clock, ids, (id) => {
      checkOpen();
      cache.drop(kind, id);
      touch({ subject: kind, recordId: id });
      if (kind === 'ticket') records.unlist(id);
    });

  const put = (kind: RecordKind, changed: Fact[][] = []) =>
    eachInSlices(clock, changed, (facts) => {
      checkOpen();
      if (!facts[0]) return;
      const recordId = recordIdOf(facts[0]);
      cache.putRecord(kind, recordId, facts);
      touch({ subject: kind, recordId });
    });

  async function storeChanges(changes: Changes, shouldReset: boolean) {
    if (shouldReset) {
      cache.dropBookmark();
      bookmark = undefined;
      await drop('ticket', cache.ids('ticket'));
      await drop('truck', cache.ids('truck'));
    }
    checkOpen();
    cache.putSetup(changes, shouldReset);
    for (const subject of [...SMALL_ENTITIES, 'boundary'] as const) {
      if (shouldReset || changes[subject]?.length) touch({ subject, recordId: scope.projectId });
    }
    if (shouldReset) cache.truckNames.clear();
    cache.truckNames.addFacts(changes.trucks?.flat() ?? []);
    await put('truck', changes.trucks);
    await put('ticket', changes.tickets);
    await flush(storage);
  }

  let trimAbove = LIMITS.recentTickets + TRIM_SLACK;
  async function evictOldTickets() {
    if (records.ticketCount() <= trimAbove) return;
    await lists.warm();
    const evictedIds = new Set(records.ticketIds());
    await eachInSlices(clock, lists.tickets.items().entries(), ([index, { id, status }]) => {
      if (index < LIMITS.recentTickets || status === 'open')
        evictedIds.delete(recordIdOfTicket(id));
    });
    await drop('ticket', evictedIds);
    trimAbove = Math.max(LIMITS.recentTickets, records.ticketCount()) + TRIM_SLACK;
  }

  return {
    scope,
    memberId,
    cache,
    own,
    view,
    records,
    lists,
    visitors,
    touchAll,
    cursor: () => bookmark?.cursor ?? null,
    isFilled: () => bookmark?.filled ?? false,

    async apply({ changes, cursor, hasMore, reset }: Page): Promise<void> {
      const shouldReset = reset || !bookmark;
      const hasNews = shouldReset || Object.values(changes).some((rows) => rows.length > 0);
      const isSettled = bookmark?.filled && echoedAt === outbox.sent.latest();
      if (!hasNews && isSettled && cursor === bookmark?.cursor) return;
      try {
        // Parsing the reply has used up this turn.
        await pause(clock);
        checkOpen();
        await storeChanges(changes, shouldReset);
        checkOpen();
        if (!hasMore) {
          echoedAt = outbox.sent.latest();
          touchAll(own.echoed());
        }
        bookmark = { server: scope.server, cursor, filled: bookmark?.filled || !hasMore, echoedAt };
        cache.setBookmark(bookmark);
        if (changes.tickets?.length) await evictOldTickets();
      } finally {
        publish();
      }
    },

    /** For someone who may no longer read the project. */
    erase: () => storeChanges({}, true),

    close(): void {
      closed = true;
      lists.close();
    },
  };
}
export type Replica = ReturnType<typeof openReplica>;
