import { ALL_WORK } from '@debris/core/tickets/work';
import { MINUTE } from '@debris/core/time';
import { createCrew } from '../support/crew';
import type { World } from '../support/phone-world';
import { createChance } from './chance';
import { auditCursors } from './cursor-audit';
import { FAULTS, type Day, type Fault } from './day';
import { troublePhone, troubleServer } from './mishaps';
import { createMonitor, type Staff } from './monitor';
import { judge } from './oracle';
import { checkTotals } from './totals-check';
import { doUnitWork, haul, voidOne } from './work';

/** Each of these can destroy the evidence that a trip ended, so a refusal may be right. */
const HARDWARE: Fault[] = ['tornTags', 'failedPrints', 'lostStores', 'changedClocks'];
const RARE: Fault[] = [...HARDWARE, 'serverRestart', 'restore'];

/** One crew's shift. Each seed draws its own mix of faults, unless `faults` is given. */
export async function runSimulation(world: World, seed: number, faults?: readonly Fault[]) {
  const chance = createChance(String(seed));
  const oddsOf = (fault: Fault) =>
    fault === 'partitions' ? 0.95 : RARE.includes(fault) ? 0.2 : 0.7;
  const crew = await createCrew(world.server, { work: [...ALL_WORK] });
  const start = world.clock.now();
  const story: string[] = [];
  const day: Day = {
    world,
    crew,
    faults: new Set(faults ?? FAULTS.filter((fault) => chance.odds(oddsOf(fault)))),
    jobs: [],
    refusals: [],
    tagMisses: [],
    isOver: false,
    sleep: (ms) => new Promise((wake) => world.clock.after(ms, wake)),
    log: (event) =>
      story.push(`${new Date(world.clock.now() - start).toISOString().slice(11, 19)} ${event}`),
  };

  const hire = (name: string, person: typeof crew.admin) =>
    createMonitor(day, chance.fork(name), name, person);
  const staff: Staff = {
    admin: await hire('Admin', crew.admin),
    certifier: await hire('Certifier', crew.certifier),
    loaders: [
      await hire('Loader 1', crew.loader),
      await hire('Loader 2', await crew.add('loadMonitor')),
      await hire('Loader 3', await crew.add('loadMonitor')),
    ],
    towers: [
      await hire('Tower 1', crew.tower),
      await hire('Tower 2', await crew.add('disposalMonitor')),
    ],
  };
  const monitors = Object.values(staff).flat();

  for (const monitor of monitors)
    void troublePhone(day, chance.fork(`${monitor.name}'s luck`), monitor);
  const cursors = auditCursors(day);
  monitors.forEach(cursors.watchPhone);
  const stuck: string[] = [];
  let isWorking = true;
  void Promise.allSettled([
    ...['101', '102', '103', '104'].map((number) => haul(day, chance.fork(number), staff, number)),
    doUnitWork(day, chance.fork('unit work'), staff),
    voidOne(day, chance.fork('office'), staff),
  ]).then((outcomes) => {
    for (const outcome of outcomes) if ('reason' in outcome) stuck.push(String(outcome.reason));
    isWorking = false;
  });
  await troubleServer(day, chance.fork('server'), monitors);
  for (let waited = 0; isWorking && waited < 240; waited++) await world.pass(MINUTE);
  if (isWorking) stuck.push('A step on a phone never ended');

  // Nobody taps "Sync now". The second round signs in those who met a 401 in the first.
  day.isOver = true;
  for (let round = 0; round < 2; round++) {
    for (const { phone, wake } of monitors) {
      phone.killAfterWrites(Infinity);
      phone.link.setOnline(true);
      await wake();
      await world.settle();
    }
    await world.pass(1.5 * MINUTE);
  }

  const verdict = await judge(day, monitors);
  verdict.diverged.push(...cursors.violations, ...(await checkTotals(day)));
  await world.retirePhones().catch((crash) => stuck.push(String(crash)));
  const hardwareWorked = !HARDWARE.some((fault) => day.faults.has(fault));
  const { jobs, refusals, tagMisses } = day;
  const failures = {
    ...verdict,
    refused: hardwareWorked ? [...refusals, ...tagMisses] : [],
    stuck,
  };
  return { failures, hardwareWorked, faults: [...day.faults], jobs, refusals, tagMisses, story };
}
