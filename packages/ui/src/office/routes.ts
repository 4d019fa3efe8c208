import ChartColumn from 'lucide-react-native/icons/chart-column';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Search from 'lucide-react-native/icons/search';
import { route, type Route } from '../navigation/route';
import { OfficeTicketScreen } from './evidence/ticket-evidence';
import { CorrectTicketScreen } from './forms/correct-ticket-screen';
import { FromPaperScreen } from './forms/from-paper-screen';
import { MoveCloseScreen } from './forms/move-close-screen';
import { UnitFromPaperScreen } from './forms/unit-from-paper-screen';
import { OverviewScreen } from './overview/overview-screen';
import { CauseScreen } from './review/cause-screen';
import { ReviewScreen } from './review/review-screen';
import { SetAsideScreen } from './review/set-aside-screen';
import type { FilterParams } from './search/filter-choices';
import { SearchScreen } from './search/search-screen';

declare module '../navigation/route' {
  interface RouteParams {
    Overview: { kind?: string } | undefined;
    Search: (FilterParams & { cursor?: string; ticketId?: string }) | undefined;
    Review: undefined;
    ReviewCause: { cause: string; ticketId?: string };
    SetAside: undefined;
    OfficeTicket: { ticketId: string };
    CorrectTicket: { ticketId: string };
    MoveClose: { ticketId: string; closeId: string };
    FromPaper: { ticketId?: string } | undefined;
    UnitFromPaper: undefined;
  }
}

const reads = (title: string, path: string) =>
  ({ title, path: `office/${path}`, needs: 'readOffice' }) as const;
const writes = (title: string, path: string) =>
  ({ ...reads(title, path), needs: 'review' }) as const;

export const officeRoutes: Route[] = [
  route('Overview', OverviewScreen, {
    ...reads('Overview', 'overview'),
    menu: { in: ['office'], icon: ChartColumn, order: 10, hint: 'Today and to date' },
  }),
  route('Search', SearchScreen, {
    ...reads('Search', 'search'),
    menu: { in: ['office'], icon: Search, order: 20, hint: 'Every ticket of the project' },
  }),
  route('Review', ReviewScreen, {
    ...reads('Review', 'review'),
    menu: { in: ['office'], icon: ListChecks, order: 30, hint: 'Held and flagged tickets' },
  }),
  route('ReviewCause', CauseScreen, reads('Review', 'review/:cause')),
  route('SetAside', SetAsideScreen, reads('Set aside', 'set-aside')),
  route('OfficeTicket', OfficeTicketScreen, reads('Ticket', 'tickets/:ticketId')),
  route(
    'CorrectTicket',
    CorrectTicketScreen,
    writes('Correct ticket', 'tickets/:ticketId/correct'),
  ),
  route('MoveClose', MoveCloseScreen, writes('Move a close', 'tickets/:ticketId/move/:closeId')),
  route('FromPaper', FromPaperScreen, writes('Enter from paper', 'paper')),
  route('UnitFromPaper', UnitFromPaperScreen, writes('Unit ticket from paper', 'unit-paper')),
];
