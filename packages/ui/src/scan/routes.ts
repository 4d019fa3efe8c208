import type { Route } from '../navigation/route';

export const scanRoutes: Route[] = [];
