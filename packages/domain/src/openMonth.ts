import { addMonths, monthOf } from './calendar';
import type { Day, Month } from './calendar';
import { conflict } from './refusal';

/** Months lock in order, so the latest locked month tells which are open. */
export interface LockState {
  lockedThrough: Month | null;
}

/** Settlement looks this many months past the running one. */
export const MONTHS_AHEAD = 12;

export const isLocked = ({ lockedThrough }: LockState, date: Day | Month): boolean =>
  lockedThrough !== null && monthOf(date) <= lockedThrough;

/** Null while no month is locked. */
export const firstOpenMonth = ({ lockedThrough }: LockState): Month | null =>
  lockedThrough && addMonths(lockedThrough, 1);

export function assertMonthOpen(facility: LockState, date: Day | Month, field?: string): void {
  if (isLocked(facility, date)) {
    throw conflict({ code: 'monthLocked', month: monthOf(date) }, field);
  }
}
