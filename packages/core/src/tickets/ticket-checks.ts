import type { Fact } from '../facts/fact';
import { arrivalFindings, CLOCK_TOLERANCE, ofType } from '../facts/history';
import type { Finding } from '../findings/finding';
import { METRES_PER_MILE } from '../places/point';
import type { Setup } from '../setup/rows';
import { HOUR } from '../time';
import type { Closed, Halves, Opened } from './halves';
import type { Ticket } from './ticket';

const ROUGH_ABOVE_M = 500;
/** Over a straight line, so a real truck would have had to go faster still. */
const TOP_SPEED_MPH = 75;

function positionFindings({ position, entered, deviceId, type }: Opened | Closed): Finding[] {
  if (entered) return [];
  if (!position) return [`noFix:${type}`];
  if (position.mocked) return [`mockLocation:${deviceId}`];
  const rough = position.approximate || (position.accuracyM ?? 0) > ROUGH_ABOVE_M;
  return rough ? [`roughPosition:${deviceId}`] : [];
}

type Checked = Omit<Ticket, 'findings' | 'accepted' | 'held'>;

function tooFast(ticket: Checked, metres: number | null): boolean {
  if (ticket.loadAt === null || ticket.closeAt === null) return false;
  const doubt = (ticket.loadAccuracyM ?? 0) + (ticket.closeAccuracyM ?? 0);
  const miles = Math.max(0, (metres ?? 0) - doubt) / METRES_PER_MILE;
  return miles > (TOP_SPEED_MPH * (ticket.closeAt - ticket.loadAt + CLOCK_TOLERANCE)) / HOUR;
}

interface Evidence extends Halves {
  history: readonly Fact[];
  /** Between the two ends, in a straight line. */
  metres: number | null;
  setup: Pick<Setup, 'sites' | 'debrisTypes'>;
}

/** What a ticket's own facts show to be wrong with it. */
export function checkTicket(ticket: Checked, evidence: Evidence): Finding[] {
  const { opened, closed, otherCloses, chosenByAdmin, history, metres, setup } = evidence;
  const found = ofType(history, 'noted').map(({ finding }) => finding);
  for (const half of [opened, closed]) {
    if (half) found.push(...arrivalFindings(half), ...positionFindings(half));
  }
  for (const siteId of [ticket.loadSiteId, ticket.disposalSiteId]) {
    if (siteId && !setup.sites.has(siteId)) found.push(`unknownSite:${siteId}`);
  }
  if (ticket.debrisTypeId && !setup.debrisTypes.has(ticket.debrisTypeId)) {
    found.push(`unknownDebrisType:${ticket.debrisTypeId}`);
  }
  if (!opened) found.push('missingLoad');
  if (ticket.outOfBoundaryLoad) found.push('outOfBoundaryLoad');
  if (!closed) return found;

  const loadedAs = opened?.debrisTypeId ?? closed.paper?.load?.debrisTypeId;
  if (closed.outOfBoundary) found.push(`outOfBoundaryClose:${closed.siteId}`);
  if (closed.truckId !== ticket.truckId) found.push('wrongTruck');
  if (otherCloses.length > 0 && !chosenByAdmin) found.push('closedTwice');
  if (loadedAs && closed.debrisTypeId && closed.debrisTypeId !== loadedAs) {
    found.push('debrisTypeChanged');
  }
  if (ticket.loadBy === ticket.closeBy) found.push(`samePerson:${ticket.closeBy}`);
  if (tooFast(ticket, metres)) found.push('impossibleSpeed');
  return found;
}
