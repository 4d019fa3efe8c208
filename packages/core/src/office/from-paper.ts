import { z } from 'zod';
import { reasonSchema } from '../facts/envelope';
import type { Fact, FactBody } from '../facts/fact';
import { CLOCK_TOLERANCE } from '../facts/history';
import { addressSchema } from '../facts/ticket-facts';
import { id } from '../input/fields';
import { loadCallSchema, weighingSchema } from '../tickets/measure';
import type { Ticket } from '../tickets/ticket';
import { makeTicketId, ownerPrefix, parseTicketNo } from '../tickets/ticket-id';
import { HAULED_WORK } from '../tickets/work';
import { summaryOf } from '../trucks/summary';
import { inForceAt, type Truck } from '../trucks/truck';
import { unasked } from './correction';
import { buildEnteredEnd, getPaperTime, paperEndSchema, type PaperProject } from './paper-end';

export interface PaperContext extends PaperProject {
  trucks: readonly Truck[];
  /** The ticket that lacks a half. Null when neither half is on record. */
  ticket: Ticket | null;
  facts: readonly Fact[];
  now: number;
}

export const missingHalves = ({ ticket, facts }: Pick<PaperContext, 'ticket' | 'facts'>) => ({
  load: ticket?.status !== 'void' && !facts.some(({ type }) => type === 'opened'),
  close: (ticket?.status ?? 'open') === 'open',
});

const loadSchema = paperEndSchema.extend({ debrisTypeId: id, address: addressSchema });
const closeSchema = paperEndSchema.extend({
  measure: z.discriminatedUnion('by', [loadCallSchema, weighingSchema]),
});

export const typedSerialSchema = (shortCode: string) =>
  z.string().transform((typed, context) => {
    const number = parseTicketNo(typed);
    if (number && (number.shortCode ?? shortCode) === shortCode) return number;
    context.addIssue(
      number ? `This project’s numbers begin with ${shortCode}` : 'Type the whole ticket number',
    );
    return z.NEVER;
  });

/** The certification comes from the records, since a hauler can alter the paper. */
function certificationAt({ trucks, ticket }: PaperContext, ticketId: string, at: number) {
  const owns = (truckId: string) => ownerPrefix(truckId) === ownerPrefix(ticketId);
  const truck = trucks.find((each) => owns(each.id));
  if (truck) return summaryOf(inForceAt(truck, at) ?? truck.certifications[0] ?? truck.current);
  return ticket?.truck && owns(ticket.truck.truckId) ? ticket.truck : null;
}

/**
 * Takes what an admin typed from a paper copy, and gives the facts that the ticket lacks. They keep
 * the number on the paper, so a lost phone that turns up adds no second ticket.
 */
export function createPaperFormSchema(known: PaperContext) {
  const { project, ticket, now } = known;
  const missing = missingHalves(known);
  const form = z.object({
    number: typedSerialSchema(project.shortCode),
    truckId: id,
    work: z.enum(HAULED_WORK),
    load: missing.load ? loadSchema : unasked,
    close: missing.close ? closeSchema : unasked,
    reason: reasonSchema,
  });

  return form.transform(({ number, truckId, work, load, close, reason }, context) => {
    const refuse = (message: string, ...path: string[]) => {
      context.addIssue({ code: 'custom', message, path });
      return z.NEVER;
    };
    const ticketId = ticket?.id ?? makeTicketId(truckId, number);
    const loadAt = load ? getPaperTime(load, known) : (ticket?.loadAt ?? -Infinity);
    const closeAt = close ? getPaperTime(close, known) : (ticket?.closeAt ?? now);
    if (close && closeAt > now + CLOCK_TOLERANCE) {
      return refuse('That is in the future', 'close', 'time');
    }
    if (loadAt > closeAt + CLOCK_TOLERANCE) {
      return refuse('A load is dumped after it is loaded', close ? 'close' : 'load', 'time');
    }
    const truck = certificationAt(known, ticketId, loadAt);
    if (load && !truck) return refuse('This ticket’s truck has no certification on record.');
    if (load && truck && loadAt + CLOCK_TOLERANCE < truck.certifiedAt) {
      return refuse('The truck was not certified yet', 'load', 'time');
    }

    const facts: FactBody<'opened' | 'closed'>[] = [];
    if (load && truck) {
      const { debrisTypeId, address } = load;
      const job = { work, truck };
      facts.push({
        type: 'opened',
        ticketId,
        ...buildEnteredEnd(load, reason, known),
        job,
        debrisTypeId,
        address,
        notes: '',
      });
    }
    if (close) {
      facts.push({
        type: 'closed',
        ticketId,
        ...buildEnteredEnd(close, reason, known),
        truckId,
        via: 'number',
        measure: close.measure,
      });
    }
    return { ticketId, facts };
  });
}
