import type { Route } from '../navigation/route';

export const ticketRoutes: Route[] = [];
