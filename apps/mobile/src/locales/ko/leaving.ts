import type { leaving as en } from '../en/leaving';
import type { Korean } from './twin';

export const leaving: Korean<typeof en> = {
  title: '내 센터',
  none: '회원으로 등록된 센터가 없습니다',
  noneHint: '센터에서 회원으로 추가하거나 수강권을 구매하면 여기에 표시됩니다.',
  current: '이용 중인 센터',
  currentHint: '보유 내역 확인, 센터 나가기',
  left: '나간 센터',
  leftHint: '돌아갈 때까지 숨겨집니다',
  comeBack: '돌아가기',
  cameBack: '{{name, 이/가}} 다시 목록에 표시됩니다',
  hasLeft: '이 센터에서 나갔습니다',
  hasLeftHint: '돌아가면 수강권과 메시지를 다시 볼 수 있습니다. 취소된 예약은 복구되지 않습니다.',
  whatItDoes: '센터에서 나가면',
  hides: '이 센터의 수강권, 예약, 메시지가 숨겨집니다. 나갔다는 사실은 직원에게 알리지 않습니다.',
  keeps: '환불되지 않으며, 미수금도 그대로 남습니다. 언제든지 돌아갈 수 있습니다.',
  noPass: '보유 수강권 없음',
  fate: { cancelled: '나가면 취소', tooLate: '취소 기한 지남', notYours: '예약 유지' },
  leave: '센터 나가기',
  confirmTitle: '{{name}}에서 나갈까요?',
  confirmCancels_other: '예약 {{count}}건이 취소됩니다. 돌아가도 다시 예약되지 않습니다.',
  confirmNoCancels: '취소되는 예약은 없습니다.',
  confirm: '나가기',
  done: '{{name}}에서 나갔습니다',
};
