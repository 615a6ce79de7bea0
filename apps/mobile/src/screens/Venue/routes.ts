import type { AreaRoutes } from '../../navigation/types';
import { Placeholder } from '../Placeholder';

declare module '../../navigation/types' {
  interface ScreenParams {
    FacilityDetail: { facilityId: string };
    InstructorDetail: { instructorId: string };
    Inquire: { facilityId: string };
    Review: { bookingId: string };
  }
}

export const venueRoutes = {
  FacilityDetail: { path: 'facilities/:facilityId', component: Placeholder, audience: 'anyone' },
  InstructorDetail: { path: 'instructors/:instructorId', component: Placeholder, audience: 'anyone' },
  Inquire: { path: 'facilities/:facilityId/inquire', component: Placeholder, audience: 'anyone' },
  Review: { path: 'bookings/:bookingId/review', component: Placeholder, audience: 'anyone' },
} satisfies AreaRoutes;
