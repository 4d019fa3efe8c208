import { z } from 'zod';
import { requiredText, text } from '../input/fields';
import { LIMITS } from '../limits';
import { daySchema } from '../office/ticket-filter';
import { getNameKey } from '../trucks/summary';

export const MAX_INVOICE_ROWS = 100_000;

/** What one row of a hauler's file says. Null or empty where it says nothing. */
export interface InvoiceRow {
  ticketNo: string;
  truck: string;
  /** In hundredths. */
  quantity: number | null;
  /** In tenths of a mile. */
  distance: number | null;
  rateCents: number | null;
  /** Below zero for a credit. */
  amountCents: number | null;
}

export type NumberedRow = InvoiceRow & { row: number };

export const invoiceHeadSchema = z.object({
  number: requiredText(LIMITS.reference),
  /** Empty for a prime contractor who bills for everyone. */
  contractor: text(LIMITS.name),
  /** The last day of work that it covers. Later tickets are not missed. */
  through: daySchema.nullable().default(null),
});
export type InvoiceHead = z.infer<typeof invoiceHeadSchema>;

export const ALL_CONTRACTORS = 'All contractors';

export const billsFor = (invoice: Pick<InvoiceHead, 'contractor'>, contractor: string | null) =>
  invoice.contractor === '' || getNameKey(invoice.contractor) === getNameKey(contractor ?? '');

/** Null if any row leaves its amount unsaid. */
export function totalBilled(rows: readonly InvoiceRow[]): number | null {
  if (rows.some(({ amountCents }) => amountCents === null)) return null;
  return rows.reduce((sum, { amountCents }) => sum + (amountCents ?? 0), 0);
}

export const DECISION_TYPES = ['approved', 'withdrawn', 'discarded'] as const;
export type DecisionType = (typeof DECISION_TYPES)[number];

export const INVOICE_STATUSES = ['waiting', 'approved', 'discarded'] as const;
export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];
