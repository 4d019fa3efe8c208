import { compareText } from '@debris/core/facts/history';
import type { Ticket } from '@debris/core/tickets/ticket';
import type { Truck } from '@debris/core/trucks/truck';
import type { Clock } from '../ports/clock';
import { pause, startSlice } from '../slices';
import type { Records } from './records';
import { createSortedList, type SortedList } from './sorted-list';

/** While lists fill, screens redraw this often rather than after every slice. */
const REDRAW_MS = 250;

// Puts truck 9 before truck 10. A numeric collator costs a native call per comparison on Android.
const sortKeys = new WeakMap<Truck, string>();
function sortKeyOf(truck: Truck): string {
  let key = sortKeys.get(truck);
  if (key === undefined) {
    const padded = truck.current.truckNumber.replace(/\d+/g, (digits) => digits.padStart(12, '0'));
    sortKeys.set(truck, (key = `${padded} ${truck.id}`));
  }
  return key;
}

/** All trucks and all tickets, derived in slices so that no screen waits for them. */
export function createLists(records: Records, clock: Clock, publish: () => void) {
  const trucks = createSortedList<Truck>({
    groups: records.truckIds,
    read: (id) => [records.truck(id) ?? []].flat(),
    compare: (a, b) => compareText(sortKeyOf(a), sortKeyOf(b)),
  });
  const tickets = createSortedList<Ticket>({
    groups: records.owners,
    read: (owner, hasTime) => (records.prepare(owner, hasTime) ? records.family(owner).all : null),
    compare: (a, b) => b.at - a.at || compareText(b.id, a.id),
  });
  const isCurrent = () => trucks.isCurrent() && tickets.isCurrent();
  let warming: Promise<void> | null = null;
  let closed = false;

  async function workThrough() {
    let drawnAt = clock.elapsed();
    do {
      await pause(clock);
      if (closed) return;
      const hasTime = startSlice(clock);
      trucks.work(hasTime);
      if (hasTime()) tickets.work(hasTime);
      if (clock.elapsed() - drawnAt > REDRAW_MS) {
        drawnAt = clock.elapsed();
        // Merging as it goes spares the first reader one long sort.
        trucks.items();
        tickets.items();
        publish();
      }
    } while (!isCurrent());
    warming = null;
    publish();
  }

  /** Resolves when both lists are whole. */
  const warm = (): Promise<void> =>
    warming ?? (isCurrent() ? Promise.resolve() : (warming = workThrough()));

  /** React needs one answer per revision, though the work goes on in between. */
  function snapshotOf<T>(list: SortedList<T>) {
    let last: { revision: number; items: readonly T[] } | undefined;
    return (revision: number): readonly T[] => {
      if (last?.revision !== revision) {
        if (!list.isFilled()) void warm();
        list.work(startSlice(clock));
        if (!list.isCurrent()) void warm();
        last = { revision, items: list.items() };
      }
      return last.items;
    };
  }

  return {
    trucks,
    tickets,
    trucksAt: snapshotOf(trucks),
    ticketsAt: snapshotOf(tickets),
    warm,
    isFilled: () => trucks.isFilled() && tickets.isFilled(),
    close: () => void (closed = true),
  };
}
