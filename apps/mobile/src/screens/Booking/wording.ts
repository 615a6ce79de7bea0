import type { ClockTime, Day } from '@facility/domain/calendar';
import { formatDayWithWeekday } from '../../locales';

/** "Fri, Sep 25, 07:00", at the facility. */
export const formatLocalMoment = ({ day, time }: { day: Day; time: ClockTime }): string =>
  `${formatDayWithWeekday(day)}, ${time}`;
