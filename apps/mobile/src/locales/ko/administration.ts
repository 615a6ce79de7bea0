import type { administration as en } from '../en/administration';
import type { Korean } from './twin';

export const administration: Korean<typeof en> = {
  title: '서버 관리',
  help: '새 센터는 승인해야 공개됩니다. 대표가 실제 운영자인지 먼저 확인해 주세요.\n신고되지 않은 후기나 사진을 숨기려면 둘러보기에서 그 센터를 열어 주세요.',
  show: '보기',
  lists: { waiting: '승인 대기', reports: '신고', facilities: '센터', hidden: '숨김' },
  none: {
    waiting: '승인을 기다리는 센터가 없습니다',
    reports: '신고가 없습니다',
    facilities: '센터를 찾지 못했습니다',
    hidden: '숨긴 항목이 없습니다',
  },
  noneHint: {
    waiting: '승인할 새 센터가 여기에 표시됩니다.',
    reports: '센터, 후기, 사진에 대한 신고가 여기에 표시됩니다.',
    facilities: '이름의 다른 부분으로 검색해 주세요.',
    hidden: '숨긴 후기와 사진이 여기에 표시되며, 다시 공개할 수 있습니다.',
  },
  search: '이름으로 검색',
  approval: { waiting: '승인 대기', approved: '승인', suspended: '정지' },
  closed: '폐업',
  owner: '대표: {{owner}}',
  kinds: { facility: '센터', review: '후기', photo: '사진' },
  approve: '승인',
  approved: '{{name, 을/를}} 승인했습니다.',
  suspend: '정지',
  turnDown: '반려',
  suspendTitle: '{{name, 을/를}} 정지할까요?',
  suspendMessage:
    '센터가 공개되지 않고 회원, 예약, 결제를 받을 수 없게 됩니다. 회원의 수강권과 예약은 유지되며 환불도 할 수 있습니다. 다시 승인하면 정지가 풀립니다.',
  suspended: '{{name, 을/를}} 정지했습니다.',
  reason: '사유',
  reasonHint: '센터의 대표와 매니저에게 보입니다.',
  because: '사유: {{reason}}',
  open: '센터 열기',
  dismiss: '기각',
  hide: { review: '후기 숨기기', photo: '사진 숨기기' },
  hideMessage: '아무에게도 보이지 않게 됩니다. 설정의 서버 관리에서 다시 공개할 수 있습니다.',
  showAgain: '다시 공개',
  report: {
    facility: '센터 신고',
    review: '후기 신고',
    photo: '사진 신고',
    message: '이름 없이 서버 관리자에게 전달됩니다. 센터에는 알리지 않습니다.',
    reason: '신고 사유',
    send: '신고하기',
    sent: '신고를 접수했습니다. 감사합니다.',
  },
  standing: {
    waiting: {
      title: '승인을 기다리고 있습니다',
      message:
        '수업, 수강권, 일정은 지금 설정할 수 있습니다. 서버 관리자가 승인하면 센터가 둘러보기에 표시되고, 회원/직원/사진 추가, 메시지 발송, 결제를 할 수 있습니다.',
    },
    suspended: {
      title: '서버 관리자가 센터를 정지했습니다',
      message:
        '센터가 공개되지 않고 새 회원, 예약, 결제를 받을 수 없습니다. 예약한 회원의 체크인, 수강권 환불, 급여 정산은 계속할 수 있습니다.',
    },
    needsApproval: '센터가 승인되면 할 수 있습니다.',
  },
};
