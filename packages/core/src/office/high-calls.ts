import { groupBy } from '../group-by';
import { addDays, type Day } from '../time';
import { getNameKey } from '../trucks/summary';

/** How many percentage points apart two honest monitors may see the same loads. */
const HONEST_GAP = 5;
/** Every monitor is tested again and again, so chance must be very unlikely to explain it. */
const STANDARD_ERRORS = 3;
const FEWEST_CALLS = 20;
/** Another monitor's average counts from this many calls. */
const FEWEST_FOR_AVERAGE = 5;
export const DAYS_COMPARED = 7;
/** The first and last flagged days of a high week need this fraction of the mean elevated gap. */
const MIN_EDGE_GAP_RATIO = 0.6;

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
  (tally: CallTally) => `${tally.cargo}\n${getNameKey(tally.contractor ?? '')}`,
  (tally: CallTally) => tally.cargo,
];

/** Sets each monitor's calls against the other monitors' calls on like loads. */
export function compareCalls(tallies: readonly CallTally[]): CallComparison[] {
  const monitorsBySort = new Map<string, CallTally[]>();
  for (const [sort, alike] of LIKENESSES.flatMap((sortOf) => [...groupBy(tallies, sortOf)])) {
    const monitors = [...groupBy(alike, ({ monitorId }) => monitorId).values()].map(added);
    const counted = monitors.filter(({ calls }) => calls >= FEWEST_FOR_AVERAGE);
    monitorsBySort.set(sort, counted);
  }

  return [...groupBy(tallies, ({ monitorId }) => monitorId)].flatMap(([monitorId, theirs]) => {
    const peersIn = (sort: string) =>
      monitorsBySort.get(sort)?.filter((peer) => peer.monitorId !== monitorId) ?? [];
    const sorts = groupBy(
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

interface DailyComparison extends MonitorDay {
  /** Undefined if no other monitor called like loads that day. */
  comparison: CallComparison | undefined;
}

const getGap = ({ average, others }: CallComparison) => average - others;

function compareByDay(tallies: readonly CallTally[]): DailyComparison[] {
  const talliesByDay = groupBy(tallies, ({ day }) => day);
  return [...talliesByDay.keys()].sort().flatMap((day) => {
    const dayTallies = talliesByDay.get(day) ?? [];
    const comparisons = compareCalls(dayTallies);
    return [...new Set(dayTallies.map(({ monitorId }) => monitorId))].map((monitorId) => ({
      monitorId,
      day,
      comparison: comparisons.find((comparison) => comparison.monitorId === monitorId),
    }));
  });
}

const selectElevatedDays = (days: readonly DailyComparison[]) =>
  days.flatMap(({ comparison, ...monitorDay }) =>
    comparison && getGap(comparison) > HONEST_GAP
      ? { ...monitorDay, calls: comparison.calls, gap: getGap(comparison) }
      : [],
  );

/**
 * Selects the days that account for one monitor's high `weeks`, each in date order. A day exceeds
 * `HONEST_GAP` by chance too often, so slightly elevated days are trimmed from both ends of a week.
 */
function selectFlaggedDays(weeks: DailyComparison[][]): MonitorDay[] {
  const allElevatedDays = selectElevatedDays([...new Set(weeks.flat())]);
  const callCount = total(allElevatedDays.map(({ calls }) => calls));
  const meanGap = total(allElevatedDays.map(({ calls, gap }) => calls * gap)) / callCount;
  return weeks.flatMap((week) => {
    const elevatedDays = selectElevatedDays(week);
    const meetsEdgeGap = elevatedDays.map(({ gap }) => gap > MIN_EDGE_GAP_RATIO * meanGap);
    return [
      ...elevatedDays.slice(meetsEdgeGap.indexOf(true), meetsEdgeGap.lastIndexOf(true) + 1),
      // A day without a comparison, as when monitors take turns, follows its week.
      ...week.filter(({ comparison }) => !comparison),
    ];
  });
}

/** Returns the days on which a monitor's calls were high, either alone or as part of a high week. */
export function findHighDays(tallies: readonly CallTally[]): MonitorDay[] {
  const dailyComparisons = compareByDay(tallies);
  const highWeeksByMonitor = new Map<string, DailyComparison[][]>();
  for (const lastDay of new Set(tallies.map(({ day }) => day))) {
    const firstDay = addDays(lastDay, 1 - DAYS_COMPARED);
    const isInWeek = ({ day }: MonitorDay) => day >= firstDay && day <= lastDay;
    for (const { monitorId, high } of compareCalls(tallies.filter(isInWeek))) {
      if (!high) continue;
      const week = dailyComparisons.filter(
        (daily) => daily.monitorId === monitorId && isInWeek(daily),
      );
      highWeeksByMonitor.set(monitorId, [...(highWeeksByMonitor.get(monitorId) ?? []), week]);
    }
  }
  const getKey = ({ monitorId, day }: MonitorDay) => `${monitorId}/${day}`;
  const flaggedKeys = new Set(
    [...highWeeksByMonitor.values()].flatMap(selectFlaggedDays).map(getKey),
  );
  return dailyComparisons
    .filter((daily) => daily.comparison?.high || flaggedKeys.has(getKey(daily)))
    .map(({ monitorId, day }) => ({ monitorId, day }));
}
