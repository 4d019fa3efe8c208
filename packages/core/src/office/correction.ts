import { dequal } from 'dequal/lite';
import { z } from 'zod';
import { reasonSchema } from '../facts/envelope';
import type { FactBody } from '../facts/fact';
import { correctionSchema, type Correction } from '../facts/ticket-facts';
import { measureFits, measureSchema } from '../tickets/measure';
import type { Ticket } from '../tickets/ticket';
import { KINDS } from '../tickets/work';

/** For a part of a form that is not shown. */
export const unasked = z.unknown().transform(() => null);

/** Takes every value on the form, and gives a correction of those that differ from the ticket's. */
export function correctionFormSchema(ticket: Ticket) {
  const { debrisTypeId, loadSiteId, disposalSiteId, address, distance } = correctionSchema.shape;
  const measure = measureSchema.refine((given) => measureFits(KINDS[ticket.kind].work, given), {
    path: ['sizeIn'],
    error: 'Required',
  });
  return z
    .object({
      measure: ticket.measure ? measure : unasked,
      debrisTypeId: debrisTypeId.nullable(),
      loadSiteId: loadSiteId.nullable(),
      disposalSiteId: disposalSiteId.nullable(),
      address,
      distance: ticket.distance === null ? distance.nullable() : distance,
      reason: reasonSchema,
    })
    .transform(({ reason, ...values }): FactBody<'corrected'> => {
      const changed = Object.entries(values).filter(
        ([name, value]) => value !== null && !dequal(value, ticket[name as keyof Correction]),
      );
      return {
        type: 'corrected',
        ticketId: ticket.id,
        changes: Object.fromEntries(changed),
        reason,
      };
    });
}
