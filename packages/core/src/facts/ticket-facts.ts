import { z } from 'zod';
import { findingSchema } from '../findings/finding';
import { id, instant, requiredText, text } from '../input/fields';
import { LIMITS } from '../limits';
import { positionSchema } from '../places/gps';
import { pointSchema } from '../places/point';
import {
  loadCallSchema,
  measureFits,
  measureSchema,
  unitCountSchema,
  weighingSchema,
} from '../tickets/measure';
import { isTicketId, ownerPrefix, recordIdOfTicket } from '../tickets/ticket-id';
import { HAULED_WORK, UNIT_WORK } from '../tickets/work';
import { truckSummarySchema } from '../trucks/summary';
import { envelopeSchema, reasonSchema } from './envelope';

const ticketId = z.string().refine(isTicketId, 'Not a ticket id');

const fact = <T extends string, S extends z.ZodRawShape>(type: T, shape: S) =>
  z.object({ ...envelopeSchema.shape, type: z.literal(type), ticketId, ...shape });

export const notesSchema = text(LIMITS.notes);
export const addressSchema = text(LIMITS.address);

const haulSchema = z.object({
  work: z.enum(HAULED_WORK),
  /** What this phone believed, from its own records or a placard. */
  truck: truckSummarySchema,
  /** The open ticket that the monitor passed over. */
  backEmpty: z.object({ ticketId, reason: reasonSchema }).optional(),
});

export const unitJobSchema = z.object({
  work: z.enum(UNIT_WORK),
  contractor: requiredText(LIMITS.name),
  crew: requiredText(LIMITS.reference),
  measure: unitCountSchema,
  beforePhotoId: id,
  afterPhotoId: id,
});

/** A load as the load copy's code carries it to a tower that has never heard of it. */
export const loadSummarySchema = z.object({
  work: z.enum(HAULED_WORK),
  debrisTypeId: id,
  siteId: id,
  at: instant,
  monitorId: id,
  point: pointSchema.nullable(),
  outOfBoundary: z.boolean(),
  address: addressSchema,
});
export type LoadSummary = z.infer<typeof loadSummarySchema>;

/** What both ends of a trip record. */
const end = {
  position: positionSchema.nullable(),
  outOfBoundary: z.boolean(),
  photoId: id.optional(),
  /** Present when an admin enters this half for a monitor, from paper or from another ticket. */
  entered: z.object({ at: instant, monitorId: id, reason: reasonSchema }).optional(),
};

export const correctionSchema = z
  .object({
    measure: measureSchema,
    debrisTypeId: id,
    loadSiteId: id,
    disposalSiteId: id,
    address: addressSchema,
    /** In tenths of a mile. */
    distance: z.int().min(0).max(10_000, 'At most 1,000 miles'),
  })
  .partial();
export type Correction = z.infer<typeof correctionSchema>;

export const TICKET_FACTS = [
  fact('opened', {
    ...end,
    job: z.discriminatedUnion('work', [
      haulSchema,
      unitJobSchema
        .partial({ beforePhotoId: true, afterPhotoId: true })
        .refine((job) => measureFits(job.work, job.measure), 'The size is missing'),
    ]),
    debrisTypeId: id,
    /** Unit work may be done away from any site. */
    siteId: id.nullable(),
    address: addressSchema,
    notes: notesSchema,
  })
    .refine(({ job, siteId }) => siteId !== null || !('truck' in job), 'A load needs its site')
    .refine(
      ({ job, entered }) => 'truck' in job || entered || (job.beforePhotoId && job.afterPhotoId),
      'Unit work needs its before and after photos',
    )
    .refine(
      ({ id, ticketId, job }) =>
        ticketId === recordIdOfTicket(ticketId) &&
        ownerPrefix(ticketId) === ownerPrefix('truck' in job ? job.truck.truckId : id),
      'The ticket id does not belong to its truck',
    ),
  fact('closed', {
    ...end,
    siteId: id,
    /** The truck at the tower, and how the monitor found its ticket. */
    truckId: id,
    via: z.enum(['tag', 'loadCopy', 'placard', 'number', 'truck', 'list']),
    measure: z.discriminatedUnion('by', [loadCallSchema, weighingSchema]),
    receiptPhotoId: id.optional(),
    /** Only when the tower names one itself. */
    debrisTypeId: id.optional(),
    /** What was read from paper. It stands in until the real records arrive. */
    paper: z.object({ truck: truckSummarySchema, load: loadSummarySchema.optional() }).optional(),
  }),
  /** The truck's tag was read back naming this ticket, or no longer naming it. */
  fact('tagWritten', { names: z.boolean() }),
  fact('printed', { copy: z.enum(['load', 'final']), reprint: z.boolean() }),
  fact('voided', { reason: reasonSchema }),
  fact('corrected', { changes: correctionSchema, reason: reasonSchema }),
  fact('reviewed', { accepted: z.array(findingSchema).min(1).max(50), note: text(LIMITS.reason) }),
  fact('closeChosen', { closeId: id }),
  /** A stray close leaves this ticket; the same step enters it on the right one. */
  fact('closeMoved', { closeId: id, toTicketId: ticketId, reason: reasonSchema }),
  /** Written by the server alone, for what only it can see. */
  fact('noted', { finding: findingSchema }),
] as const;
