import type { Routes } from '../services';

export const importRoutes: Routes = async () => {};
