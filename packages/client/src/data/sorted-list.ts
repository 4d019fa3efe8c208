interface Source<T> {
  groups(): string[];
  /** Null if time ran out first. */
  read(group: string, hasTime: () => boolean): readonly T[] | null;
  compare(a: T, b: T): number;
}

function merge<T>(sorted: readonly T[], added: readonly T[], compare: Source<T>['compare']): T[] {
  const merged: T[] = [];
  let next = 0;
  for (const item of sorted) {
    while (next < added.length && compare(added[next] as T, item) < 0)
      merged.push(added[next++] as T);
    merged.push(item);
  }
  return merged.concat(added.slice(next));
}

/** A long list that is filled a little at a time, and after a change rereads only that group. */
export function createSortedList<T>({ groups, read, compare }: Source<T>) {
  let unread: Set<string> | undefined;
  let filled = false;
  let list: readonly T[] = [];
  const listed = new Map<string, readonly T[]>();
  const fresh = new Map<string, readonly T[]>();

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
      const replaced = new Set([...fresh.keys()].flatMap((group) => listed.get(group) ?? []));
      const kept = replaced.size > 0 ? list.filter((item) => !replaced.has(item)) : list;
      list = merge(kept, [...fresh.values()].flat().sort(compare), compare);
      for (const [group, items] of fresh) listed.set(group, items);
      fresh.clear();
      return list;
    },
  };
}
export type SortedList<T> = ReturnType<typeof createSortedList<T>>;
