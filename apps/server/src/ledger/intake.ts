import { recordIdOf, type Fact } from '@debris/core/facts/fact';
import { ofType, sameFact } from '@debris/core/facts/history';
import type { Finding } from '@debris/core/findings/finding';
import type { Ticket } from '@debris/core/tickets/ticket';
import { recordIdOfTicket, ticketNoOf } from '@debris/core/tickets/ticket-id';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Tables } from '../database/tables';
import type { ProjectWrite } from './project-write';
import { readFactsById, readRecords, type Records } from './records';
import { appendFacts } from './rows';
import type { Sender } from './submission';

function addTo<T>(groups: Map<string, T[]>, key: string, value: T): number {
  const group = groups.get(key) ?? [];
  groups.set(key, group);
  return group.push(value);
}

async function readNumbered({ trx, projectId }: ProjectWrite, ticketNos: string[]) {
  if (ticketNos.length === 0) return [];
  const { rows } = await sql<
    Pick<Ticket, 'id' | 'projectId' | 'ticketNo'>
  >`-- prepare: tickets by number
    select t.* from unnest(${ticketNos}::text[]) wanted(no), lateral (
      select id, project_id, ticket_no from tickets where ticket_no = wanted.no offset 0) t`.execute(
    trx,
  );
  return rows.filter((row) => row.projectId === projectId);
}

/** The facts of one transaction, beside what is already stored under their ids and numbers. */
export async function openIntake(write: ProjectWrite, shortCode: string, incoming: Fact[]) {
  const { trx, projectId, at } = write;
  const numberOf = (fact: Fact) =>
    fact.type === 'opened' ? ticketNoOf(shortCode, fact.ticketId) : null;

  const byId = new Map<string, Fact[]>();
  const stored = await readFactsById(
    trx,
    projectId,
    incoming.map(({ id }) => id),
  );
  for (const fact of stored) addTo(byId, fact.id, fact);

  const recordsByNumber = new Map<string, string[]>();
  const numbered = await readNumbered(
    write,
    incoming.flatMap((fact) => numberOf(fact) ?? []),
  );
  for (const { id, ticketNo } of numbered) addTo(recordsByNumber, ticketNo, recordIdOfTicket(id));

  const records = await readRecords(trx, projectId, [
    ...[...incoming, ...stored].map(recordIdOf),
    ...[...recordsByNumber.values()].flat(),
  ]);
  const changed: Records = new Map();
  const rows: Tables['facts'][] = [];
  const receivedAt = new Date(at);

  function append(fact: Fact, { memberId }: Sender, marks: Finding[]): void {
    const receipt = {
      at,
      ...(memberId !== fact.authorId && { by: memberId }),
      ...(marks.length > 0 && { marks }),
    };
    const body = { ...fact, receipt };
    const recordId = recordIdOf(fact);
    const position = addTo(records, recordId, body);
    addTo(byId, fact.id, body);
    changed.set(recordId, records.get(recordId) ?? []);
    rows.push({
      projectId,
      recordId,
      position,
      id: fact.id,
      receivedAt,
      uploaderId: memberId,
      body,
    });
  }

  /** Flags the earlier ticket too, so that review sees both. */
  function noteSharing(ticketId: string, sender: Sender): void {
    const when = { at, offset: 0, syncedAt: at };
    const who = { authorId: sender.memberId, deviceId: sender.deviceId };
    const note = { type: 'noted', ticketId, finding: 'sharedId' } as const;
    append({ id: randomUUID(), v: 1, projectId, ...who, ...when, ...note }, sender, []);
  }

  return {
    isRepeat: (fact: Fact) => byId.get(fact.id)?.some((known) => sameFact(known, fact)) ?? false,

    versionOf: (fact: Fact) => records.get(recordIdOf(fact))?.length ?? 0,

    /** Takes a new fact, and says whether it opened a ticket under a number already used. */
    add(fact: Fact, sender: Sender, marks: Finding[]): { numberReused: boolean } {
      const recordId = recordIdOf(fact);
      const ticketNo = numberOf(fact);
      const sameId = [...(byId.get(fact.id) ?? [])];
      const getOpenings = (id: string) => ofType(records.get(id) ?? [], 'opened');
      const wasOpenedOnPhone = (id: string) => getOpenings(id).some(({ entered }) => !entered);
      const sameNumber = (recordsByNumber.get(ticketNo ?? '') ?? []).filter(
        (id) => getOpenings(id).length > 0,
      );
      const numberReused = sameNumber.some(wasOpenedOnPhone);
      const otherRecordIds = sameNumber.filter((id) => id !== recordId);
      // A ticket entered from paper under the wrong truck is the same load under another record id.
      const isFromPaper = fact.type === 'opened' && fact.entered !== undefined;
      const duplicatesPaper = otherRecordIds.some((id) => isFromPaper || !wasOpenedOnPhone(id));
      append(fact, sender, [
        ...marks,
        ...(sameId.length > 0 || duplicatesPaper ? (['reusedId'] as const) : []),
        ...(otherRecordIds.length > 0 ? (['sharedId'] as const) : []),
      ]);
      if (ticketNo) addTo(recordsByNumber, ticketNo, recordId);
      const earlier = [
        ...sameId.filter((known) => 'ticketId' in known).map(recordIdOf),
        ...sameNumber,
      ];
      for (const id of new Set(earlier)) if (id !== recordId) noteSharing(id, sender);
      return { numberReused };
    },

    /** Stores the new facts, and gives them with the whole of each record that they changed. */
    async store(): Promise<{ added: Fact[]; records: Records }> {
      await appendFacts(write, rows);
      return { added: rows.map(({ body }) => body), records: changed };
    },
  };
}
