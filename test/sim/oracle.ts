import { isDeepStrictEqual } from 'node:util';
import type { Day, Job } from './day';
import type { Monitor } from './monitor';

export interface Verdict {
  lost: string[];
  duplicated: string[];
  diverged: string[];
}

const repeatsIn = (values: string[]) => values.filter((value, at) => values.indexOf(value) < at);

const differences = (actual: object, expected: object) =>
  Object.entries(expected).flatMap(([key, value]) => {
    const found: unknown = Reflect.get(actual, key);
    return isDeepStrictEqual(found, value)
      ? []
      : `${key} ${JSON.stringify(found)}, not ${JSON.stringify(value)}`;
  });

/** Every job was honest, so only what really happened to it may keep its ticket out of totals. */
function excusesFor(job: Job, { faults }: Day): string[] {
  return [
    ...(job.remeasured ? ['capacityMismatch'] : []),
    ...(faults.has('changedClocks') ? ['overlap', 'backEmpty'] : []),
  ];
}

async function judgeServer(day: Day, verdict: Verdict) {
  const { world, crew, jobs } = day;
  const { db, photos } = world.server;
  const tickets = await crew.tickets();

  for (const job of jobs) {
    const { address, kind, truckNumber, loadBy, closeBy, quantity } = job;
    const ticket = tickets.find(
      (t) => t.address === address && !t.findings.includes('missingLoad'),
    );
    if (!ticket || ticket.closeAt === null) {
      verdict.lost.push(`${address}: the server lacks its ${ticket ? 'close' : 'load'}`);
      continue;
    }
    for (const id of job.photoIds) {
      const stored = await photos.get(`projects/${crew.projectId}/${id}.jpg`);
      if (!stored?.includes(id)) verdict.lost.push(`${address}: the server lacks a photo`);
    }
    const wrong = differences(
      { ...ticket, truckNumber: ticket.truck?.truckNumber ?? null },
      { kind, truckNumber, loadBy, closeBy, quantity, status: job.voided ? 'void' : 'closed' },
    );
    const excused = ticket.findings.some((f) => excusesFor(job, day).some((e) => f.startsWith(e)));
    if (ticket.held && !excused) wrong.push(`a hold for ${ticket.findings}`);
    const lateBy = (ticket.loadAt ?? 0) - job.loadAt;
    if (Math.abs(lateBy) > 60_000 && !day.faults.has('changedClocks'))
      wrong.push(`a time ${lateBy} ms out`);
    if (wrong.length > 0) verdict.diverged.push(`${address}: the server has ${wrong.join('; ')}`);
  }

  const facts = await db
    .selectFrom('facts')
    .select('id')
    .where('projectId', '=', crew.projectId)
    .execute();
  const loaded = tickets.filter(({ findings }) => !findings.includes('missingLoad'));
  verdict.duplicated.push(
    ...repeatsIn(loaded.map(({ address }) => address)).map((a) => `${a}: a second ticket`),
    ...repeatsIn(tickets.map(({ ticketNo }) => ticketNo)).map((no) => `${no}: used twice`),
    ...repeatsIn(facts.map(({ id }) => id)).map((id) => `fact ${id}: stored twice`),
  );
  if (tickets.length > jobs.length)
    verdict.duplicated.push(`${tickets.length} tickets for ${jobs.length} jobs`);
}

async function judgePhones({ world, crew }: Day, monitors: Monitor[], verdict: Verdict) {
  const trucks = await world.server.db
    .selectFrom('trucks')
    .select('data')
    .where('projectId', '=', crew.projectId)
    .execute();
  const onServer = [...trucks.map(({ data }) => data), ...(await crew.tickets())];
  for (const { name, phone } of monitors) {
    const { data, sync } = phone.client;
    const onPhone = [...data.trucks(), ...data.tickets()];
    const wrong = onServer.flatMap((record) => {
      const copy = onPhone.find(({ id }) => id === record.id);
      return copy ? differences(copy, record) : `no ${record.id}`;
    });
    if (onPhone.length > onServer.length) wrong.push('records that the server lacks');
    wrong.push(...sync.waiting().map(({ title, why }) => `not sent ${title}: ${why}`));
    verdict.diverged.push(...wrong.map((what) => `${name} has ${what}`));
  }
}

/** Holds the server to the list of what happened, and every phone to the server. */
export async function judge(day: Day, monitors: Monitor[]): Promise<Verdict> {
  const verdict: Verdict = { lost: [], duplicated: [], diverged: [] };
  await judgeServer(day, verdict);
  await judgePhones(day, monitors, verdict);
  return verdict;
}
