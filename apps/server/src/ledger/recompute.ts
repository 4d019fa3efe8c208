import { isTicketFact, recordIdOf, type Fact } from '@debris/core/facts/fact';
import type { Setup } from '@debris/core/setup/rows';
import { deriveRecord } from '@debris/core/tickets/derive-ticket';
import { deriveTruck, type Truck } from '@debris/core/trucks/truck';
import { sql } from 'kysely';
import { checkWithNeighbours, readTickets } from './neighbours';
import type { ProjectWrite } from './project-write';
import { readRecords, type Records } from './records';
import { saveTickets, saveTrucks } from './rows';
import { adjustTotals } from './totals';

function truckIdOf(fact: Fact): string[] {
  if (fact.type === 'opened') return 'truck' in fact.job ? [fact.job.truck.truckId] : [];
  return 'truckId' in fact ? [fact.truckId] : [];
}

async function readTrucks({ trx, projectId }: ProjectWrite, ids: Set<string>) {
  if (ids.size === 0) return new Map<string, Truck>();
  const { rows } = await sql<{ data: Truck }>`-- prepare: trucks by id
    select t.data from unnest(${[...ids]}::uuid[]) wanted(id), lateral (
      select data from trucks where project_id = ${projectId} and id = wanted.id offset 0) t`.execute(
    trx,
  );
  return new Map(rows.map(({ data }) => [data.id, data]));
}

/** Tickets that were waiting for, or are paid under, something that has just changed. */
async function dependentRecordIds(
  { trx, projectId }: ProjectWrite,
  truckFacts: Fact[],
  createdRowIds: string[],
): Promise<string[]> {
  const tickets = trx.selectFrom('tickets').select('recordId').where('projectId', '=', projectId);
  const truckIds = truckFacts
    .filter(({ type }) => type !== 'tagBound' && type !== 'placardPrinted')
    .map(recordIdOf);
  const awaited = createdRowIds.flatMap((id) => [`unknownSite:${id}`, `unknownDebrisType:${id}`]);
  const waiting = sql<boolean>`findings <> '{}' and findings && ${awaited}::text[]`;
  return [
    ...(truckIds.length > 0 ? await tickets.where('truckId', 'in', truckIds).execute() : []),
    ...(awaited.length > 0 ? await tickets.where(waiting).execute() : []),
  ].map(({ recordId }) => recordId);
}

interface News {
  added: Fact[];
  /** The whole of each record that a fact was added to. */
  records: Records;
  createdRowIds: string[];
}

/** Brings the `trucks` and `tickets` rows into line with the facts. */
export async function recompute(write: ProjectWrite, setup: Setup, news: News): Promise<void> {
  const recordsOf = (facts: Fact[]) =>
    [...new Set(facts.map(recordIdOf))].map((id) => news.records.get(id) ?? []);

  const truckFacts = news.added.filter((fact) => !isTicketFact(fact));
  await saveTrucks(
    write,
    recordsOf(truckFacts).flatMap((facts) => deriveTruck(facts) ?? []),
  );

  const dependentIds = await dependentRecordIds(write, truckFacts, news.createdRowIds);
  const unread = dependentIds.filter((id) => !news.records.has(id));
  const dependents = await readRecords(write.trx, write.projectId, unread);
  const records = [...recordsOf(news.added.filter(isTicketFact)), ...dependents.values()];

  const trucks = await readTrucks(write, new Set(records.flat().flatMap(truckIdOf)));
  const context = { setup, truck: (id: string) => trucks.get(id) ?? null };
  const fresh = records.flatMap((facts) => deriveRecord(facts, context));
  // A ticket with one fact, just added, has no row yet.
  const mayBeStored = fresh.filter(
    ({ id, version }) => version > 1 || news.records.get(id)?.length !== 1,
  );
  const stored = await readTickets(
    write,
    mayBeStored.map(({ id }) => id),
  );
  const revisions = await checkWithNeighbours(write, fresh, stored);
  await saveTickets(
    write,
    revisions.map(({ after }) => after),
  );
  await adjustTotals(write, revisions);
}
