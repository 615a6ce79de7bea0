import type { Route } from '../http/route';
import { accountRoutes } from './account/routes';
import { authRoutes } from './auth/routes';
import { systemRoutes } from './system/routes';

export const ROUTES: Route[] = [...accountRoutes, ...authRoutes, ...systemRoutes];
