import type { activity as en } from '../en/activity';
import type { Korean } from './twin';

export const activity: Korean<typeof en> = {
  title: '활동 내역',
  none: '예약, 수강권, 결제 내역이 처리한 사람과 함께 여기에 표시됩니다.',
  show: '내역',
  views: { steps: '전체 내역', visits: '이용/결제' },
  by: { you: '본인 처리', member: '회원 처리', staff: '직원 처리', named: '{{name}} 처리' },
  taken_other: '−{{count}}회',
  given_other: '+{{count}}회',
  cancelledRoster: {
    title: '예약했던 회원',
    none: '취소할 때 예약한 회원이 없었습니다.',
    hint: '메시지가 전달되지 않은 회원에게는 전화해 주세요.',
    noPhone: '전화번호 없음',
    returned: '횟수 복구',
    handBack: '직접 환불',
    refund: { paid: '환불 완료', pending: '환불 중', failed: '환불 실패' },
    failedHint: '1회권이 아직 유효합니다. 회원 화면에서 환불해 주세요.',
  },
};
