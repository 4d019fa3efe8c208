import type { Fact } from '../facts/fact';
import { happenedAt, ofType } from '../facts/history';
import { photosOf } from '../facts/photos';
import { standingOf, type Finding } from '../findings/finding';
import { METRES_PER_MILE, metresBetween } from '../places/point';
import type { Setup } from '../setup/rows';
import type { Truck } from '../trucks/truck';
import { checkCertification } from './certification-check';
import { mergeCorrections } from './corrections';
import { halvesOf, monitorOf, type Opened } from './halves';
import { kindOf, quantityOf } from './measure';
import type { Ticket } from './ticket';
import { checkTicket } from './ticket-checks';
import { recordIdOfTicket, ticketNoOf } from './ticket-id';
import { splitRecord } from './twins';

export interface TicketContext {
  setup: Pick<Setup, 'project' | 'sites' | 'debrisTypes'>;
  truck(truckId: string): Truck | null;
}

/** The monitor's own record, in the shape that paper carries. */
const loadOf = (opened: Opened) => ({
  work: opened.job.work,
  debrisTypeId: opened.debrisTypeId,
  siteId: opened.siteId,
  at: happenedAt(opened),
  monitorId: monitorOf(opened),
  point: opened.position,
  outOfBoundary: opened.outOfBoundary,
  address: opened.address,
});

function deriveTicket(
  id: string,
  history: Fact[],
  context: TicketContext,
  twinFindings: Finding[],
): Ticket | null {
  const halves = halvesOf(history);
  const { opened } = halves;
  const haul = opened && 'truck' in opened.job ? opened.job : undefined;
  const unit = opened && 'measure' in opened.job ? opened.job : undefined;
  const closed = unit ? undefined : halves.closed;
  // When its only half was moved away, it is void until a half of its own arrives.
  const emptied = opened || closed ? undefined : ofType(history, 'closeMoved').at(-1);
  const first = opened ?? closed ?? (emptied && ofType(history, 'closed')[0]);
  if (!first) return null;

  const load = opened ? loadOf(opened) : closed?.paper?.load;
  const work = load?.work ?? 'load';
  const ending = unit ? opened : closed;
  const closeAt = ending ? happenedAt(ending) : null;
  const reviews = ofType(history, 'reviewed');
  const corrected = mergeCorrections(history, work);

  const truckId = haul?.truck.truckId ?? closed?.truckId ?? null;
  const certification = truckId
    ? checkCertification({
        truckId,
        truck: context.truck(truckId),
        claimed: haul?.truck ?? closed?.paper?.truck,
        loadAt: load?.at ?? null,
        at: load?.at ?? happenedAt(first),
        accepted: reviews.flatMap(({ accepted }) => accepted),
      })
    : { summary: null, findings: [] };
  const observed = unit?.measure ?? closed?.measure;
  const measure = observed ? (corrected.measure ?? observed) : null;
  const metres =
    load?.point && closed?.position ? metresBetween(load.point, closed.position) : null;
  const voided = ofType(history, 'voided')[0] ?? emptied;

  const ticket = {
    id,
    projectId: first.projectId,
    ticketNo: ticketNoOf(context.setup.project.shortCode, id),
    kind: kindOf(work, measure),
    status: voided ? 'void' : ending ? 'closed' : 'open',
    at: closeAt ?? happenedAt(first),
    truckId,
    truck: certification.summary,
    contractor: unit?.contractor ?? certification.summary?.contractor ?? null,
    crew: unit?.crew ?? null,
    debrisTypeId: corrected.debrisTypeId ?? closed?.debrisTypeId ?? load?.debrisTypeId ?? null,
    loadSiteId: corrected.loadSiteId ?? load?.siteId ?? null,
    loadLat: load?.point?.lat ?? null,
    loadLng: load?.point?.lng ?? null,
    loadAccuracyM: opened?.position?.accuracyM ?? null,
    loadAt: load?.at ?? null,
    loadBy: load?.monitorId ?? null,
    outOfBoundaryLoad: load?.outOfBoundary ?? false,
    address: corrected.address ?? load?.address ?? '',
    notes: opened?.notes ?? '',
    backEmptyAfter: haul?.backEmpty?.ticketId ?? null,
    closeId: closed?.id ?? null,
    disposalSiteId: closed ? (corrected.disposalSiteId ?? closed.siteId) : null,
    closeLat: closed?.position?.lat ?? null,
    closeLng: closed?.position?.lng ?? null,
    closeAccuracyM: closed?.position?.accuracyM ?? null,
    closeAt,
    closeBy: ending ? monitorOf(ending) : null,
    outOfBoundaryClose: closed?.outOfBoundary ?? false,
    measure,
    quantity: measure && quantityOf(work, measure, certification.summary),
    distance:
      corrected.distance ?? (metres === null ? null : Math.round((metres * 10) / METRES_PER_MILE)),
    distanceCorrected: corrected.distance !== undefined,
    voidReason: voided?.reason ?? null,
    printCount: ofType(history, 'printed').length,
    tagged: ofType(history, 'tagWritten').some(({ names }) => names),
    photos: [opened, closed].flatMap((half) => (half ? photosOf(half) : [])),
    deviceId: first.deviceId,
    version: history.length,
  } satisfies Partial<Ticket>;

  // A void ticket is settled: nothing about it waits for anyone.
  const found = voided
    ? []
    : [
        ...twinFindings,
        ...certification.findings,
        ...checkTicket(ticket, { ...halves, closed, history, metres, setup: context.setup }),
      ];
  return Object.assign(ticket, standingOf(found, reviews));
}

/**
 * The tickets of one record, from its facts in any order and with any repeats: none before either
 * half is known, normally one, more with twins. `checkTrips` then adds what other trips reveal.
 */
export function deriveRecord(facts: readonly Fact[], context: TicketContext): Ticket[] {
  const tickets = splitRecord(facts);
  return [...tickets].flatMap(([id, history]) => {
    const twin: Finding = id === recordIdOfTicket(id) ? 'sharedId' : 'reusedId';
    return deriveTicket(id, history, context, tickets.size > 1 ? [twin] : []) ?? [];
  });
}
