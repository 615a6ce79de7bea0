// What a statement's sentences are made from. They are in `words`.
import type { Day, Month } from '../calendar';
import type { Currency } from '../money';
import type { BackPayWorking } from './backPay';
import type { LimitedClasses } from './lines';
import type { PayRuleTerms } from './payRule';

export interface Period {
  month: Month;
  currency: Currency;
}

export type NamedRule = PayRuleTerms & { classTypeNames?: readonly string[]; teamNames?: readonly string[] };

export interface NamedRefund {
  day: Day;
  memberName: string | null;
  passName: string;
  saleMonth: Month | null;
}

interface NamedAdjustment {
  day: Day;
  amount: number;
  reason: string;
  backPay?: BackPayWorking;
  authorName: string | null;
  correctsMonth: Month | null;
}

/** A line as the API gives it, with names in place of ids. */
export type NamedLine = { quantity: number } & (
  | { type: 'rule'; rule: NamedRule; conditionMet: boolean; limited?: LimitedClasses }
  | { type: 'refund'; rule: NamedRule; refund: NamedRefund }
  | { type: 'teamRefund'; rule: NamedRule; saleMonth: Month }
  | { type: 'adjustment'; adjustment: NamedAdjustment }
  | { type: 'reversal'; adjustment: NamedAdjustment; refund: NamedRefund; saleAmount: number }
);

export interface LineWords {
  title: string;
  /** How the amount comes about: "12 group classes × ₩20,000". */
  working: string;
  /** Why the line is there: its rule, its refund or its author. */
  basis: string;
}
