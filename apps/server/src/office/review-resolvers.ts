import { reasonSchema } from '@debris/core/facts/envelope';
import type { Cause } from '@debris/core/office/causes';
import type { CallComparison } from '@debris/core/office/high-calls';
import { daySchema } from '@debris/core/office/ticket-filter';
import { z } from 'zod';
import { requireMember } from '../accounts/access';
import { checked } from '../errors';
import { builder } from '../graphql/builder';
import { checkDuplicates } from './duplicates';
import { checkCalls, readTowerCalls } from './high-calls';
import { readProject } from './read-project';
import { readCauses } from './review-queue';
import { countSetAside, listSetAside, markDealtWith, type SetAsideItem } from './set-aside';

const CauseType = builder.objectRef<Cause>('Cause').implement({
  fields: (t) => ({
    cause: t.exposeString('cause', { description: 'As `flag`, it makes a search list them.' }),
    tickets: t.exposeInt('tickets'),
    more: t.exposeBoolean('more', { description: 'Counting stopped at `tickets`.' }),
  }),
});

const ReviewQueue = builder
  .objectRef<{ causes: Cause[]; setAside: number }>('ReviewQueue')
  .implement({
    fields: (t) => ({
      causes: t.expose('causes', { type: [CauseType] }),
      setAside: t.exposeInt('setAside', { description: 'Items that nobody has dealt with.' }),
    }),
  });

const TowerCalls = builder.objectRef<CallComparison>('TowerCalls').implement({
  fields: (t) => ({
    monitorId: t.expose('monitorId', { type: 'UUID' }),
    calls: t.exposeInt('calls'),
    average: t.exposeFloat('average'),
    others: t.exposeFloat('others', { description: 'What other monitors call on like loads.' }),
  }),
});

const SetAsideType = builder.objectRef<SetAsideItem>('SetAsideItem').implement({
  fields: (t) => ({
    digest: t.exposeString('digest'),
    title: t.exposeString('title'),
    details: t.exposeStringList('details'),
    isReadable: t.exposeBoolean('isReadable', {
      description: 'If false, `reason` is a validation error.',
    }),
    reason: t.exposeString('reason'),
    sent: t.exposeString('sent', { description: 'Its JSON, up to 20,000 characters.' }),
    sentBy: t.exposeString('sentBy'),
    deviceCode: t.exposeString('deviceCode'),
    receivedAt: t.expose('receivedAt', { type: 'Instant' }),
    dealtWithAt: t.expose('dealtWithAt', { type: 'Instant', nullable: true }),
    dealtWithBy: t.exposeString('dealtWithBy', { nullable: true }),
    note: t.exposeString('note', { nullable: true }),
  }),
});

builder.queryFields((t) => ({
  reviewQueue: t.field({
    type: ReviewQueue,
    args: { projectId: t.arg({ type: 'UUID' }) },
    async resolve(_root, { projectId }, { services, caller }) {
      requireMember(caller, projectId, 'readOffice');
      const { db, now } = services;
      await checkCalls(services, projectId);
      await checkDuplicates(services, projectId);
      return {
        causes: await readCauses(db, await readProject(db, projectId), now()),
        setAside: await countSetAside(db, projectId),
      };
    },
  }),
  towerCalls: t.field({
    type: [TowerCalls],
    description: 'Each tower monitor’s load calls over the week that ends with `day`.',
    args: { projectId: t.arg({ type: 'UUID' }), day: t.arg.string() },
    async resolve(_root, { projectId, day }, { services: { db }, caller }) {
      requireMember(caller, projectId, 'readOffice');
      return readTowerCalls(db, await readProject(db, projectId), checked(daySchema, day));
    },
  }),
  setAside: t.field({
    type: [SetAsideType],
    description: 'Up to 100 items that were kept but not counted, those that wait first.',
    args: { projectId: t.arg({ type: 'UUID' }) },
    resolve(_root, { projectId }, { services, caller }) {
      requireMember(caller, projectId, 'readOffice');
      return listSetAside(services.db, projectId);
    },
  }),
}));

const dealingSchema = z.object({ digest: z.hash('sha256'), note: reasonSchema });

builder.mutationField('markDealtWith', (t) =>
  t.boolean({
    description: 'Takes an item that was set aside off the review queue.',
    args: { projectId: t.arg({ type: 'UUID' }), digest: t.arg.string(), note: t.arg.string() },
    async resolve(_root, { projectId, ...args }, { services, caller }) {
      const admin = requireMember(caller, projectId, 'review');
      const { digest, note } = checked(dealingSchema, args);
      await markDealtWith(services, admin, digest, note);
      return true;
    },
  }),
);
