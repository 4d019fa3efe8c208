import { parseArgs } from 'node:util';
import { createWorld } from '../support/phone-world';
import { simulate } from './run';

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
const totals = {
  runs: 0,
  sound: 0,
  tickets: 0,
  lost: 0,
  duplicated: 0,
  diverged: 0,
  refused: 0,
  stuck: 0,
};
// Ctrl-C ends it after the run under way, so that its database is dropped.
process.on('SIGINT', () => (options.runs = 0));

while (totals.runs < options.runs) {
  const world = await createWorld();
  try {
    do {
      const seed = options.seed + totals.runs++;
      const { failures, hardwareWorked, faults, jobs, story } = await simulate(world, seed);
      if (options.story) console.log(story.join('\n'));
      console.log(`seed ${seed}: ${jobs.length} tickets; ${faults.join(', ') || 'no faults'}`);
      totals.tickets += jobs.length;
      totals.sound += Number(hardwareWorked);
      for (const [kind, found] of Object.entries(failures)) {
        totals[kind as keyof typeof failures] += found.length;
        for (const failure of found) console.log(`  ${kind}: ${failure}`);
      }
      if (Object.values(failures).flat().length > 0) {
        console.log(`  Replay it: npm run sim -- --seed ${seed} --runs 1 --story`);
        process.exitCode = 1;
      }
    } while (totals.runs < options.runs && totals.runs % RUNS_PER_DATABASE > 0);
  } finally {
    await world.stop();
  }
}

const { runs, sound, refused, stuck, tickets, lost, duplicated, diverged } = totals;
console.log(
  `runs=${runs} stuck=${stuck} refused=${refused} (in ${sound} runs without hardware faults)`,
);
console.log(`tickets=${tickets} lost=${lost} duplicated=${duplicated} diverged=${diverged}`);
