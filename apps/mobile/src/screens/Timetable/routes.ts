import type { AreaRoutes } from '../../navigation/types';
import { Placeholder } from '../Placeholder';

declare module '../../navigation/types' {
  interface ScreenParams {
    Timetable: { instructorId?: string } | undefined;
  }
}

export const timetableRoutes = {
  Timetable: { path: 'timetable', component: Placeholder, audience: 'staff' },
} satisfies AreaRoutes;
