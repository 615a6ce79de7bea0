// What a pay rule's sentence has to say. A language puts the parts in its own order.
import { formatMoney } from '../money';
import type { Currency } from '../money';
import type { BandedRule, BandMeasure } from '../payRules/bands';
import type { NamedRate } from '../payRules/names';
import type { NamedRule } from '../settlement/namedLines';
import type { PayRuleTerms } from '../settlement/payRule';

/** Money and rates are formatted. A part that the rule lacks is undefined, and names that are not known are `[]`. */
export interface RuleParts extends Pick<
  PayRuleTerms,
  'kind' | 'role' | 'saleKind' | 'threshold' | 'minHeads' | 'maxHeads' | 'countNoShows'
> {
  rate: string;
  classTypes?: readonly string[];
  team?: readonly string[];
  /** The threshold of a sales bonus. */
  bonusAbove: string;
  onlyAbove?: string;
  least?: string;
  most?: string;
  measure?: BandMeasure;
  /** `from` is a number of heads or an amount of sales, by `measure`. */
  steps: { rate: string; from: string }[];
}

export const formatRate = (
  terms: PayRuleTerms,
  currency: Currency,
  rate = terms.pct ?? terms.amount ?? 0,
): string => (terms.pct === undefined ? formatMoney(rate, currency) : `${rate}%`);

export interface RuleSentences {
  /** "₩20,000 for each group class, rising to ₩25,000 from 6 heads". No dates, and no full stop. */
  bandedSentence: (
    rule: BandedRule,
    currency: Currency,
    classTypeNames?: readonly string[],
    teamNames?: readonly string[],
  ) => string;
  rateSentence: (rate: NamedRate, currency: Currency) => string;
  /** One stored rule, as a statement's line shows it. */
  ruleSentence: (rule: NamedRule, currency: Currency) => string;
}

export function ruleSentencesFrom(sentence: (parts: RuleParts) => string): RuleSentences {
  const bandedSentence: RuleSentences['bandedSentence'] = (rule, currency, classTypes = [], team = []) => {
    const { terms, measure, higherBands } = rule;
    const { kind, role, saleKind, threshold, minHeads, maxHeads, countNoShows } = terms;
    const ifAny = (amount?: number): string | undefined =>
      amount === undefined ? undefined : formatMoney(amount, currency);
    return sentence({
      kind,
      role,
      saleKind,
      threshold,
      minHeads,
      maxHeads,
      countNoShows,
      rate: formatRate(terms, currency),
      classTypes: terms.classTypeIds && classTypes,
      team: terms.salesOf && team,
      bonusAbove: formatMoney(threshold ?? 0, currency),
      onlyAbove: ifAny(terms.aboveNetSales),
      least: ifAny(terms.minAmount),
      most: ifAny(terms.maxAmount),
      measure,
      steps: higherBands.map(({ from, rate }) => ({
        rate: formatRate(terms, currency, rate),
        from: measure === 'heads' ? String(from) : formatMoney(from, currency),
      })),
    });
  };
  return {
    bandedSentence,
    rateSentence: (rate, currency) => bandedSentence(rate, currency, rate.classTypeNames, rate.teamNames),
    ruleSentence: (rule, currency) =>
      bandedSentence({ terms: rule, higherBands: [] }, currency, rule.classTypeNames, rule.teamNames),
  };
}
