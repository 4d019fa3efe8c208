import { getSiteBalance } from '@debris/core/office/site-balance';
import type { Kind } from '@debris/core/tickets/work';
import { addDays, dayOf } from '@debris/core/time';
import type { Db } from '../database/database';
import { readTotals } from '../ledger/totals';
import { readQuietPhones } from './quiet-phones';
import { readProject } from './read-project';

const DAYS_CHARTED = 30;

/** The payable tickets of one kind that share a site, a contractor or a debris type. */
export interface Share {
  kind: Kind;
  key: string | null;
  tickets: number;
  quantity: number;
  ticketsToday: number;
  quantityToday: number;
}

async function readFigures(db: Db, projectId: string, now: number) {
  const today = dayOf(now, (await readProject(db, projectId)).timeZone);

  async function sharesBy(column: 'disposalSiteId' | 'contractor' | 'debrisTypeId') {
    const ofToday = await readTotals(db, projectId, [column], { from: today, to: today });
    const toDate = await readTotals(db, projectId, [column]);
    return toDate.map(({ kind, tickets, quantity, [column]: key }): Share => {
      const part = ofToday.find((total) => total.kind === kind && total[column] === key);
      const [ticketsToday, quantityToday] = [part?.tickets ?? 0, part?.quantity ?? 0];
      return { kind, key, tickets, quantity, ticketsToday, quantityToday };
    });
  }

  const flows = await readTotals(db, projectId, ['loadSiteId', 'disposalSiteId']);
  const temporarySites = await db
    .selectFrom('sites')
    .select('id')
    .where((site) => site.and({ projectId, kind: 'disposal', temporary: true }))
    .orderBy('name')
    .execute();
  const charted = { from: addDays(today, 1 - DAYS_CHARTED), to: today };
  return {
    today,
    debrisTypes: await sharesBy('debrisTypeId'),
    sites: await sharesBy('disposalSiteId'),
    contractors: await sharesBy('contractor'),
    days: await readTotals(db, projectId, ['day', 'debrisTypeId'], charted),
    balances: temporarySites.map(({ id }) => getSiteBalance(id, flows)),
    quietPhones: await readQuietPhones(db, projectId, now),
  };
}
export type Overview = Awaited<ReturnType<typeof readFigures>>;

/** From one snapshot, so that its tables agree while tickets keep coming. */
export const readOverview = (db: Db, projectId: string, now: number): Promise<Overview> =>
  db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((trx) => readFigures(trx, projectId, now));
