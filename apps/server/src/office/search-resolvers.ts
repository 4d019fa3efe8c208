import { wholeNumber } from '@debris/core/input/fields';
import { LIMITS } from '@debris/core/limits';
import { ticketFilterSchema } from '@debris/core/office/ticket-filter';
import { z } from 'zod';
import { requireMember } from '../accounts/access';
import { checked } from '../errors';
import { builder, KindType } from '../graphql/builder';
import { readTotals } from '../ledger/totals';
import { readProject } from './read-project';
import { cursorSchema, searchTickets, type Found } from './search';
import { readSearchTotals, type KindTotal, type SearchTotals } from './search-totals';

const searchSchema = z.object({
  filter: ticketFilterSchema,
  limit: wholeNumber(1, LIMITS.pageRecords),
  cursor: cursorSchema.nullish(),
});

const FoundTickets = builder.objectRef<Found>('FoundTickets').implement({
  fields: (t) => ({
    tickets: t.expose('tickets', { type: ['TicketData'], description: 'Newest first.' }),
    older: t.exposeString('older', {
      nullable: true,
      description: 'The cursor of the next page. Even a short or empty page may have one.',
    }),
  }),
});

const KindTotalType = builder.objectRef<KindTotal>('KindTotal').implement({
  fields: (t) => ({
    kind: t.expose('kind', { type: KindType }),
    tickets: t.exposeInt('tickets'),
    quantity: t.exposeFloat('quantity', { description: 'In hundredths of the kind’s unit.' }),
  }),
});

const SearchTotalsType = builder.objectRef<SearchTotals>('SearchTotals').implement({
  description: 'A field is null if computing it would read more than 25,000 tickets.',
  fields: (t) => ({
    ticketCount: t.exposeInt('ticketCount', { nullable: true, description: 'Payable or not.' }),
    payable: t.expose('payable', { type: [KindTotalType], nullable: true }),
  }),
});

builder.queryFields((t) => ({
  searchTickets: t.field({
    type: FoundTickets,
    args: {
      projectId: t.arg({ type: 'UUID' }),
      filter: t.arg({ type: 'JSON' }),
      limit: t.arg.int({ defaultValue: 50 }),
      cursor: t.arg.string({ required: false }),
    },
    async resolve(_root, { projectId, ...args }, { services, caller }) {
      requireMember(caller, projectId, 'readOffice');
      const search = checked(searchSchema, args);
      return searchTickets(services, await readProject(services.db, projectId), search);
    },
  }),
  searchTotals: t.field({
    type: SearchTotalsType,
    args: { projectId: t.arg({ type: 'UUID' }), filter: t.arg({ type: 'JSON' }) },
    async resolve(_root, { projectId, ...args }, { services: { db, now }, caller }) {
      requireMember(caller, projectId, 'readOffice');
      const filter = checked(ticketFilterSchema, args.filter);
      return readSearchTotals(db, {
        project: await readProject(db, projectId),
        filter,
        now: now(),
      });
    },
  }),
  contractors: t.stringList({
    description: 'Those that have payable tickets.',
    args: { projectId: t.arg({ type: 'UUID' }) },
    async resolve(_root, { projectId }, { services, caller }) {
      requireMember(caller, projectId, 'readOffice');
      const totals = await readTotals(services.db, projectId, ['contractor']);
      return [...new Set(totals.flatMap(({ contractor }) => contractor ?? []))];
    },
  }),
}));
