// What a facility lets a member book for themself. Staff are bound by neither limit.
import { addDays } from './calendar';
import type { Day } from './calendar';

export const MAX_BOOK_AHEAD_DAYS = 730;
export const MAX_CLASSES_PER_DAY = 24;

/** Null is no limit. */
export interface BookingLimits {
  /** With 7, a Monday's classes open at the start of the Monday before. */
  bookAheadDays: number | null;
  classesPerDay: number | null;
}

/** The day on which booking opens for `day`, if that is still to come. */
export const opensLater = ({ bookAheadDays }: BookingLimits, day: Day, today: Day): Day | undefined =>
  bookAheadDays === null || day <= addDays(today, bookAheadDays) ? undefined : addDays(day, -bookAheadDays);
