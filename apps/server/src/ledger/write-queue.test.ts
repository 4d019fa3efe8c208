import { makeTicketId, serialOf } from '@debris/core/tickets/ticket-id';
import { HOUR, MINUTE } from '@debris/core/time';
import { sql } from 'kysely';
import { setTimeout } from 'node:timers/promises';
import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { createCrew } from '../../../../test/support/crew';
import { startServer } from '../../../../test/support/server';
import { createLedger } from './ledger';
import { writeProject } from './project-write';

/** Long enough for a batch to be computed. If it is not, the tests still pass but prove less. */
const COMPUTE_DURATION_MS = 75;

const server = await startServer();
afterAll(server.stop);

const startAt = Date.now() - 12 * HOUR;
const createTimeAt = (minute) => ({ at: startAt + minute * MINUTE });

let crew, ledger, reportError, truck, otherTruck;
beforeEach(async () => {
  crew = await createCrew(server);
  reportError = vi.fn();
  // Separate from the HTTP server's ledger, which therefore acts as a second server.
  ledger = createLedger({ ...server, reportError });
  truck = crew.certifier.facts.certified(createTimeAt(0));
  otherTruck = crew.certifier.facts.certified(createTimeAt(0));
  await submitFacts(crew.certifier, truck, otherTruck);
});

function submitFacts(sender, ...facts) {
  return ledger.submit(crew.projectId, sender, facts);
}

/** Holds the project's lock, so that `second` is computed while `first` is still uncommitted. */
async function submitPipelinedLoads(first, second) {
  const submissions = await writeProject(server, crew.projectId, async () => {
    const firstSubmission = submitFacts(crew.loader, first);
    await setTimeout(COMPUTE_DURATION_MS);
    const secondSubmission = submitFacts(crew.loader, second);
    await setTimeout(COMPUTE_DURATION_MS);
    return [firstSubmission, secondSubmission];
  });
  await Promise.all(submissions);
}

async function getFindings(load) {
  return (await crew.ticket(load.ticketId)).findings;
}

describe('a batch computed before the previous one commits', () => {
  test('is stored if the two are unrelated', async () => {
    const first = crew.loader.facts.opened(truck, createTimeAt(10));
    const second = crew.loader.facts.opened(otherTruck, createTimeAt(20));
    await submitPipelinedLoads(first, second);
    expect(await crew.tickets()).toMatchObject([
      { id: first.ticketId, findings: [] },
      { id: second.ticketId, findings: [] },
    ]);
  });

  test('is checked against a trip of the same truck', async () => {
    const first = crew.loader.facts.opened(truck, createTimeAt(10));
    const second = crew.loader.facts.opened(truck, createTimeAt(20));
    await submitFacts(crew.tower, crew.tower.facts.closed(first, 80, createTimeAt(60)));
    await submitPipelinedLoads(first, second);
    expect(await getFindings(second)).toEqual([`overlap:${first.ticketId}`]);
  });

  test('is checked against the same fact id', async () => {
    const first = crew.loader.facts.opened(truck, createTimeAt(10));
    const second = crew.loader.facts.opened(otherTruck, { id: first.id, ...createTimeAt(20) });
    await submitPipelinedLoads(first, second);
    expect(await getFindings(second)).toEqual(['reusedId']);
  });

  test('is checked against the same ticket number', async () => {
    const first = crew.loader.facts.opened(truck, createTimeAt(10));
    const ticketId = makeTicketId(otherTruck.truckId, serialOf(first.ticketId));
    const second = crew.loader.facts.opened(otherTruck, { ticketId, ...createTimeAt(20) });
    await submitPipelinedLoads(first, second);
    expect(await getFindings(second)).toEqual(['sharedId']);
  });
});

test('a cached truck is read again after another server revokes it', async () => {
  await submitFacts(crew.loader, crew.loader.facts.opened(truck, createTimeAt(10)));
  const revocation = crew.admin.facts.any(
    { type: 'revoked', truckId: truck.truckId, reason: 'Sideboards removed' },
    createTimeAt(20),
  );
  await crew.admin.push(revocation);
  const unrelatedLoad = crew.loader.facts.opened(otherTruck, createTimeAt(60));
  const load = crew.loader.facts.opened(truck, createTimeAt(60));
  await submitPipelinedLoads(unrelatedLoad, load);
  expect(await getFindings(load)).toEqual([`truckRevoked:${revocation.id}`]);
});

test('a fact that changes no ticket still advances the counter', async () => {
  const counter = server.db
    .selectFrom('projectCounters')
    .select('seq')
    .where('projectId', '=', crew.projectId);
  const { seq } = await counter.executeTakeFirstOrThrow();
  const { ticketId } = crew.loader.facts.opened(truck);
  await submitFacts(
    crew.loader,
    crew.loader.facts.any({ type: 'tagWritten', ticketId, names: true }),
  );
  expect(await counter.execute()).toEqual([{ seq: seq + 1 }]);
});

test('a fact that PostgreSQL rejects is set aside, and the rest of its batch is stored', async () => {
  await sql`alter table facts add check (
    case when body ->> 'notes' = 'Invalid' then position / 0 = 1 end)`.execute(server.db);
  const loads = ['', 'Invalid', ''].map((notes) => crew.loader.facts.opened(truck, { notes }));
  const { results } = await submitFacts(crew.loader, ...loads);
  expect(results.map(({ outcome }) => outcome)).toEqual(['stored', 'setAside', 'stored']);
  expect(await crew.tickets()).toHaveLength(2);
  expect(reportError).toHaveBeenCalledOnce();
});
