import type { CheckInMethod } from '../../../vocabulary';
import type { CancelCause } from '../../activityValues';
import type { bookings as en } from '../../en/activity/bookings';
import { bookingStatus } from '../lists';
import { withParticle } from '../particles';
import { classAt, classChanged } from './phrases';

const CHECK_INS: Record<CheckInMethod, string> = {
  last4: '전화번호로',
  qr: 'QR 코드로',
  staff: '데스크에서',
};

const CANCELLATIONS: Record<CancelCause, (session: string) => string> = {
  member: (session) => `${session} 예약을 취소했습니다`,
  declined: (session) => `${session} 일정 변경을 거절했습니다`,
  removed: (session) => `${session} 출석부에서 제외되었습니다`,
  sessionCancelled: (session) => `${session} 일정이 취소되었습니다`,
  notCovered: (session) => `수강권으로 이용할 수 없는 수업이어서 ${session} 예약이 취소되었습니다`,
  leftBehind: (session) => `바뀐 시간으로 옮길 수 없어 ${session} 예약이 취소되었습니다`,
  passEnded: (session) => `수강권이 종료되어 ${session} 예약이 취소되었습니다`,
  passFrozen: (session) => `수강권 홀딩 기간이어서 ${session} 예약이 취소되었습니다`,
  passShortened: (session) => `수강권 유효 기간을 벗어나 ${session} 예약이 취소되었습니다`,
  merged: (session) => `회원 정보 병합으로 중복된 ${session} 예약이 취소되었습니다`,
};

export const bookings: typeof en = {
  'booking.made': (session, formats) => `${classAt(session, formats)} 예약을 완료했습니다.`,
  'booking.changed': ({ from, to }, formats) =>
    `${classAt(from, formats)} 예약을 ${withParticle(classAt(to, formats), '으로/로')} 변경했습니다.`,
  'booking.cancelled': ({ cause = 'member', was, ...session }, formats) =>
    `${CANCELLATIONS[cause](classAt(session, formats))}${was ? `(이전 상태: ${bookingStatus[was]})` : ''}.`,
  'booking.forfeited': (session, formats) =>
    `${classAt(session, formats)} 불참을 알리고 자리를 내놓았습니다.`,
  'booking.checkedIn': (session, formats) =>
    `${classAt(session, formats)}에 ${CHECK_INS[session.method]} 체크인했습니다.`,
  'booking.marked': ({ was, is, ...session }, formats) =>
    `${classAt(session, formats)} 출석 상태를 ${bookingStatus[was]}에서 ${withParticle(bookingStatus[is], '으로/로')} 변경했습니다.`,
  'booking.sessionChanged': classChanged,
  'booking.leftPass': (session, formats) => `${classAt(session, formats)} 예약이 새 수강권으로 넘어갔습니다.`,
  'booking.joinedPass': (session, formats) =>
    `${classAt(session, formats)} 예약이 이전 수강권에서 넘어왔습니다.`,
  'booking.madeEarlier': (last, formats) =>
    `예약했습니다. 기록에 남은 수업은 ${classAt(last, formats)}입니다.`,
  'booking.sessionChangedEarlier': (last, formats) =>
    `수업 또는 시간이 변경되었습니다. 기록에 남은 수업은 ${classAt(last, formats)}입니다.`,
};
