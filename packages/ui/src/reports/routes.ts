import type { Route } from '../navigation/route';

export const reportRoutes: Route[] = [];
