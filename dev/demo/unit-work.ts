import { KINDS, UNIT_RULES, UNIT_WORK, type UnitWork } from '@debris/core/tickets/work';
import { SECOND } from '@debris/core/time';
import type { Subject } from '../stand-ins/camera/picture';
import { SITES } from './county';
import type { Journal } from './journal';
import { DAYS_AGO, shiftOf } from './shifts';

type Range = [number, number];

const JOBS: Record<UnitWork, { before: Subject; after: Subject; size?: Range; count?: Range }> = {
  leaner: { before: 'tree', after: 'stump', size: [8, 30] },
  hanger: { before: 'tree', after: 'tree', size: [3, 9], count: [1, 6] },
  stump: { before: 'stump', after: 'curb', size: [26, 48] },
  whiteGoods: { before: 'appliances', after: 'curb', count: [1, 5] },
};

function complete(journal: Journal, work: UnitWork, at: number, undersize: boolean) {
  const { before, after, size, count } = JOBS[work];
  const id = journal.newId();
  const ticketId = journal.ticketId('Crew Monitor', id);
  const address = journal.address();
  const sizeIn = size ? journal.between(...size) : null;
  journal.record(
    'Crew Monitor',
    at,
    {
      type: 'opened',
      ticketId,
      job: {
        work,
        contractor: 'Sabal Grapple',
        crew: work === 'whiteGoods' ? 'Crew 2' : 'Crew 1',
        measure: {
          by: 'unit',
          sizeIn: undersize ? 20 : sizeIn,
          count: count ? journal.between(...count) : 1,
        },
        beforePhotoId: journal.photograph(before, `${KINDS[work].label}, ${address}: before`),
        afterPhotoId: journal.photograph(after, `${KINDS[work].label}, ${address}: after`),
      },
      debrisTypeId: journal.debrisTypeId(UNIT_RULES[work].debrisCode),
      siteId: journal.siteId('bayshore'),
      position: journal.near(SITES.bayshore, 2000, at),
      outOfBoundary: false,
      address,
      notes: '',
    },
    id,
  );
  journal.record('Crew Monitor', at + 6 * SECOND, {
    type: 'printed',
    ticketId,
    copy: 'final',
    reprint: false,
  });
}

/** One job of each kind on each of the last four days. Yesterday's stump is too small to pay. */
export function doUnitWork(journal: Journal): void {
  for (const daysAgo of DAYS_AGO.slice(-4)) {
    const { from, to, midnight } = shiftOf(journal, daysAgo);
    const start = Math.max(from, midnight);
    const slot = Math.floor((to - start) / UNIT_WORK.length);
    UNIT_WORK.forEach((work, index) => {
      const at = start + index * slot + journal.between(Math.floor(slot / 2), slot);
      complete(journal, work, at, work === 'stump' && daysAgo === 1);
    });
  }
}
