import type { backPay as en } from '../en/backPay';
import type { Korean } from './twin';

export const backPay: Korean<typeof en> = {
  title: '소급분',
  same: '이 단가로 계산해도 그 달의 급여는 같습니다.',
  earlier: '{{day}}에 반영한 소급분 {{amount, 을/를}} 감안한 금액입니다(처리: {{name}}).',
  byHand:
    '{{day}}에 이미 이 달을 {{amount}}만큼 정정했습니다(처리: {{name}}, 사유: “{{reason}}”). 소급분은 여기에 더해집니다.',
  total: '합계',
  ask: '소급분으로 반영',
  askDetail: '{{month}} 정산서에 반영됩니다. 마감한 정산서는 그대로입니다.',
  undo: '소급분을 되돌리려면 같은 날짜부터 단가를 다시 변경하거나 그 단가를 삭제해 주세요.',
  openCorrected: '{{month}} 열기',
  corrections: '마감 후 정정',
  correctionsHint: '이후 정산서에서 지급하며, 이 정산서와 내보낸 파일에는 들어가지 않습니다.',
  postedIn: '{{month}} 정산서에 반영',
};
