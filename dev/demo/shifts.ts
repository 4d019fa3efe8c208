import { addDays, dayOf, dayRange, HOUR } from '@debris/core/time';
import type { Stage } from './journal';

/** The week's days, oldest first, as days before today. */
export const DAYS_AGO = [6, 5, 4, 3, 2, 1, 0];

export interface Shift {
  from: number;
  to: number;
  /** The start of the day that it ends on. */
  midnight: number;
}

/** Crews work from seven to four. Today's shift runs up to now, through the night if need be. */
export function shiftOf({ now, timeZone }: Stage, daysAgo: number): Shift {
  const midnight = dayRange(addDays(dayOf(now, timeZone), -daysAgo), timeZone).from;
  const morning = midnight + 7 * HOUR;
  if (daysAgo > 0) return { midnight, from: morning, to: morning + 9 * HOUR };
  return { midnight, from: Math.max(now - 9 * HOUR, Math.min(morning, now - 4 * HOUR)), to: now };
}
