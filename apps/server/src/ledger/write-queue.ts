import { setImmediate } from 'node:timers/promises';
import type { ServerParts } from '../services';
import type { ProjectCache } from './batch';
import { commitWithBisection, commitWithLock } from './locked-commit';
import { prepareOptimisticCommit, type OptimisticCommit } from './optimistic-commit';
import type { PushResult, Submission } from './submission';

/** At least `LIMITS.pushItems`, so that any request fits in a batch. */
const MAX_BATCH_ITEMS = 500;

interface PendingRequest {
  submission: Submission;
  resolve(result: PushResult): void;
  reject(error: unknown): void;
}

export interface WriteQueue {
  /** Resolves after the submission is committed. */
  enqueueSubmission(submission: Submission): Promise<PushResult>;
  /** Resolves when every submission enqueued so far has been committed or has failed. */
  waitForSubmissions(): Promise<unknown>;
}

function dequeueBatch(queue: PendingRequest[]): PendingRequest[] {
  let requestCount = 0;
  let itemCount = 0;
  for (const { submission } of queue) {
    itemCount += submission.entries.length;
    if (itemCount > MAX_BATCH_ITEMS) break;
    requestCount++;
  }
  return queue.splice(0, requestCount);
}

const getSubmissions = (batch: PendingRequest[]) => batch.map(({ submission }) => submission);

function resolveBatch(batch: PendingRequest[], results: PushResult[]): void {
  results.forEach((result, index) => batch[index]?.resolve(result));
}

function hasConflict(first: OptimisticCommit, second: OptimisticCommit): boolean {
  return [...first.conflictKeys].some((key) => second.conflictKeys.has(key));
}

/**
 * Commits one project's submissions in order. Waiting requests share a transaction, and each batch
 * is computed while PostgreSQL stores the previous one. Whenever that optimistic path cannot be
 * used or fails, the batch is computed again under the project's lock.
 */
export function createWriteQueue(parts: ServerParts, projectId: string): WriteQueue {
  const queue: PendingRequest[] = [];
  let isDraining = false;
  let lastResult: Promise<PushResult> | undefined;
  /** Every locked commit replaces this object, which invalidates batches computed from it. */
  let cache: ProjectCache | undefined;
  let inFlight: { commit: OptimisticCommit; completion: Promise<void> } | undefined;

  async function commitSubmissions(submissions: Submission[]): Promise<PushResult[]> {
    const oldCache = cache;
    cache = undefined;
    const committed = await commitWithLock(parts, projectId, oldCache, submissions);
    cache = committed.cache;
    return committed.results;
  }

  async function commitSubmission(submission: Submission): Promise<PushResult> {
    const [result] = await commitSubmissions([submission]);
    return result as PushResult;
  }

  /** If the shared transaction fails, each request is retried alone and gets its own error. */
  async function runLockedCommit(batch: PendingRequest[]): Promise<void> {
    if (batch.length > 1) {
      const results = await commitSubmissions(getSubmissions(batch)).catch(() => null);
      if (results) return resolveBatch(batch, results);
    }
    for (const { submission, resolve, reject } of batch) {
      await commitWithBisection(submission, commitSubmission, parts.reportError).then(
        resolve,
        reject,
      );
    }
  }

  async function runOptimisticCommit(batch: PendingRequest[], commit: OptimisticCommit) {
    const isCommitted = await commit.execute().catch(() => false);
    if (isCommitted) resolveBatch(batch, commit.results);
    else await runLockedCommit(batch);
    inFlight = undefined;
  }

  /** Resolves when the next batch may be computed, which can be before this one is committed. */
  async function startCommit(batch: PendingRequest[]): Promise<void> {
    const previous = inFlight;
    const assumedCache = cache;
    const commit =
      assumedCache &&
      (await prepareOptimisticCommit(parts, assumedCache, getSubmissions(batch)).catch(() => null));
    await previous?.completion;
    if (!commit) return runLockedCommit(batch);
    const isStale = cache !== assumedCache || (previous && hasConflict(commit, previous.commit));
    // No commit is in flight now, so the second attempt cannot be stale.
    if (isStale) return startCommit(batch);
    assumedCache.counter = commit.counter;
    inFlight = { commit, completion: runOptimisticCommit(batch, commit) };
  }

  async function drainQueue(): Promise<void> {
    isDraining = true;
    while (queue.length > 0) {
      // Lets the requests that arrive in this event loop iteration join the batch.
      await setImmediate();
      await startCommit(dequeueBatch(queue));
    }
    isDraining = false;
  }

  return {
    enqueueSubmission(submission) {
      lastResult = new Promise((resolve, reject) => queue.push({ submission, resolve, reject }));
      if (!isDraining) void drainQueue();
      return lastResult;
    },
    waitForSubmissions: () => Promise.allSettled([lastResult]),
  };
}
