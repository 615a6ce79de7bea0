import type { closures as en } from '../en/closures';
import type { Korean } from './twin';

export const closures: Korean<typeof en> = {
  title: '휴관',
  add: '휴관 등록',
  none: '예정된 휴관이 없습니다',
  noneHint: '명절이나 공사로 쉬는 날을 등록하면 수업 취소와 회원 안내가 한 번에 처리됩니다.',
  days_other: '{{count}}일',
  extended: '수강권 연장',
  notExtended: '수강권 연장 안 함',
  closed: '휴관',
  closedOn: '휴관: {{days}}',
  closedHint: '이 기간에는 예약하거나 수업을 추가할 수 없습니다.',
  seriesSkips: '반복 수업은 이 기간을 건너뜁니다.',
  form: {
    startsOn: '휴관 시작일',
    endsOn: '휴관 종료일',
    extendsPasses: '수강권 연장',
    extendsHint: '쓰지 못하는 일수만큼 수강권을 연장하고, 재등록한 수강권도 함께 미룹니다.',
    preview: '미리 보기',
  },
  preview: {
    sessions: '취소되는 수업',
    bookings: '돌려주는 예약',
    members: '안내받는 회원',
    passes: '연장되는 수강권',
    note: '예약이 바로 중단되고 1회권은 환불됩니다. 운영을 재개하면 수업은 복구되지만 예약은 복구되지 않습니다.',
    sure: '{{days}}에 휴관할까요?',
    sureHint: '예약을 취소하고 회원에게 알립니다. 되돌릴 수 없습니다.',
    confirm: '휴관 확정',
    done: '휴관을 등록했습니다',
  },
  reopen: {
    action: '운영 재개',
    spoken: '{{days}} 운영 재개',
    day: '운영 재개일',
    hint: '그날부터의 수업이 예약 없이 복구되고, 회원에게 다시 예약하도록 알립니다. 그 기간만큼 연장했던 수강권은 원래대로 돌아갑니다.',
    done: '운영을 재개했습니다',
  },
  progress: {
    closing: '휴관: 회원에게 안내 중',
    reopening: '운영 재개: 회원에게 안내 중',
    told: '회원 {{members}}명 중 {{told}}명을 처리했습니다.',
  },
};
