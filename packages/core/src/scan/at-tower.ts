import type { FactOf } from '../facts/fact';
import { can, type Role } from '../permissions';
import { checkCertification } from '../tickets/certification-check';
import { ticketNoOf } from '../tickets/ticket-id';
import { isUnitWork, KINDS, type HauledWork } from '../tickets/work';
import { formatDateTime, MINUTE } from '../time';
import type { TruckSummary } from '../trucks/summary';
import { ticketChoice } from './choices';
import { refusal } from './halts';
import { certificationOf, sightingOf, tripOf, type Known, type KnownTruck } from './known';
import type { CloseTarget, RouteTo, Via } from './route';
import { tripsUnderWay } from './under-way';

/** For this long, a scanned load copy is taken to be of the truck that stands at the tower. */
const AT_THE_TOWER = 10 * MINUTE;

const isSettled = (truck: KnownTruck, ticketId: string) =>
  (tripOf(truck, ticketId)?.status ?? 'open') !== 'open';

/** Whether a named ticket may be closed. The scan asks this, and the save asks again. */
export function routeToClose(
  role: Role,
  { ticketId, truckId, via }: CloseTarget,
  known: Known,
): RouteTo<'closeTicket' | 'refused'> {
  if (!can(role, 'closeTicket')) return refusal('notAllowed');
  if (known.project.status === 'closed') return refusal('projectClosed', truckId);
  if (isSettled(known.truck(truckId), ticketId)) return refusal('alreadyClosed');
  return { to: 'closeTicket', ticketId, truckId, via };
}

interface Arrival {
  truckId: string;
  via: Via;
  onTag: string | null;
}

function loadAboard(truck: KnownTruck, { via, onTag }: Arrival, now: number) {
  const underWay = tripsUnderWay(truck, now).map(({ ticketId }) => ticketId);
  const scanned = underWay.filter((ticketId) => {
    const copy = sightingOf(truck, ticketId)?.loadCopy;
    return copy && ticketId !== onTag && now - copy.scannedAt < AT_THE_TOWER;
  });
  const byRank: [string | undefined, Via][] = [
    [scanned.at(-1), 'loadCopy'],
    [underWay.find((ticketId) => ticketId === onTag), 'tag'],
    [underWay.filter((ticketId) => tripOf(truck, ticketId)).at(-1), via === 'tag' ? 'truck' : via],
  ];
  return byRank.flatMap(([ticketId, via]) => (ticketId ? { ticketId, via } : []))[0];
}

/** Lets the tower distinguish a repeated scan of a closed load from a new load with no ticket. */
function describeLastClose(truck: KnownTruck, { timeZone }: Known['project']): string | null {
  const lastTrip = truck.trips.at(-1);
  if (lastTrip?.status !== 'closed' || lastTrip.closeAt === null) return null;
  return `This truck’s last known load was closed ${formatDateTime(lastTrip.closeAt, timeZone)}.`;
}

/** Finds the ticket of the truck at the tower, and asks rather than guess. */
export function routeAtTower(
  role: Role,
  arrival: Arrival,
  known: Known,
): RouteTo<'closeTicket' | 'needTicket' | 'refused'> {
  const { truckId, onTag } = arrival;
  if (known.project.status === 'closed') return refusal('projectClosed', truckId);
  const truck = known.truck(truckId);
  const aboard = loadAboard(truck, arrival, known.now);
  if (aboard) return routeToClose(role, { truckId, ...aboard }, known);

  const stale = onTag && ticketNoOf(known.project.shortCode, onTag);
  const open = truck.trips.filter(({ status }) => status === 'open').reverse();
  const lastClose = describeLastClose(truck, known.project);
  return {
    to: 'needTicket',
    truckId,
    choices: open.map(({ id }) => ticketChoice(id, truckId, known)),
    message: stale ? `The tag still names finished ticket #${stale}` : 'No open ticket found',
    advice: lastClose
      ? `${lastClose} For a new load, scan the driver’s copy or type its ticket number.`
      : 'Scan the driver’s load copy, or type its ticket number.',
  };
}

/** What the tower can tell of a load before closing it. */
export interface Incoming {
  work: HauledWork;
  truck: TruckSummary | null;
  load: { debrisTypeId: string | null; siteId: string | null; at: number } | null;
  /** What the close must carry, because this phone lacks the records. */
  paper: FactOf<'closed'>['paper'];
}

export function incomingOf(truck: KnownTruck, ticketId: string, now: number): Incoming {
  const ticket = tripOf(truck, ticketId);
  if (ticket && ticket.loadAt !== null) {
    const { work } = KINDS[ticket.kind];
    return {
      work: isUnitWork(work) ? 'load' : work,
      truck: ticket.truck,
      load: { debrisTypeId: ticket.debrisTypeId, siteId: ticket.loadSiteId, at: ticket.loadAt },
      paper: undefined,
    };
  }
  const copy = sightingOf(truck, ticketId)?.loadCopy;
  const claimed = copy?.truck ?? certificationOf(truck, now) ?? undefined;
  const loadAt = copy?.load.at ?? null;
  const loading = { truckId: truck.id, truck: truck.record, claimed, loadAt, at: loadAt ?? now };
  const fromRecord = !copy && claimed?.certificationId === truck.record?.current.certificationId;
  return {
    work: copy?.load.work ?? 'load',
    truck: checkCertification({ ...loading, accepted: [] }).summary,
    load: copy?.load ?? null,
    paper: claimed && !fromRecord ? { truck: claimed, load: copy?.load } : undefined,
  };
}
