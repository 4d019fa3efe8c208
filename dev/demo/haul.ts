import type { FactBody } from '@debris/core/facts/fact';
import { HOUR, MINUTE, SECOND } from '@debris/core/time';
import { PLACES, SITES } from './county';
import type { Journal } from './journal';
import type { Job } from './staff';
import type { Trip } from './trips';

const LOAD_CALLS = [60, 65, 70, 75, 75, 80, 80, 80, 85, 85, 85, 90, 90, 95];

function measure(
  journal: Journal,
  { truck }: Trip,
): Pick<FactBody<'closed'>, 'measure' | 'receiptPhotoId'> {
  if (!SITES[truck.route.to].weighs) {
    return { measure: { by: 'volume', percentFull: journal.oneOf(LOAD_CALLS) } };
  }
  const { capacityCy } = truck.summary;
  const tareLb = 24_000 + 120 * capacityCy;
  const grossLb = tareLb + 20 * journal.between(18 * capacityCy, 26 * capacityCy);
  const receiptNo = `${40_000 + journal.facts.length}`;
  return {
    measure: { by: 'weight', grossLb, tareLb, receiptNo },
    receiptPhotoId: journal.photograph('receipt', `Receipt ${receiptNo}`),
  };
}

/** Records one trip as its two monitors, and afterwards the admin, would. */
export function recordTrip(journal: Journal, trip: Trip): void {
  const { truck, loadAt, closeAt, anomaly } = trip;
  const { work, from, to, loader, tower, carries } = truck.route;
  const ticketId = journal.ticketId(loader, truck.summary.truckId);
  const outside = anomaly === 'outsideBoundary' || anomaly === 'outsideButAccepted';

  function printAndTag(monitor: Job, at: number, copy: 'load' | 'final') {
    journal.record(monitor, at + 6 * SECOND, { type: 'printed', ticketId, copy, reprint: false });
    journal.record(monitor, at + 11 * SECOND, {
      type: 'tagWritten',
      ticketId,
      names: copy === 'load',
    });
  }

  if (anomaly !== 'loadNotSent') {
    const loadPoint = outside ? PLACES.outside : SITES[from];
    journal.record(loader, loadAt, {
      type: 'opened',
      ticketId,
      job: { work, truck: truck.summary },
      debrisTypeId: journal.debrisTypeId(
        anomaly === 'otherDebris' ? 'VEG' : journal.oneOf(carries),
      ),
      siteId: journal.siteId(from),
      position:
        anomaly === 'noFix' ? null : journal.near(loadPoint, SITES[from].radiusM * 0.6, loadAt),
      outOfBoundary: outside,
      address: work === 'load' ? journal.address() : '',
      notes: outside ? 'The pile is on the far side of the county line road.' : '',
      photoId: anomaly && journal.photograph('loadedTruck', `Truck ${truck.number}, loaded`),
    });
    printAndTag(loader, loadAt, 'load');
  }
  if (anomaly === 'stillOpen') return;

  const site = SITES[to];
  const closePoint = anomaly === 'awayFromSite' ? { ...site, lat: site.lat - 0.012 } : site;
  const close = (at: number): FactBody<'closed'> => ({
    type: 'closed',
    ticketId,
    truckId: truck.summary.truckId,
    via: 'tag',
    siteId: journal.siteId(to),
    position: journal.near(closePoint, 15, at),
    outOfBoundary: false,
    debrisTypeId: anomaly === 'otherDebris' ? journal.debrisTypeId('MIXED') : undefined,
    ...measure(journal, trip),
  });
  journal.record(tower, closeAt, close(closeAt));
  printAndTag(tower, closeAt, 'final');

  const inOffice = (body: FactBody) => journal.record('Admin', closeAt + HOUR, body);
  switch (anomaly) {
    case 'closedTwice':
      journal.record('Tower 3', closeAt + 3 * MINUTE, {
        ...close(closeAt + 3 * MINUTE),
        via: 'number',
      });
      break;
    case 'void':
      inOffice({ type: 'voided', ticketId, reason: 'Collected from a commercial lot' });
      break;
    case 'corrected':
      inOffice({
        type: 'corrected',
        ticketId,
        changes: { measure: { by: 'volume', percentFull: 55 } },
        reason: 'The tower log reads 55%',
      });
      break;
    case 'outsideButAccepted':
      inOffice({
        type: 'reviewed',
        ticketId,
        accepted: ['outOfBoundaryLoad'],
        note: 'The county maintains both sides of this road',
      });
  }
}
