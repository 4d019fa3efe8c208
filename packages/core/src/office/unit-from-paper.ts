import { reasonSchema } from '../facts/envelope';
import type { FactBody } from '../facts/fact';
import { CLOCK_TOLERANCE } from '../facts/history';
import { addressSchema, unitJobSchema } from '../facts/ticket-facts';
import { id } from '../input/fields';
import { measureFits } from '../tickets/measure';
import { makeTicketId } from '../tickets/ticket-id';
import { typedSerialSchema } from './from-paper';
import { buildEnteredEnd, getPaperTime, paperEndSchema, type PaperProject } from './paper-end';

/** Parses a unit ticket's paper copy into its `opened` fact. The form's `id` is that fact's id. */
export function createUnitPaperSchema(context: PaperProject & { now: number }) {
  return unitJobSchema
    .partial({ beforePhotoId: true, afterPhotoId: true })
    .extend({
      id,
      number: typedSerialSchema(context.project.shortCode),
      end: paperEndSchema.extend({ siteId: id.nullable() }),
      debrisTypeId: id,
      address: addressSchema,
      reason: reasonSchema,
    })
    .transform(({ id, number, end, debrisTypeId, address, reason, ...job }, parseContext) => {
      const addError = (message: string, ...path: string[]) =>
        parseContext.addIssue({ code: 'custom', message, path });
      if (!measureFits(job.work, job.measure)) addError('Required', 'measure', 'sizeIn');
      if (!end.point && !address) addError('Give an address or a position', 'address');
      if (getPaperTime(end, context) > context.now + CLOCK_TOLERANCE) {
        addError('That is in the future', 'end', 'time');
      }
      const body: FactBody<'opened'> = {
        type: 'opened',
        ticketId: makeTicketId(id, number),
        ...buildEnteredEnd(end, reason, context),
        job,
        debrisTypeId,
        address,
        notes: '',
      };
      return { id, body };
    });
}
