import type { jobs as en } from '../en/jobs';
import type { Korean } from './twin';

export const jobs: Korean<typeof en> = {
  title: '미완료 작업',
  waiting: '끝내지 못한 작업이 결정을 기다리고 있습니다.',
  review: '확인',
  none: '미완료 작업이 없습니다',
  noneHint: '환불처럼 끝내지 못한 작업이 생기면 여기에 표시됩니다.',
  gaveUp: '중단',
  restored: '복원',
  gaveUpWhy: '여러 번 시도했지만 실패했습니다.',
  restoredWhy: '백업할 때 진행 중이던 작업으로, 그 뒤에 이미 끝났을 수도 있습니다.',
  reference: '참조 번호: {{subjectId}}',
  resumed: '작업을 계속합니다',
  dropped: '처리했습니다. 돈은 오가지 않습니다',
  droppedMessages: '메시지를 보내지 않습니다',
  kinds: {
    closure: {
      title: '휴관: {{name}}',
      choice:
        '일부 회원은 안내와 수강권 처리가 끝났습니다. 어느 쪽을 선택해도 나머지 수강권은 처리됩니다. 나머지 회원에게도 알릴지 선택해 주세요.',
      resume: '마무리하고 알리기',
      drop: '알리지 않고 마무리',
    },
    messages: {
      title: '미발송 메시지: {{name}}',
      choice:
        '앱 알림함에는 있지만 이메일이나 문자로는 발송되지 않았습니다. 받는 사람은 설정 › 보낸 메시지에서 볼 수 있습니다.',
      resume: '지금 보내기',
      drop: '보내지 않기',
    },
    import: {
      title: '{{name}} 가져오기',
      choice:
        '계속 진행하거나 여기서 끝낼 수 있습니다. 이미 추가한 회원은 남고, 파일을 다시 가져오면 나머지가 추가됩니다. 미리 보기만 한 파일은 어느 쪽이든 삭제됩니다.',
      resume: '계속 진행',
      drop: '여기서 끝내기',
    },
    purchase: {
      title: '{{name}} 구매',
      choice:
        '구매자에게 수강권이 발급되지 않았습니다. 결제 서비스에서 결제된 금액을 돌려주거나 그대로 둘 수 있습니다. 그대로 두었는데 실제로 결제되었다면 데스크에서 수강권을 등록해 주세요.',
      resume: '결제된 금액 환불',
      drop: '그대로 두기',
    },
    refund: {
      title: '{{name}} 환불',
      choice:
        '결제 서비스에서 이미 환불된 것으로 확인되면 어느 쪽을 선택해도 그대로 기록됩니다. 아니라면 환불을 보내거나, 환불을 취소해 수강권을 다시 쓰게 할 수 있습니다. 취소하기 전에 결제 대행사에 확인해 주세요.',
      resume: '환불 보내기',
      drop: '환불 취소',
    },
    scheduleChange: {
      title: '일정 변경: {{name}}',
      choice:
        '일부 수업만 처리되었고, 나머지는 마무리할 때까지 예약할 수 없습니다. 취소되는 예약의 1회권도 환불할지 선택해 주세요. 환불하지 않으면 1회권은 구매자에게 남습니다.',
      resume: '환불하고 마무리',
      drop: '환불 없이 마무리',
    },
    waitlist: {
      title: '{{name}} 예약 대기',
      choice:
        '대기자를 위해 비워 둔 자리가 있을 수 있습니다. 예약할 수 있는 첫 대기자에게 배정하거나 모두에게 열어 주세요.',
      resume: '대기자에게 배정',
      drop: '모두에게 열기',
    },
  },
};
