import type { tableExports as en } from '../en/exports';
import { bookingStatus, membershipStatus } from './lists';

export const tableExports: typeof en = {
  tables: { members: '회원', passes: '수강권', bookings: '예약', payments: '결제' },
  owed: '미수금',
  paymentId: '결제 ID',
  passStatuses: membershipStatus,
  bookingStatuses: { ...bookingStatus, forfeited: '불참' },
  paymentTypes: { purchase: '결제', refund: '환불' },
};
