import { TZDate, tzOffset } from '@date-fns/tz';
import { lightFormat } from 'date-fns/lightFormat';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A calendar day in a project's time zone, as `2027-01-31`. */
export type Day = string;

const formatter = (pattern: string) => (at: number, timeZone: string) =>
  lightFormat(new TZDate(at, timeZone), pattern);

export const formatDate = formatter('MM/dd/yyyy');
export const formatTime = formatter('h:mm a');
export const formatDateTime = formatter('MM/dd/yyyy h:mm a');

export function dayOf(at: number, timeZone: string): Day {
  return new Date(at + tzOffset(timeZone, new Date(at)) * MINUTE).toISOString().slice(0, 10);
}

export function addDays(day: Day, days: number): Day {
  return new Date(Date.parse(day) + days * DAY).toISOString().slice(0, 10);
}

/** From the day's first instant up to, but not including, the next day's: 23 to 25 hours. */
export function dayRange(day: Day, timeZone: string): { from: number; to: number } {
  const [year = 0, month = 1, date = 1] = day.split('-').map(Number);
  const startOf = (d: number) => new TZDate(year, month - 1, d, timeZone).getTime();
  return { from: startOf(date), to: startOf(date + 1) };
}

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: name });
    // Abbreviations and offsets are accepted by some engines only, and ignore daylight saving.
    return name === 'UTC' || name.includes('/');
  } catch {
    return false;
  }
}
