import pg from 'pg';
import type { ServerParts } from '../services';
import { readSetup } from '../setup/read-setup';
import { processBatch, type ProjectCache } from './batch';
import { saveChanges } from './changes';
import { writeProject } from './project-write';
import type { Entry, PushResult, Submission } from './submission';

/** Computes and stores a batch in one transaction that holds the project's lock. */
export function commitWithLock(
  parts: ServerParts,
  projectId: string,
  oldCache: ProjectCache | undefined,
  submissions: Submission[],
): Promise<{ results: PushResult[]; cache: ProjectCache }> {
  return writeProject(parts, projectId, async (write) => {
    const { trx, counter } = write;
    const isSetupCurrent =
      oldCache?.counter.epoch === counter.epoch && oldCache.counter.setupSeq === counter.setupSeq;
    const setup = isSetupCurrent ? oldCache.setup : await readSetup(trx, projectId);
    const trucks: ProjectCache['trucks'] = new Map();
    const batch = await processBatch(write, { setup, trucks }, submissions);
    await saveChanges(batch.changes);
    if (batch.setAsideRows.length > 0) {
      await trx
        .insertInto('setAside')
        .values(batch.setAsideRows)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
    return { results: batch.results, cache: { counter, setup: batch.setup, trucks } };
  });
}

/** Whether the items caused `error` and would cause it again, unlike a lost connection. */
function isContentError(error: unknown): boolean {
  return (
    error instanceof TypeError ||
    error instanceof RangeError ||
    (error instanceof pg.DatabaseError && /^(22|54)/.test(error.code ?? ''))
  );
}

/** Commits `submission`. After a content error it bisects, and sets aside the item that failed. */
export async function commitWithBisection(
  submission: Submission,
  commitSubmission: (submission: Submission) => Promise<PushResult>,
  reportError: ServerParts['reportError'],
): Promise<PushResult> {
  const { entries } = submission;
  const retryEntries = (subset: Entry[]) =>
    commitWithBisection({ ...submission, entries: subset }, commitSubmission, reportError);
  try {
    return await commitSubmission(submission);
  } catch (error) {
    if (!isContentError(error) || !entries.some((entry) => 'item' in entry)) throw error;
    if (entries.length === 1) {
      reportError(error);
      return retryEntries([
        { sent: entries[0]?.sent, unreadable: 'The server could not store it.' },
      ]);
    }
    const middleIndex = Math.floor(entries.length / 2);
    const first = await retryEntries(entries.slice(0, middleIndex));
    const second = await retryEntries(entries.slice(middleIndex));
    return {
      results: [...first.results, ...second.results],
      epoch: second.epoch,
      deviceIsCloned: first.deviceIsCloned || second.deviceIsCloned,
      changedTickets: new Map([...first.changedTickets, ...second.changedTickets]),
    };
  }
}
