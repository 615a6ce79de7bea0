import type { AreaRoutes } from '../../navigation/types';
import { Placeholder } from '../Placeholder';

declare module '../../navigation/types' {
  interface ScreenParams {
    Dashboard: undefined;
  }
}

export const dashboardRoutes = {
  Dashboard: { path: 'dashboard', component: Placeholder, audience: 'operator' },
} satisfies AreaRoutes;
