import { addMonths, monthOf } from './calendar';
import type { Day } from './calendar';

/** More than two months back, which is more often a mistyped year than meant. Every month since must then be locked. */
export const isLongAgo = (day: Day, today: Day): boolean =>
  day < `${addMonths(monthOf(today), -2)}${today.slice(7)}`;
