import type { PayRuleField } from '../../settlement/payRule';
import type { Thing } from '../values';

export const THINGS: Record<Thing, string> = {
  adjustment: '조정', advance: '가불금', booking: '예약', 'class type': '수업 종류', closure: '휴관', coupon: '쿠폰', expense: '지출', facility: '센터',
  freeze: '홀딩', import: '가져오기 내역', inquiry: '문의', instructor: '강사', level: '등급', line: '항목', manager: '매니저', member: '회원', notice: '공지',
  pass: '수강권', 'pass type': '수강권 상품', 'pay rule': '급여 규칙', payment: '결제', photo: '사진', report: '신고', review: '후기', sale: '판매', session: '수업',
  statement: '정산서', 'unfinished task': '미완료 작업', 'waitlist place': '예약 대기', 'write-off': '미수금 면제',
};

export const RULE_FIELD_NAMES: Record<PayRuleField, string> = {
  amount: '금액', pct: '요율', threshold: '기준', maxHeads: '최대 인정 인원', classTypeIds: '수업 종류', minHeads: '최소 인원', countNoShows: '노쇼 포함 여부',
  aboveNetSales: '순매출 조건', role: '역할', minAmount: '수업당 최소 금액', maxAmount: '수업당 최대 금액', saleKind: '판매 유형', salesOf: '팀',
};
