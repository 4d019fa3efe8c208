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

function getPositionFindings({ position, entered, deviceId, type }: Opened | Closed): Finding[] {
  if (entered) return [];
  if (!position) return [`noFix:${type}`];
  if (position.mocked) return [`mockLocation:${deviceId}`];
  const rough = position.approximate || (position.accuracyM ?? 0) > ROUGH_ABOVE_M;
  return rough ? [`roughPosition:${deviceId}`] : [];
}

/** Returns the findings caused by the server receipt and the GPS position of `half`. */
export const getHalfFindings = (half: Opened | Closed): Finding[] => [
  ...arrivalFindings(half),
  ...getPositionFindings(half),
];

type Checked = Omit<Ticket, 'findings' | 'accepted' | 'held'>;

function exceedsTopSpeed(ticket: Checked, metres: number | null): boolean {
  if (ticket.loadAt === null || ticket.closeAt === null) return false;
  const uncertaintyM = (ticket.loadAccuracyM ?? 0) + (ticket.closeAccuracyM ?? 0);
  const miles = Math.max(0, (metres ?? 0) - uncertaintyM) / METRES_PER_MILE;
  return miles > (TOP_SPEED_MPH * (ticket.closeAt - ticket.loadAt + CLOCK_TOLERANCE)) / HOUR;
}

interface Evidence extends Halves {
  history: readonly Fact[];
  /** Between the two ends, in a straight line. */
  metres: number | null;
  setup: Pick<Setup, 'sites' | 'debrisTypes'>;
}

/** Returns the findings that follow from the facts of `ticket` alone. */
export function checkTicket(ticket: Checked, evidence: Evidence): Finding[] {
  const { opened, closed, otherCloses, chosenByAdmin, history, metres, setup } = evidence;
  const findings = ofType(history, 'noted').map(({ finding }) => finding);
  for (const half of [opened, closed]) {
    if (half) findings.push(...getHalfFindings(half));
  }
  for (const siteId of [ticket.loadSiteId, ticket.disposalSiteId]) {
    if (siteId && !setup.sites.has(siteId)) findings.push(`unknownSite:${siteId}`);
  }
  if (ticket.debrisTypeId && !setup.debrisTypes.has(ticket.debrisTypeId)) {
    findings.push(`unknownDebrisType:${ticket.debrisTypeId}`);
  }
  if (!opened) findings.push('missingLoad');
  if (ticket.truckId === null && ticket.photos.length < 2) findings.push('noPhotos');
  if (ticket.outOfBoundaryLoad) findings.push('outOfBoundaryLoad');
  if (!closed) return findings;

  const loadedDebrisTypeId = opened?.debrisTypeId ?? closed.paper?.load?.debrisTypeId;
  if (closed.outOfBoundary) findings.push(`outOfBoundaryClose:${closed.siteId}`);
  if (closed.truckId !== ticket.truckId) findings.push('wrongTruck');
  if (otherCloses.length > 0 && !chosenByAdmin) findings.push('closedTwice');
  if (loadedDebrisTypeId && closed.debrisTypeId && closed.debrisTypeId !== loadedDebrisTypeId) {
    findings.push('debrisTypeChanged');
  }
  if (ticket.loadBy === ticket.closeBy) findings.push(`samePerson:${ticket.closeBy}`);
  if (exceedsTopSpeed(ticket, metres)) findings.push('impossibleSpeed');
  return findings;
}
