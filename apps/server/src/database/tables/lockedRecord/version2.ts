// A month as it is locked today, written as what it changes in version 1. It holds no sentence of ours, and no
// member's or author's name. Once released it is stored for good: another shape is then a version 3.
import type { Day, Instant, Month } from '@facility/domain/calendar';
import type { ClassKind } from '@facility/domain/vocabulary';
import type * as V1 from './version1';

export interface RecordedRule extends V1.Rule {
  role?: 'assistant';
  minAmount?: number;
  maxAmount?: number;
  saleKind?: 'new' | 'renewal';
  /** Set on a payment that was made after its sale. */
  isBalance?: true;
  salesOf?: string[];
  teamNames?: string[];
}

export type RecordedClass = V1.Class;

export interface RecordedOutcome extends V1.Outcome<V1.LeftOutReason | 'assisted' | 'led'> {
  assisted?: true;
}

export interface RecordedPayment extends V1.Payment {
  saleKind?: 'new' | 'renewal';
  /** Set on a shared payment: whose shares `amount` is made of. */
  credits?: { instructorId: string; instructorName: string | null; pct: number }[];
  /** Set where `amount` is only some of the shares. */
  wholeAmount?: number;
}

interface RecordedBackPayLine {
  type: 'rule' | 'refunds';
  rule: Omit<RecordedRule, 'id'>;
  quantity: number;
  amount: number;
  limited?: { atLeast: number; atMost: number; heads: number };
}

export type RecordedBackPay = Record<'was' | 'now', RecordedBackPayLine[]>;

export interface RecordedAdjustment extends Omit<V1.Adjustment, 'createdAt'> {
  backPay?: RecordedBackPay;
  createdAt: Instant;
}

export type RecordedLine = V1.Working &
  (
    | {
        type: 'rule';
        rule: RecordedRule;
        conditionMet: boolean;
        thresholds: V1.Threshold[];
        limited?: { atLeast: number; atMost: number; heads: number };
      }
    | { type: 'teamRefund'; rule: RecordedRule; saleMonth: Month }
    | { type: 'refund'; rule: RecordedRule; refund: RecordedPayment }
    | { type: 'adjustment'; adjustment: RecordedAdjustment }
    | { type: 'reversal'; adjustment: RecordedAdjustment; refund: RecordedPayment; saleAmount: number }
  );

export type RecordedFact = { quantity: number } & (
  | Extract<V1.Fact, { type: 'days' | 'member' | 'visit' }>
  | { type: 'class'; class: RecordedClass; heads: number; pay?: number; limit?: 'least' | 'most' }
  | { type: 'payment'; payment: RecordedPayment }
  | { type: 'adjustment'; adjustment: RecordedAdjustment }
);

export interface RecordedRow extends V1.Row {
  assistedClasses: number;
  advanceIn: number;
  advanced: number;
  toTransfer: number;
  advanceOut: number;
}

export interface RecordedAdvance {
  id: string;
  amount: number;
  paidOn: Day;
  authorId: string;
}

export interface RecordedStatement extends RecordedRow {
  withholding: V1.Statement['withholding'];
  lines: RecordedLine[];
  advances: RecordedAdvance[];
}

export interface RecordedSummary extends Omit<V1.Summary, 'instructors'> {
  instructors: RecordedRow[];
}

// The month's inputs, whole and whatever its rules looked at, so that other rules can be tried on them.

export interface SessionInput {
  id: string;
  classTypeId: string;
  kind: ClassKind;
  instructorId: string | null;
  assistantIds: readonly string[];
  day: Day;
  startsAt: Instant;
  endsAt: Instant;
  cancelled: boolean;
  visits: { memberId: string; status: 'attended' | 'noShow' | 'reserved'; value: number }[];
}

export interface SaleInput {
  id: string;
  day: Day;
  amount: number;
  credits: readonly { instructorId: string; pct: number }[];
  kind: 'new' | 'renewal';
}

export interface RefundInput {
  id: string;
  day: Day;
  paidAt: Instant;
  amount: number;
  sale: SaleInput | null;
}
