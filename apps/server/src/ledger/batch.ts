import type { Fact } from '@debris/core/facts/fact';
import { can } from '@debris/core/permissions';
import type { Edit } from '@debris/core/setup/edit';
import { deviceCodeOf, serialOf } from '@debris/core/tickets/ticket-id';
import { hash } from 'node:crypto';
import { applyEdit } from '../setup/apply-edit';
import { readSetup, type ServerSetup } from '../setup/read-setup';
import { admit } from './admission';
import { openIntake } from './intake';
import type { ProjectWrite } from './project-write';
import { recompute } from './recompute';
import type { Entry, ItemResult, PushResult, Sender, Submission } from './submission';

const STORED: ItemResult = { outcome: 'stored' };

async function keepAside(write: ProjectWrite, sender: Sender, sent: unknown, reason: string) {
  // JSON escapes whatever PostgreSQL cannot store, so the item survives whole.
  const body = JSON.stringify(sent);
  await write.trx
    .insertInto('setAside')
    .values({
      projectId: write.projectId,
      digest: hash('sha256', body),
      receivedAt: new Date(write.at),
      uploaderId: sender.memberId,
      deviceId: sender.deviceId,
      reason: reason.replaceAll('\0', ''),
      body,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** A phone numbers tickets from its own device code. Only paper carries another's. */
const opensOwnNumber = (fact: Fact) => fact.type === 'opened' && !fact.entered;

const usesAnothersNumber = (fact: Fact) =>
  opensOwnNumber(fact) &&
  'ticketId' in fact &&
  serialOf(fact.ticketId).deviceCode !== deviceCodeOf(fact.deviceId);

const factsIn = ({ entries }: Submission) =>
  entries.flatMap((entry) => ('item' in entry && entry.item.type !== 'edit' ? entry.item : []));

/** Takes several requests' items, in order, within one transaction. */
export async function writeBatch(
  write: ProjectWrite,
  setupAtStart: ServerSetup,
  submissions: Submission[],
): Promise<PushResult[]> {
  let setup = setupAtStart;
  const intake = await openIntake(write, setup.project.shortCode, submissions.flatMap(factsIn));
  const cloned = new Set<string>();
  const createdRowIds: string[] = [];

  async function takeEdit(edit: Edit, sender: Sender): Promise<ItemResult> {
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

  async function takeFact(
    fact: Fact,
    { sender, expectedVersion }: Submission,
  ): Promise<ItemResult> {
    if (intake.isRepeat(fact)) return STORED;
    if (usesAnothersNumber(fact)) {
      return { outcome: 'setAside', message: 'Its number belongs to another phone.' };
    }
    if (expectedVersion !== undefined && expectedVersion !== intake.versionOf(fact)) {
      return { outcome: 'notApplied', message: 'The ticket has changed. Read it again first.' };
    }
    const marks = await admit(write, setup, sender, fact);
    if (!Array.isArray(marks)) return marks;
    const { numberReused } = intake.add(fact, sender, marks);
    if (numberReused && opensOwnNumber(fact)) cloned.add(fact.deviceId);
    return STORED;
  }

  async function take(entry: Entry, submission: Submission): Promise<ItemResult> {
    if ('unreadable' in entry) return { outcome: 'setAside', message: entry.unreadable };
    const { item } = entry;
    return item.type === 'edit' ? takeEdit(item, submission.sender) : takeFact(item, submission);
  }

  const answers: PushResult[] = [];
  for (const submission of submissions) {
    const { sender, entries } = submission;
    const results: ItemResult[] = [];
    for (const entry of entries) {
      const result = await take(entry, submission);
      if (result.outcome === 'setAside')
        await keepAside(write, sender, entry.sent, result.message ?? '');
      results.push(result);
    }
    answers.push({
      results,
      epoch: write.counter.epoch,
      deviceIsCloned: cloned.has(sender.deviceId),
    });
  }
  await recompute(write, setup, { ...(await intake.store()), createdRowIds });
  return answers;
}
