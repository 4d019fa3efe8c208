import type { Fact } from '@debris/core/facts/fact';
import { can } from '@debris/core/permissions';
import type { Edit } from '@debris/core/setup/edit';
import type { Ticket } from '@debris/core/tickets/ticket';
import { deviceCodeOf, serialOf } from '@debris/core/tickets/ticket-id';
import type { Truck } from '@debris/core/trucks/truck';
import { hash } from 'node:crypto';
import type { Tables } from '../database/tables';
import { applyEdit } from '../setup/apply-edit';
import { readSetup, type ServerSetup } from '../setup/read-setup';
import { admitFact } from './admission';
import { createChanges, type Changes } from './changes';
import { openIntake } from './intake';
import type { ProjectCounter, ProjectWrite } from './project-write';
import { recomputeRecords } from './recompute';
import type { Records } from './records';
import type { Entry, ItemResult, PushResult, Sender, Submission } from './submission';

const STORED: ItemResult = { outcome: 'stored' };

/** Valid only while the project's stored counter equals `counter`. */
export interface ProjectCache {
  counter: ProjectCounter;
  setup: ServerSetup;
  /** The trucks read so far, by id. */
  trucks: Map<string, Truck>;
}

interface ProcessedBatch {
  /** In the order of the submissions. */
  results: PushResult[];
  changes: Changes;
  setAsideRows: Tables['setAside'][];
  /** Every record that the batch's facts were checked against or added to. */
  records: Records;
  /** The set-up after the batch's edits. */
  setup: ServerSetup;
}

function createSetAsideRow(
  write: ProjectWrite,
  sender: Sender,
  sent: unknown,
  reason: string,
): Tables['setAside'] {
  // JSON escapes the characters that PostgreSQL cannot store, so the item is kept unchanged.
  const body = JSON.stringify(sent);
  return {
    projectId: write.projectId,
    digest: hash('sha256', body),
    receivedAt: new Date(write.at),
    uploaderId: sender.memberId,
    deviceId: sender.deviceId,
    reason: reason.replaceAll('\0', ''),
    body,
  };
}

/** A phone numbers tickets from its own device code. Only paper carries another's. */
const opensOwnNumber = (fact: Fact) => fact.type === 'opened' && !fact.entered;

const usesAnothersNumber = (fact: Fact) =>
  opensOwnNumber(fact) &&
  'ticketId' in fact &&
  serialOf(fact.ticketId).deviceCode !== deviceCodeOf(fact.deviceId);

function getFacts(submissions: Submission[]): Fact[] {
  const facts: Fact[] = [];
  for (const { entries } of submissions) {
    for (const entry of entries) {
      if ('item' in entry && entry.item.type !== 'edit') facts.push(entry.item);
    }
  }
  return facts;
}

/**
 * Processes the items of `submissions` in order. Edits and truck rows are written at once, so they
 * need the project's lock. The caller stores the returned changes and set-aside rows.
 */
export async function processBatch(
  write: ProjectWrite,
  cache: Pick<ProjectCache, 'setup' | 'trucks'>,
  submissions: Submission[],
): Promise<ProcessedBatch> {
  let { setup } = cache;
  const intake = await openIntake(write, setup.project.shortCode, getFacts(submissions));
  const clonedDeviceIds = new Set<string>();
  const createdRowIds: string[] = [];

  async function processEdit(edit: Edit, { sender }: Submission): Promise<ItemResult> {
    if (edit.authorId !== sender.memberId) return { outcome: 'needsAuthor' };
    const author = setup.members.get(edit.authorId);
    if (!author?.active || !can(author.role, 'manage')) {
      return { outcome: 'notApplied', message: 'Only a project admin may change this.' };
    }
    const message = await applyEdit(write, edit, setup);
    if (message) return { outcome: 'notApplied', message };
    if (edit.baseVersion === 0) createdRowIds.push(edit.rowId);
    setup = await readSetup(write.trx, write.projectId);
    return STORED;
  }

  async function processFact(
    fact: Fact,
    { sender, expectedVersion }: Submission,
  ): Promise<ItemResult> {
    if (intake.isRepeat(fact)) return STORED;
    if (usesAnothersNumber(fact)) {
      return { outcome: 'setAside', message: 'Its number belongs to another phone.' };
    }
    if (expectedVersion !== undefined && expectedVersion !== intake.getVersion(fact)) {
      return { outcome: 'notApplied', message: 'The ticket has changed. Read it again first.' };
    }
    const marks = await admitFact(write, setup, sender, fact);
    if (!Array.isArray(marks)) return marks;
    const { numberReused } = intake.addFact(fact, sender, marks);
    if (numberReused && opensOwnNumber(fact)) clonedDeviceIds.add(fact.deviceId);
    return STORED;
  }

  function processEntry(entry: Entry, submission: Submission): ItemResult | Promise<ItemResult> {
    if ('unreadable' in entry) return { outcome: 'setAside', message: entry.unreadable };
    const { item } = entry;
    return item.type === 'edit' ? processEdit(item, submission) : processFact(item, submission);
  }

  const results: PushResult[] = [];
  const setAsideRows: Tables['setAside'][] = [];
  const changedTickets = new Map<string, Ticket>();
  for (const submission of submissions) {
    const { sender, entries } = submission;
    const itemResults: ItemResult[] = [];
    for (const entry of entries) {
      const result = await processEntry(entry, submission);
      if (result.outcome === 'setAside') {
        setAsideRows.push(createSetAsideRow(write, sender, entry.sent, result.message ?? ''));
      }
      itemResults.push(result);
    }
    results.push({
      results: itemResults,
      epoch: write.counter.epoch,
      deviceIsCloned: clonedDeviceIds.has(sender.deviceId),
      changedTickets,
    });
  }

  const { factRows, records } = intake;
  const revisions = await recomputeRecords(write, {
    setup,
    trucks: cache.trucks,
    factRows,
    records,
    createdRowIds,
  });
  for (const { after } of revisions) changedTickets.set(after.id, after);
  const changes = createChanges(write, factRows, revisions, setup.project.timeZone);
  return { results, changes, setAsideRows, records, setup };
}
