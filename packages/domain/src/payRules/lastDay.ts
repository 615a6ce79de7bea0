// Leaving and coming back. Neither touches a rate: the rules' days follow from them.
import { addDays, monthOf } from '../calendar';
import type { Day } from '../calendar';
import { assertMonthOpen } from '../openMonth';
import type { LockState } from '../openMonth';
import { conflict, invalid } from '../refusal';
import { firstLockedChange } from './difference';
import type { Absence, PayPlan } from './timeline';

export interface Leaving {
  lastDay: Day | null;
  /** For a last day that is taken back: the day that they are paid again from. Left out, they never left. */
  backOn?: Day;
}

/** A second return from the same last day corrects the first. */
function withReturn(absences: readonly Absence[], { lastDay, backOn }: Absence, lock: LockState): Absence[] {
  if (backOn <= lastDay) throw invalid({ code: 'datesReversed.return', day: lastDay }, 'backOn');
  assertMonthOpen(lock, backOn, 'backOn');
  const others = absences.filter((absence) => absence.lastDay !== lastDay);
  return backOn > addDays(lastDay, 1) ? [...others, { lastDay, backOn }] : others;
}

/** The plan once the last day is set, moved or taken back. Refuses what would change a locked day. */
export function applyLastDay(plan: PayPlan, { lastDay, backOn }: Leaving, lock: LockState): PayPlan {
  if (lastDay && backOn) throw invalid('stillLeaving', 'backOn');
  const absences =
    backOn && plan.lastDay
      ? withReturn(plan.absences, { lastDay: plan.lastDay, backOn }, lock)
      : plan.absences;
  const after = { ...plan, lastDay, absences };
  const locked =
    firstLockedChange(plan, after, 'paid', lock) ?? firstLockedChange(plan, after, 'agreed', lock);
  if (!locked) return after;
  throw locked.after && plan.lastDay
    ? conflict({ code: 'returnDayNeeded', day: plan.lastDay }, 'lastDay')
    : conflict({ code: 'monthLocked', month: monthOf(locked.startsOn) }, 'lastDay');
}
