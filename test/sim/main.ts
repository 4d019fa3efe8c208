import { parseArgs } from 'node:util';
import { createWorld } from '../support/phone-world';
import { runSimulation } from './run';

/** Runs share a database for speed, until copying it for a backup would cost more than a new one. */
const RUNS_PER_DATABASE = 20;

function readOptions() {
  try {
    const { values } = parseArgs({
      options: {
        seed: { type: 'string', default: '1' },
        runs: { type: 'string', default: '10' },
        story: { type: 'boolean', default: false },
      },
    });
    if (/^\d{1,15}$/.test(values.seed) && /^[1-9]\d*$/.test(values.runs)) {
      return { seed: Number(values.seed), runs: Number(values.runs), story: values.story };
    }
  } catch (error) {
    console.error((error as Error).message);
  }
  console.error('Usage: npm run sim -- [--seed FIRST] [--runs COUNT] [--story]');
  return process.exit(2);
}

const options = readOptions();
const failureCounts = { lost: 0, duplicated: 0, diverged: 0, refused: 0, stuck: 0 };
const withoutHardwareFaults = { runs: 0, loads: 0, refused: 0, tagMisses: 0 };
const withHardwareFaults = { ...withoutHardwareFaults };
let runCount = 0;
let ticketCount = 0;

function reportRun(seed: number, result: Awaited<ReturnType<typeof runSimulation>>): void {
  const { failures, faults, jobs } = result;
  if (options.story) console.log(result.story.join('\n'));
  console.log(`seed ${seed}: ${jobs.length} tickets; ${faults.join(', ') || 'no faults'}`);
  ticketCount += jobs.length;

  const group = result.hardwareWorked ? withoutHardwareFaults : withHardwareFaults;
  group.runs += 1;
  group.loads += jobs.filter(({ truckNumber }) => truckNumber !== null).length;
  group.refused += result.refusals.length;
  group.tagMisses += result.tagMisses.length;

  for (const [kind, messages] of Object.entries(failures)) {
    failureCounts[kind as keyof typeof failures] += messages.length;
    for (const message of messages) console.log(`  ${kind}: ${message}`);
  }
  if (Object.values(failures).flat().length > 0) {
    console.log(`  Replay it: npm run sim -- --seed ${seed} --runs 1 --story`);
    process.exitCode = 1;
  }
}

function formatCounts(counts: Record<string, number>): string {
  return Object.entries(counts)
    .map(([name, count]) => `${name}=${count}`)
    .join(' ');
}

// SIGINT stops the loop after the current run, so that its database is dropped.
process.on('SIGINT', () => (options.runs = 0));

while (runCount < options.runs) {
  const world = await createWorld();
  try {
    do {
      const seed = options.seed + runCount++;
      reportRun(seed, await runSimulation(world, seed));
    } while (runCount < options.runs && runCount % RUNS_PER_DATABASE > 0);
  } finally {
    await world.stop();
  }
}

const { stuck, lost, duplicated, diverged } = failureCounts;
console.log(`without hardware faults: ${formatCounts(withoutHardwareFaults)}`);
console.log(`with hardware faults: ${formatCounts(withHardwareFaults)}`);
console.log(formatCounts({ runs: runCount, stuck }));
console.log(formatCounts({ tickets: ticketCount, lost, duplicated, diverged }));
