// `npm test`: checks the prerequisites, runs each stage, and drops the remaining scratch databases.
import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { Remedy } from '../../dev/host/remedy';
import { dropRemainingDatabases } from '../support/database';
import { findChromium } from '../support/find-chromium';
import { checkPostgres } from './check-postgres';

const STAGES = [
  { command: 'vitest', args: ['run'] },
  { command: 'npm', args: ['test', '--workspace', 'apps/phone'] },
  { command: 'playwright', args: ['test'] },
];

/** Returns the exit code of the first stage that fails, or 0. */
async function runStages(): Promise<number> {
  for (const { command, args } of STAGES) {
    const stage = spawn(command, args, { stdio: 'inherit' });
    // With a listener, this process outlives the signal and can still drop the databases.
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stage.kill('SIGINT'));
    const [exitCode] = await once(stage, 'exit');
    if (exitCode !== 0 || stage.killed) return exitCode || 1;
  }
  return 0;
}

try {
  findChromium();
  await checkPostgres();
} catch (error) {
  if (!(error instanceof Remedy)) throw error;
  console.error(error.message);
  process.exit(1);
}

process.env.TEST_RUN_ID = randomBytes(4).toString('hex');
process.exitCode = await runStages().finally(dropRemainingDatabases);
