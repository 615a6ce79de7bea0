// Every way to change an instructor's rules. The server saves the result, and the editor previews it.
import { addDays, firstDayOf, formatDate, lastDayOf, monthOf } from '../calendar';
import type { Day } from '../calendar';
import { assertMonthOpen } from '../openMonth';
import type { LockState } from '../openMonth';
import { conflict, found, invalid } from '../refusal';
import { assertValidPayRule, judgesWholeMonth } from '../settlement/payRule';
import type { PayRuleKind, PayRuleTerms } from '../settlement/payRule';
import { termsOf } from './bands';

const MAX_RULES = 1000;

/** A rule with no id is new. */
export interface EditableRule extends PayRuleTerms {
  id?: string;
  /** Where it would have ended but for the instructor's last day, so that moving that day restores it. */
  plannedEnd?: Day | 'open';
  /** Shared by a rule and those that took over from it, so that moving or deleting a raise leaves no gap. */
  chainId?: string;
}

export type RuleEdit =
  | { type: 'add'; rules: PayRuleTerms[] }
  /** Ends `ruleIds` the day before `rules` start. */
  | { type: 'change'; ruleIds: string[]; rules: PayRuleTerms[] }
  /** Puts `rules` in their place, as if they had never been. */
  | { type: 'correct'; ruleIds: string[]; rules: PayRuleTerms[] }
  /** With no `endsOn`, they run on. */
  | { type: 'end'; ruleIds: string[]; endsOn?: Day }
  | { type: 'remove'; ruleIds: string[] };

export interface EditLimits extends LockState {
  lastDay: Day | null;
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

function admit(rules: readonly PayRuleTerms[], limits: EditLimits): EditableRule[] {
  return rules.map((rule, index) => {
    const field = `rules.${index}.startsOn`;
    assertValidPayRule(rule, `rules.${index}`);
    assertMonthOpen(limits, rule.startsOn, field);
    if (limits.lastDay && rule.startsOn > limits.lastDay) {
      throw conflict('afterLastDay', `That is after their last day, ${formatDate(limits.lastDay)}.`, field);
    }
    return withinLastDay(termsOf(rule), limits.lastDay);
  });
}

export function assertEndCanMove(
  before: PayRuleTerms,
  after: PayRuleTerms,
  lock: LockState,
  field: string,
): void {
  const day = firstDayBetweenEnds(before.endsOn, after.endsOn);
  if (day) assertMonthOpen(lock, day, field);
}

function makeWay(rule: EditableRule, from: Day): EditableRule[] {
  if (from !== startFor(rule.kind, from)) {
    const message = 'The rule that this replaces judges a whole month, so it changes on a 1st.';
    throw invalid('wholeMonthRule', message, 'rules.0.startsOn');
  }
  if (from < rule.startsOn) {
    const message = `The rule that this replaces only starts on ${formatDate(rule.startsOn)}. Choose that day or a later one.`;
    throw invalid('changeBeforeStart', message, 'rules.0.startsOn');
  }
  return endedBy(rule, addDays(from, -1));
}

/** What is left of a rule that the edit names. */
function remainderOf(rule: EditableRule, edit: RuleEdit, limits: EditLimits): EditableRule[] {
  if (edit.type === 'change') return makeWay(rule, firstStart(edit.rules));
  if (edit.type !== 'end') {
    assertMonthOpen(limits, rule.startsOn);
    return [];
  }
  const asked = { ...rule, endsOn: edit.endsOn, plannedEnd: undefined };
  assertValidPayRule(asked);
  const ended = withinLastDay(asked, limits.lastDay);
  assertEndCanMove(rule, ended, limits, 'endsOn');
  return [ended];
}

/** The named rule that took over from this one, unless part of that change is staying. */
function successorAmong(
  named: readonly EditableRule[],
  rules: readonly EditableRule[],
  { chainId, endsOn }: EditableRule,
): EditableRule | undefined {
  if (!chainId || !endsOn) return undefined;
  const from = addDays(endsOn, 1);
  const successors = rules.filter((rule) => rule.chainId === chainId && rule.startsOn === from);
  return successors.every((rule) => named.includes(rule)) ? successors[0] : undefined;
}

/** A rule takes back the days of a successor that is deleted, and gives way again to one that is corrected. */
function takeBackDays(
  rule: EditableRule,
  successor: EditableRule,
  edit: RuleEdit,
  { lastDay }: EditLimits,
): EditableRule[] {
  const end = asPlanned(successor).endsOn;
  const whole = withinLastDay({ ...rule, endsOn: end && endFor(rule.kind, end) }, lastDay);
  if (edit.type === 'correct') return makeWay(whole, firstStart(edit.rules));
  return [edit.type === 'remove' ? whole : rule];
}

/** The chain that an edit's new rules join. A change joins none if it cuts no rule short. */
function chainOf(edit: RuleEdit, named: readonly EditableRule[]): string | undefined {
  if (edit.type !== 'change') return named[0]?.chainId;
  const cut = named.find((rule) => runsPast(rule, addDays(firstStart(edit.rules), -1)));
  return cut?.chainId ?? cut?.id;
}

export const namedIds = (edit: RuleEdit): string[] => (edit.type === 'add' ? [] : edit.ruleIds);

/** The whole list after the edit. Refuses one that would edit, add to or delete a locked day. */
export function applyEdit(
  rules: readonly EditableRule[],
  edit: RuleEdit,
  limits: EditLimits,
): EditableRule[] {
  const named = namedIds(edit).map((id) =>
    found(
      rules.find((rule) => rule.id === id),
      'pay rule',
    ),
  );
  const chainId = chainOf(edit, named);
  const chained = (rule: EditableRule): EditableRule => (chainId ? { ...rule, chainId } : rule);
  const added = 'rules' in edit ? admit(edit.rules, limits).map(chained) : [];
  const kept = rules.flatMap((rule) => {
    if (named.includes(rule)) return remainderOf(edit.type === 'change' ? chained(rule) : rule, edit, limits);
    const successor = successorAmong(named, rules, rule);
    return successor ? takeBackDays(rule, successor, edit, limits) : [rule];
  });
  if (added.length > 0 && kept.length + added.length > MAX_RULES) {
    throw conflict('tooManyRules', 'An instructor can have at most 1,000 pay rules, past ones included.');
  }
  return [...kept, ...added];
}
