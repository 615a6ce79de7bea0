// Where an instructor's first rules come from, and when they start.
import { addMonths, firstDayOf, monthOf } from '../calendar';
import type { Day } from '../calendar';
import { isLocked } from '../openMonth';
import type { LockState } from '../openMonth';
import { isInForce } from '../settlement/payRule';
import type { PayRuleTerms } from '../settlement/payRule';
import { ruleTermsOf } from './bands';
import { firstStart, startFor } from './spans';

/** `wanted`, or the first open day if that one is locked. */
export const defaultStart = (lock: LockState, wanted: Day): Day =>
  lock.lockedThrough && isLocked(lock, wanted) ? firstDayOf(addMonths(lock.lockedThrough, 1)) : wanted;

/** The rules in force today. For a leaver, those of their last day; for a newcomer, those of their first. */
export function currentRules<Rule extends PayRuleTerms>(
  { rules, lastDay }: { rules: readonly Rule[]; lastDay: Day | null },
  today: Day,
): Rule[] {
  if (rules.length === 0) return [];
  const latest = lastDay && lastDay < today ? lastDay : today;
  const started = rules.filter((rule) => isInForce(rule, latest));
  const ahead = rules.filter((rule) => rule.startsOn > latest);
  if (started.length > 0 || ahead.length === 0) return started;
  // Whole-month rules start on the 1st, ahead of a mid-month hire's others.
  const month = monthOf(firstStart(ahead));
  return ahead.filter((rule) => monthOf(rule.startsOn) === month);
}

/** The same terms for someone else, from `start` and with no end. */
export const copyRules = (rules: readonly PayRuleTerms[], start: Day): PayRuleTerms[] =>
  rules.map((rule) => ({ ...ruleTermsOf(rule), startsOn: startFor(rule.kind, start), endsOn: undefined }));
