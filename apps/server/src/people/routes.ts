import type { Routes } from '../services';

export const peopleRoutes: Routes = async () => {};
