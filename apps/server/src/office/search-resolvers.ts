import { wholeNumber } from '@debris/core/input/fields';
import { LIMITS } from '@debris/core/limits';
import { ticketFilterSchema } from '@debris/core/office/ticket-filter';
import { z } from 'zod';
import { requireMember } from '../accounts/access';
import { checked } from '../errors';
import { builder } from '../graphql/builder';
import { readTotals } from '../ledger/totals';
import { readProject } from './read-project';
import { cursorSchema, searchTickets, type Found } from './search';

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
