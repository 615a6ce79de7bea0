// Every way to change an instructor's rules. The server saves the result, and the editor previews it.
import type { Day } from '../calendar';
import { assertMonthOpen } from '../openMonth';
import type { LockState } from '../openMonth';
import { conflict, found } from '../refusal';
import { assertValidPayRule } from '../settlement/payRule';
import type { PayRuleTerms } from '../settlement/payRule';
import { ruleTermsOf } from './bands';
import { linkChange, linkTo, takeBackDays } from './chains';
import { assertEndCanMove, firstStart, makeWay, withinLastDay } from './spans';
import type { EditableRule } from './spans';

const MAX_RULES = 1000;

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
  /** The rules that start after the last day. No edit names them, but none may run into them. */
  onHold?: readonly EditableRule[];
}

function admit(rules: readonly PayRuleTerms[], limits: EditLimits): EditableRule[] {
  return rules.map((rule, index) => {
    const field = `rules.${index}.startsOn`;
    assertValidPayRule(rule, `rules.${index}`);
    assertMonthOpen(limits, rule.startsOn, field);
    if (limits.lastDay && rule.startsOn > limits.lastDay) {
      throw conflict({ code: 'afterLastDay', day: limits.lastDay }, field);
    }
    return withinLastDay(ruleTermsOf(rule), limits.lastDay);
  });
}

/** What is left of a rule that the edit names. */
function remainderOf(rule: EditableRule, edit: RuleEdit, limits: EditLimits): EditableRule[] {
  if (edit.type === 'change') return makeWay(rule, firstStart(edit.rules));
  if (edit.type !== 'end') {
    assertMonthOpen(limits, rule.startsOn);
    return [];
  }
  const asked = { ...rule, endsOn: edit.endsOn, plannedEnd: undefined, ownEnd: undefined };
  assertValidPayRule(asked);
  const ended = withinLastDay(asked, limits.lastDay);
  assertEndCanMove(rule, ended, limits, 'endsOn');
  return [ended];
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
  const admitted = 'rules' in edit ? admit(edit.rules, limits) : [];
  const from = 'rules' in edit ? firstStart(edit.rules) : undefined;
  const linked = edit.type === 'change' ? linkChange(named, firstStart(edit.rules)) : named;
  const added = admitted.map((rule) => linkTo(linked[0], rule));
  const undone = edit.type === 'correct' || edit.type === 'remove' ? named : [];
  const undoing = { rules: [...rules, ...(limits.onHold ?? [])], undone, from, lastDay: limits.lastDay };
  const kept = rules.flatMap((rule) =>
    named.includes(rule)
      ? remainderOf(linked.find(({ id }) => id === rule.id) ?? rule, edit, limits)
      : takeBackDays(rule, undoing),
  );
  if (added.length > 0 && kept.length + added.length > MAX_RULES) {
    throw conflict('tooManyRules.instructor');
  }
  return [...kept, ...added];
}
