import { isTicketFact, recordIdOf, type Fact } from '@debris/core/facts/fact';
import { deriveRecord, type TicketContext } from '@debris/core/tickets/derive-ticket';
import { checkTrips } from '@debris/core/tickets/trips';
import { MINUTE } from '@debris/core/time';
import { deriveTruck } from '@debris/core/trucks/truck';
import { randomUUID } from 'node:crypto';
import { PROJECT_VALUES, SITE_VALUES } from './county';
import { factsBy } from './facts';

const DAWN = Date.parse('2026-10-01T11:00:00Z');
export const minute = (n: number) => ({ at: DAWN + n * MINUTE });

const projectId = randomUUID();
const debrisTypeId = randomUUID();
const siteIds = { curb: randomUUID(), dump: randomUUID() };
const row = (id: string) => ({ id, projectId, version: 1 });

const SETUP: TicketContext['setup'] = {
  project: { ...PROJECT_VALUES, ...row(projectId), shortCode: 'CNTY', createdAt: DAWN },
  sites: new Map([
    [siteIds.curb, { ...SITE_VALUES.curb, ...row(siteIds.curb) }],
    [siteIds.dump, { ...SITE_VALUES.dump, ...row(siteIds.dump) }],
  ]),
  debrisTypes: new Map([
    [debrisTypeId, { code: 'VEG', label: 'Vegetative', active: true, ...row(debrisTypeId) }],
  ]),
};

/** Builds one phone's facts, with no server behind it. */
export function offlinePhone(deviceId: string) {
  return factsBy({
    projectId,
    authorId: randomUUID(),
    deviceId,
    siteIds,
    debrisTypeId,
    now: () => DAWN,
  });
}

/** One truck's tickets, in trip order, computed from everything at once. */
export function ticketsFrom(facts: readonly Fact[], setup = SETUP) {
  const truck = deriveTruck(facts.filter((fact) => !isTicketFact(fact)));
  const recordIds = new Set(facts.filter(isTicketFact).map(recordIdOf));
  const records = [...recordIds].map((id) => facts.filter((fact) => recordIdOf(fact) === id));
  return checkTrips(
    records.flatMap((record) => deriveRecord(record, { setup, truck: () => truck })),
  );
}
