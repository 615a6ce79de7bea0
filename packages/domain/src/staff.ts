import type { Day } from './calendar';

/** An instructor still works on their last day. */
export const hasLeft = (lastDay: Day | null, day: Day): boolean => lastDay !== null && lastDay < day;
