import type { frontDesk as en } from '../en/frontDesk';
import type { Korean } from './twin';

export const frontDesk: Korean<typeof en> = {
  role: '데스크',
  closed: '대표나 매니저만 열 수 있는 화면입니다',
  toDashboard: '대시보드로 이동',
  till: {
    title: '일일 매출',
    today: '오늘 매출',
    details: '자세히',
    help: '결제일 기준으로 하루 동안 오간 금액입니다. 무효 처리한 결제는 제외합니다.\n미수금 결제는 판매한 뒤에 나중에 받은 금액입니다.\n앱 결제는 직원별 집계에 들어가지 않습니다.',
    taken: '받은 금액',
    refunded: '환불액',
    total: '합계',
    byMethod: '결제 수단별',
    by: '{{name}} 님 처리분',
    byYou: '내 처리분',
    byUnnamed: '이름 없는 직원 처리분',
    sales: '판매 {{amount}}',
    balances: '미수금 결제 {{amount}}',
    refunds: '환불 {{amount}}',
    none: '이날은 매출이 없습니다',
    noneHint: '판매, 미수금 결제, 환불을 등록하면 여기에 표시됩니다.',
    noneToday: '오늘은 아직 매출이 없습니다',
    earlier: '지난 날짜는 일일 매출에서 볼 수 있습니다.',
  },
};
