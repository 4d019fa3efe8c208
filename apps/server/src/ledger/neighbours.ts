import type { Ticket } from '@debris/core/tickets/ticket';
import { checkTrips, tripTime } from '@debris/core/tickets/trips';
import { dequal } from 'dequal/lite';
import { sql } from 'kysely';
import type { ProjectWrite } from './project-write';
import type { Revision } from './totals';

export async function readTickets(
  { trx, projectId }: ProjectWrite,
  ids: string[],
): Promise<Ticket[]> {
  if (ids.length === 0) return [];
  const { rows } = await sql<{ data: Ticket }>`-- prepare: tickets by id
    select t.data from unnest(${ids}::uuid[]) wanted(id), lateral (
      select data from tickets where project_id = ${projectId} and id = wanted.id offset 0) t`.execute(
    trx,
  );
  return rows.map(({ data }) => data);
}

/**
 * The stored trips that these tickets can affect: those of the same truck from the earliest of them
 * to the first closed trip after the latest. The last closed trip before comes too, as context.
 */
async function readAround({ trx, projectId }: ProjectWrite, tickets: Ticket[]) {
  const hauled = tickets.filter(({ truckId }) => truckId !== null);
  if (hauled.length === 0) return [];
  const { rows } = await sql<{ data: Ticket; affected: boolean }>`-- prepare: trips around
    with changed as (
      select * from unnest(
        ${hauled.map(({ id }) => id)}::uuid[],
        ${hauled.map(({ truckId }) => truckId)}::uuid[],
        ${hauled.map((ticket) => new Date(tripTime(ticket)).toISOString())}::timestamptz[]
      ) c(id, truck_id, trip_at)
    ), spans as (
      select truck_id, min(least(trip_at, passers.first)) as first,
        max(greatest(trip_at, passers.last)) as last
      from changed, lateral (select min(trip_at) as first, max(trip_at) as last
                             from tickets where back_empty_after = changed.id) passers
      group by truck_id
    )
    select t.* from spans s, lateral (
      (select data, false as affected from tickets
       where truck_id = s.truck_id and project_id = ${projectId}
         and status = 'closed' and trip_at < s.first
       order by trip_at desc, id desc limit 1)
      union all
      select data, true from tickets
      where truck_id = s.truck_id and project_id = ${projectId}
        and status in ('open', 'closed') and trip_at >= s.first
        and trip_at <= coalesce((
          select trip_at from tickets
          where truck_id = s.truck_id and project_id = ${projectId}
            and status = 'closed' and trip_at > s.last
          order by trip_at limit 1), 'infinity')
    ) t`.execute(trx);
  return rows;
}

/**
 * Checks freshly derived tickets against their trucks' other trips, without reading all of those.
 * Gives those that differ from their stored rows, and each neighbour whose findings they changed.
 */
export async function checkWithNeighbours(
  write: ProjectWrite,
  fresh: Ticket[],
  stored: Ticket[],
): Promise<Revision[]> {
  const around = await readAround(write, [...fresh, ...stored]);
  const trips = new Map([...around.map(({ data }) => data), ...fresh].map((t) => [t.id, t]));
  const passedOver = [...trips.values()].flatMap(({ backEmptyAfter: id }) =>
    id && !trips.has(id) ? id : [],
  );
  for (const ticket of await readTickets(write, passedOver)) trips.set(ticket.id, ticket);

  const byTruck = new Map<string | null, Ticket[]>();
  for (const ticket of trips.values()) {
    if (!byTruck.get(ticket.truckId)?.push(ticket)) byTruck.set(ticket.truckId, [ticket]);
  }
  const affected = around.filter((row) => row.affected).map(({ data }) => data);
  const rechecked = new Set([...fresh, ...affected].map(({ id }) => id));
  const rows = new Map([...stored, ...affected].map((ticket) => [ticket.id, ticket]));
  return [...byTruck.values()]
    .flatMap((tickets) => checkTrips(tickets))
    .map((after) => ({ before: rows.get(after.id), after }))
    .filter(({ before, after }) => rechecked.has(after.id) && !dequal(before, after));
}
