import { groupBy } from '@debris/core/group-by';
import {
  compareCalls,
  DAYS_COMPARED,
  findHighDays,
  type CallTally,
  type MonitorDay,
} from '@debris/core/office/high-calls';
import { addDays, DAY, MINUTE, type Day } from '@debris/core/time';
import { sql } from 'kysely';
import type { Db } from '../database/database';
import { buildTicketDay, readTicketDays } from '../database/local-days';
import type { ServerParts } from '../services';
import { appendNotes, NOTES_PER_TRANSACTION } from './append-notes';
import { readProgress, saveProgress } from './progress';
import { readProject } from './read-project';
import { buildTicketCondition, type SearchedProject } from './ticket-condition';

type Parts = Pick<ServerParts, 'db' | 'now'>;

/** A few changes cannot move an average, so they wait a while for company. */
const DUE_AFTER = { changes: 25, time: 5 * MINUTE };

const callsOf = (project: SearchedProject, from: Day, to: Day) =>
  sql`${buildTicketCondition(project, { from, to, status: 'closed' }, 0)} and percent_full is not null`;

async function readTallies(db: Db, project: SearchedProject, from: Day, to: Day) {
  const dayCount = (Date.parse(to) - Date.parse(from)) / DAY + 1;
  const days = Array.from({ length: dayCount }, (_, index) => addDays(from, index));
  const { rows } = await sql<CallTally>`
    select close_by as monitor_id, ${buildTicketDay(days, project.timeZone)} as day, contractor,
      concat(kind, debris_type_id) as cargo, count(*) as calls, sum(percent_full),
      sum(percent_full * percent_full) as sum_of_squares
    from tickets where ${callsOf(project, from, to)}
    group by 1, 2, 3, kind, debris_type_id`.execute(db);
  return rows;
}

/** Every tower monitor over the week that ends with `day`, the highest first. */
export async function readTowerCalls(db: Db, project: SearchedProject, day: Day) {
  const monitors = compareCalls(
    await readTallies(db, project, addDays(day, 1 - DAYS_COMPARED), day),
  );
  return monitors.sort((a, b) => b.average - b.others - (a.average - a.others));
}

/** Notes the finding on each of that day's calls as a fact, so that phones and exports show it. */
async function recordHighCalls(
  parts: Parts,
  project: SearchedProject,
  { monitorId, day }: MonitorDay,
) {
  const finding = `highCalls:${monitorId}` as const;
  const unnoted = sql<{ id: string }>`
    select id from tickets
    where ${callsOf(project, day, day)} and close_by = ${monitorId}
      and ${finding} <> all(findings) and not (data -> 'accepted')::jsonb ? ${finding}
    limit ${NOTES_PER_TRANSACTION}`;
  await appendNotes(parts, project.id, async (db) => {
    const { rows } = await unnoted.execute(db);
    return rows.map(({ id }) => ({ type: 'noted', ticketId: id, finding }));
  });
}

/** Returns the Monday on or before `day`. */
function getWeekStart(day: Day): Day {
  return addDays(day, -((new Date(day).getUTCDay() + 6) % 7));
}

/** Compares the tower monitors again in each week whose calls have changed. */
export async function checkCalls(parts: Parts, projectId: string): Promise<void> {
  const { db, now } = parts;
  const { done, latest, at } = await readProgress(db, projectId, 'calls');
  const recent = at !== null && now() - at.getTime() < DUE_AFTER.time;
  if (latest - done < (recent ? DUE_AFTER.changes : 1)) return;

  const project = await readProject(db, projectId);
  const isChanged = sql`project_id = ${projectId} and seq > ${done} and percent_full is not null`;
  const changedDays = await readTicketDays(db, isChanged, project.timeZone);
  for (const weekDays of groupBy(changedDays, getWeekStart).values()) {
    const first = weekDays[0] as Day;
    const last = weekDays.at(-1) as Day;
    const tallies = await readTallies(db, project, addDays(first, 1 - DAYS_COMPARED), last);
    for (const high of findHighDays(tallies)) await recordHighCalls(parts, project, high);
  }
  await saveProgress(db, projectId, 'calls', latest, now());
}
