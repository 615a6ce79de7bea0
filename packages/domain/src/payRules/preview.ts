import { addDays, firstDayOf, monthOf } from '../calendar';
import type { Month } from '../calendar';
import type { PayRuleTerms } from '../settlement/payRule';
import { ruleTermsOf } from './bands';
import { applyEdit, namedIds } from './edits';
import { endedBy } from './spans';
import type { EditLimits, RuleEdit } from './edits';
import type { EditableRule } from './spans';
import { differenceOf } from './history';
import type { RuleDifference } from './history';

export interface RulesToPreview {
  rules: EditableRule[];
  /** The month is before the edit takes effect, so it is tried as if the edit had applied all that month. */
  asIf: boolean;
  /** What saving would do. */
  difference: RuleDifference;
}

const subjectOf = (rule: PayRuleTerms): string => JSON.stringify([rule.kind, ruleTermsOf(rule).classTypeIds]);

const isRelated = (a: EditableRule, b: EditableRule): boolean =>
  subjectOf(a) === subjectOf(b) || (!!a.chainId && a.chainId === b.chainId);

/** The whole list to try against a month. Locks do not bind it, since nothing is saved. */
export function rulesToPreview(
  rules: readonly EditableRule[],
  edit: RuleEdit,
  lastDay: EditLimits['lastDay'],
  month: Month,
): RulesToPreview {
  const after = applyEdit(rules, edit, { lastDay, lockedThrough: null });
  const difference = differenceOf(rules, after);
  const { added, ended, from } = difference;
  if (!from || monthOf(from) <= month) return { rules: after, asIf: false, difference };

  const startsOn = firstDayOf(month);
  const named = rules.filter(({ id = '' }) => namedIds(edit).includes(id));
  // In an earlier month the named rules' forerunners may have been paying, and must not pay as well.
  const givesWay = (rule: EditableRule): boolean =>
    named.some(
      (one) => one === rule || (isRelated(one, rule) && (rule.endsOn ?? one.startsOn) < one.startsOn),
    );
  const paying =
    'rules' in edit ? edit.rules : [...added, ...ended].filter((rule) => (rule.endsOn ?? from) >= from);
  return {
    asIf: true,
    difference,
    rules: [
      ...rules.flatMap((rule) => (givesWay(rule) ? endedBy(rule, addDays(startsOn, -1)) : [rule])),
      ...paying.map((rule) => ({ ...ruleTermsOf(rule), startsOn, endsOn: undefined })),
    ],
  };
}
