import Building from 'lucide-react-native/icons/building-2';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { route, type Route } from '../navigation/route';
import { OfficeMenuScreen } from './office-menu-screen';
import { SettingsScreen } from './settings-screen';
import { SyncScreen } from './sync-screen';

declare module '../navigation/route' {
  interface RouteParams {
    Sync: undefined;
    Office: undefined;
  }
}

export const settingsRoutes: Route[] = [
  // These two must open before the project has loaded, since they say why it has not.
  route('Settings', SettingsScreen, { title: 'Settings', path: 'settings', when: 'signedIn' }),
  route('Sync', SyncScreen, {
    title: 'Sync',
    path: 'settings/sync',
    when: 'signedIn',
    menu: { in: ['settings'], icon: RefreshCw, order: 10, hint: 'The server has everything' },
  }),
  route('Office', OfficeMenuScreen, {
    title: 'Office',
    path: 'office',
    needs: 'readOffice',
    menu: { in: ['settings'], icon: Building, order: 30, hint: 'Review, invoices and reports' },
  }),
];
