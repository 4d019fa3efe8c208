import { billingRoutes } from '../billing/routes';
import { manageRoutes } from '../manage/routes';
import { mapRoutes } from '../map/routes';
import { officeRoutes } from '../office/routes';
import { peopleRoutes } from '../people/routes';
import { printerRoutes } from '../printer/routes';
import { projectRoutes } from '../projects/routes';
import { reportRoutes } from '../reports/routes';
import { scanRoutes } from '../scan/routes';
import { settingsRoutes } from '../settings/routes';
import { signInRoutes } from '../sign-in/routes';
import { ticketRoutes } from '../tickets/routes';
import { truckRoutes } from '../trucks/routes';
import type { Route } from './route';

export const ALL_ROUTES: Route[] = [
  signInRoutes,
  projectRoutes,
  ticketRoutes,
  truckRoutes,
  scanRoutes,
  mapRoutes,
  settingsRoutes,
  printerRoutes,
  manageRoutes,
  peopleRoutes,
  officeRoutes,
  billingRoutes,
  reportRoutes,
].flat();
