import { MINUTE } from '@debris/core/time';
import type { FleetTruck } from './fleet';
import type { Journal } from './journal';
import { DAYS_AGO, shiftOf } from './shifts';

type Anomaly =
  | 'stillOpen'
  | 'outsideBoundary'
  | 'outsideButAccepted'
  | 'noFix'
  | 'loadNotSent'
  | 'otherDebris'
  | 'closedTwice'
  | 'awayFromSite'
  | 'impossibleSpeed'
  | 'corrected'
  | 'void';

export interface Trip {
  truck: FleetTruck;
  loadAt: number;
  closeAt: number;
  anomaly?: Anomaly;
}

/** The anomaly in a truck's last trip of a day, by truck number, then days ago. */
const ANOMALIES: Record<string, Record<number, Anomaly>> = {
  102: { 0: 'otherDebris', 1: 'awayFromSite', 2: 'corrected' },
  103: { 0: 'stillOpen', 3: 'void' },
  104: { 0: 'stillOpen', 1: 'closedTwice', 2: 'impossibleSpeed' },
  105: { 0: 'noFix', 1: 'loadNotSent' },
  202: { 0: 'outsideBoundary', 5: 'outsideButAccepted' },
  203: { 0: 'void' },
  204: { 0: 'stillOpen', 1: 'outsideBoundary' },
  206: { 4: 'stillOpen' },
};

/** Planned backwards from the end of the shift, so that the last trip falls on the day itself. */
function planDay(journal: Journal, truck: FleetTruck, daysAgo: number): Trip[] {
  const { from, to, midnight } = shiftOf(journal, daysAgo);
  const pickDuration = (low: number, high: number) => journal.between(low * MINUTE, high * MINUTE);
  // A temporary site needs a few days of debris before any can be hauled out.
  const maxTripCount = truck.route.work === 'load' ? 4 : daysAgo < 4 ? 1 : 0;
  const trips: Trip[] = [];
  let end = to - journal.between(0, Math.min(to - midnight, 25 * MINUTE));
  while (trips.length < maxTripCount) {
    const anomaly = trips.length === 0 ? ANOMALIES[truck.number]?.[daysAgo] : undefined;
    const loadAt = anomaly === 'stillOpen' ? end : end - pickDuration(26, 48);
    if (loadAt < from) break;
    const closeAt = anomaly === 'impossibleSpeed' ? loadAt + MINUTE : end;
    trips.push({ truck, loadAt, closeAt, anomaly });
    end = loadAt - pickDuration(70, 115);
  }
  return trips;
}

/** Every trip of the week, in order of loading. */
export function planTrips(journal: Journal, fleet: FleetTruck[]): Trip[] {
  return DAYS_AGO.flatMap((daysAgo) =>
    fleet
      .filter(({ lastWorked = 0 }) => daysAgo >= lastWorked)
      .flatMap((truck) => planDay(journal, truck, daysAgo)),
  ).sort((a, b) => a.loadAt - b.loadAt);
}
