import Printer from 'lucide-react-native/icons/printer';
import { route, type Route } from '../navigation/route';
import { PrinterSetupScreen } from './printer-setup-screen';

declare module '../navigation/route' {
  interface RouteParams {
    PrinterSetup: undefined;
  }
}

export const printerRoutes: Route[] = [
  route('PrinterSetup', PrinterSetupScreen, {
    title: 'Printer setup',
    path: 'settings/printer',
    menu: { in: ['settings'], icon: Printer, order: 20, hint: 'Pairing, label width, test label' },
  }),
];
