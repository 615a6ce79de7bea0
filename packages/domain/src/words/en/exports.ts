// What the tables of members, passes, bookings and payments say, beside the headings in `imports` and `files`.
import { bookingStatus, membershipStatus } from './lists';

export const tableExports = {
  tables: { members: 'Members', passes: 'Passes', bookings: 'Bookings', payments: 'Payments' },
  owed: 'Still owed',
  paymentId: 'Payment ID',
  passStatuses: membershipStatus,
  bookingStatuses: { ...bookingStatus, forfeited: 'Could not come' },
  paymentTypes: { purchase: 'Payment', refund: 'Refund' },
};
