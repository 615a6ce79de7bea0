import { useUpcomingBookings } from '../../api/bookings';
import { useSeenRecords } from '../../api/ownRecords';
import { useNav } from '../../navigation';
import type { SlotEntry } from './slotEntries';

/** For a slot in which the member already has a seat, the way to that booking. The member is the user unless named. */
export function useOpenBooking(memberId?: string): (entry: SlotEntry) => (() => void) | undefined {
  const nav = useNav();
  const family = useSeenRecords().data?.filter(({ isMe }) => isMe === false) ?? [];
  const bookings = useUpcomingBookings().data?.filter((booking) =>
    memberId ? booking.memberId === memberId : !family.some((record) => record.memberId === booking.memberId),
  );
  return (entry) => {
    const booking = 'sessionId' in entry && bookings?.find(({ session }) => session.id === entry.sessionId);
    return booking ? () => nav.go('BookingDetail', { bookingId: booking.id }) : undefined;
  };
}
