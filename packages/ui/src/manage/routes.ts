import type { Route } from '../navigation/route';

export const manageRoutes: Route[] = [];
