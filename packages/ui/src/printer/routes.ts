import type { Route } from '../navigation/route';

export const printerRoutes: Route[] = [];
