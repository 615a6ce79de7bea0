import { CURRENCIES } from '@facility/domain/money';
import { CLASS_LIMITS } from '@facility/domain/settlement/classes';
import { LEFT_OUT_REASONS } from '@facility/domain/settlement/leftOut';
import { LINE_UNITS } from '@facility/domain/settlement/lines';
import { SALE_KINDS } from '@facility/domain/settlement/payRule';
import { REVIEW_KINDS } from '@facility/domain/settlement/review';
import { TAX_KINDS } from '@facility/domain/settlement/withholding';
import { CLASS_COLOURS, CLASS_KINDS, PAYMENT_METHODS } from '@facility/domain/vocabulary';
import { z } from 'zod';
import { backPayWorking, payRuleTerms, withholding } from '../../records/pay/schemas';

const text = z.string();
const number = z.number();
/** Null once the person has deleted their account. */
const personName = text.nullable();

const ruleView = payRuleTerms.extend({
  id: text,
  classTypeNames: z.array(text).optional(),
  teamNames: z.array(text).optional(),
});

const classView = z.object({
  sessionId: text,
  className: text,
  classKind: z.enum(CLASS_KINDS),
  colour: z.enum(CLASS_COLOURS),
  day: text,
  startTime: text,
  endTime: text,
  minutes: number,
  attended: number,
  noShows: number,
});

export const paymentView = z.object({
  paymentId: text,
  type: z.enum(['purchase', 'refund']),
  day: text,
  /** Negative for a refund. */
  amount: number,
  method: z.enum(PAYMENT_METHODS),
  memberId: text,
  memberName: personName,
  passName: text,
  /** The purchase itself, or the one that a refund undoes. Null for the refund of a carried-over pass. */
  saleId: text.nullable(),
  saleMonth: text.nullable(),
  saleKind: z.enum(SALE_KINDS).optional(),
  isBalance: z.boolean().optional().describe('Paid later than its sale.'),
  /** Of a shared payment, the first of `credits`. */
  instructorId: text.nullable(),
  instructorName: text.nullable(),
  /** Set on a shared payment: whose shares `amount` is made of. */
  credits: z.array(z.object({ instructorId: text, instructorName: text.nullable(), pct: number })).optional(),
  /** Set where `amount` is only some of the shares. */
  wholeAmount: number.optional(),
});

const adjustmentView = z.object({
  id: text,
  month: text,
  amount: number,
  /** Empty for back pay, which has its working instead. */
  reason: text,
  backPay: backPayWorking.optional(),
  correctsMonth: text.nullable(),
  saleId: text.nullable(),
  authorId: text,
  authorName: personName,
  createdAt: text,
  day: text,
});

const working = { id: text, quantity: number, unit: z.enum(LINE_UNITS), amount: number };

const lineView = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('rule'),
    ...working,
    rule: ruleView,
    conditionMet: z.boolean(),
    thresholds: z.array(
      z.object({
        measure: z.enum(['classes', 'netSales']),
        threshold: number,
        current: number,
        toGo: number,
      }),
    ),
    /** How many classes pay the rule's least and its most, and the heads that the others pay for. */
    limited: z.object({ atLeast: number, atMost: number, heads: number }).optional(),
  }),
  z.object({ type: z.literal('refund'), ...working, rule: ruleView, refund: paymentView }),
  /** A refund line of a rule with `salesOf`. It names nobody. */
  z.object({ type: z.literal('teamRefund'), ...working, rule: ruleView, saleMonth: text }),
  z.object({ type: z.literal('adjustment'), ...working, adjustment: adjustmentView }),
  z.object({
    type: z.literal('reversal'),
    ...working,
    adjustment: adjustmentView,
    refund: paymentView,
    /** The line is the adjustment × quantity ÷ this: what was left of the sale when it was adjusted. */
    saleAmount: number,
  }),
]);

const member = { memberId: text, memberName: personName };

export const factView = z.discriminatedUnion('type', [
  z.object({ type: z.literal('days'), quantity: number, from: text, to: text }),
  z.object({
    type: z.literal('class'),
    quantity: number,
    class: classView,
    heads: number,
    /** What the class pays under a rule with a least or a most. */
    pay: number.optional(),
    limit: z.enum(CLASS_LIMITS).optional(),
  }),
  z.object({ type: z.literal('member'), quantity: number, ...member, visits: number }),
  z.object({
    type: z.literal('visit'),
    quantity: number,
    ...member,
    ...classView.pick({ sessionId: true, className: true, day: true, startTime: true }).shape,
    noShow: z.boolean(),
  }),
  z.object({ type: z.literal('payment'), quantity: number, payment: paymentView }),
  /** All that an instructor is shown of a team's payments. */
  z.object({ type: z.literal('teamTotal'), quantity: number }),
  z.object({ type: z.literal('adjustment'), quantity: number, adjustment: adjustmentView }),
]);

const leftOutReason = z.enum(LEFT_OUT_REASONS);
/** Set if the instructor was the session's assistant. */
const assisted = z.literal(true).optional();

/** A session and what became of it. `reason` says why no line counts it. */
export const classOutcomeView = classView.extend({
  held: z.boolean(),
  assisted,
  reason: leftOutReason.nullable(),
  missedBy: z.array(z.object({ lineId: text, reason: leftOutReason })),
});

export const leftOutView = classView.extend({ assisted, reason: leftOutReason });

export const changeView = z.object({
  id: text,
  subject: z.enum(['attendance', 'session', 'sale', 'credit', 'rule']),
  subjectId: text,
  summary: text,
  memberId: text.nullable(),
  memberName: personName,
  authorId: text,
  authorName: personName,
  at: text,
  day: text,
  time: text,
});

