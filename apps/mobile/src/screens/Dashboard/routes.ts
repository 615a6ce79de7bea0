import type { AreaRoutes } from '../../navigation/types';
import { DashboardScreen, useHasOpenInquiries } from './DashboardScreen';
import { StoppedJobsScreen } from './StoppedJobsScreen';
import { TillScreen } from './TillScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    Dashboard: undefined;
    StoppedJobs: undefined;
    Till: { day?: string } | undefined;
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
  Till: { path: 'dashboard/till', component: TillScreen, audience: 'operator', frontDesk: true },
} satisfies AreaRoutes;
