import { photoKey } from '@debris/core/facts/photos';
import { isPayable, type Ticket } from '@debris/core/tickets/ticket';
import { KINDS } from '@debris/core/tickets/work';
import { builder, KindType } from '../graphql/builder';

const TicketStatus = builder.enumType('TicketStatus', {
  values: ['open', 'closed', 'void'] as const,
});

const nullable = { nullable: true } as const;
const optionalId = { type: 'UUID', ...nullable } as const;
const optionalTime = { type: 'Instant', ...nullable } as const;

const amountOf = ({ quantity }: Ticket) => (quantity === null ? null : quantity / 100);

export const TicketType = builder.objectRef<Ticket>('Ticket').implement({
  description: 'Either half of a trip is null until it has arrived.',
  fields: (t) => ({
    id: t.expose('id', { type: 'UUID' }),
    projectId: t.expose('projectId', { type: 'UUID' }),
    ticketNo: t.exposeString('ticketNo'),
    kind: t.expose('kind', { type: KindType }),
    status: t.expose('status', { type: TicketStatus }),
    truckId: t.expose('truckId', optionalId),
    debrisTypeId: t.expose('debrisTypeId', optionalId),
    loadSiteId: t.expose('loadSiteId', optionalId),
    loadLat: t.exposeFloat('loadLat', nullable),
    loadLng: t.exposeFloat('loadLng', nullable),
    loadAccuracyM: t.exposeFloat('loadAccuracyM', nullable),
    loadAt: t.expose('loadAt', optionalTime),
    loadBy: t.expose('loadBy', optionalId),
    outOfBoundaryLoad: t.exposeBoolean('outOfBoundaryLoad'),
    disposalSiteId: t.expose('disposalSiteId', optionalId),
    closeLat: t.exposeFloat('closeLat', nullable),
    closeLng: t.exposeFloat('closeLng', nullable),
    closeAt: t.expose('closeAt', optionalTime),
    closeBy: t.expose('closeBy', optionalId),
    outOfBoundaryClose: t.exposeBoolean('outOfBoundaryClose'),
    percentFull: t.int({
      ...nullable,
      resolve: ({ measure }) => (measure?.by === 'volume' ? measure.percentFull : null),
    }),
    quantity: t.float({ ...nullable, description: 'In the kind’s unit.', resolve: amountOf }),
    quantityCy: t.float({
      ...nullable,
      resolve: (ticket) => (KINDS[ticket.kind].unit === 'cy' ? amountOf(ticket) : null),
    }),
    payable: t.boolean({ description: 'Whether it counts in totals.', resolve: isPayable }),
    held: t.exposeBoolean('held'),
    findings: t.exposeStringList('findings'),
    voidReason: t.exposeString('voidReason', nullable),
    printCount: t.exposeInt('printCount'),
    address: t.exposeString('address'),
    notes: t.exposeString('notes'),
    photoKey: t.string({
      ...nullable,
      resolve: ({ projectId, photos: [photo] }) => photo && photoKey(projectId, photo.id),
    }),
    deviceId: t.exposeString('deviceId'),
    version: t.exposeInt('version'),
  }),
});
