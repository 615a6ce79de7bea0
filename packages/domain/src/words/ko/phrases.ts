// Parts that several Korean sentences share. A day ends in 일 and a month in 월, so their particles are fixed: 은, 이, 을, 로.
import type { Day, Month } from '../../calendar';
import { formatsFor } from '../../formats';
import type { Formats } from '../../formats';
import type { DayRange, PassState } from '../../passes/status';
import type { LocalTime } from '../values';

/** "2026년 9월". */
export const monthName: (month: Month) => string = formatsFor({ language: 'ko' }).month;

/** "2026년 9월 15일 오전 10:00". */
export const when = ({ day, time }: LocalTime, formats: Formats): string =>
  `${formats.date(day)} ${formats.time(time)}`;

/** With the day unless it is today. */
export const timeOrDay = ({ today, ...at }: LocalTime & { today: Day }, formats: Formats): string =>
  at.day === today ? formats.time(at.time) : when(at, formats);

/** "2026년 9월 15일~2026년 9월 18일", or one day. */
export const dayRange = ({ startsOn, endsOn }: DayRange, formats: Formats): string =>
  startsOn === endsOn ? formats.date(startsOn) : `${formats.date(startsOn)}~${formats.date(endsOn)}`;

/** Before 수강권. */
export const PASS_STATES: Record<PassState, string> = {
  active: '이용 중인',
  refunded: '환불된',
  transferred: '양도된',
  changed: '변경된',
  voided: '무효 처리된',
};
