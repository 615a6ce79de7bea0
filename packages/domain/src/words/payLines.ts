// Which parts a statement's line has. The screens and the files of every language take them from here, so they cannot disagree.
import { lastDayOf } from '../calendar';
import type { Formats } from '../formats';
import { formatMoney } from '../money';
import type { Currency } from '../money';
import type { BackPayLine, BackPayWorking } from '../settlement/backPay';
import type { LimitedClasses } from '../settlement/lines';
import type { LineWords, NamedLine, NamedRefund, NamedRule, Period } from '../settlement/namedLines';
import type { PayoutStep } from '../settlement/payout';
import type { PayRuleTerms } from '../settlement/payRule';
import type { PayPhrases, StepWords } from './payPhrases';
import { formatRate } from './ruleParts';

interface Earned {
  rule: PayRuleTerms;
  quantity: number;
  limited?: LimitedClasses;
}

function ruleTitle(say: PayPhrases, { kind, role, salesOf, saleKind }: PayRuleTerms): string {
  if (role === 'assistant') return say.narrowedTitles.assistant(say.titles[kind]);
  if (salesOf && kind === 'excessSales') return say.titles.teamExcessSales;
  const title = say.titles[salesOf && kind === 'salesPct' ? 'teamSalesPct' : kind];
  return saleKind ? say.narrowedTitles[saleKind](title) : title;
}

function ruleWorking(say: PayPhrases, { rule, quantity, limited }: Earned, period: Period): string {
  const money = (amount = 0): string => formatMoney(amount, period.currency);
  if (limited) {
    const { heads, atLeast, atMost } = limited;
    return [
      (heads > 0 || atLeast + atMost === 0) && say.limited.heads(heads, money(rule.amount)),
      atLeast > 0 && say.limited.atLeast(atLeast, money(rule.minAmount)),
      atMost > 0 && say.limited.atMost(atMost, money(rule.maxAmount)),
    ]
      .filter(Boolean)
      .join(' + ');
  }
  const { threshold = 0, saleKind = 'all' } = rule;
  return say.workings[rule.kind]({
    rate: formatRate(rule, period.currency),
    quantity,
    sum: money(quantity),
    monthDays: Number(lastDayOf(period.month).slice(8)),
    threshold,
    bonusAbove: money(threshold),
    isAbove: quantity > threshold,
    isTeam: Boolean(rule.salesOf),
    saleKind,
  });
}

const refundWorking = (say: PayPhrases, { rule, quantity }: Earned, { currency }: Period): string =>
  say.takenBack({ rate: formatRate(rule, currency), refunded: formatMoney(-quantity, currency) });

function backPayWorking(say: PayPhrases, { was, now }: BackPayWorking, period: Period): string {
  const workingOf = (line: BackPayLine): string => {
    const working = (line.type === 'rule' ? ruleWorking : refundWorking)(say, line, period);
    return `${formatMoney(line.amount, period.currency)} (${working})`;
  };
  return say.backPay({ was: was.map(workingOf).join(' + '), now: now.map(workingOf).join(' + ') });
}

function ruleBasis(say: PayPhrases, rule: NamedRule, { month, currency }: Period, formats: Formats): string {
  const { startsOn, endsOn } = rule;
  const sentence = say.ruleSentence(rule, currency);
  const from = startsOn > `${month}-01` ? formats.date(startsOn) : undefined;
  const until = endsOn !== undefined && endsOn < lastDayOf(month) ? formats.date(endsOn) : undefined;
  return from || until ? say.partOfMonth(sentence, { from, until }) : sentence;
}

const refundBasis = (say: PayPhrases, refund: NamedRefund, formats: Formats): string =>
  say.refundBasis({
    member: refund.memberName,
    passName: refund.passName,
    soldIn: refund.saleMonth ? formats.month(refund.saleMonth) : undefined,
    day: formats.date(refund.day),
  });

function lineWords(say: PayPhrases, line: NamedLine, period: Period, formats: Formats): LineWords {
  const money = (amount = 0): string => formatMoney(amount, period.currency);
  switch (line.type) {
    case 'rule': {
      const { rule } = line;
      const working = ruleWorking(say, line, period);
      return {
        title: ruleTitle(say, rule),
        working: line.conditionMet
          ? working
          : say.notEarned({ working, onlyAbove: money(rule.aboveNetSales), isTeam: Boolean(rule.salesOf) }),
        basis: ruleBasis(say, rule, period, formats),
      };
    }
    case 'refund':
    case 'teamRefund':
      return {
        title: say.titles[line.type],
        working: refundWorking(say, line, period),
        basis:
          line.type === 'refund'
            ? refundBasis(say, line.refund, formats)
            : say.teamRefundBasis(formats.month(line.saleMonth)),
      };
    case 'adjustment': {
      const { reason, backPay, authorName, day, correctsMonth } = line.adjustment;
      const month = correctsMonth ?? period.month;
      const corrects = correctsMonth ? formats.month(correctsMonth) : undefined;
      return {
        title: backPay ? say.backPayTitle(formats.month(month)) : say.titles.adjustment,
        working: backPay ? backPayWorking(say, backPay, { ...period, month }) : reason,
        basis: say.adjustmentBasis({ by: authorName, day: formats.date(day), corrects }),
      };
    }
    case 'reversal':
      return {
        title: say.titles.reversal,
        working: say.reversed({
          amount: money(-line.adjustment.amount),
          refunded: money(-line.quantity),
          sold: money(line.saleAmount),
        }),
        basis: say.reversalBasis(refundBasis(say, line.refund, formats), line.adjustment.reason),
      };
  }
}

function stepWords(say: PayPhrases, step: PayoutStep, currency: Currency, formats: Formats): StepWords {
  if (step.code === 'advance')
    return say.advance[step.amount < 0 ? 'handedOver' : 'paidBack'](formats.date(step.advance.paidOn));
  if (step.code !== 'tax') return say.steps[step.code];
  const { kind, pct, base } = step.tax;
  return {
    label: say.taxNames[kind],
    working: say.tax({ pct, base: formatMoney(base, currency), isRoundedDown: kind !== 'withholding' }),
  };
}

export interface StatementWords {
  lineWords: (line: NamedLine, period: Period, formats: Formats) => LineWords;
  /** `period` is the month that is corrected. */
  backPayWorking: (working: BackPayWorking, period: Period) => string;
  stepWords: (step: PayoutStep, currency: Currency, formats: Formats) => StepWords;
  taxNames: PayPhrases['taxNames'];
}

export const statementWordsFrom = (say: PayPhrases): StatementWords => ({
  lineWords: (...values) => lineWords(say, ...values),
  backPayWorking: (...values) => backPayWorking(say, ...values),
  stepWords: (...values) => stepWords(say, ...values),
  taxNames: say.taxNames,
});
