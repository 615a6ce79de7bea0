// A month locked in format 1. Such rows can never be rewritten, so neither can these types.
import type { Day, Month } from '@facility/domain/calendar';
import type { Currency } from '@facility/domain/money';
import type { ClassColour, ClassKind, PaymentMethod } from '@facility/domain/vocabulary';

export interface Rule {
  id: string;
  kind:
    | 'base'
    | 'perMember'
    | 'perGroupClass'
    | 'excessClass'
    | 'excessSales'
    | 'salesPct'
    | 'perPrivateClass'
    | 'perHour'
    | 'perAttendee'
    | 'lessonValuePct';
  startsOn: Day;
  endsOn?: Day;
  amount?: number;
  pct?: number;
  threshold?: number;
  maxHeads?: number;
  classTypeIds?: string[];
  classTypeNames?: string[];
  minHeads?: number;
  countNoShows?: boolean;
  aboveNetSales?: number;
}

export interface Class {
  sessionId: string;
  className: string;
  classKind: ClassKind;
  colour: ClassColour;
  day: Day;
  startTime: string;
  endTime: string;
  minutes: number;
  attended: number;
  noShows: number;
}

export type LeftOutReason =
  | 'space'
  | 'cancelled'
  | 'notEnded'
  | 'noAttendance'
  | 'otherKind'
  | 'otherClassType'
  | 'notInForce'
  | 'tooFewHeads'
  | 'salesCondition'
  | 'coveredByBase'
  | 'noRule';

export interface Outcome<Reason = LeftOutReason> extends Class {
  held: boolean;
  /** Why no line counts the class. */
  reason: Reason | null;
  missedBy: { lineId: string; reason: Reason }[];
}

export interface Payment {
  paymentId: string;
  type: 'purchase' | 'refund';
  day: Day;
  /** Negative for a refund. */
  amount: number;
  method: PaymentMethod;
  memberId: string;
  passName: string;
  saleId: string | null;
  saleMonth: Month | null;
  instructorId: string | null;
  instructorName: string | null;
}

export interface Adjustment {
  id: string;
  month: Month;
  amount: number;
  reason: string;
  correctsMonth: Month | null;
  saleId: string | null;
  authorId: string;
  /** In ISO 8601. */
  createdAt: string;
  day: Day;
}

export interface Working {
  id: string;
  quantity: number;
  unit: 'days' | 'members' | 'classes' | 'minutes' | 'heads' | 'money';
  amount: number;
}

export interface Threshold {
  measure: 'classes' | 'netSales';
  threshold: number;
  current: number;
  toGo: number;
}

export type Line = Working &
  (
    | { type: 'rule'; rule: Rule; conditionMet: boolean; thresholds: Threshold[] }
    | { type: 'refund'; rule: Rule; refund: Payment }
    | { type: 'adjustment'; adjustment: Adjustment }
    | { type: 'reversal'; adjustment: Adjustment; refund: Payment; saleAmount: number }
  );

export type Visit = Pick<Class, 'sessionId' | 'className' | 'day' | 'startTime'> & {
  memberId: string;
  noShow: boolean;
};

export type Fact = { quantity: number } & (
  | { type: 'days'; from: Day; to: Day }
  | { type: 'class'; class: Class; heads: number }
  | { type: 'member'; memberId: string; visits: number }
  | ({ type: 'visit' } & Visit)
  | { type: 'payment'; payment: Payment }
  | { type: 'adjustment'; adjustment: Adjustment }
);

export interface Row {
  instructorId: string;
  instructorName: string;
  lastDay: Day | null;
  netSales: number;
  heldClasses: number;
  leftOutClasses: number;
  hasRules: boolean;
  total: number;
  carriedIn: number;
  gross: number;
  taxes: {
    kind: 'withholding' | 'incomeTax' | 'localIncomeTax';
    pct: number;
    base: number;
    amount: number;
  }[];
  withheld: number;
  payable: number;
  carriedOut: number;
}

export interface Statement extends Row {
  withholding: { kind: 'none' } | { kind: 'percent'; pct: number } | { kind: 'koreanFreelancer' };
  lines: Line[];
}

export interface Summary {
  facilityName: string;
  currency: Currency;
  totals: {
    income: number;
    incomeGroups: Record<'sales' | 'refunds' | 'earlierRefunds', { count: number; amount: number }>;
    instructorPay: number;
    otherExpenses: number;
    expenses: number;
    result: number;
  };
  instructors: Row[];
  expenses: { id: string; month: Month; label: string; amount: number }[];
  fingerprint: string;
}
