import { z } from 'zod';
import { findingSchema } from '../findings/finding';
import { id, requiredText } from '../input/fields';
import { LIMITS } from '../limits';
import { parseTicketNo } from '../tickets/ticket-id';
import { ALL_KINDS } from '../tickets/work';

export const STATUS_LABELS = { open: 'Open', closed: 'Closed', void: 'Void' } as const;

/** What `flag` may ask for, besides one finding. */
export const STANDING_LABELS = {
  waiting: 'Waiting for review',
  held: 'Held',
  accepted: 'Accepted on review',
} as const;

const oneOf = <Key extends string>(labels: Record<Key, string>) =>
  z.enum(Object.keys(labels) as Key[]);

/** A whole ticket number, or only its last digits, which several phones may each have used. */
export function parseNumberSought(typed: string) {
  const digits = /^#?\s*(\d{1,8})$/.exec(typed.trim())?.[1];
  if (digits) return { shortCode: null, deviceCode: null, sequence: Number(digits) };
  return parseTicketNo(typed);
}

export const daySchema = z.iso
  .date('Choose a day')
  .refine((day) => day >= '1700' && day < '2300', 'Not a likely year');

/** Which tickets a search or an export is about. A ticket must match every part that is given. */
export const ticketFilterSchema = z
  .strictObject({
    number: requiredText(40).refine(
      (typed) => parseNumberSought(typed) !== null,
      'Type a whole ticket number, or its last digits',
    ),
    truckId: id,
    contractor: requiredText(LIMITS.name),
    /** At either end. */
    monitorId: id,
    /** Days in the project's time zone, both included. */
    from: daySchema,
    to: daySchema,
    /** At either end. */
    siteId: id,
    debrisTypeId: id,
    kind: z.enum(ALL_KINDS),
    status: oneOf(STATUS_LABELS),
    /** A finding that nobody has accepted. Its code alone matches it whatever its subject. */
    flag: z.union([oneOf(STANDING_LABELS), findingSchema], 'Not a flag'),
  })
  .partial()
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'The last day is before the first',
  });

export type TicketFilter = z.infer<typeof ticketFilterSchema>;
