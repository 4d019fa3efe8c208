import type { StoragePort } from '../ports/storage';
import { parseStored, section, tryWrite } from './section';

interface Copy<T> {
  revision: number;
  value: T;
}

/** One value kept in the identity store and its mirror. The later copy wins and mends the other. */
export function paired<T>({ stores }: StoragePort, key: string) {
  const homes = [section(stores.identity), section(stores.mirror)];
  const copies = homes.map((home) => parseStored<Copy<T>>(home.get(key)));
  let latest = copies.reduce((a, b) => ((b?.revision ?? 0) > (a?.revision ?? 0) ? b : a));
  homes.forEach((home, index) => {
    if (copies[index]?.revision === latest?.revision) return;
    tryWrite(() => home.set(key, JSON.stringify(latest)));
  });

  return {
    get: (): T | undefined => latest?.value,
    /** The value holds for this run even if storing it throws. */
    set(value: T): void {
      latest = { revision: (latest?.revision ?? 0) + 1, value };
      const text = JSON.stringify(latest);
      for (const home of homes) home.set(key, text);
    },
  };
}
