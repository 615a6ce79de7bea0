import type { passes as en } from '../../en/refusals/passes';
import { grouped, money } from '../../figures';
import { withParticle } from '../particles';
import { PASS_STATES } from '../phrases';

export const passes: typeof en = {
  alreadyFrozen: ({ first, last }, formats) =>
    `${formats.date(first)}부터 ${formats.date(last)}까지 이미 홀딩된 수강권입니다.`,
  alreadyMember: ({ name }) => `이미 회원으로 등록된 ${name} 님입니다.`,
  alreadyOver: ({ day }, formats) => `만료일이 ${formats.date(day)}이 되어 이미 끝난 수강권이 됩니다.`,
  balanceMissing: '잔여 횟수를 입력해 주세요.',
  balanceTooLarge: ({ sessions }) => `이 수강권의 총 횟수는 ${sessions}회입니다. 그보다 많을 수 없습니다.`,
  contactShared: ({ name }) => `${name} 님이 이미 쓰는 연락처입니다.`,
  'contactShared.several': '여러 회원이 함께 쓰는 연락처입니다. 병합에서 한 명을 선택해 주세요.',
  datesReversed: ({ first, last }, formats) =>
    `종료일(${formats.date(last)})은 시작일(${formats.date(first)})보다 빠를 수 없습니다.`,
  endsTooLate: '만료일이 2099년을 넘습니다. 연도를 확인해 주세요.',
  figuresChanged: '이 화면을 연 뒤에 수강권이 사용, 예약 또는 수정되었습니다. 바뀐 내용을 확인해 주세요.',
  freezeOutsidePass: ({ first, last }, formats) =>
    `홀딩은 수강권 유효 기간(${formats.date(first)}~${formats.date(last)}) 안에 시작해 주세요.`,
  freezeOver: '이미 끝난 홀딩입니다.',
  freezeTooLong: ({ limit }) => `홀딩은 최대 ${limit}일까지 할 수 있습니다.`,
  madeByBuying: '직접 구매하면서 만든 회원 정보입니다.',
  memberDeleted: '탈퇴한 회원입니다.',
  memberOrName: '기존 회원을 선택하거나 새 회원의 이름을 입력해 주세요.',
  notCarriedOver: '이관한 수강권이 아닙니다. 판매를 무효 처리하거나 환불해 주세요.',
  notesChanged: '그사이 다른 직원이 메모를 수정했습니다. 내용을 확인한 뒤 다시 저장해 주세요.',
  notMovable: '출석 전인 예약만 옮길 수 있습니다. 이 예약을 빼고 다시 예약해 주세요.',
  nothingToAdjust: '시작일을 바꾸거나, 추가 또는 차감할 횟수나 일수를 입력해 주세요.',
  passArchived: ({ name }) => `${withParticle(name, '은/는')} 보관된 상품입니다. 판매하려면 복원해 주세요.`,
  passBooked: '예약이 있는 수강권입니다. 해당 출석부에서 회원을 뺀 뒤 무효 처리해 주세요.',
  passEnded: ({ state }) => `${PASS_STATES[state]} 수강권은 수정할 수 없습니다.`,
  'passEnded.changed': '다른 수강권으로 변경되었습니다. 새 수강권을 환불해 주세요.',
  'passEnded.transferred': '양도된 수강권입니다. 양도받은 회원의 수강권만 환불할 수 있습니다.',
  'passEnded.voided': '무효 처리된 수강권이어서 환불할 금액이 없습니다.',
  'passExpired.freeze': '만료된 수강권은 홀딩할 수 없습니다.',
  'passExpired.transfer': '만료된 수강권은 양도할 수 없습니다.',
  passRefunded: '일부 환불된 수강권은 무효 처리할 수 없습니다.',
  passUsed: '사용한 수강권은 무효 처리할 수 없습니다. 대신 환불해 주세요.',
  'passUsedUp.transfer': ({ unit }) => `양도할 잔여 ${unit === 'sessions' ? '횟수' : '일수'}가 없습니다.`,
  refundPending: '결제 대행사에서 이 수강권의 환불을 처리하고 있습니다. 잠시 후 다시 시도해 주세요.',
  sameHolder: '이미 이 수강권을 가진 회원입니다.',
  sameMember: '병합할 다른 회원을 선택해 주세요.',
  sessionsNotCounted: '기간권에는 횟수가 없습니다.',
  ticketNotAdjustable: '1회권은 조정할 수 없습니다.',
  ticketNotCarried: '횟수권과 기간권만 이관할 수 있습니다.',
  ticketNotFreezable: '1회권은 홀딩할 수 없습니다.',
  tooFewDays: ({ days }) => `수강권 기간인 ${days}일보다 적게 차감해 주세요.`,
  tooFewSessionsLeft: ({ sessions }) =>
    `잔여 횟수인 ${sessions}회까지만 차감할 수 있습니다. 예약 중인 횟수는 제외됩니다.`,
  tooManyContacts: ({ limit }) => `연락처는 회원당 최대 ${limit}개입니다. 먼저 하나를 삭제해 주세요.`,
  tooManyPasses: ({ limit }) =>
    `수강권은 지난 것을 포함해 회원당 최대 ${grouped(limit)}개입니다. 데스크에서 새 회원으로 등록할 수 있습니다.`,
  usedInFreeze: ({ day }, formats) =>
    `${formats.date(day)}에 사용한 수강권입니다. 홀딩은 그다음 날부터 시작해 주세요.`,
  usedOutsidePass: ({ day }, formats) =>
    `${formats.date(day)}에 사용한 수강권이므로 그날이 유효 기간에 포함되어야 합니다.`,
  valueChanged: (value) =>
    `수강권의 잔여 가치가 ${withParticle(money(value), '으로/로')} 바뀌었습니다. 차액을 다시 확인해 주세요.`,
};
