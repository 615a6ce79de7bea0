import type { AreaRoutes } from '../../navigation/types';
import { DashboardScreen, useHasOpenInquiries } from './DashboardScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    Dashboard: undefined;
  }
}

export const dashboardRoutes = {
  Dashboard: {
    path: 'dashboard',
    component: DashboardScreen,
    audience: 'operator',
    useAttention: useHasOpenInquiries,
  },
} satisfies AreaRoutes;
