import type { schedule as en } from '../../en/refusals/schedule';
import type { Formats } from '../../../formats';
import { firstFew, grouped } from '../../figures';
import type { Clash } from '../../values';
import { withParticle } from '../particles';
import { monthName, when } from '../phrases';

/** "2026년 9월 15일 오전 10:00–10:50에 요가". */
const clashAt = ({ day, time, endTime, className }: Clash, formats: Formats): string =>
  `${formats.date(day)} ${formats.timeRange(time, endTime)}에 ${className}`;

export const schedule: typeof en = {
  archived: ({ name }) => `${withParticle(name, '은/는')} 보관되어 있습니다. 먼저 복원해 주세요.`,
  assistantIsInstructor: '수업의 강사를 보조 강사로도 지정할 수는 없습니다.',
  attendanceTaken: ({ name }) =>
    `${name} 님의 출석이 이미 처리되어 수업을 앞으로의 시간으로 옮길 수 없습니다.`,
  badRange: ({ limit }) => `기간은 1일에서 ${limit}일 사이로, 시작일이 앞에 오게 지정해 주세요.`,
  capacityBelowBooked: ({ seats, ...time }, formats) =>
    `${when(time, formats)} 수업에 ${seats}명이 예약되어 있어 정원을 그보다 줄일 수 없습니다.`,
  checkoutUnderWay: '지금 이 수업을 결제 중인 사람이 있습니다. 잠시 후 다시 시도해 주세요.',
  dayFull: ({ day, limit }, formats) =>
    `수업은 하루 최대 ${grouped(limit)}개인데 ${formats.date(day)}이 이를 넘게 됩니다.`,
  'endsTooLate.series': '이후 수업의 날짜가 2099년을 넘게 됩니다.',
  instructorBusy: (clash, formats) => `${clash.name} 님은 ${clashAt(clash, formats)} 일정이 있습니다.`,
  'instructorBusy.assisting': (clash, formats) =>
    `${clash.name} 님은 ${clashAt(clash, formats)} 보조 일정이 있습니다.`,
  instructorLeft: ({ name, ...time }, formats) =>
    `${name} 님의 마지막 근무일이 ${when(time, formats)}보다 빠릅니다.`,
  jobUnfinished: ({ month }) =>
    `${monthName(month)}에 영향을 주는 대량 변경이 아직 끝나지 않았습니다. 끝난 뒤에 마감해 주세요.`,
  memberBusy: (clash, formats) =>
    `${clash.name} 님은 ${clashAt(clash, formats)} 예약이 있습니다. 이 출석부에서 빼거나 다른 시간을 선택해 주세요.`,
  movesIntoPast: ({ seats, ...time }, formats) =>
    `${withParticle(when(time, formats), '은/는')} 이미 지난 시간입니다. 예약한 회원 ${seats}명은 출석 처리하지 않으면 노쇼가 됩니다.`,
  notASpace: ({ name }) => `${withParticle(name, '은/는')} 공간이 아닙니다.`,
  passesDoNotCover: ({ names, bookings }) => {
    const { named, more } = firstFew(names);
    return `${named} 님${more > 0 ? ` 외 ${more}명` : ''}의 수강권으로는 변경된 수업을 이용할 수 없습니다. 예약 ${bookings}건이 취소되고 횟수가 복구됩니다.`;
  },
  repeatEmpty: '두 날짜 사이에 선택한 요일이 없습니다.',
  repeatEndsEarly: '반복 종료일은 첫 수업보다 빠를 수 없습니다.',
  repeatTooLong: '수업은 최대 2년까지 반복할 수 있습니다.',
  sessionCancelled: '취소된 수업입니다.',
  sessionChanging: '변경 중인 수업입니다. 잠시 후 다시 시도해 주세요.',
  'sessionChanging.some': '이 수업들의 이전 변경이 아직 끝나지 않았습니다. 끝난 뒤에 다시 시도해 주세요.',
  spaceTaken: (clash, formats) => `${clash.name}에는 ${clashAt(clash, formats)} 일정이 있습니다.`,
  tooEarly: '출석은 시작 30분 전부터 처리할 수 있습니다.',
  'tooEarly.noShow': '노쇼는 수업이 시작된 뒤에 처리할 수 있습니다.',
};
