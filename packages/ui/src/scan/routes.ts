import { route, type Route } from '../navigation/route';
import { ScanScreen } from './scan-screen';

export const scanRoutes: Route[] = [route('Scan', ScanScreen, { title: 'Scan', path: 'scan' })];
