import { groupBy } from '@debris/core/group-by';
import type { Ticket } from '@debris/core/tickets/ticket';
import { checkTrips, tripTime } from '@debris/core/tickets/trips';
import { dequal } from 'dequal/lite';
import { sql } from 'kysely';
import { defineStatement, unnestArray, unnestTimestamps } from '../database/statement';
import type { ProjectWrite } from './project-write';
import type { Revision } from './totals';

interface Neighbours {
  /** The stored versions of the derived tickets. */
  stored: Ticket[];
  /** A truck's other trips, from its earliest changed trip to the first closed one after its latest. */
  affected: Ticket[];
  /** A truck's last closed trip before those. It is only compared against. */
  preceding: Ticket[];
}

const createNeighboursQuery = defineStatement<{ projectId: string; derived: Ticket[] }, Neighbours>(
  'neighbours',
  (bind) => {
    // No index can serve this form. With `=`, and no statistics on a new project, the planner may
    // choose to scan all of the project's tickets for each lookup.
    const isInProject = `project_id is not distinct from ${bind((input) => input.projectId)}`;
    const ids = bind(({ derived }) => derived.map(({ id }) => id));
    const truckIds = bind(({ derived }) => derived.map(({ truckId }) => truckId));
    const tripTimes = bind(({ derived }) => derived.map(tripTime));
    return `
    with derived(id, truck_id, trip_at) as (
      select ${unnestArray(ids, 'uuid')}, ${unnestArray(truckIds, 'uuid')},
        ${unnestTimestamps(tripTimes)}
    ), stored as (
      select t.* from derived, lateral (
        select id, truck_id, trip_at, data from tickets
        where id = derived.id and ${isInProject} offset 0) t
    ), changed as (
      select * from derived union select id, truck_id, trip_at from stored
    ), spans as (
      select truck_id, min(least(trip_at, referrers.first)) as first,
        max(greatest(trip_at, referrers.last)) as last
      from changed, lateral (select min(trip_at) as first, max(trip_at) as last
                             from tickets where back_empty_after = changed.id) referrers
      where truck_id is not null group by truck_id
    ), trips as (
      select t.* from spans s, lateral (
        (select id, data, false as is_affected from tickets
         where truck_id = s.truck_id and ${isInProject}
           and status = 'closed' and trip_at < s.first
         order by trip_at desc, id desc limit 1)
        union all
        select id, data, true from tickets
        where truck_id = s.truck_id and ${isInProject}
          and status in ('open', 'closed') and trip_at >= s.first
          and trip_at <= coalesce((
            select trip_at from tickets
            where truck_id = s.truck_id and ${isInProject}
              and status = 'closed' and trip_at > s.last
            order by trip_at limit 1), 'infinity')
      ) t
    )
    select (select coalesce(json_agg(data), '[]') from stored) as stored,
      coalesce(json_agg(data) filter (where is_affected), '[]') as affected,
      coalesce(json_agg(data) filter (where not is_affected), '[]') as preceding
    from trips where id not in (select id from stored)`;
  },
);

async function readTickets({ trx, projectId }: ProjectWrite, ids: string[]): Promise<Ticket[]> {
  if (ids.length === 0) return [];
  const { rows } = await sql<{ data: Ticket }>`-- prepare: tickets by id
    select t.data from unnest(${ids}::uuid[]) keys(id), lateral (
      select data from tickets where project_id = ${projectId} and id = keys.id offset 0) t`.execute(
    trx,
  );
  return rows.map(({ data }) => data);
}

function indexById(tickets: Ticket[]): Map<string, Ticket> {
  return new Map(tickets.map((ticket) => [ticket.id, ticket]));
}

/**
 * Checks `derived` against the adjacent trips of the same trucks. Returns a revision for each
 * ticket that differs from its stored row, and for each neighbour whose findings changed.
 */
export async function checkWithNeighbours(
  write: ProjectWrite,
  derived: Ticket[],
): Promise<Revision[]> {
  if (derived.length === 0) return [];
  const { trx, projectId } = write;
  const { rows } = await trx.executeQuery(createNeighboursQuery({ projectId, derived }));
  const { stored, affected, preceding } = rows[0] as Neighbours;

  const trips = indexById([...preceding, ...affected, ...derived]);
  const unreadIds: string[] = [];
  for (const { backEmptyAfter } of trips.values()) {
    if (backEmptyAfter && !trips.has(backEmptyAfter)) unreadIds.push(backEmptyAfter);
  }
  for (const ticket of await readTickets(write, unreadIds)) trips.set(ticket.id, ticket);

  const recheckedIds = new Set([...derived, ...affected].map(({ id }) => id));
  const storedById = indexById([...stored, ...affected]);
  const revisions: Revision[] = [];
  const tripsByTruck = groupBy(trips.values(), ({ truckId }) => truckId);
  for (const truckTrips of tripsByTruck.values()) {
    for (const after of checkTrips(truckTrips)) {
      const before = storedById.get(after.id);
      if (recheckedIds.has(after.id) && !dequal(before, after)) revisions.push({ before, after });
    }
  }
  return revisions;
}
