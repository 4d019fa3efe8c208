import type { Routes } from '../services';

export const billingRoutes: Routes = async () => {};
