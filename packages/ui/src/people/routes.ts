import type { Route } from '../navigation/route';

export const peopleRoutes: Route[] = [];
