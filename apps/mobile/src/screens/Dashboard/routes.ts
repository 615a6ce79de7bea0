import type { AreaRoutes } from '../../navigation/types';
import { DashboardScreen, useHasOpenInquiries } from './DashboardScreen';
import { StoppedJobsScreen } from './StoppedJobsScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    Dashboard: undefined;
    StoppedJobs: undefined;
  }
}

export const dashboardRoutes = {
  Dashboard: {
    path: 'dashboard',
    component: DashboardScreen,
    audience: 'operator',
    frontDesk: true,
    useAttention: useHasOpenInquiries,
  },
  StoppedJobs: { path: 'dashboard/unfinished', component: StoppedJobsScreen, audience: 'operator' },
} satisfies AreaRoutes;
