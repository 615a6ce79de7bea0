// Names that both the screens and the files use.
import type { BookingStatus, MembershipStatus, PaymentMethod } from '../../vocabulary';

export const membershipStatus: Record<MembershipStatus, string> = {
  active: 'Active',
  frozen: 'Frozen',
  expired: 'Expired',
  refunded: 'Refunded',
  transferred: 'Transferred',
  changed: 'Changed',
  voided: 'Voided',
};

export const bookingStatus: Record<BookingStatus, string> = {
  reserved: 'Reserved',
  attended: 'Attended',
  noShow: 'No-show',
  cancelled: 'Cancelled',
};

export const paymentMethod: Record<PaymentMethod, string> = {
  app: 'In the app',
  cash: 'Cash',
  card: 'Card',
  bankTransfer: 'Bank transfer',
};
