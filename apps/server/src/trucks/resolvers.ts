import { photoKey } from '@debris/core/facts/photos';
import { FOOT } from '@debris/core/trucks/length';
import { truckStatus, type Certification, type Truck } from '@debris/core/trucks/truck';
import { builder } from '../graphql/builder';
import { listArgs, listChanged, type ListPage } from '../sync/list-changed';

const TruckStatus = builder.enumType('TruckStatus', {
  values: ['certified', 'expired', 'revoked'] as const,
});

const TruckType = builder.objectRef<Truck & Certification>('Truck').implement({
  description: 'A truck under its current certification.',
  fields: (t) => ({
    id: t.expose('id', { type: 'UUID' }),
    projectId: t.expose('projectId', { type: 'UUID' }),
    contractor: t.exposeString('contractor'),
    truckNumber: t.exposeString('truckNumber'),
    plate: t.exposeString('plate'),
    driverName: t.exposeString('driverName'),
    bodyType: t.exposeString('bodyType'),
    lengthFt: t.float({ resolve: ({ bed }) => bed.length / FOOT }),
    widthFt: t.float({ resolve: ({ bed }) => bed.width / FOOT }),
    heightFt: t.float({ resolve: ({ bed }) => bed.height / FOOT }),
    deductionCy: t.float({ resolve: ({ bed }) => bed.deduction / 100 }),
    capacityCy: t.exposeInt('capacityCy'),
    handLoaded: t.exposeBoolean('handLoaded'),
    noTailgate: t.exposeBoolean('noTailgate'),
    photoKeys: t.stringList({
      resolve: ({ projectId, photoIds }) => photoIds.map((id) => photoKey(projectId, id)),
    }),
    certifiedBy: t.expose('certifiedBy', { type: 'UUID' }),
    certifiedAt: t.expose('certifiedAt', { type: 'Instant' }),
    expiresAt: t.expose('expiresAt', { type: 'Instant' }),
    status: t.field({
      type: TruckStatus,
      resolve: (truck, _args, { services }) => truckStatus(truck, services.now()),
    }),
    tagUid: t.exposeString('tagUid', { nullable: true }),
    version: t.exposeInt('version'),
  }),
});

const TruckPage = builder.objectRef<ListPage<Truck>>('TruckPage').implement({
  fields: (t) => ({
    items: t.field({
      type: [TruckType],
      resolve: ({ items }) => items.map((truck) => ({ ...truck, ...truck.current })),
    }),
    cursor: t.exposeString('cursor'),
    hasMore: t.exposeBoolean('hasMore'),
  }),
});

builder.queryField('listTrucks', (t) =>
  t.field({
    type: TruckPage,
    args: listArgs,
    resolve: (_root, args, context) => listChanged('trucks', args, context),
  }),
);
