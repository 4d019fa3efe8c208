import type { CloseTarget } from '@debris/core/scan/route';
import { route, type Route } from '../navigation/route';
import { CloseTicketScreen } from './close-ticket-screen';
import { NewTicketScreen } from './new-ticket-screen';
import { TicketDetailScreen } from './ticket-detail';
import { TicketsScreen } from './tickets-screen';
import { UnitTicketScreen } from './unit-ticket-screen';

declare module '../navigation/route' {
  interface RouteParams {
    /** `passing` is the open ticket of a truck that is back empty. */
    NewTicket: { truckId: string; passing?: string; placard?: 'old' };
    CloseTicket: CloseTarget;
    UnitTicket: undefined;
    TicketDetail: { ticketId: string; after?: 'save' };
  }
}

export const ticketRoutes: Route[] = [
  route('Tickets', TicketsScreen, { title: 'Tickets', path: 'tickets' }),
  route('TicketDetail', TicketDetailScreen, {
    title: 'Ticket',
    getTitle: ({ after }) => (after === 'save' ? 'Ticket saved' : undefined),
    path: 'tickets/:ticketId',
  }),
  route('NewTicket', NewTicketScreen, {
    title: 'New Ticket',
    path: 'trucks/:truckId/new-ticket',
    needs: 'openTicket',
  }),
  route('CloseTicket', CloseTicketScreen, {
    title: 'Close Ticket',
    path: 'trucks/:truckId/close/:ticketId/:via',
    needs: 'closeTicket',
  }),
  route('UnitTicket', UnitTicketScreen, {
    title: 'Unit Ticket',
    path: 'unit-ticket',
    needs: 'openTicket',
  }),
];
