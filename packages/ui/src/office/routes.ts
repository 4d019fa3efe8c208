import type { Route } from '../navigation/route';

export const officeRoutes: Route[] = [];
