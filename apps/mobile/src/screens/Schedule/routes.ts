import type { AreaRoutes } from '../../navigation/types';
import { Placeholder } from '../Placeholder';

declare module '../../navigation/types' {
  interface ScreenParams {
    Schedule: { day?: string } | undefined;
    SessionForm: { sessionId?: string; day?: string } | undefined;
    SessionDetail: { sessionId: string };
  }
}

export const scheduleRoutes = {
  Schedule: { path: 'schedule', component: Placeholder, audience: 'staff' },
  SessionForm: { path: 'schedule/edit', component: Placeholder, audience: 'operator' },
  SessionDetail: { path: 'sessions/:sessionId', component: Placeholder, audience: 'staff' },
} satisfies AreaRoutes;
