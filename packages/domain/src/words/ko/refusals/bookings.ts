import type { bookings as en } from '../../en/refusals/bookings';
import { PASS_STATES, timeOrDay } from '../phrases';

export const bookings: typeof en = {
  alreadyAttended: '이미 체크인한 예약입니다.',
  alreadyBooked: '이미 예약한 수업입니다.',
  'alreadyBooked.member': '이 수업을 이미 예약한 회원입니다.',
  'alreadyBooked.memberPaying':
    '이 회원이 앱에서 이 수업을 결제하고 있습니다. 몇 분 뒤에 다시 시도해 주세요.',
  'alreadyBooked.paying':
    '이 수업의 결제가 진행 중입니다. 결제를 마치거나 취소해 주세요. 아니면 몇 분 뒤에 다시 시도해 주세요.',
  alreadyCancelled: '이미 취소된 예약입니다.',
  alreadyCheckedIn: '이미 체크인했습니다.',
  alreadyReviewed: '이미 후기를 남긴 예약입니다.',
  bookingCancelled: '취소된 예약입니다.',
  bookingOverlaps: '같은 시간에 다른 예약이 있습니다.',
  'bookingOverlaps.member': '이 회원은 같은 시간에 다른 예약이 있습니다.',
  'bookingOverlaps.memberPaying':
    '이 회원이 앱에서 같은 시간의 수업을 결제하고 있습니다. 몇 분 뒤에 다시 시도해 주세요.',
  'bookingOverlaps.paying':
    '같은 시간의 수업 결제가 진행 중입니다. 결제를 마치거나 취소해 주세요. 아니면 몇 분 뒤에 다시 시도해 주세요.',
  cancelWindowClosed: ({ hours }) =>
    hours === 0
      ? '취소와 변경은 시작 전까지만 할 수 있습니다.'
      : `취소와 변경은 시작 ${hours}시간 전까지만 할 수 있습니다.`,
  checkInClosed: (time, formats) =>
    `체크인이 ${timeOrDay(time, formats)}에 마감되었습니다. 데스크에 문의해 주세요.`,
  checkInNotOpen: (time, formats) => `체크인은 ${timeOrDay(time, formats)}부터 할 수 있습니다.`,
  classNotAllowed: '이 수강권으로 이용할 수 없는 수업입니다.',
  codeExpired: '만료된 코드입니다. 앱에서 새 코드를 보여 주세요.',
  codeNotGenuine: '올바른 코드가 아닙니다. 앱에 있는 코드를 보여 주세요.',
  codeOrDigits: 'QR 코드와 전화번호 뒤 4자리 중 하나만 입력해 주세요.',
  'monthLocked.attendance': '출석 처리가 마감된 수업입니다. 데스크에 문의해 주세요.',
  noBookingToday: '이 번호로 된 오늘 예약이 없습니다. 번호를 확인하거나 데스크에 문의해 주세요.',
  noUsablePass: '이 회원에게는 그날 이 수업에 쓸 수 있는 수강권이 없습니다.',
  nobodyDue: '이 번호로 지금 체크인할 예약이 없습니다. 예약하셨다면 데스크에 문의해 주세요.',
  notACheckInCode: '체크인 코드가 아닙니다. 앱에서 오늘 예약을 열어 주세요.',
  notAttended: '후기는 수업에 출석한 뒤에 남길 수 있습니다.',
  'notAttended.early': '후기는 수업이 시작된 뒤에 남길 수 있습니다.',
  notStaff: '키오스크에는 이 센터의 직원만 로그인할 수 있습니다. 본인 휴대폰을 이용해 주세요.',
  otherFacility: '다른 센터의 예약 코드입니다.',
  'passEnded.booking': ({ state }) => `${PASS_STATES[state]} 수강권으로는 예약할 수 없습니다.`,
  passExpired: ({ day }, formats) => `이 수강권의 만료일은 ${formats.date(day)}입니다.`,
  passFrozen: '그날은 수강권 홀딩 기간입니다.',
  passNotStarted: ({ day }, formats) => `이 수강권은 ${formats.date(day)}부터 이용할 수 있습니다.`,
  passUsedUp: '수강권의 잔여 횟수가 없습니다.',
  refundAtDesk: '여기서는 앱에서 구매한 1회권만 환불할 수 있습니다. 데스크에 문의해 주세요.',
  'refundPending.booking': '환불 중인 수강권으로는 예약할 수 없습니다.',
  sameSession: '변경할 다른 수업을 선택해 주세요.',
  sessionFull: '정원이 마감되었습니다.',
  sessionStarted: '이미 지난 시간입니다.',
  slotNotOffered: '예약할 수 없는 시간입니다. 비어 있는 시간 중에서 선택해 주세요.',
  slotTaken: '더 이상 예약할 수 없는 시간입니다. 다른 시간을 선택해 주세요.',
  ticketInUse: '예약 중이거나 사용한 1회권입니다. 예약을 취소한 1회권만 환불할 수 있습니다.',
};
