import type { Ticket } from '@debris/core/tickets/ticket';
import { recordIdOfTicket } from '@debris/core/tickets/ticket-id';
import { splitRecord } from '@debris/core/tickets/twins';
import { requireMember } from '../accounts/access';
import { builder } from '../graphql/builder';
import { readRecords } from '../ledger/records';
import { listArgs, listChanged, type ListPage } from '../sync/list-changed';
import { findIn } from './find';
import { TicketType } from './ticket-type';

const TicketPage = builder.objectRef<ListPage<Ticket>>('TicketPage').implement({
  fields: (t) => ({
    items: t.expose('items', { type: [TicketType] }),
    cursor: t.exposeString('cursor'),
    hasMore: t.exposeBoolean('hasMore'),
  }),
});

const TicketRecord = builder.objectRef<Ticket>('TicketRecord').implement({
  fields: (t) => ({
    ticket: t.field({ type: 'TicketData', resolve: (ticket) => ticket }),
    facts: t.field({
      type: ['FactData'],
      description: 'Its timeline, oldest first.',
      async resolve({ id, projectId }, _args, { services }) {
        const records = await readRecords(services.db, projectId, [recordIdOfTicket(id)]);
        return splitRecord([...records.values()].flat()).get(id) ?? [];
      },
    }),
  }),
});

builder.queryFields((t) => ({
  listTickets: t.field({
    type: TicketPage,
    args: listArgs,
    resolve: (_root, args, context) => listChanged('tickets', args, context),
  }),
  ticketRecord: t.field({
    type: TicketRecord,
    args: { projectId: t.arg({ type: 'UUID' }), ticketId: t.arg({ type: 'UUID' }) },
    resolve(_root, { projectId, ticketId }, { services, caller }) {
      requireMember(caller, projectId, 'readProject');
      return findIn(services.db, 'tickets', projectId, ticketId);
    },
  }),
}));
