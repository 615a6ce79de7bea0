// What the tables of members, passes, bookings and payments say, beside the headings in `imports` and `files`.
import type { BookingStatus, MembershipStatus } from '../../vocabulary';

const passStatuses: Record<MembershipStatus, string> = {
  active: 'Active',
  frozen: 'Frozen',
  expired: 'Expired',
  refunded: 'Refunded',
  transferred: 'Transferred',
  changed: 'Changed',
  voided: 'Voided',
};

const bookingStatuses: Record<BookingStatus | 'forfeited', string> = {
  reserved: 'Booked',
  attended: 'Attended',
  noShow: 'No-show',
  cancelled: 'Cancelled',
  forfeited: 'Could not come',
};

export const tableExports = {
  tables: { members: 'Members', passes: 'Passes', bookings: 'Bookings', payments: 'Payments' },
  owed: 'Still owed',
  paymentId: 'Payment ID',
  passStatuses,
  bookingStatuses,
  paymentTypes: { purchase: 'Payment', refund: 'Refund' },
};
