import { LIMITS } from '@debris/core/limits';
import { LRUCache } from 'lru-cache';
import { Refusal } from '../errors';
import type { ServerParts } from '../services';
import { readEntry, type PushResult, type Sender } from './submission';
import { createWriteQueue, type WriteQueue } from './write-queue';

const MAX_CACHED_PROJECTS = 100;

export interface Ledger {
  /** The only entry point for facts and edits. Resolves after commit, with a result per item. */
  submit(
    projectId: string,
    sender: Sender,
    items: readonly unknown[],
    expectedVersion?: number,
  ): Promise<PushResult>;
  /** Resolves when this server has finished the project's submissions received so far. */
  waitForSubmissions(projectId: string): Promise<void>;
}

export function createLedger(parts: ServerParts): Ledger {
  // An evicted queue still drains. Two queues for one project are as safe as two servers.
  const queues = new LRUCache<string, WriteQueue>({
    max: MAX_CACHED_PROJECTS,
    memoMethod: (projectId) => createWriteQueue(parts, projectId),
  });
  return {
    submit(projectId, sender, items, expectedVersion) {
      if (items.length > LIMITS.pushItems) {
        throw new Refusal('TOO_LARGE', `Send at most ${LIMITS.pushItems} items at a time.`);
      }
      const entries = items.map((item) => readEntry(projectId, item));
      return queues.memo(projectId).enqueueSubmission({ sender, entries, expectedVersion });
    },
    async waitForSubmissions(projectId) {
      await queues.get(projectId)?.waitForSubmissions();
    },
  };
}
