import Archive from 'lucide-react-native/icons/archive';
import FileText from 'lucide-react-native/icons/file-text';
import { route, type Route } from '../navigation/route';
import { CloseOutScreen } from './close-out-screen';
import { ReportsScreen } from './reports-screen';

declare module '../navigation/route' {
  interface RouteParams {
    Reports: undefined;
    CloseOut: undefined;
  }
}

export const reportRoutes: Route[] = [
  route('Reports', ReportsScreen, {
    title: 'Reports',
    path: 'office/reports',
    needs: 'readOffice',
    menu: { in: ['office'], icon: FileText, order: 50, hint: 'PDFs and ticket exports' },
  }),
  route('CloseOut', CloseOutScreen, {
    title: 'Close-out',
    path: 'office/close-out',
    needs: 'readOffice',
    menu: { in: ['office'], icon: Archive, order: 60, hint: 'Every record, for the claim file' },
  }),
];
