import { isTicketFact, recordIdOf, type Fact, type Receipt } from '@debris/core/facts/fact';
import { ofType, sameFact } from '@debris/core/facts/history';
import type { Finding } from '@debris/core/findings/finding';
import { ticketNoOf } from '@debris/core/tickets/ticket-id';
import { splitRecord } from '@debris/core/tickets/twins';
import { randomUUID } from 'node:crypto';
import { defineStatement, unnestArray } from '../database/statement';
import type { Tables } from '../database/tables';
import type { ProjectWrite } from './project-write';
import type { Records } from './records';
import type { Sender } from './submission';

/** Returns the group's new length. */
function appendToGroup<T>(groups: Map<string, T[]>, key: string, value: T): number {
  const group = groups.get(key) ?? [];
  groups.set(key, group);
  return group.push(value);
}

/** `createTicket` copies the truck's certification into the fact, and it can change before a retry. */
function isRetryOf(stored: Fact, fact: Fact): boolean {
  if (
    stored.type === 'opened' &&
    fact.type === 'opened' &&
    'truck' in stored.job &&
    'truck' in fact.job
  ) {
    return sameFact(stored, { ...fact, job: { ...fact.job, truck: stored.job.truck } });
  }
  return sameFact(stored, fact);
}

interface RecordKeys {
  projectId: string;
  recordIds: string[];
  factIds: string[];
  ticketNos: string[];
}

/** Selects every fact of each record that matches one of the keys. */
const createRelatedFactsQuery = defineStatement<RecordKeys, { facts: Fact[] | null }>(
  'related facts',
  (bind) => {
    const projectId = bind((keys) => keys.projectId);
    const recordIds = bind((keys) => keys.recordIds);
    const factIds = bind((keys) => keys.factIds);
    const ticketNos = bind((keys) => keys.ticketNos);
    return `
    with matches as (
      select f.* from ${unnestArray(factIds, 'uuid')} keys(id),
        lateral (select project_id, record_id from facts where id = keys.id offset 0) f
      union all
      select t.* from ${unnestArray(ticketNos, 'text')} keys(ticket_no), lateral (
        select project_id, record_id from tickets where ticket_no = keys.ticket_no offset 0) t
    ), records(id) as (
      select ${unnestArray(recordIds, 'uuid')}
      union select record_id from matches where project_id = ${projectId}
    )
    select json_agg(body) as facts from records, lateral (
      select body from facts where project_id = ${projectId} and record_id = records.id offset 0) f`;
  },
);

/** Reads what is stored under the ids and numbers of `incoming`, and collects the new facts. */
export async function openIntake(write: ProjectWrite, shortCode: string, incoming: Fact[]) {
  const { trx, projectId, at } = write;
  const getOpenedTicketNo = (fact: Fact) =>
    fact.type === 'opened' ? ticketNoOf(shortCode, fact.ticketId) : null;

  const { rows } = await trx.executeQuery(
    createRelatedFactsQuery({
      projectId,
      recordIds: incoming.map(recordIdOf),
      factIds: incoming.map(({ id }) => id),
      ticketNos: incoming.map(getOpenedTicketNo).filter((ticketNo) => ticketNo !== null),
    }),
  );

  const records: Records = new Map();
  const factsById = new Map<string, Fact[]>();
  const recordIdsByTicketNo = new Map<string, string[]>();
  const factRows: Tables['facts'][] = [];
  const receivedAt = new Date(at);

  /** Returns the position of `fact` in its record, counted from 1. */
  function indexFact(fact: Fact, recordId: string): number {
    appendToGroup(factsById, fact.id, fact);
    const ticketNo = getOpenedTicketNo(fact);
    if (ticketNo) appendToGroup(recordIdsByTicketNo, ticketNo, recordId);
    return appendToGroup(records, recordId, fact);
  }
  for (const fact of rows[0]?.facts ?? []) indexFact(fact, recordIdOf(fact));

  function appendFact(fact: Fact, { memberId: uploaderId }: Sender, marks: Finding[]): void {
    const receipt: Receipt = { at };
    if (uploaderId !== fact.authorId) receipt.by = uploaderId;
    if (marks.length > 0) receipt.marks = marks;
    const body = { ...fact, receipt };
    const recordId = recordIdOf(fact);
    const position = indexFact(body, recordId);
    factRows.push({ projectId, recordId, position, id: fact.id, receivedAt, uploaderId, body });
  }

  function wasOpenedOnPhone(recordId: string): boolean {
    return ofType(records.get(recordId) ?? [], 'opened').some(({ entered }) => !entered);
  }

  /** Flags the earlier ticket too, so that review lists both. */
  function flagSharedId(ticketId: string, sender: Sender): void {
    const times = { at, offset: 0, syncedAt: at };
    const author = { authorId: sender.memberId, deviceId: sender.deviceId };
    const note = { type: 'noted', ticketId, finding: 'sharedId' } as const;
    appendFact({ id: randomUUID(), v: 1, projectId, ...author, ...times, ...note }, sender, []);
  }

  return {
    /** The records that were read, including the facts added since. */
    records,
    /** The added facts, which the caller stores. */
    factRows,

    isRepeat: (fact: Fact) =>
      factsById.get(fact.id)?.some((stored) => isRetryOf(stored, fact)) ?? false,

    /** Twins share a record, and each counts only its own facts. */
    getVersion(fact: Fact): number {
      const record = records.get(recordIdOf(fact)) ?? [];
      if (!isTicketFact(fact)) return record.length;
      return splitRecord(record).get(fact.ticketId)?.length ?? 0;
    },

    /** Adds a new fact. `numberReused` is true if it opens a ticket under an existing number. */
    addFact(fact: Fact, sender: Sender, marks: Finding[]): { numberReused: boolean } {
      const recordId = recordIdOf(fact);
      const sameIdFacts = factsById.get(fact.id) ?? [];
      const sameNumberIds = recordIdsByTicketNo.get(getOpenedTicketNo(fact) ?? '') ?? [];
      const numberReused = sameNumberIds.some(wasOpenedOnPhone);
      const otherRecordIds = sameNumberIds.filter((id) => id !== recordId);
      // A ticket entered from paper under the wrong truck is the same load under another record id.
      const isFromPaper = fact.type === 'opened' && fact.entered !== undefined;
      const duplicatesPaper = otherRecordIds.some((id) => isFromPaper || !wasOpenedOnPhone(id));
      const earlierIds = [...sameIdFacts.filter(isTicketFact).map(recordIdOf), ...sameNumberIds];

      const allMarks = [...marks];
      if (sameIdFacts.length > 0 || duplicatesPaper) allMarks.push('reusedId');
      if (otherRecordIds.length > 0) allMarks.push('sharedId');
      appendFact(fact, sender, allMarks);
      for (const id of new Set(earlierIds)) if (id !== recordId) flagSharedId(id, sender);
      return { numberReused };
    },
  };
}
