import type { AreaRoutes } from '../../navigation/types';
import { ScheduleScreen } from './ScheduleScreen';
import { SessionDetailScreen } from './SessionDetailScreen';
import { SessionFormScreen } from './SessionFormScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    Schedule: { day?: string; view?: string; instructorId?: string } | undefined;
    SessionForm: { sessionId?: string; day?: string; instructorId?: string } | undefined;
    SessionDetail: { sessionId: string };
  }
}

export const scheduleRoutes = {
  Schedule: { path: 'schedule', component: ScheduleScreen, audience: 'staff', frontDesk: true },
  SessionForm: { path: 'schedule/edit', component: SessionFormScreen, audience: 'operator' },
  SessionDetail: {
    path: 'sessions/:sessionId',
    component: SessionDetailScreen,
    audience: 'staff',
    frontDesk: true,
    parents: ['Schedule'],
  },
} satisfies AreaRoutes;
