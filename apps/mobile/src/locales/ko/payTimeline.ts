import type { payTimeline as en } from '../en/payTimeline';
import type { Korean } from './twin';

export const payTimeline: Korean<typeof en> = {
  title: '단가 이력',
  help: '한 규칙은 하루에 한 가지 단가만 적용합니다.\n변경한 단가는 시작일부터 다음 변경 전까지 적용됩니다. 종료일이 있으면 그 뒤에는 이전 단가로 돌아갑니다.',
  next: '{{day}}부터: {{rule}}',
  away: '근무하지 않은 기간이라 지급하지 않습니다',
  ended: '규칙이 종료되어 지급하지 않습니다',
  backPaid: '{{day}} 전까지는 소급분으로 지급',
  openHint: '단가를 열면 정정하거나 삭제할 수 있습니다.',
  actions: '수정',
  rate: '단가',
  changeFrom: '날짜를 정해 변경',
  changeFromHint: '인상하거나 한동안 다른 단가를 적용합니다. 그 전 날짜는 그대로입니다.',
  correct: '잘못된 입력 정정',
  correctHint: '단가를 시작일부터 고쳐 씁니다.',
  rule: {
    end: '규칙 종료',
    endHint: '선택한 날까지만 적용합니다.',
    moveEnd: '종료일 변경',
    moveEndHint: '다른 날에 끝내거나 계속 적용합니다.',
    blankEnd: '비워 두면 규칙이 계속 적용됩니다.',
    remove: '이 규칙 삭제',
    removeHint: '처음부터 없었던 것으로 합니다.',
    removeSubmit: '규칙 삭제',
  },
  change: {
    end: '종료일 지정',
    endHint: '그 뒤에는 이전 단가로 돌아갑니다.',
    moveEnd: '종료일 변경',
    moveEndHint: '그날이 지나면 이전 단가로 돌아갑니다.',
    blankEnd: '비워 두면 다음 변경 전까지 이 단가가 적용됩니다.',
    remove: '이 단가 삭제',
    removeHint: '이 기간에는 이전 단가가 적용됩니다.',
    removeSubmit: '단가 삭제',
  },
  saveEnd: '종료일 저장',
  removeMessage: '마감 전인 모든 달을 이것을 빼고 다시 계산합니다.',
  locked:
    '마감한 달에 적용된 날이 있어 정정하거나 삭제할 수 없습니다. 그 급여를 바로잡으려면 그 달의 날짜부터 변경하고 소급분을 반영해 주세요.',
  untilNextChange: '비워 두면 다음 변경 전까지 적용됩니다. 종료일을 정하면 그 뒤에는 이전 단가로 돌아갑니다.',
  longAgo: {
    title: '급여를 {{day}}부터 시작할까요?',
    message:
      '{{month}}부터 매달 정산서가 생기며, 차례로 마감해야 합니다. 이미 근무 중인 강사라면 이 앱에서 처음 정산할 달부터 시작해 주세요.',
    confirm: '이 날짜로 시작',
  },
  changes: '바뀌는 내용',
  noChanges: '단가가 바뀌는 날이 없습니다.',
  nothing: '지급 없음',
  was: '변경 전: {{rule}}',
};
