import { isTicketFact } from '@debris/core/facts/fact';
import { ticketNoOf } from '@debris/core/tickets/ticket-id';
import type { ServerParts } from '../services';
import { processBatch, type ProjectCache } from './batch';
import { createConditionalCommitQuery } from './changes';
import { createProjectWrite, type ProjectCounter } from './project-write';
import { getTruckId } from './recompute';
import type { Records } from './records';
import type { PushResult, Submission } from './submission';

/** A batch that was computed without the project's lock, and is not stored yet. */
export interface OptimisticCommit {
  results: PushResult[];
  /** The project's counter after this commit. */
  counter: ProjectCounter;
  /** Two batches with no key in common cannot affect each other's rows or results. */
  conflictKeys: Set<string>;
  /** Returns false, having stored nothing, if another writer has changed the project. */
  execute(): Promise<boolean>;
}

/** The ledger finds rows only by record id, ticket number, fact id and truck id. */
function getConflictKeys(shortCode: string, records: Records): Set<string> {
  const keys = new Set<string>();
  for (const [recordId, facts] of records) {
    keys.add(recordId).add(ticketNoOf(shortCode, recordId));
    for (const fact of facts) keys.add(fact.id).add(getTruckId(fact) ?? recordId);
  }
  return keys;
}

function hasOnlyTicketFacts({ entries }: Submission): boolean {
  return entries.every(
    (entry) => 'item' in entry && entry.item.type !== 'edit' && isTicketFact(entry.item),
  );
}

/**
 * Computes a batch on the assumption that `cache` is current. Returns null if the batch needs the
 * lock, because it changes set-up or trucks, or sets an item aside.
 */
export async function prepareOptimisticCommit(
  { db, now }: ServerParts,
  cache: ProjectCache,
  submissions: Submission[],
): Promise<OptimisticCommit | null> {
  if (!submissions.every(hasOnlyTicketFacts)) return null;
  const { id: projectId, shortCode } = cache.setup.project;
  const write = createProjectWrite(db, projectId, now(), cache.counter);
  const batch = await processBatch(write, cache, submissions);
  if (batch.setAsideRows.length > 0) return null;
  const query = createConditionalCommitQuery(batch.changes);
  return {
    results: batch.results,
    counter: write.counter,
    conflictKeys: getConflictKeys(shortCode, batch.records),
    execute: async () => (await db.executeQuery(query)).rows.length > 0,
  };
}
