import { FACT_FORMAT } from '@debris/core/facts/envelope';
import type { FactBody } from '@debris/core/facts/fact';
import { wholeNumber } from '@debris/core/input/fields';
import type { Action } from '@debris/core/permissions';
import type { Ticket } from '@debris/core/tickets/ticket';
import { deviceCodeOf, makeTicketId } from '@debris/core/tickets/ticket-id';
import { summaryOf } from '@debris/core/trucks/summary';
import { inForceAt } from '@debris/core/trucks/truck';
import { requireCaller, requireMember } from '../accounts/access';
import { checked, Refusal } from '../errors';
import { builder, type Context } from '../graphql/builder';
import { compiledFactSchema } from '../ledger/submission';
import { TicketType } from './ticket-type';

const requestId = {
  type: 'UUID',
  description: 'New for each change; the same on a retry.',
} as const;
const sequenceSchema = wholeNumber(1, 999_999);

const CreateTicketInput = builder.inputType('CreateTicketInput', {
  fields: (t) => ({
    requestId: t.field(requestId),
    projectId: t.field({ type: 'UUID' }),
    deviceSeq: t.int({ description: 'This device’s counter, which ends the ticket number.' }),
    truckId: t.field({ type: 'UUID' }),
    debrisTypeId: t.field({ type: 'UUID' }),
    loadSiteId: t.field({ type: 'UUID' }),
    loadLat: t.float(),
    loadLng: t.float(),
    loadAccuracyM: t.float(),
    loadAt: t.field({ type: 'Instant' }),
    outOfBoundaryLoad: t.boolean(),
    notes: t.string({ defaultValue: '' }),
  }),
});

const CloseInput = builder.inputType('CloseInput', {
  fields: (t) => ({
    disposalSiteId: t.field({ type: 'UUID' }),
    percentFull: t.int(),
    closeLat: t.float(),
    closeLng: t.float(),
    closeAccuracyM: t.float(),
    outOfBoundaryClose: t.boolean(),
  }),
});

const UpdateTicketInput = builder.inputType('UpdateTicketInput', {
  description: 'Give either `close` or `voidReason`.',
  fields: (t) => ({
    requestId: t.field(requestId),
    projectId: t.field({ type: 'UUID' }),
    id: t.field({ type: 'UUID' }),
    version: t.int(),
    at: t.field({ type: 'Instant' }),
    close: t.field({ type: CloseInput, required: false }),
    voidReason: t.string({ required: false }),
  }),
});

/** Checks the caller's role. The returned function submits one fact to the ledger as the caller. */
function createFactRecorder(
  { services, caller, loadTicket }: Context,
  { requestId: id, projectId }: { requestId: string; projectId: string },
  action: Action,
) {
  const memberId = requireMember(caller, projectId, action).id;
  const { deviceId } = requireCaller(caller);
  const envelope = { id, v: FACT_FORMAT, projectId, authorId: memberId, deviceId };
  return async (
    at: number,
    body: FactBody<'opened' | 'closed' | 'voided'>,
    version?: number,
  ): Promise<Ticket> => {
    const fact = checked(compiledFactSchema, { ...envelope, at, offset: 0, syncedAt: 0, ...body });
    const { results, changedTickets } = await services.ledger.submit(
      projectId,
      { memberId, deviceId },
      [fact],
      version,
    );
    if (results[0]?.message) throw new Refusal('CONFLICT', results[0].message);
    // A repeated request changes nothing, so its ticket has to be read.
    return changedTickets.get(body.ticketId) ?? loadTicket({ projectId, id: body.ticketId });
  };
}

builder.mutationFields((t) => ({
  createTicket: t.field({
    description: 'Opens a load ticket. A load that breaks a rule is kept, with findings.',
    type: TicketType,
    args: { input: t.arg({ type: CreateTicketInput }) },
    async resolve(_root, { input }, context) {
      const recordFact = createFactRecorder(context, input, 'openTicket');
      const { loadLat: lat, loadLng: lng, loadAccuracyM: accuracyM, loadAt: at } = input;
      const truck = await context.loadTruck({
        projectId: input.projectId,
        id: input.truckId,
      });
      return recordFact(at, {
        type: 'opened',
        ticketId: makeTicketId(truck.id, {
          deviceCode: deviceCodeOf(requireCaller(context.caller).deviceId),
          sequence: checked(sequenceSchema, input.deviceSeq),
        }),
        job: { work: 'load', truck: summaryOf(inForceAt(truck, at) ?? truck.current) },
        debrisTypeId: input.debrisTypeId,
        siteId: input.loadSiteId,
        position: { lat, lng, accuracyM, at },
        outOfBoundary: input.outOfBoundaryLoad,
        address: '',
        notes: input.notes,
      });
    },
  }),

  updateTicket: t.field({
    description:
      'Closes or voids a ticket. On a stale `version` a void is refused with CONFLICT; a close is kept, and the earliest close counts.',
    type: TicketType,
    args: { input: t.arg({ type: UpdateTicketInput }) },
    async resolve(_root, { input }, context) {
      const { id: ticketId, at, close, voidReason: reason } = input;
      const recordFact = createFactRecorder(context, input, close ? 'closeTicket' : 'voidTicket');
      const { truckId } = await context.loadTicket({
        projectId: input.projectId,
        id: ticketId,
      });
      if (reason && !close)
        return recordFact(at, { type: 'voided', ticketId, reason }, input.version);
      if (reason || !close) throw new Refusal('BAD_INPUT', 'Give either close or voidReason.');
      if (!truckId) throw new Refusal('BAD_INPUT', 'A unit ticket is complete without a close.');
      return recordFact(at, {
        type: 'closed',
        ticketId,
        truckId,
        via: 'number',
        siteId: close.disposalSiteId,
        measure: { by: 'volume', percentFull: close.percentFull },
        position: { lat: close.closeLat, lng: close.closeLng, accuracyM: close.closeAccuracyM, at },
        outOfBoundary: close.outOfBoundaryClose,
      });
    },
  }),
}));
