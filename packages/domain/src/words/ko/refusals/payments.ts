import type { payments as en } from '../../en/refusals/payments';
import { money } from '../../figures';
import { withParticle } from '../particles';
import { monthName } from '../phrases';

export const payments: typeof en = {
  aboveOwed: (owed) =>
    owed.amount > 0 ? `미수금은 ${money(owed)}만 남아 있습니다.` : '남은 미수금이 없습니다.',
  abovePrice: (excess) => `결제액과 면제액의 합이 가격보다 ${money(excess)} 많아집니다.`,
  afterPayment: ({ day }, formats) =>
    `${formats.date(day)}에 일부 결제된 판매여서 그보다 늦은 날짜로 바꿀 수 없습니다.`,
  afterRefund: ({ day }, formats) =>
    `${formats.date(day)}에 환불된 판매여서 그보다 늦은 날짜로 바꿀 수 없습니다.`,
  beforeSale: ({ day }, formats) => `결제일은 판매일인 ${formats.date(day)}보다 빠를 수 없습니다.`,
  belowRefunds: (refunded) => `결제 금액은 이미 환불한 ${money(refunded)}보다 적을 수 없습니다.`,
  'classNotAllowed.ticket': '이 1회권으로 이용할 수 없는 수업입니다.',
  couponDiscount: '할인율과 할인 금액 중 하나만 입력해 주세요.',
  couponExpired: '이미 지난 날짜입니다.',
  couponHolder: '쿠폰은 회원 한 명이나 등급 하나에 발급합니다.',
  couponUnavailable: '이미 사용했거나 만료되었거나 본인의 것이 아닌 쿠폰입니다.',
  creditGivenTwice: '강사 한 명이나 배분율 중 하나만 지정해 주세요.',
  creditMissing: '담당 강사를 지정하거나 없음을 선택해 주세요.',
  creditedTwice: '같은 강사는 한 번만 지정해 주세요.',
  firstPayment: '이 판매의 첫 결제입니다. 금액을 정정하거나 판매 전체를 무효 처리해 주세요.',
  futureSale: '판매일은 오늘보다 늦을 수 없습니다.',
  levelArchived: ({ name }) => `${withParticle(name, '은/는')} 보관된 등급입니다.`,
  nameRequired: '누가 오시는지 센터가 알 수 있도록 이름을 입력해 주세요.',
  noPaymentService: '앱 결제를 받지 않는 센터입니다. 데스크에서 구매해 주세요.',
  notASale: '환불 내역입니다. 원래 판매의 내용을 따릅니다.',
  'notASale.payment': '판매에 속한 결제 한 건입니다. 그 결제나 판매 자체를 무효 처리해 주세요.',
  notEnoughMileage: '마일리지가 부족합니다.',
  'notEnoughMileage.member': (held) => `이 회원의 마일리지는 ${money(held)}뿐입니다.`,
  notOnSale: '판매가 종료된 수강권입니다.',
  nothingToCorrect: '금액, 날짜 또는 결제 수단을 바꿔 주세요.',
  nothingToRefund: '환불할 금액을 입력하거나 수강권을 종료해 주세요.',
  'offerGone.beingGivenBack': '결제하는 사이에 구매할 수 없게 되었습니다. 결제된 금액은 환불하고 있습니다.',
  'offerGone.givenBack': '결제하는 사이에 구매할 수 없게 되었습니다. 결제된 금액은 환불되었습니다.',
  owedAfterTransfer: '양도된 수강권에는 미수금을 남길 수 없습니다.',
  paidInApp: '앱에서 결제한 건은 환불만 할 수 있고, 정정이나 무효 처리는 할 수 없습니다.',
  paidLongAgo: '두 달보다 더 지난 날짜입니다. 연도와 월을 확인해 주세요.',
  passChangedSince: '변경된 새 수강권의 가격이 이 금액을 기준으로 하므로 금액을 정정할 수 없습니다.',
  payOnPage: '결제 대행사의 페이지에서 결제를 마쳐 주세요.',
  paymentFailed: '결제에 실패했으며 청구된 금액은 없습니다. 다시 시도해 주세요.',
  paymentInDoubt:
    '결제가 끝나지 않아 구매되지 않았습니다. 금액이 청구되었을 수 있으니 다시 결제하기 전에 센터에 문의해 주세요.',
  paymentInProgress: '결제가 아직 진행 중입니다. 잠시 후 다시 시도해 주세요.',
  paymentTimedOut:
    '결제 시간이 초과되어 구매되지 않았습니다. 청구된 금액이 있으면 자동으로 환불됩니다. 다시 시도해 주세요.',
  paymentRefunded: '일부 환불된 결제는 무효 처리할 수 없습니다.',
  paymentVoided: '무효 처리된 결제입니다.',
  priceChanged: (total) =>
    `결제 금액이 ${withParticle(money(total), '으로/로')} 바뀌었습니다. 청구된 금액은 없습니다.`,
  priceNotPaid: '미수금이 있는 수강권입니다. 먼저 미수금을 받거나 면제해 주세요.',
  refundFailed: '결제 대행사가 환불을 거절했습니다. 변경된 내용은 없습니다.',
  'refundFailed.noService':
    '앱에서 결제한 건인데 환불할 결제 대행사가 설정되어 있지 않습니다. 변경된 내용은 없습니다.',
  refundTooLarge: (left) =>
    left.amount > 0 ? `최대 ${money(left)}까지 환불할 수 있습니다.` : '환불할 금액이 남아 있지 않습니다.',
  saleVoided: '무효 처리된 판매입니다.',
  severalPayments: '나누어 결제한 판매입니다. 결제별로 금액이나 결제 수단을 정정해 주세요.',
  sharesNotWhole: ({ total }) => `배분율의 합이 ${total}%입니다. 100%로 맞춰 주세요.`,
  slotNotWanted: '이 수강권은 시간을 정하지 않고 구매한 뒤에 예약해 주세요.',
  slotRequired: '1회권을 쓸 예약 시간을 선택해 주세요.',
  termsChanged: '약관이 변경되었습니다. 결제 전에 다시 읽어 주세요.',
  tooManyCoupons: ({ holder, limit }) =>
    `만료 전인 쿠폰은 ${holder === 'member' ? '회원당' : '모든 등급을 합쳐'} 최대 ${limit}장입니다. 먼저 한 장을 회수해 주세요.`,
  tooManyPayments: ({ limit }) => `결제는 판매당 최대 ${limit}번이므로 이번에는 미수금 전액을 받아야 합니다.`,
  tooMuchMileage: (most) => `마일리지는 최대 ${money(most)}까지 보유할 수 있습니다.`,
  visitValueLocked: ({ month }) =>
    `마감된 ${monthName(month)}에 사용한 수강권이어서 금액을 바꿀 수 없습니다. 급여를 정정하려면 마감 전인 달에 조정을 추가해 주세요.`,
};
