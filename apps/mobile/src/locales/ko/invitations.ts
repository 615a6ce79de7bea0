import type { invitations as en } from '../en/invitations';
import type { Korean } from './twin';

export const invitations: Korean<typeof en> = {
  title: '초대',
  as: { manager: '매니저', instructor: '강사' },
  hint: '아는 센터에만 참여해 주세요. 거절해도 센터에 알리지 않습니다.',
  join: '참여',
  joinNamed: '{{name}} 참여',
  decline: '거절',
  declineNamed: '{{name}} 거절',
  declineTitle: '{{name}}의 초대를 거절할까요?',
  declineMessage: '나중에 참여하려면 센터에서 다시 추가해야 합니다.',
  offer: {
    title: '센터 인수 제안이 왔습니다',
    message: '대표가 {{name, 을/를}} 넘기려고 합니다. 수락하기 전에는 아무것도 바뀌지 않습니다.',
    accept: '수락',
    question: '{{name}}의 대표를 맡을까요?',
    consequence:
      '지금의 대표는 매니저로 남습니다. 대표가 되면 센터를 넘기거나 폐업해야 계정을 삭제할 수 있습니다.',
    confirm: '대표 맡기',
    accepted: '이제 이 센터의 대표입니다.',
    declined: '제안을 거절했습니다.',
  },
};
