// What a facility lets a member book for themself. Staff are bound by neither limit.
import { addDays } from './calendar';
import type { Day } from './calendar';
import { conflict } from './refusal';
import type { Refusal } from './refusal';

export const MAX_BOOK_AHEAD_DAYS = 730;
export const MAX_CLASSES_PER_DAY = 24;

/** Null is no limit. */
export interface BookingLimits {
  /** With 7, a Monday's classes open at the start of the Monday before. */
  bookAheadDays: number | null;
  classesPerDay: number | null;
}

export function whyTooFarAhead(
  days: BookingLimits['bookAheadDays'],
  day: Day,
  today: Day,
): Refusal | undefined {
  if (days === null || day <= addDays(today, days)) return undefined;
  return conflict({ code: 'tooFarAhead', days, opensOn: addDays(day, -days) });
}