const lockView = z.object({ at: text, day: text, byId: text, byName: personName });

const period = {
  month: text,
  currency: z.enum(CURRENCIES),
  state: z.enum(['draft', 'locked']),
  lock: lockView.nullable(),
};

const payout = z.object({
  total: number,
  carriedIn: number,
  gross: number,
  taxes: z.array(z.object({ kind: z.enum(TAX_KINDS), pct: number, base: number, amount: number })),
  withheld: number,
  payable: number,
  carriedOut: number,
});

const statementRow = payout.extend({
  instructorId: text,
  instructorName: text,
  lastDay: text.nullable(),
  netSales: number,
  /** Those that they led. */
  heldClasses: number,
  assistedClasses: number.optional(),
  leftOutClasses: number,
  /** Whether any pay rule is in force in the month. */
  hasRules: z.boolean(),
  /** What earlier months' advances were above their pay. */
  advanceIn: number,
  /** The sum of the month's own advances. */
  advanced: number,
  /** Payable less both. What would be below zero is `advanceOut`, next month's `advanceIn`. */
  toTransfer: number,
  advanceOut: number,
});

const statementBody = statementRow.extend({
  withholding,
  lines: z.array(lineView),
  advances: z.array(
    z.object({ id: text, amount: number, paidOn: text, authorId: text, authorName: personName }),
  ),
});

export const statementView = statementBody.extend({ ...period, paidOn: text.nullable() });

const incomeGroup = z.object({ count: number, amount: number });

const totalsView = z.object({
  income: number,
  /** Refund amounts are negative. `earlierRefunds` undo sales of earlier months. */
  incomeGroups: z.object({ sales: incomeGroup, refunds: incomeGroup, earlierRefunds: incomeGroup }),
  instructorPay: number,
  otherExpenses: number,
  expenses: number,
  result: number,
});

export const chartMonth = totalsView
  .pick({ income: true, expenses: true, result: true })
  .extend({ month: text, state: period.state });

const openingCause = z.object({
  kind: z.enum(['salary', 'sale', 'refund', 'session', 'adjustment', 'expense']),
  id: text.describe('For a salary or an adjustment, the instructor’s. For a refund, the pass’s.'),
  name: text,
  day: text.nullable(),
});

export type OpeningCause = z.infer<typeof openingCause>;

export const lockBlocker = z.object({
  code: z.enum(['monthNotEnded', 'noShowsPending', 'jobUnfinished', 'earlierMonthOpen']),
  message: text,
  /** The month to lock first, and something in it that makes that necessary. */
  month: text.optional(),
  cause: openingCause.optional(),
});

export const overview = totalsView.extend({
  ...period,
  /** The facility's running month. */
  currentMonth: text,
  previous: chartMonth,
  instructors: z.array(statementRow.extend({ paidOn: text.nullable() })),
  /** To send with the lock. */
  fingerprint: text,
  /** Why a draft cannot be locked yet. */
  lockBlocker: lockBlocker.nullable(),
});

export const historyMonth = z.object({
  month: text,
  state: period.state,
  total: number,
  payable: number,
  paidOn: text.nullable(),
});

export const expenseView = z.object({ id: text, month: text, label: text, amount: number });

export const findingView = z.object({
  kind: z.enum(REVIEW_KINDS),
  instructorId: text.nullable(),
  instructorName: text.nullable(),
  class: classView.optional(),
  payment: paymentView.optional(),
  lineId: text.optional(),
  /** A pay rule, and its first day in the month with two rates or with none. */
  rule: z.object({ id: text, kind: payRuleTerms.shape.kind, day: text }).optional(),
  reason: leftOutReason.optional(),
  /** Visits that the instructor marked, or an empty class's no-shows. */
  count: number.optional(),
  /** The sale, the month's refunds, the total or the debt. */
  amount: number.optional(),
  previousAmount: number.optional(),
});

/** Only the kinds with findings, each with its first few. */
export const reviewView = z.object({
  groups: z.array(z.object({ kind: z.enum(REVIEW_KINDS), count: number, items: z.array(findingView) })),
});

export const previewView = z.object({ before: statementView, after: statementBody, difference: number });

export type RuleView = z.infer<typeof ruleView>;
export type ClassView = z.infer<typeof classView>;
export type PaymentView = z.infer<typeof paymentView>;
export type AdjustmentView = z.infer<typeof adjustmentView>;
export type LineView = z.infer<typeof lineView>;
export type FactView = z.infer<typeof factView>;
export type ClassOutcomeView = z.infer<typeof classOutcomeView>;
export type LeftOutView = z.infer<typeof leftOutView>;
export type LockView = z.infer<typeof lockView>;
export type StatementRow = z.infer<typeof statementRow>;
export type StatementBody = z.infer<typeof statementBody>;
export type StatementView = z.infer<typeof statementView>;
export type ChartMonth = z.infer<typeof chartMonth>;
export type LockBlocker = z.infer<typeof lockBlocker>;
export type Overview = z.infer<typeof overview>;
export type HistoryMonth = z.infer<typeof historyMonth>;
export type ExpenseView = z.infer<typeof expenseView>;
export type FindingView = z.infer<typeof findingView>;
export type ReviewView = z.infer<typeof reviewView>;
export type PreviewView = z.infer<typeof previewView>;
export type ChangeView = z.infer<typeof changeView>;
export type TotalsView = z.infer<typeof totalsView>;
