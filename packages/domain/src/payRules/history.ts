import { formatDate } from '../calendar';
import type { Day } from '../calendar';
import type { Currency } from '../money';
import { groupBy } from '../settlement/inputs';
import type { PayRuleTerms } from '../settlement/payRule';
import { readBands } from './bands';
import type { BandedRule } from './bands';
import { namedIds } from './edits';
import { firstDayBetweenEnds, firstStart } from './spans';
import type { RuleEdit } from './edits';
import type { EditableRule } from './spans';
import { bandedSentence, listOf, rulePeriod } from '../words/en/payRules';
import { classTypeNamesOf } from './classTypeNames';

export interface RuleDifference {
  added: EditableRule[];
  removed: EditableRule[];
  /** Rules whose end moved, as they now are. */
  ended: EditableRule[];
  /** The first day whose pay can differ, if any can. */
  from?: Day;
}

export function differenceOf(
  before: readonly EditableRule[],
  after: readonly EditableRule[],
): RuleDifference {
  const added = after.filter((rule) => !rule.id);
  const pairs = before.map((was) => ({ was, now: after.find((rule) => rule.id === was.id) }));
  const removed = pairs.flatMap(({ was, now }) => (now ? [] : [was]));
  const ended = pairs.flatMap(({ was, now }) => (now && now.endsOn !== was.endsOn ? [now] : []));
  const [from] = [
    ...[...added, ...removed].map((rule) => rule.startsOn),
    ...pairs.flatMap(({ was, now }) => (now && firstDayBetweenEnds(was.endsOn, now.endsOn)) ?? []),
  ].sort();
  return { added, removed, ended, from };
}

export interface Wording {
  currency: Currency;
  classTypes: readonly { id: string; name: string }[];
}

/** Rules that share their days name them once. */
function quoteRules(rules: readonly PayRuleTerms[], wording: Wording, dated = false): string {
  const periods = groupBy(readBands(rules), ({ terms }) => (dated ? ` ${rulePeriod(terms)}` : ''));
  const quote = (stack: BandedRule): string =>
    `“${bandedSentence(stack, wording.currency, classTypeNamesOf(stack.terms, wording.classTypes))}”`;
  return [...periods].map(([period, group]) => listOf(group.map(quote), 'and') + period).join(', and ');
}

/** A sentence for each opening that has any rules to quote. */
export const effectSentences = (
  wording: Wording,
  effects: Record<string, readonly PayRuleTerms[]>,
): string[] =>
  Object.entries(effects)
    .filter(([, rules]) => rules.length > 0)
    .map(([opening, rules]) => `${opening} ${quoteRules(rules, wording, true)}.`);

/** What an edit does to the rules that its own took over from. Empty if nothing. */
export function forerunnerSentences(
  edit: RuleEdit,
  { added, ended, removed }: RuleDifference,
  wording: Wording,
): string[] {
  const isUnnamed = ({ id = '' }: EditableRule): boolean => !namedIds(edit).includes(id);
  const revived = 'rules' in edit ? added.filter((rule) => rule.startsOn < firstStart(edit.rules)) : added;
  return effectSentences(wording, {
    'The earlier rule now pays': [...ended.filter(isUnnamed), ...revived],
    'This replaces all of': removed.filter(isUnnamed),
  });
}

/** The entry that an edit leaves in the history. `named` are its rules as they were. */
export function editSentence(edit: RuleEdit, named: readonly PayRuleTerms[], wording: Wording): string {
  const dated = (rules: readonly PayRuleTerms[]): string => quoteRules(rules, wording, true);
  switch (edit.type) {
    case 'add':
      return `Added ${dated(edit.rules)}.`;
    case 'change': {
      const from = formatDate(firstStart(edit.rules));
      return `Changed ${quoteRules(named, wording)} to ${quoteRules(edit.rules, wording)} from ${from}.`;
    }
    case 'correct':
      return `Corrected ${dated(named)} to ${dated(edit.rules)}.`;
    case 'end':
      return edit.endsOn
        ? `Ended ${quoteRules(named, wording)} on ${formatDate(edit.endsOn)}.`
        : `Let ${quoteRules(named, wording)} run on with no end.`;
    case 'remove':
      return `Deleted ${dated(named)}.`;
  }
}
