import type { Routes } from '../services';

export const reportRoutes: Routes = async () => {};
