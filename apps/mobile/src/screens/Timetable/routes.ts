import type { AreaRoutes } from '../../navigation/types';
import { AvailabilityScreen } from './AvailabilityScreen';
import { TimetableScreen } from './TimetableScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    Timetable: { instructorId?: string } | undefined;
    InstructorAvailability: { instructorId: string };
  }
}

export const timetableRoutes = {
  Timetable: {
    path: 'timetable',
    component: TimetableScreen,
    audience: 'staff',
    frontDesk: true,
    parents: ['Settings'],
    inherits: ['instructorId'],
  },
  InstructorAvailability: {
    path: 'staff/:instructorId/availability',
    component: AvailabilityScreen,
    audience: 'staff',
    parents: ['Timetable'],
  },
} satisfies AreaRoutes;
