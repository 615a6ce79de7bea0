// What an instructor's leaving, and coming back, do to their rules.
import { addDays, formatDate } from '../calendar';
import type { Day } from '../calendar';
import { assertMonthOpen, isLocked } from '../openMonth';
import type { LockState } from '../openMonth';
import { invalid } from '../refusal';
import { termsOf } from './bands';
import { asPlanned, assertEndCanMove, endFor, runsPast, startFor, withinLastDay } from './edits';
import type { EditableRule } from './edits';

export const isCutShortBy = (rule: EditableRule, lastDay: Day | null): boolean =>
  !!lastDay && !!rule.plannedEnd && rule.endsOn === endFor(rule.kind, lastDay);

/**
 * The rules that apply once the last day is set, moved or cleared. A rule that an earlier last day cut short runs
 * on again, unless the gap has been locked.
 */
export function applyLastDay(
  rules: readonly EditableRule[],
  lastDay: Day | null,
  lock: LockState,
): EditableRule[] {
  return rules.flatMap((rule) => {
    if (lastDay && rule.startsOn > lastDay) {
      assertMonthOpen(lock, rule.startsOn, 'lastDay');
      return [];
    }
    const resumes = rule.plannedEnd && rule.endsOn && !isLocked(lock, addDays(rule.endsOn, 1));
    const ended = withinLastDay(resumes ? asPlanned(rule) : rule, lastDay);
    assertEndCanMove(rule, ended, lock, 'lastDay');
    return [ended];
  });
}

/** The rules that a last day cut short or put on hold go on as planned from `backOn`. The days away stay unpaid. */
export function applyReturn(
  rules: readonly EditableRule[],
  { lastDay, backOn }: { lastDay: Day; backOn: Day },
  lock: LockState,
): EditableRule[] {
  if (backOn <= lastDay) {
    throw invalid('datesReversed', `Choose a day after their last one, ${formatDate(lastDay)}.`, 'backOn');
  }
  assertMonthOpen(lock, backOn, 'backOn');
  return rules.flatMap((rule) => {
    const isOnHold = rule.startsOn > lastDay;
    if (!isOnHold && !isCutShortBy(rule, lastDay)) return [rule];
    const planned = asPlanned(rule);
    const startsOn = startFor(rule.kind, backOn);
    const missesNothing = startsOn <= (isOnHold ? rule.startsOn : addDays(endFor(rule.kind, lastDay), 1));
    if (missesNothing) return [planned];
    return [
      ...(isOnHold ? [] : [{ ...rule, plannedEnd: undefined }]),
      ...(runsPast(planned, addDays(startsOn, -1))
        ? [{ ...termsOf(planned), startsOn, chainId: rule.chainId }]
        : []),
    ];
  });
}
