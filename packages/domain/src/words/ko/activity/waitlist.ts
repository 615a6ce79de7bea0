import type { waitlist as en } from '../../en/activity/waitlist';
import { classAt, classChanged } from './phrases';

export const waitlist: typeof en = {
  'waitlist.joined': (session, formats) => `${classAt(session, formats)} 예약 대기를 신청했습니다.`,
  'waitlist.left': (session, formats) => `${classAt(session, formats)} 예약 대기를 취소했습니다.`,
  'waitlist.promoted': (session, formats) => `대기하던 ${classAt(session, formats)} 예약이 확정되었습니다.`,
  'waitlist.seatFree': (session, formats) =>
    `${classAt(session, formats)}에 빈자리가 생겼습니다. 선착순으로 예약할 수 있습니다.`,
  'waitlist.sessionChanged': (change, formats, nameOf) =>
    `예약 대기 중인 ${classChanged(change, formats, nameOf)}`,
  'waitlist.sessionCancelled': (session, formats) =>
    `${classAt(session, formats)} 일정이 취소되어 예약 대기가 종료되었습니다.`,
};
