// What an instructor's leaving, and coming back, do to their rules.
import { addDays } from '../calendar';
import type { Day } from '../calendar';
import { assertMonthOpen, isLocked } from '../openMonth';
import type { LockState } from '../openMonth';
import { conflict, invalid } from '../refusal';
import { asPlanned, assertEndCanMove, endFor, restarted, runsPast, startFor, withinLastDay } from './spans';
import type { EditableRule } from './spans';

/** The rules that apply once the last day is set, moved or cleared. Those that it had cut short run on again. */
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
    const ended = withinLastDay(asPlanned(rule), lastDay);
    const { endsOn } = rule;
    if (endsOn && runsPast(ended, endsOn) && isLocked(lock, addDays(endsOn, 1))) {
      throw conflict({ code: 'returnDayNeeded', day: endsOn }, 'lastDay');
    }
    assertEndCanMove(rule, ended, lock, 'lastDay');
    return [ended];
  });
}

/** Whether a return from this same last day, entered before, is what started the rule. */
function cameWithReturn(rule: EditableRule, rules: readonly EditableRule[], lastDay: Day): boolean {
  const [forerunner] = rules
    .filter((other) => other.chainId && other.chainId === rule.chainId && other.startsOn < rule.startsOn)
    .sort((a, b) => b.startsOn.localeCompare(a.startsOn));
  return forerunner?.endsOn === endFor(rule.kind, lastDay) && !forerunner.plannedEnd && !forerunner.ownEnd;
}

/** The rules that a last day cut short or put on hold go on as planned from `backOn`. The days away stay unpaid. */
export function applyReturn(
  rules: readonly EditableRule[],
  { lastDay, backOn }: { lastDay: Day; backOn: Day },
  lock: LockState,
): EditableRule[] {
  if (backOn <= lastDay) {
    throw invalid({ code: 'datesReversed.return', day: lastDay }, 'backOn');
  }
  assertMonthOpen(lock, backOn, 'backOn');
  return rules.flatMap((rule) => {
    const dayAfter = addDays(endFor(rule.kind, lastDay), 1);
    const startsOn = startFor(rule.kind, backOn < dayAfter ? dayAfter : backOn);
    if (rule.startsOn > lastDay) {
      const moves = startsOn > rule.startsOn || cameWithReturn(rule, rules, lastDay);
      return moves ? restarted(asPlanned(rule), startsOn) : [asPlanned(rule)];
    }
    if (!rule.plannedEnd || startsOn === dayAfter) return [asPlanned(rule)];
    const chainId = rule.chainId ?? rule.id;
    const again = restarted({ ...asPlanned(rule), chainId }, startsOn);
    const ownEnd = again.length > 0 ? undefined : rule.ownEnd;
    return [{ ...rule, plannedEnd: undefined, chainId, ownEnd }, ...again];
  });
}
