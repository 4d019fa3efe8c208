import { TZDate } from '@date-fns/tz';
import { z } from 'zod';
import type { Day } from '../time';

const CLOCK = /^(\d{1,2})(?:[:. ]?(\d\d))?\s*(?:([ap])\.?\s*m?\.?)?$/i;

/** A time of day as people type it: `2:35 PM`, `235p`, `14:35`, `0935`. It gives minutes. */
export const clockTimeSchema = z
  .string()
  .trim()
  .transform((typed, context) => {
    const [, hh = '', mm, half] = CLOCK.exec(typed) ?? [];
    const [hour, minute] = [Number(hh), Number(mm ?? 0)];
    const afternoon = half?.toLowerCase() === 'p';
    const contradicts = half !== undefined && (afternoon ? hour === 0 : hour > 12);
    if (!(mm ?? half) || hour > 23 || minute > 59 || contradicts) {
      context.addIssue('Type a time, such as 2:35 PM');
    } else if (!half && hour <= 12 && !hh.startsWith('0')) context.addIssue('Add AM or PM');
    return (half ? (hour % 12) + (afternoon ? 12 : 0) : hour) * 60 + minute;
  });

export function instantOf(day: Day, minutes: number, timeZone: string): number {
  const [year = 0, month = 1, date = 1] = day.split('-').map(Number);
  return new TZDate(
    year,
    month - 1,
    date,
    Math.floor(minutes / 60),
    minutes % 60,
    timeZone,
  ).getTime();
}
