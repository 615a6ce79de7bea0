// The days that a rule covers, and what cuts them short.
import { addDays, firstDayOf, lastDayOf, monthOf } from '../calendar';
import type { Day } from '../calendar';
import { assertMonthOpen } from '../openMonth';
import type { LockState } from '../openMonth';
import { invalid } from '../refusal';
import { judgesWholeMonth } from '../settlement/payRule';
import type { PayRuleKind, PayRuleTerms } from '../settlement/payRule';
import { ruleTermsOf } from './bands';

/** A rule with no id is new. */
export interface EditableRule extends PayRuleTerms {
  id?: string;
  /** Where it would have ended but for the instructor's last day, so that moving that day restores it. */
  plannedEnd?: Day | 'open';
  /** Shared by a rule and those that took over from it, so that moving or deleting a raise leaves no gap. */
  chainId?: string;
  /** Where it would have ended had no other rule taken over. */
  ownEnd?: Day | 'open';
}

/** The first day on or before `day` on which a rule of this kind can start. */
export const startFor = (kind: PayRuleKind, day: Day): Day =>
  judgesWholeMonth(kind) ? firstDayOf(monthOf(day)) : day;

/** The first day on or after `day` on which a rule of this kind can end. */
export const endFor = (kind: PayRuleKind, day: Day): Day =>
  judgesWholeMonth(kind) ? lastDayOf(monthOf(day)) : day;

export const firstStart = (rules: readonly PayRuleTerms[]): Day =>
  rules.map((rule) => rule.startsOn).reduce((a, b) => (a < b ? a : b));

export const runsPast = (rule: PayRuleTerms, day: Day): boolean =>
  rule.endsOn === undefined || rule.endsOn > day;

/** The first day that one of two ends covers and the other does not. */
export function firstDayBetweenEnds(a: Day | undefined, b: Day | undefined): Day | undefined {
  const [earlier] = [a, b].filter((end) => end !== undefined).sort();
  return a === b || !earlier ? undefined : addDays(earlier, 1);
}

/** The rule up to `day`, which is nothing if it starts later. */
export function endedBy(rule: EditableRule, day: Day): EditableRule[] {
  if (rule.startsOn > day) return [];
  return [runsPast(rule, day) ? { ...rule, endsOn: day, plannedEnd: undefined } : rule];
}

export function withinLastDay(rule: EditableRule, lastDay: Day | null): EditableRule {
  const end = lastDay && endFor(rule.kind, lastDay);
  return end && runsPast(rule, end) ? { ...rule, endsOn: end, plannedEnd: rule.endsOn ?? 'open' } : rule;
}

export const asPlanned = ({ plannedEnd, ...rule }: EditableRule): EditableRule =>
  plannedEnd ? { ...rule, endsOn: plannedEnd === 'open' ? undefined : plannedEnd } : rule;

export function assertEndCanMove(
  before: PayRuleTerms,
  after: PayRuleTerms,
  lock: LockState,
  field: string,
): void {
  const day = firstDayBetweenEnds(before.endsOn, after.endsOn);
  if (day) assertMonthOpen(lock, day, field);
}

export function makeWay(rule: EditableRule, from: Day): EditableRule[] {
  if (from !== startFor(rule.kind, from)) {
    throw invalid('wholeMonthRule', 'rules.0.startsOn');
  }
  if (from < rule.startsOn) {
    throw invalid({ code: 'changeBeforeStart', day: rule.startsOn }, 'rules.0.startsOn');
  }
  return endedBy(rule, addDays(from, -1));
}

/** A new rule for what is left of this one from `startsOn`, if anything is. */
export const restarted = (rule: EditableRule, startsOn: Day): EditableRule[] =>
  runsPast(rule, addDays(startsOn, -1))
    ? [{ ...ruleTermsOf(rule), startsOn, chainId: rule.chainId, ownEnd: rule.ownEnd }]
    : [];
