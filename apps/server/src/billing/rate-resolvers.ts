import { rateSchema, type Band, type Rate } from '@debris/core/billing/rate';
import { requireMember } from '../accounts/access';
import { checked } from '../errors';
import { builder, KindType } from '../graphql/builder';
import { readRates, saveRate } from './rates';

const BandType = builder.objectRef<Band>('RateBand').implement({
  fields: (t) => ({
    upTo: t.exposeInt('upTo', {
      nullable: true,
      description: 'Its upper bound, included: tenths of a mile, or inches. Null for no limit.',
    }),
    cents: t.exposeInt('cents'),
  }),
});

const RateType = builder.objectRef<Rate>('Rate').implement({
  fields: (t) => ({
    id: t.expose('id', { type: 'UUID' }),
    version: t.exposeInt('version'),
    kind: t.expose('kind', { type: KindType }),
    debrisTypeId: t.expose('debrisTypeId', { type: 'UUID', nullable: true }),
    contractor: t.exposeString('contractor', { nullable: true }),
    perStump: t.exposeBoolean('perStump'),
    bands: t.expose('bands', { type: [BandType] }),
  }),
});

builder.queryField('rates', (t) =>
  t.field({
    type: [RateType],
    args: { projectId: t.arg({ type: 'UUID' }) },
    resolve(_root, { projectId }, { services, caller }) {
      requireMember(caller, projectId, 'readOffice');
      return readRates(services.db, projectId);
    },
  }),
);

builder.mutationFields((t) => {
  const args = {
    projectId: t.arg({ type: 'UUID' }),
    id: t.arg({ type: 'UUID' }),
    baseVersion: t.arg.int(),
  };
  return {
    saveRate: t.boolean({
      description: 'Adds a rate, from base version 0, or changes one. A repeat does nothing.',
      args: { ...args, values: t.arg({ type: 'JSON' }) },
      async resolve(_root, { projectId, values, ...rate }, { services, caller }) {
        const authorId = requireMember(caller, projectId, 'manage').id;
        await saveRate(
          services,
          { projectId, authorId },
          { ...rate, values: checked(rateSchema, values) },
        );
        return true;
      },
    }),
    removeRate: t.boolean({
      args,
      async resolve(_root, { projectId, ...rate }, { services, caller }) {
        const authorId = requireMember(caller, projectId, 'manage').id;
        await saveRate(services, { projectId, authorId }, { ...rate, values: null });
        return true;
      },
    }),
  };
});
