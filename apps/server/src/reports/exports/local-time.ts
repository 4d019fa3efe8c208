import { tzOffset } from '@date-fns/tz';
import { MINUTE } from '@debris/core/time';
import { LRUCache } from 'lru-cache';

/** UTC offsets change only on quarter-hour boundaries. */
const QUARTER_HOUR_MS = 15 * MINUTE;

/**
 * Returns a function from epoch milliseconds to a Date whose UTC fields hold the time in
 * `timeZone`. Offsets are cached because one lookup costs more than serializing a row.
 */
export function createLocalTimeConverter(timeZone: string): (at: number | null) => Date | null {
  const offsetCache = new LRUCache<number, number>({
    max: 20_000,
    memoMethod: (quarterIndex) =>
      tzOffset(timeZone, new Date(quarterIndex * QUARTER_HOUR_MS)) * MINUTE,
  });
  return (at) =>
    at === null ? null : new Date(at + offsetCache.memo(Math.floor(at / QUARTER_HOUR_MS)));
}
