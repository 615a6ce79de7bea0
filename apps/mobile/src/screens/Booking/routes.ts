import type { AreaRoutes } from '../../navigation/types';
import { Placeholder } from '../Placeholder';

declare module '../../navigation/types' {
  interface ScreenParams {
    SlotPicker: { facilityId: string; instructorId?: string };
    Checkout: { facilityId: string; passTypeId?: string };
    BookingDetail: { bookingId: string };
    Bookings: undefined;
    BookClass: { membershipId: string };
  }
}

export const bookingRoutes = {
  SlotPicker: { path: 'facilities/:facilityId/slots', component: Placeholder, audience: 'anyone' },
  Checkout: { path: 'checkout', component: Placeholder, audience: 'anyone' },
  BookingDetail: { path: 'bookings/:bookingId', component: Placeholder, audience: 'anyone' },
  Bookings: { path: 'bookings', component: Placeholder, audience: 'anyone' },
  BookClass: { path: 'memberships/:membershipId/book', component: Placeholder, audience: 'anyone' },
} satisfies AreaRoutes;
