import type { Route } from '../navigation/route';

export const billingRoutes: Route[] = [];
