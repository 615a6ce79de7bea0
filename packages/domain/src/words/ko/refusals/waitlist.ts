import type { waitlist as en } from '../../en/refusals/waitlist';

export const waitlist: typeof en = {
  alreadyWaiting: '이미 예약 대기 중인 수업입니다.',
  canStillCancel: '아직 예약을 취소하고 횟수를 돌려받을 수 있습니다.',
  'canStillCancel.decline': '센터에서 변경한 수업입니다. 변경을 거절하면 횟수를 돌려받을 수 있습니다.',
  dayIsFull: ({ limit }) =>
    `이 센터는 하루에 ${limit}회까지 예약할 수 있습니다. 다른 예약을 취소하거나 데스크에 문의해 주세요.`,
  notGroupClass: '예약 대기는 그룹 수업에서만 할 수 있습니다.',
  'notGroupClass.forfeit': '취소 기한이 지난 뒤의 불참 알리기는 그룹 수업에서만 할 수 있습니다.',
  nothingToDecline: '예약한 뒤로 거절할 수 있는 변경이 없습니다.',
  seatIsFree: '빈자리가 있어 바로 예약할 수 있습니다.',
  'sessionFull.waitlist': '빈자리는 예약 대기 1순위 회원에게 배정됩니다.',
  tooFarAhead: ({ opensOn }, formats) => `그날 수업은 ${formats.date(opensOn)}부터 예약할 수 있습니다.`,
  waitlistFull: ({ limit }) => `예약 대기 인원 ${limit}명이 모두 찼습니다. 다른 수업을 선택해 주세요.`,
};
