import { daysBetween, daysFrom, weekdayOf } from './calendar';
import type { Day } from './calendar';
import { invalid } from './refusal';

const MAX_SERIES_DAYS = 731;

export interface WeeklyRepeat {
  /** The last day on which it may fall. */
  until: Day;
  /** The first day's weekday, unless given. */
  weekdays?: number[];
}

/** The days of a weekly series. Each is given its time separately, so daylight saving cannot shift it. */
export function seriesDays(first: Day, { until, weekdays = [weekdayOf(first)] }: WeeklyRepeat): Day[] {
  if (until < first) {
    throw invalid('repeatEndsEarly', 'repeat.until');
  }
  if (daysBetween(first, until) > MAX_SERIES_DAYS) {
    throw invalid('repeatTooLong', 'repeat.until');
  }
  const days = daysFrom(first, until).filter((day) => weekdays.includes(weekdayOf(day)));
  if (days.length === 0) {
    throw invalid('repeatEmpty', 'repeat.weekdays');
  }
  return days;
}
