import type { AreaRoutes } from '../../navigation/types';
import { BookClassScreen } from './BookClassScreen';
import { BookingDetailScreen } from './BookingDetailScreen';
import { BookingsScreen, useHasBookingToday } from './BookingsScreen';
import { CheckoutScreen } from './CheckoutScreen';
import { PaymentReturnScreen } from './PaymentReturnScreen';
import { SlotPickerScreen } from './SlotPickerScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    SlotPicker: { facilityId: string; instructorId?: string; day?: string };
    /** A ticket also takes its slot: `sessionId`, or `classTypeId` with `startsAt` and any `instructorId`. */
    Checkout: {
      facilityId: string;
      passTypeId: string;
      sessionId?: string;
      classTypeId?: string;
      instructorId?: string;
      startsAt?: string;
      /** The slot's day, to choose another on. */
      day?: string;
    };
    PaymentReturn: undefined;
    BookingDetail: { bookingId: string };
    Bookings: { when?: string } | undefined;
    /** With `bookingId`, that booking is moved. With `day`, the list starts there. */
    BookClass: { membershipId: string; bookingId?: string; day?: string };
  }
}

export const bookingRoutes = {
  SlotPicker: {
    path: 'facilities/:facilityId/slots',
    component: SlotPickerScreen,
    audience: 'anyone',
    guest: true,
  },
  Checkout: { path: 'facilities/:facilityId/checkout', component: CheckoutScreen, audience: 'anyone' },
  PaymentReturn: { path: 'payment', component: PaymentReturnScreen, audience: 'anyone' },
  BookingDetail: { path: 'bookings/:bookingId', component: BookingDetailScreen, audience: 'anyone' },
  Bookings: {
    path: 'bookings',
    component: BookingsScreen,
    audience: 'anyone',
    useAttention: useHasBookingToday,
  },
  BookClass: { path: 'memberships/:membershipId/book', component: BookClassScreen, audience: 'anyone' },
} satisfies AreaRoutes;
