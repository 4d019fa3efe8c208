import type { SiteBalance } from '@debris/core/office/site-balance';
import { requireMember } from '../accounts/access';
import { builder, KindType } from '../graphql/builder';
import { readOverview, type Overview, type Share } from './overview';
import type { QuietPhone } from './quiet-phones';

// Quantities are whole hundredths. They are Floats because a large project outgrows GraphQL's Int.

const ShareType = builder.objectRef<Share>('Share').implement({
  description: 'Payable tickets of one kind. Quantities are in hundredths of its unit.',
  fields: (t) => ({
    kind: t.expose('kind', { type: KindType }),
    key: t.exposeString('key', { nullable: true, description: 'An id, or a contractor’s name.' }),
    tickets: t.exposeInt('tickets'),
    quantity: t.exposeFloat('quantity'),
    ticketsToday: t.exposeInt('ticketsToday'),
    quantityToday: t.exposeFloat('quantityToday'),
  }),
});

const DayTotal = builder.objectRef<Overview['days'][number]>('DayTotal').implement({
  fields: (t) => ({
    day: t.exposeString('day'),
    kind: t.expose('kind', { type: KindType }),
    debrisTypeId: t.expose('debrisTypeId', { type: 'UUID', nullable: true }),
    quantity: t.exposeFloat('quantity'),
  }),
});

const SiteBalanceType = builder.objectRef<SiteBalance>('SiteBalance').implement({
  fields: (t) => ({
    siteId: t.expose('siteId', { type: 'UUID' }),
    inCy: t.exposeFloat('inCy'),
    inTons: t.exposeFloat('inTons'),
    outCy: t.exposeFloat('outCy'),
    outTons: t.exposeFloat('outTons'),
    groundCy: t.exposeFloat('groundCy'),
    burnedCy: t.exposeFloat('burnedCy'),
  }),
});

const QuietPhoneType = builder.objectRef<QuietPhone>('QuietPhone').implement({
  fields: (t) => ({
    deviceId: t.exposeString('deviceId'),
    memberId: t.expose('memberId', { type: 'UUID' }),
    syncedAt: t.field({ type: 'Instant', resolve: ({ syncedAt }) => syncedAt.getTime() }),
    unsent: t.exposeInt('unsent'),
  }),
});

const OverviewType = builder.objectRef<Overview>('Overview').implement({
  fields: (t) => ({
    today: t.exposeString('today'),
    debrisTypes: t.expose('debrisTypes', { type: [ShareType] }),
    sites: t.expose('sites', { type: [ShareType], description: 'By disposal site.' }),
    contractors: t.expose('contractors', { type: [ShareType] }),
    days: t.expose('days', { type: [DayTotal], description: 'The last 30.' }),
    balances: t.expose('balances', { type: [SiteBalanceType] }),
    quietPhones: t.expose('quietPhones', { type: [QuietPhoneType] }),
  }),
});

builder.queryField('overview', (t) =>
  t.field({
    type: OverviewType,
    args: { projectId: t.arg({ type: 'UUID' }) },
    resolve(_root, { projectId }, { services, caller }) {
      requireMember(caller, projectId, 'readOffice');
      return readOverview(services.db, projectId, services.now());
    },
  }),
);
