import type * as en from '../en/lists';

export const membershipStatus: typeof en.membershipStatus = {
  active: '이용 중',
  frozen: '홀딩',
  expired: '만료',
  refunded: '환불',
  transferred: '양도',
  changed: '변경',
  voided: '무효',
};

export const bookingStatus: typeof en.bookingStatus = {
  reserved: '예약',
  attended: '출석',
  noShow: '노쇼',
  cancelled: '취소',
};

export const paymentMethod: typeof en.paymentMethod = {
  app: '앱 결제',
  cash: '현금',
  card: '카드',
  bankTransfer: '계좌이체',
};
