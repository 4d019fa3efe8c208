import { isTicketFact, recordIdOf, type Fact } from '@debris/core/facts/fact';
import type { Setup } from '@debris/core/setup/rows';
import { deriveRecord } from '@debris/core/tickets/derive-ticket';
import { deriveTruck, type Truck } from '@debris/core/trucks/truck';
import { sql } from 'kysely';
import type { Tables } from '../database/tables';
import { checkWithNeighbours } from './neighbours';
import type { ProjectWrite } from './project-write';
import { readRecords, type Records } from './records';
import { saveTrucks } from './rows';
import type { Revision } from './totals';

export function getTruckId(fact: Fact): string | null {
  if (fact.type === 'opened') return 'truck' in fact.job ? fact.job.truck.truckId : null;
  return 'truckId' in fact ? fact.truckId : null;
}

/** Adds to `trucks` each stored truck that a fact in `records` refers to. */
async function loadMissingTrucks(
  { trx, projectId }: ProjectWrite,
  trucks: Map<string, Truck>,
  records: Fact[][],
): Promise<void> {
  const missingIds = new Set<string>();
  for (const facts of records) {
    for (const id of facts.map(getTruckId)) if (id && !trucks.has(id)) missingIds.add(id);
  }
  if (missingIds.size === 0) return;
  const { rows } = await sql<{ data: Truck }>`-- prepare: trucks by id
    select t.data from unnest(${[...missingIds]}::uuid[]) keys(id), lateral (
      select data from trucks where project_id = ${projectId} and id = keys.id offset 0) t`.execute(
    trx,
  );
  for (const { data } of rows) trucks.set(data.id, data);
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

interface RecomputeInput {
  setup: Setup;
  /** A cache, which must be empty if any of `factRows` is about a truck. */
  trucks: Map<string, Truck>;
  factRows: Tables['facts'][];
  /** Contains the complete record of each of `factRows`. */
  records: Records;
  createdRowIds: string[];
}

/** Derives what the new facts affect. Saves the trucks, and returns the tickets' revisions unsaved. */
export async function recomputeRecords(
  write: ProjectWrite,
  input: RecomputeInput,
): Promise<Revision[]> {
  const { setup, trucks, factRows, records, createdRowIds } = input;
  const truckFacts: Fact[] = [];
  const truckRecords: Records = new Map();
  const ticketRecords: Records = new Map();
  for (const { recordId, body } of factRows) {
    const record = records.get(recordId) ?? [];
    if (isTicketFact(body)) {
      ticketRecords.set(recordId, record);
    } else {
      truckFacts.push(body);
      truckRecords.set(recordId, record);
    }
  }
  await saveTrucks(
    write,
    [...truckRecords.values()].flatMap((facts) => deriveTruck(facts) ?? []),
  );

  const dependentIds = await dependentRecordIds(write, truckFacts, createdRowIds);
  const unreadIds = dependentIds.filter((id) => !ticketRecords.has(id));
  const dependents = await readRecords(write.trx, write.projectId, unreadIds);
  const affectedRecords = [...ticketRecords.values(), ...dependents.values()];

  await loadMissingTrucks(write, trucks, affectedRecords);
  const context = { setup, truck: (id: string) => trucks.get(id) ?? null };
  const derived = affectedRecords.flatMap((facts) => deriveRecord(facts, context));
  return checkWithNeighbours(write, derived);
}
