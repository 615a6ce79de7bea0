import { useUpcomingBookings } from '../../api/bookings';
import { useNav } from '../../navigation';
import type { SlotEntry } from './slotEntries';

/** For a slot in which the user already has a seat, the way to that booking. */
export function useOpenBooking(): (entry: SlotEntry) => (() => void) | undefined {
  const nav = useNav();
  const { data: bookings } = useUpcomingBookings();
  return (entry) => {
    const booking = 'sessionId' in entry && bookings?.find(({ session }) => session.id === entry.sessionId);
    return booking ? () => nav.go('BookingDetail', { bookingId: booking.id }) : undefined;
  };
}
