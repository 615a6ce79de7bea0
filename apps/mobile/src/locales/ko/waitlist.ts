import type { waitlist as en } from '../en/waitlist';
import type { Korean } from './twin';

export const waitlist: Korean<typeof en> = {
  title: '예약 대기',
  join: '대기 신청',
  fullJoin: '마감 · 대기 신청',
  joinTitle: '{{name}} 예약 대기를 신청할까요?',
  joinMessage:
    '대기 중에는 횟수가 차감되지 않습니다. 늦지 않게 자리가 나면 수강권으로 예약하고 알려 드립니다. 그 뒤 적어도 1시간 동안은 취소할 수 있습니다.',
  joinMessageLate:
    '대기 중에는 횟수가 차감되지 않습니다. 자리가 나면 대기자 모두에게 알리며, 선착순으로 예약할 수 있습니다.',
  joined: '대기 {{position}}번으로 신청했습니다',
  position: '대기 {{position}}번',
  seatFree: '빈자리 있음',
  bookedForYou:
    '{{moment}}까지는 자리가 나면 수강권과 일정이 맞는 대기자부터 순서대로 예약됩니다. 그 뒤에는 대기자 모두에게 알리며, 선착순으로 예약할 수 있습니다.',
  firstToBook: '자리가 나면 대기자 모두에게 알리며, 선착순으로 예약할 수 있습니다.',
  seatIsFree: '자리가 났습니다. 선착순으로 예약할 수 있습니다.',
  book: '빈자리 예약',
  leave: '대기 취소',
  left: '예약 대기를 취소했습니다',
  waiting_other: '대기 {{count}}명',
  waitingNote: '자리를 비우거나 늘리면 대기자에게 먼저 돌아갑니다.',
  cannotCome: '불참',
  cannotComeNote: '취소 기한이 지난 뒤 불참을 알린 회원으로, 횟수는 차감됩니다.',
};
