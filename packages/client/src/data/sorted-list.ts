interface Source<T> {
  groups(): string[];
  /** Null if time ran out first. */
  read(group: string, hasTime: () => boolean): readonly T[] | null;
  /** Zero only for an item and itself. */
  compare(a: T, b: T): number;
}

/** A long list that is filled a little at a time, and after a change rereads only that group. */
export function createSortedList<T>({ groups, read, compare }: Source<T>) {
  let unread: Set<string> | undefined;
  let filled = false;
  let list: readonly T[] = [];
  const listed = new Map<string, readonly T[]>();
  const fresh = new Map<string, readonly T[]>();

  function placeOf(item: T): number {
    let low = 0;
    for (let high = list.length; low < high;) {
      const middle = (low + high) >> 1;
      if (compare(list[middle] as T, item) < 0) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  /** Copies the stretches between the changes whole, so that one save compares few items. */
  function change(how: 'add' | 'remove', items: T[]): void {
    const stretches: (readonly T[])[] = [];
    let from = 0;
    for (const item of items.sort(compare)) {
      const place = placeOf(item);
      stretches.push(list.slice(from, place), how === 'add' ? [item] : []);
      from = how === 'add' ? place : place + 1;
    }
    list = ([] as T[]).concat(...stretches, list.slice(from));
  }

  return {
    /** Every group has been read at least once. */
    isFilled: () => filled,
    isCurrent: () => unread?.size === 0,
    touch: (group: string) => void unread?.add(group),
    touchAll: () => void (unread &&= new Set([...unread, ...groups()])),

    work(hasTime: () => boolean): void {
      unread ??= new Set(groups());
      for (const group of unread) {
        const items = hasTime() && read(group, hasTime);
        if (!items) return;
        fresh.set(group, items);
        unread.delete(group);
      }
      filled = true;
    },

    /** All that has been read so far. */
    items(): readonly T[] {
      if (fresh.size === 0) return list;
      const previous = new Set([...fresh.keys()].flatMap((group) => listed.get(group) ?? []));
      const next = new Set([...fresh.values()].flat());
      // Most items of a changed group are the same objects as before, and need not move.
      change(
        'remove',
        [...previous].filter((item) => !next.has(item)),
      );
      change(
        'add',
        [...next].filter((item) => !previous.has(item)),
      );
      for (const [group, items] of fresh) listed.set(group, items);
      fresh.clear();
      return list;
    },
  };
}
export type SortedList<T> = ReturnType<typeof createSortedList<T>>;
