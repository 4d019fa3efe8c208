import { z } from 'zod';
import { id, instant, requiredText } from '../input/fields';
import { LIMITS } from '../limits';
import { DEVICE_ID } from '../tickets/ticket-id';

export const FACT_FORMAT = 1;

export const envelopeSchema = z.object({
  /** Made when the form opens, so that a double tap saves once. */
  id,
  v: z.literal(FACT_FORMAT),
  projectId: id,
  /** A member's id. */
  authorId: id,
  deviceId: z.string().regex(DEVICE_ID),
  /** By the phone's clock. */
  at: instant,
  /** The server's clock less the phone's, when they last met. */
  offset: instant,
  /** The server's time at that meeting. */
  syncedAt: instant,
});
export type Envelope = z.infer<typeof envelopeSchema>;

export const reasonSchema = requiredText(LIMITS.reason);
