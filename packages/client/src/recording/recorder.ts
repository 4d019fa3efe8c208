import { actionFor } from '@debris/core/facts/authority';
import { FACT_FORMAT } from '@debris/core/facts/envelope';
import { sealFact, type Fact, type FactBody } from '@debris/core/facts/fact';
import { can } from '@debris/core/permissions';
import { deviceCodeOf, makeTicketId, ownerPrefix } from '@debris/core/tickets/ticket-id';
import pLimit from 'p-limit';
import { refused } from '../client-error';
import type { CorrectedClock } from '../corrected-clock';
import type { CurrentReplica } from '../data/current-replica';
import type { ProjectData } from '../data/project-data';
import type { Outbox } from '../outbox/outbox';
import { targetOf } from '../outbox/queue';
import type { Clock } from '../ports/clock';
import type { Account } from '../session/account';
import { eachInSlices } from '../slices';
import type { Counter } from './counter';
import { checkAllowed, refusedBecause, validated } from './refusals';

interface Parts {
  clock: Clock;
  account: Account;
  time: CorrectedClock;
  outbox: Outbox;
  counter: Counter;
  current: CurrentReplica;
  data: ProjectData;
}

interface Recording {
  id: string;
  body: FactBody;
}

/** The one way that a fact is made. It resolves once the fact is stored; a repeated id saves once. */
export function createRecorder({ clock, account, time, outbox, counter, current, data }: Parts) {
  // Saves are serialized, so that each is checked against the previous one.
  const enqueueSave = pLimit(1);

  /** Who is recording, fixed at the tap so that a change of project cannot redirect the fact. */
  function begin() {
    const replica = current.get();
    const { current: member, deviceId } = account.store.getState();
    if (!replica || !member || !deviceId) throw refused('Sign in and choose a project first');
    const { server, projectId } = replica.scope;
    const author = { v: FACT_FORMAT, projectId, authorId: member.memberId, deviceId } as const;
    return {
      records: replica.records,
      save: (facts: Fact[]) => outbox.add(server, facts),
      seal({ id, body }: Recording): Fact {
        const action = actionFor(body);
        if (!action || !can(member.role, action)) throw refusedBecause('notAllowed');
        // A body copied from another fact must not bring that fact's author or time along.
        const envelope = { id, ...author, ...time.stamp() };
        return validated(() => sealFact(envelope, { ...body, ...envelope }));
      },
    };
  }

  /** Saves all of them or, if one is refused, none. */
  async function recordMany(recordings: readonly Recording[]): Promise<Fact[]> {
    const { records, seal, save } = begin();
    return enqueueSave(async () => {
      const facts: Fact[] = [];
      const fresh: Fact[] = [];
      await eachInSlices(clock, recordings, (recording) => {
        const fact = seal(recording);
        const kind = 'ticketId' in fact ? 'ticket' : 'truck';
        const earlier = records.findFact(kind, targetOf(fact).recordId, fact.id);
        facts.push(earlier ?? fact);
        if (earlier) return;
        checkAllowed(fact, data, time.now());
        fresh.push(fact);
      });
      if (fresh.length > 0) await save(fresh);
      return facts;
    });
  }

  return {
    recordMany,

    record: async (id: string, body: FactBody) => (await recordMany([{ id, body }]))[0] as Fact,

    /** Numbers and saves a new ticket of any kind, and gives its id. */
    async openTicket(id: string, opening: Omit<FactBody<'opened'>, 'type' | 'ticketId'>) {
      const { records, seal, save } = begin();
      const ownerId = 'truck' in opening.job ? opening.job.truck.truckId : id;
      return enqueueSave(async (): Promise<string> => {
        const siblings = records.idsOf(ownerPrefix(ownerId));
        const earlier = siblings.find((ticketId) => records.findFact('ticket', ticketId, id));
        if (earlier) return earlier;
        // Checked before it is numbered, so that a refusal leaves no gap in the numbers.
        const unnumbered = makeTicketId(ownerId, { deviceCode: '0000', sequence: 0 });
        const fact = seal({ id, body: { ...opening, type: 'opened', ticketId: unnumbered } });
        checkAllowed(fact, data, time.now());
        const sequence = await counter.allocateSequence(fact.deviceId);
        const ticketId = makeTicketId(ownerId, {
          deviceCode: deviceCodeOf(fact.deviceId),
          sequence,
        });
        await save([Object.assign(fact, { ticketId })]);
        return ticketId;
      });
    },
  };
}
export type Recorder = ReturnType<typeof createRecorder>;
