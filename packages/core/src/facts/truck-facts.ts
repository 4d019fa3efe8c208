import { z } from 'zod';
import { findingSchema } from '../findings/finding';
import { id, text } from '../input/fields';
import { LIMITS } from '../limits';
import { validityDaysSchema } from '../setup/rows';
import { bedSchema } from '../trucks/capacity';
import { BODY_TYPES, truckDetailsSchema, type BodyType } from '../trucks/summary';
import { envelopeSchema, reasonSchema } from './envelope';

const fact = <T extends string, S extends z.ZodRawShape>(type: T, shape: S) =>
  z.object({ ...envelopeSchema.shape, type: z.literal(type), truckId: id, ...shape });

/** What the certifier fills in. */
export const certificationFormSchema = truckDetailsSchema.extend({
  bodyType: z.enum(Object.keys(BODY_TYPES) as BodyType[], 'Choose a body type'),
  bed: bedSchema,
  photoIds: z.array(id).min(1, 'Take at least one photo').max(3, 'At most 3 photos'),
});

export const TRUCK_FACTS = [
  /** This fact's id is the certification's. */
  fact('certified', {
    ...certificationFormSchema.shape,
    validityDays: validityDaysSchema,
    /** The revocations that the certifier knew of. */
    lifts: z.array(id).max(100),
  }),
  fact('certificationCorrected', {
    certificationId: id,
    ...certificationFormSchema.pick({ bed: true, handLoaded: true, noTailgate: true }).shape,
    reason: reasonSchema,
  }),
  fact('revoked', { reason: reasonSchema }),
  fact('tagBound', { tagUid: z.string().regex(/^[0-9A-F]{8,32}$/) }),
  fact('placardPrinted', { certificationId: id }),
  fact('certificationReviewed', {
    certificationId: id,
    accepted: z.array(findingSchema).min(1).max(50),
    note: text(LIMITS.reason).optional(),
  }),
  /** Written only by the server, for a finding that involves another truck. */
  fact('certificationNoted', { certificationId: id, finding: findingSchema }),
] as const;
