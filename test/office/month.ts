import type { Fact, FactOf } from '@debris/core/facts/fact';
import type { FindingCode } from '@debris/core/findings/table';
import { isOutside } from '@debris/core/places/boundary';
import { METRES_PER_MILE, metresBetween, type Point } from '@debris/core/places/point';
import { DAY, HOUR, MINUTE, SECOND } from '@debris/core/time';
import { createChance } from '../sim/chance';
import { COUNTY, CURB, DUMP } from '../support/county';
import type { Crew } from '../support/crew';
import { bedOf } from '../support/facts';

/** Seven in the morning in New York. */
export const FIRST_MORNING = Date.parse('2026-10-15T11:00Z');
const DAYS = 30;
const TRUCKS = 20;
const TRIPS_A_DAY = 6;
const METRES_PER_DEGREE = 111_200;

/** How many points above the truth each tower monitor sees a load. */
export const MONITOR_BIASES = [-3, -1, 0, 1, 3];
/** The last tower monitor but one adds this many points to every call on these days. */
const PADDING = { tower: 3, points: 15, firstDay: 12, lastDay: 21 };
/** One truck is recertified a foot higher, and each of the others as it was. */
const RECERTIFYING = { day: 25, truck: 0 };
const TRIP_FRAUDS = ['awayFromSite', 'impossibleSpeed', 'samePerson', 'leftOpen'] as const;

type Person = Pick<Crew['admin'], 'facts'>;
interface Staff {
  admin: Person;
  certifier: Person;
  loaders: Person[];
  towers: Person[];
}

/** A month of hauling, day by day, and for each ticket the frauds that were planted in it. */
export function simulateMonth(seed: string, { admin, certifier, loaders, towers }: Staff) {
  const { between, odds, pick } = createChance(seed);
  const fraction = () => between(1, 1e9) / 1e9;
  const normal = (spread: number) =>
    spread * Math.sqrt(-2 * Math.log(fraction())) * Math.cos(2 * Math.PI * fraction());
  const near = ({ lat, lng }: Point, metres: number) => ({
    lat: lat + normal(metres) / METRES_PER_DEGREE,
    lng: lng + normal(metres) / METRES_PER_DEGREE / Math.cos((lat * Math.PI) / 180),
  });

  /** A phone's stated accuracy holds two fixes in three. One in fifty is far worse than it says. */
  function fixAt(place: Point) {
    const accuracyM = odds(0.001)
      ? between(600, 1500)
      : odds(0.08)
        ? between(30, 150)
        : between(4, 15);
    const point = near(place, (accuracyM / 1.5) * (odds(0.02) ? 4 : 1));
    return { position: { ...point, accuracyM, at: 0 }, outOfBoundary: isOutside(COUNTY, point) };
  }

  // Each clock is off by a known amount, and by up to 45 s more by the end of an offline day.
  const clocks = new Map(
    [admin, ...loaders, ...towers].map((person) => [
      person,
      { offset: between(-10 * MINUTE, 10 * MINUTE), drift: between(-45 * SECOND, 45 * SECOND) },
    ]),
  );
  function stamp(person: Person, at: number, syncedAt: number) {
    const { offset, drift } = clocks.get(person)!;
    return {
      at: Math.round(at - offset + (drift * (at - syncedAt)) / (12 * HOUR)),
      offset,
      syncedAt,
    };
  }

  const fleet = Array.from({ length: TRUCKS }, (_, n) =>
    certifier.facts.certified({
      at: FIRST_MORNING - HOUR,
      contractor: `Contractor ${n % 3}`,
      plate: `FL ${n}`,
    }),
  );
  const planted = new Map<string, FindingCode[]>();

  function trip(day: number, truck: number, turn: number): FactOf<'opened' | 'closed'>[] {
    const morning = FIRST_MORNING + day * DAY;
    const fraud = odds(0.02) ? pick(TRIP_FRAUDS) : null;
    const tower = between(0, towers.length - 1);
    const [opener, closer] =
      fraud === 'samePerson' ? [admin, admin] : [pick(loaders), towers[tower]];
    // A load that never travelled is claimed from far away, where the rate is higher.
    const curb = near(fraud === 'impossibleSpeed' ? { lat: 26.72, lng: -82 } : CURB, 2000);
    const miles = metresBetween(curb, DUMP) / METRES_PER_MILE;
    const driving = ((miles * (1.1 + 0.4 * fraction())) / between(20, 55)) * HOUR;
    const loadAt = morning + turn * 110 * MINUTE + between(0, 15 * MINUTE);
    const closeAt =
      loadAt +
      (fraud === 'impossibleSpeed' ? between(1, 4) * MINUTE : driving + between(0, 20 * MINUTE));

    const padded =
      closer === towers[PADDING.tower] && day >= PADDING.firstDay && day <= PADDING.lastDay;
    const seen =
      68 + 6 * (truck % 3) + normal(9) + MONITOR_BIASES[tower] + (padded ? PADDING.points : 0);
    const opened = opener.facts.opened(fleet[truck], {
      ...stamp(opener, loadAt, morning),
      ...fixAt(curb),
    });
    const closed = closer.facts.closed(opened, Math.min(100, 5 * Math.round(seen / 5)), {
      ...stamp(closer, closeAt, morning),
      ...fixAt(near(fraud === 'awayFromSite' ? { ...DUMP, lat: DUMP.lat + 0.012 } : DUMP, 80)),
    });

    const frauds: FindingCode[] = fraud ? [fraud] : [];
    if (padded && fraud !== 'leftOpen') frauds.push('highCalls');
    if (truck === RECERTIFYING.truck && day >= RECERTIFYING.day) frauds.push('capacityGrew');
    planted.set(opened.ticketId, frauds);
    return fraud === 'leftOpen' ? [opened] : [opened, closed];
  }

  const days = Array.from({ length: DAYS }, (_, day): Fact[] => {
    if (day === RECERTIFYING.day) {
      for (const [n, { truckId, contractor, plate }] of fleet.entries()) {
        const bed = bedOf(18, 8, n === RECERTIFYING.truck ? 6 : 5, 2);
        const at = FIRST_MORNING + day * DAY - HOUR;
        fleet[n] = certifier.facts.certified({ at, truckId, contractor, plate, bed });
      }
    }
    const trips = fleet.flatMap((_, truck) =>
      Array.from({ length: TRIPS_A_DAY }, (_, turn) => trip(day, truck, turn)).flat(),
    );
    return day === 0 || day === RECERTIFYING.day ? [...fleet, ...trips] : trips;
  });
  return { days, planted };
}
