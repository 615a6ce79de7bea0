import type { tableExports as en } from '../en/exports';

export const tableExports: typeof en = {
  tables: { members: '회원', passes: '수강권', bookings: '예약', payments: '결제' },
  owed: '미수금',
  paymentId: '결제 ID',
  passStatuses: {
    active: '이용 중',
    frozen: '홀딩',
    expired: '만료',
    refunded: '환불',
    transferred: '양도',
    changed: '변경',
    voided: '무효',
  },
  bookingStatuses: {
    reserved: '예약',
    attended: '출석',
    noShow: '노쇼',
    cancelled: '취소',
    forfeited: '불참',
  },
  paymentTypes: { purchase: '결제', refund: '환불' },
};
