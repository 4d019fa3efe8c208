import { pipeline } from 'node:stream/promises';
import { withDatabase, type Commands } from '../commands';
import type { Db } from '../database/database';
import { Refusal } from '../errors';
import { exportTickets } from './exports/tickets';
import { streamSnapshot } from './snapshot';

async function printTickets(db: Db, shortCode: string): Promise<void> {
  const { id: projectId } = await db
    .selectFrom('projects')
    .select('id')
    .where('shortCode', '=', shortCode)
    .executeTakeFirstOrThrow(
      () => new Refusal('NOT_FOUND', `No project has the short code ${shortCode}.`),
    );
  const csv = streamSnapshot({ db, projectId, now: Date.now() }, (snapshot) =>
    exportTickets(snapshot, { format: 'csv', filter: {} }),
  );
  await pipeline(csv, process.stdout).catch((error: NodeJS.ErrnoException) => {
    // EPIPE is expected when a consumer such as `head` closes stdout early.
    if (error.code !== 'EPIPE') throw error;
  });
}

export const reportCommands: Commands = ({ admin }) => {
  admin
    .command('export')
    .description('print a project’s records')
    .command('tickets')
    .description('print every ticket as CSV')
    .requiredOption('--project <code>', 'the project’s short code')
    .action(({ project }: { project: string }) =>
      withDatabase((db) => printTickets(db, project.trim().toUpperCase())),
    );
};
