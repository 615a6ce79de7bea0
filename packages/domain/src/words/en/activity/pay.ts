import { formatDate } from '../../../calendar';
import type { Day } from '../../../calendar';
import type { RuleEdit } from '../../../payRules/edits';
import { editSentence, effectSentences, forerunnerSentences } from '../../../payRules/history';
import type { RuleDifference, Wording } from '../../../payRules/history';
import type { PayRuleTerms } from '../../../settlement/payRule';
import type { Withholding } from '../../../settlement/withholding';
import { withholdingSentence } from '../payRules';

interface RulesEdited extends Wording {
  edit: RuleEdit;
  /** The rules that the edit names, as they were. */
  named: PayRuleTerms[];
  difference: RuleDifference;
}

interface LastDaySet extends Wording, Record<'putOnHold' | 'broughtBack' | 'lapsed', PayRuleTerms[]> {
  lastDay: Day | null;
  backOn?: Day;
}

function lastDaySentence({ lastDay, backOn }: LastDaySet): string {
  if (lastDay) return `Set the last day to ${formatDate(lastDay)}.`;
  return backOn ? `Came back on ${formatDate(backOn)}.` : 'Took back the last day.';
}

export const pay = {
  'pay.rulesEdited': ({ edit, named, difference, ...wording }: RulesEdited): string =>
    [editSentence(edit, named, wording), ...forerunnerSentences(edit, difference, wording)].join(' '),
  'pay.lastDaySet': (set: LastDaySet): string =>
    [
      lastDaySentence(set),
      ...effectSentences(set, {
        'Put on hold:': set.putOnHold,
        'Brought back:': set.broughtBack,
        'Deleted, as the first day is now locked:': set.lapsed,
      }),
    ].join(' '),
  'pay.withholdingSet': ({ from, to }: Record<'from' | 'to', Withholding>): string =>
    `Changed “${withholdingSentence(from)}” to “${withholdingSentence(to)}”.`,
};
