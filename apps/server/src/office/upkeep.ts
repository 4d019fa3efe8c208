import { MINUTE } from '@debris/core/time';
import type { Routes } from '../services';
import { checkDuplicates } from './duplicates';
import { checkCalls } from './high-calls';
import { extendSearchHours } from './search-hours';

const EVERY = 5 * MINUTE;

/** Office queries catch up by themselves. This leaves them little to do after a quiet week. */
export const scheduleOfficeJobs: Routes = async (app, services) => {
  const { db, now, reportError } = services;
  let round: Promise<void> | null = null;

  async function catchUp(): Promise<void> {
    for (const { id } of await db.selectFrom('projects').select('id').execute()) {
      await checkCalls(services, id).catch(reportError);
      await checkDuplicates(services, id).catch(reportError);
      await extendSearchHours(db, id, now());
    }
  }

  const timer = setInterval(() => {
    round ??= catchUp()
      .catch(reportError)
      .finally(() => (round = null));
  }, EVERY).unref();

  app.addHook('onClose', async () => {
    clearInterval(timer);
    await round;
  });
};
