import { LIMITS } from '@debris/core/limits';
import { LRUCache } from 'lru-cache';
import pg from 'pg';
import { Refusal } from '../errors';
import type { ServerParts } from '../services';
import { readSetup, type ServerSetup } from '../setup/read-setup';
import { writeBatch } from './batch';
import { writeProject, type ProjectWrite } from './project-write';
import { readEntry, type PushResult, type Sender, type Submission } from './submission';

const ITEMS_PER_TRANSACTION = 1000;

export interface Ledger {
  /** The one way in for facts and edits. It answers after commit, item by item. */
  submit(
    projectId: string,
    sender: Sender,
    items: readonly unknown[],
    expectedVersion?: number,
  ): Promise<PushResult>;
}

interface Waiting {
  submission: Submission;
  resolve(result: PushResult): void;
  reject(error: unknown): void;
}

/** A failure that the content caused and would cause again, unlike a lost connection. */
const causedByContent = (error: unknown) =>
  error instanceof TypeError ||
  error instanceof RangeError ||
  (error instanceof pg.DatabaseError && /^(22|54)/.test(error.code ?? ''));

/** Requests that wait for a project's lock share the next transaction, and so its commit. */
export function createLedger(parts: ServerParts): Ledger {
  const queues = new Map<string, Waiting[]>();
  const setups = new LRUCache<string, { stamp: string; setup: ServerSetup }>({ max: 100 });

  /** The stamp is read under the lock, so a kept set-up is never stale. */
  async function setupFor({ trx, projectId, counter }: ProjectWrite): Promise<ServerSetup> {
    const stamp = `${counter.epoch} ${counter.setupSeq}`;
    const kept = setups.get(projectId);
    if (kept?.stamp === stamp) return kept.setup;
    const setup = await readSetup(trx, projectId);
    setups.set(projectId, { stamp, setup });
    return setup;
  }

  const commit = (projectId: string, submissions: Submission[]) =>
    writeProject(parts, projectId, async (write) =>
      writeBatch(write, await setupFor(write), submissions),
    );

  /** Narrows a failure down to the item that causes it, and sets that one aside. */
  async function commitAlone(projectId: string, submission: Submission): Promise<PushResult> {
    const { entries } = submission;
    const retry = (some: Submission['entries']) =>
      commitAlone(projectId, { ...submission, entries: some });
    try {
      return (await commit(projectId, [submission]))[0] as PushResult;
    } catch (error) {
      if (!causedByContent(error) || !entries.some((entry) => 'item' in entry)) throw error;
      if (entries.length === 1) {
        parts.reportError(error);
        return retry([{ sent: entries[0]?.sent, unreadable: 'The server could not store it.' }]);
      }
      const first = await retry(entries.slice(0, entries.length >> 1));
      const second = await retry(entries.slice(entries.length >> 1));
      return {
        results: [...first.results, ...second.results],
        epoch: second.epoch,
        deviceIsCloned: first.deviceIsCloned || second.deviceIsCloned,
      };
    }
  }

  async function commitGroup(projectId: string, group: Waiting[]): Promise<void> {
    const submissions = group.map(({ submission }) => submission);
    const shared = group.length > 1 ? await commit(projectId, submissions).catch(() => []) : [];
    for (const [index, { submission, resolve, reject }] of group.entries()) {
      const result = shared[index];
      if (result) resolve(result);
      else await commitAlone(projectId, submission).then(resolve, reject);
    }
  }

  async function drain(projectId: string, queue: Waiting[]): Promise<void> {
    queues.set(projectId, queue);
    while (queue.length > 0) {
      let items = 0;
      const full = queue.findIndex(
        (w) => (items += w.submission.entries.length) > ITEMS_PER_TRANSACTION,
      );
      await commitGroup(projectId, queue.splice(0, full === -1 ? queue.length : full));
    }
    queues.delete(projectId);
  }

  return {
    submit(projectId, sender, items, expectedVersion) {
      if (items.length > LIMITS.pushItems) {
        throw new Refusal('TOO_LARGE', `Send at most ${LIMITS.pushItems} items at a time.`);
      }
      const entries = items.map((item) => readEntry(projectId, item));
      return new Promise((resolve, reject) => {
        const waiting = { submission: { sender, entries, expectedVersion }, resolve, reject };
        const queue = queues.get(projectId);
        if (queue) queue.push(waiting);
        else void drain(projectId, [waiting]);
      });
    },
  };
}
