import type { AreaRoutes } from '../../navigation/types';
import { FacilityDetailScreen } from './FacilityDetailScreen';
import { InstructorDetailScreen } from './InstructorDetailScreen';
import { ReviewScreen } from './ReviewScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    FacilityDetail: { facilityId: string };
    InstructorDetail: { instructorId: string };
    Review: { bookingId: string };
  }
}

export const venueRoutes = {
  FacilityDetail: {
    path: 'facilities/:facilityId',
    component: FacilityDetailScreen,
    audience: 'anyone',
    guest: true,
  },
  InstructorDetail: {
    path: 'instructors/:instructorId',
    component: InstructorDetailScreen,
    audience: 'anyone',
    guest: true,
  },
  Review: { path: 'bookings/:bookingId/review', component: ReviewScreen, audience: 'anyone' },
} satisfies AreaRoutes;
