// What locked months would have paid at rates agreed since. It only ever compares: no locked amount changes.
import type { Month } from '../calendar';
import { ruleTermsOf } from '../payRules/bands';
import { totalOf } from './credited';
import { groupBy } from './inputs';
import type { LimitedClasses } from './lines';
import type { PayRule, PayRuleTerms } from './payRule';
import { commissionRulesOf, refundLines, ruleLines } from './ruleLines';
import type { Workload } from './workload';

/** A rule's line, or all that it took back for refunds of earlier months' sales. It names no member. */
export interface BackPayLine {
  type: 'rule' | 'refunds';
  rule: PayRuleTerms;
  quantity: number;
  amount: number;
  limited?: LimitedClasses;
}

/** The lines that differ. `was` counts any earlier back pay, so the amount is only the further difference. */
export interface BackPayWorking {
  was: BackPayLine[];
  now: BackPayLine[];
}

export interface BackPay {
  month: Month;
  amount: number;
  working: BackPayWorking;
  /** Set if they changed: the rates at which a refund of one of the month's sales is now taken back. */
  commissionRules?: PayRule[];
}

function linesOf(work: Workload): BackPayLine[] {
  const earned = ruleLines(work).map(({ rule, quantity, amount, limited }): BackPayLine => ({
    ...{ type: 'rule', quantity, amount, limited },
    rule: ruleTermsOf(rule),
  }));
  const takenBack = [...groupBy(refundLines(work), ({ rule }) => rule)].map(([rule, lines]): BackPayLine => ({
    type: 'refunds',
    rule: ruleTermsOf(rule),
    quantity: lines.reduce((total, { quantity }) => total + quantity, 0),
    amount: totalOf(lines),
  }));
  return [...earned, ...takenBack].filter(({ amount }) => amount !== 0);
}

const keyOf = ({ rule, ...line }: BackPayLine): string =>
  JSON.stringify([line, { ...rule, startsOn: '', endsOn: '' }]);

/** Each of `others` cancels one equal line. */
function without(lines: readonly BackPayLine[], others: readonly BackPayLine[]): BackPayLine[] {
  const left = others.map(keyOf);
  return lines.filter((line) => {
    const position = left.indexOf(keyOf(line));
    if (position >= 0) left.splice(position, 1);
    return position < 0;
  });
}

/**
 * Give it the locked months in order, from the first whose rates changed. A refund that was locked since is then
 * taken back at the corrected rate too. Sales of earlier months earned the same either way, so their refunds are left out.
 */
export function backPayReckoner(
  before: readonly PayRule[],
  after: readonly PayRule[],
): (work: Workload) => BackPay {
  const reckoner = (rules: readonly PayRule[]) => {
    const commissions = new Map<Month, PayRule[]>();
    return (locked: Workload) => {
      const work = { ...locked, rules, commissionsIn: (month: Month) => commissions.get(month) ?? [] };
      const commissionRules = commissionRulesOf(work);
      commissions.set(work.month, commissionRules);
      return { lines: linesOf(work), commissionRules };
    };
  };
  const [asWas, asNow] = [reckoner(before), reckoner(after)];
  return (work) => {
    const [was, now] = [asWas(work), asNow(work)];
    const earnsTheSame = JSON.stringify(was.commissionRules) === JSON.stringify(now.commissionRules);
    return {
      month: work.month,
      amount: totalOf(now.lines) - totalOf(was.lines),
      working: { was: without(was.lines, now.lines), now: without(now.lines, was.lines) },
      commissionRules: earnsTheSame ? undefined : now.commissionRules,
    };
  };
}
