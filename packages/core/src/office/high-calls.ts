import { addDays, type Day } from '../time';

/** How many percentage points apart two honest monitors may see the same loads. */
const HONEST_GAP = 5;
/** Every monitor is tested again and again, so chance must be very unlikely to explain it. */
const STANDARD_ERRORS = 3;
const FEWEST_CALLS = 20;
/** Another monitor's average counts from this many calls. */
const FEWEST_FOR_AVERAGE = 5;
export const DAYS_COMPARED = 7;

interface Sums {
  calls: number;
  sum: number;
  sumOfSquares: number;
}

/** One monitor's load calls on one day, for one contractor's loads of one sort. */
export interface CallTally extends Sums {
  monitorId: string;
  day: Day;
  /** The kind of ticket and the debris type. */
  cargo: string;
  contractor: string | null;
}

export interface CallComparison {
  monitorId: string;
  /** Those on loads like some that another monitor called. */
  calls: number;
  average: number;
  /** What the others call on the same mix of loads. */
  others: number;
  high: boolean;
}

const total = (values: number[]) => values.reduce((sum, value) => sum + value, 0);
const meanOf = ({ sum, calls }: Sums) => sum / calls;
const scatterOf = ({ sum, sumOfSquares, calls }: Sums) => sumOfSquares - sum ** 2 / calls;

const added = (tallies: CallTally[]): CallTally => ({
  ...(tallies[0] as CallTally),
  calls: total(tallies.map(({ calls }) => calls)),
  sum: total(tallies.map(({ sum }) => sum)),
  sumOfSquares: total(tallies.map(({ sumOfSquares }) => sumOfSquares)),
});

function grouped(tallies: readonly CallTally[], keyOf: (tally: CallTally) => string) {
  const groups = new Map<string, CallTally[]>();
  for (const tally of tallies) {
    if (!groups.get(keyOf(tally))?.push(tally)) groups.set(keyOf(tally), [tally]);
  }
  return groups;
}

function median(values: number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  return ((sorted[(sorted.length - 1) >> 1] ?? 0) + (sorted[sorted.length >> 1] ?? 0)) / 2;
}

/** The median monitor, so that one who calls very high or very low does not move the standard. */
function standardOf(peers: Sums[]) {
  const callVariance = total(peers.map(scatterOf)) / total(peers.map(({ calls }) => calls - 1));
  const ofTheirMean = total(peers.map(({ calls }) => callVariance / calls)) / peers.length ** 2;
  // A median of three or more varies up to π/2 times as much as their mean.
  const variance = ofTheirMean * (peers.length > 2 ? Math.PI / 2 : 1);
  return { level: median(peers.map(meanOf)), variance, callVariance };
}

/** What makes two loads alike, strictest first. Some contractors' trucks really do come fuller. */
const LIKENESSES = [
  (tally: CallTally) => `${tally.cargo}\n${tally.contractor}`,
  (tally: CallTally) => tally.cargo,
];

/** Sets each monitor's calls against the other monitors' calls on like loads. */
export function compareCalls(tallies: readonly CallTally[]): CallComparison[] {
  const monitorsBySort = new Map<string, CallTally[]>();
  for (const [sort, alike] of LIKENESSES.flatMap((sortOf) => [...grouped(tallies, sortOf)])) {
    const monitors = [...grouped(alike, ({ monitorId }) => monitorId).values()].map(added);
    const counted = monitors.filter(({ calls }) => calls >= FEWEST_FOR_AVERAGE);
    monitorsBySort.set(sort, counted);
  }

  return [...grouped(tallies, ({ monitorId }) => monitorId)].flatMap(([monitorId, theirs]) => {
    const peersIn = (sort: string) =>
      monitorsBySort.get(sort)?.filter((peer) => peer.monitorId !== monitorId) ?? [];
    const sorts = grouped(
      theirs,
      (tally) => LIKENESSES.map((of) => of(tally)).find((sort) => peersIn(sort).length > 0) ?? '',
    );
    sorts.delete('');
    const parts = [...sorts].map(([sort, own]) => ({
      ...added(own),
      ...standardOf(peersIn(sort)),
    }));
    if (parts.length === 0) return [];

    const { calls, sum } = added(parts);
    const average = sum / calls;
    const others = total(parts.map((part) => part.calls * part.level)) / calls;
    const variances = parts.map(
      (part) =>
        Math.max(scatterOf(part), part.calls * part.callVariance) + part.calls ** 2 * part.variance,
    );
    const leastGap = average - others - (STANDARD_ERRORS * Math.sqrt(total(variances))) / calls;
    return {
      monitorId,
      calls,
      average,
      others,
      high: calls >= FEWEST_CALLS && leastGap > HONEST_GAP,
    };
  });
}

export type MonitorDay = Pick<CallTally, 'monitorId' | 'day'>;

/**
 * The days on which a monitor's calls ran high. A busy day is proof enough by itself. A quiet one
 * must lean the same way as a week that is, so that the days before a habit began stay clear.
 */
export function highDays(tallies: readonly CallTally[]): MonitorDay[] {
  const days = [...grouped(tallies, ({ day }) => day)];
  const highWeeks = days.flatMap(([last]) => {
    const first = addDays(last, 1 - DAYS_COMPARED);
    return compareCalls(tallies.filter(({ day }) => day >= first && day <= last))
      .filter(({ high }) => high)
      .map(({ monitorId }) => ({ monitorId, first, last }));
  });
  const inHighWeek = (monitorId: string, day: Day) =>
    highWeeks.some((week) => week.monitorId === monitorId && day >= week.first && day <= week.last);

  return days.flatMap(([day, ofDay]) => {
    const compared = new Map(compareCalls(ofDay).map((monitor) => [monitor.monitorId, monitor]));
    return [...new Set(ofDay.map(({ monitorId }) => monitorId))].flatMap((monitorId) => {
      const alone = compared.get(monitorId);
      // With nobody to compare with that day, as when monitors take turns, the week decides.
      const leans = !alone || alone.average - alone.others > HONEST_GAP;
      return alone?.high || (leans && inHighWeek(monitorId, day)) ? { monitorId, day } : [];
    });
  });
}
