// What a language supplies for a statement. Money, rates, days and months arrive formatted.
import type { PayoutStep } from '../settlement/payout';
import type { PayRuleKind, SaleKind } from '../settlement/payRule';
import type { TaxKind } from '../settlement/withholding';
import type { RuleSentences } from './ruleParts';

/** The figures behind a rule's line. */
export interface Working {
  rate: string;
  quantity: number;
  /** The quantity as money, for rules that pay on sales or lesson value. */
  sum: string;
  monthDays: number;
  threshold: number;
  bonusAbove: string;
  isAbove: boolean;
  isTeam: boolean;
  saleKind: SaleKind | 'all';
}

export interface StepWords {
  label: string;
  working?: string;
}

type OtherTitle = 'teamSalesPct' | 'teamExcessSales' | 'refund' | 'teamRefund' | 'adjustment' | 'reversal';

export interface PayPhrases {
  ruleSentence: RuleSentences['ruleSentence'];
  titles: Record<PayRuleKind | OtherTitle, string>;
  narrowedTitles: Record<'assistant' | SaleKind, (title: string) => string>;
  backPayTitle: (month: string) => string;

  workings: Record<PayRuleKind, (figures: Working) => string>;
  /** The terms of a rule with a least or a most for a class. */
  limited: Record<'heads' | 'atLeast' | 'atMost', (count: number, amount: string) => string>;
  notEarned: (line: { working: string; onlyAbove: string; isTeam: boolean }) => string;
  takenBack: (refund: { rate: string; refunded: string }) => string;
  reversed: (share: { amount: string; refunded: string; sold: string }) => string;
  /** Either may be empty. */
  backPay: (workings: { was: string; now: string }) => string;

  /** Tells apart the two lines of a rule whose rate changed during the month. */
  partOfMonth: (rule: string, days: { from?: string; until?: string }) => string;
  refundBasis: (refund: { member: string | null; passName: string; soldIn?: string; day: string }) => string;
  teamRefundBasis: (soldIn: string) => string;
  adjustmentBasis: (adjustment: { by: string | null; day: string; corrects?: string }) => string;
  reversalBasis: (refund: string, reason: string) => string;

  steps: Record<Exclude<PayoutStep['code'], 'tax' | 'advance'>, StepWords>;
  advance: Record<'handedOver' | 'paidBack', (day: string) => StepWords>;
  taxNames: Record<TaxKind, string>;
  tax: (tax: { pct: number; base: string; isRoundedDown: boolean }) => string;
}
