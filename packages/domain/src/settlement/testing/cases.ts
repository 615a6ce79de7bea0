import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { monthOf } from '../../calendar';
import type { Month } from '../../calendar';
import type { Credit } from '../../credits';
import { scale, sum } from '../../money';
import type { BookingStatus, ClassKind } from '../../vocabulary';
import { dayAt } from '../../zones';
import { creditedTo, netOf, sellersOf } from '../credited';
import type { Adjustment, MonthInputs, Refund, Sale, SessionRecord, Tally, Visit } from '../inputs';
import type { PayRule } from '../payRule';
import { commissionRules } from '../ruleLines';
import { settleMonth } from '../settle';
import type { Settlement } from '../settle';
import type { Withholding } from '../withholding';

export interface CasePayment {
  id: string;
  type: 'purchase' | 'refund';
  status: 'pending' | 'paid' | 'failed';
  amount: number;
  paidAt: string;
  instructorId?: string;
  /** In place of `instructorId`, for a shared sale. */
  credits?: Credit[];
  renewal?: boolean;
  /** Absent for a period pass. */
  sessions?: number;
  /** The agreed price, where this is the first of a sale's payments and pays only part of it. */
  price?: number;
  /** On a later payment of a sale: its first one, whose credit and kind it takes. */
  paymentOf?: string;
  refundOf?: string;
}

export interface CaseSession {
  id: string;
  classTypeId: string;
  instructorId?: string;
  assistantIds?: string[];
  startsAt: string;
  endsAt: string;
  cancelled: boolean;
  bookings: { memberId: string; status: BookingStatus; paymentId?: string }[];
}

export interface ExpectedLine {
  ruleId: string;
  refundId?: string;
  amount: number;
}

export interface ExpectedStatement {
  netSales: number;
  lines: ExpectedLine[];
  total: number;
  carriedIn: number;
  withheld: number;
  payable: number;
}

export interface ExpectedMonth {
  income: number;
  expenses: number;
  instructors: Record<string, ExpectedStatement>;
}

export interface Scenario {
  timeZone: string;
  now: string;
  instructors: { id: string; withholding?: Withholding }[];
  classTypes: { id: string; kind: ClassKind }[];
  rules: PayRule[];
  sessions: CaseSession[];
  payments: CasePayment[];
  adjustments: { instructorId: string; month: Month; amount: number; paymentId?: string }[];
  expenses: { month: Month; amount: number }[];
}

export interface SettlementCase extends Scenario {
  name: string;
  expected: Record<Month, ExpectedMonth>;
}

/** The project's own cases, or the file that `SETTLEMENT_CASES` names from where npm was run. */
export function readCases(path = process.env.SETTLEMENT_CASES): SettlementCase[] {
  const file = path ? resolve(process.env.INIT_CWD ?? '.', path) : new URL('cases.json', import.meta.url);
  return JSON.parse(
    readFileSync(file, 'utf8'),
    (_, value: unknown) => value ?? undefined,
  ) as SettlementCase[];
}

const lineKey = ({ ruleId, refundId }: ExpectedLine): string => `${ruleId} ${refundId ?? ''}`;

/** The format lists lines in any order, and only those that are not zero. */
export const comparable = (figures: ExpectedMonth): ExpectedMonth => ({
  ...figures,
  instructors: Object.fromEntries(
    Object.entries(figures.instructors).map(([id, statement]) => {
      const lines = statement.lines.filter(({ amount }) => amount !== 0);
      return [id, { ...statement, lines: lines.sort((a, b) => lineKey(a).localeCompare(lineKey(b))) }];
    }),
  ),
});

export function visitValueOf(scenario: Scenario, paymentId: string | undefined): number {
  const purchase = scenario.payments.find(({ id }) => id === paymentId);
  return purchase?.status === 'paid' && purchase.sessions
    ? scale(purchase.price ?? purchase.amount, 1, purchase.sessions)
    : 0;
}

export const visitsIn = (scenario: Scenario, session: CaseSession): Visit[] =>
  session.bookings.flatMap(({ memberId, status, paymentId }) =>
    status === 'cancelled' ? [] : [{ memberId, status, value: visitValueOf(scenario, paymentId) }],
  );

function required<T>(record: T | undefined, description: string): T {
  if (record === undefined) throw new Error(`The case has no ${description}.`);
  return record;
}

function sessionRecord(scenario: Scenario, session: CaseSession): SessionRecord {
  const visits = visitsIn(scenario, session);
  const tally = (status: BookingStatus): Tally => {
    const own = visits.filter((visit) => visit.status === status);
    const value = sum(own.map((visit) => visit.value));
    return { count: own.length, value, memberIds: own.map((visit) => visit.memberId) };
  };
  const classType = scenario.classTypes.find(({ id }) => id === session.classTypeId);
  return {
    id: session.id,
    classTypeId: session.classTypeId,
    kind: required(classType, `class type ${session.classTypeId}`).kind,
    instructorId: session.instructorId ?? null,
    assistantIds: session.assistantIds ?? [],
    day: dayAt(Date.parse(session.startsAt), scenario.timeZone),
    startsAt: Date.parse(session.startsAt),
    endsAt: Date.parse(session.endsAt),
    cancelled: session.cancelled,
    attended: tally('attended'),
    noShow: tally('noShow'),
    reserved: tally('reserved'),
  };
}

/** A scenario in the product's own terms, as the server would load it. */
export function inputsOf(
  scenario: Scenario,
  month: Month,
  carriedIn: ReadonlyMap<string, number> = new Map(),
): MonthInputs {
  const payment = (id: string | undefined): CasePayment =>
    required(
      scenario.payments.find((candidate) => candidate.id === id),
      `payment ${id}`,
    );
  const saleOf = ({ id, paidAt, amount, paymentOf = id }: CasePayment): Sale => {
    const { instructorId, credits, renewal } = payment(paymentOf);
    return {
      id,
      credits: credits ?? (instructorId ? [{ instructorId, pct: 100 }] : []),
      kind: renewal ? 'renewal' : 'new',
      day: dayAt(Date.parse(paidAt), scenario.timeZone),
      amount,
    };
  };
  const paid = scenario.payments.filter(({ status }) => status === 'paid');
  const sales = paid.filter(({ type }) => type === 'purchase').map(saleOf);
  const refunds = paid
    .filter(({ type }) => type === 'refund')
    .map((refund): Refund => {
      const { id, day, amount } = saleOf(refund);
      return { id, day, amount, paidAt: Date.parse(refund.paidAt), sale: saleOf(payment(refund.refundOf)) };
    });
  const during = <T extends { day: string }>(entries: T[], when: Month): T[] =>
    entries.filter(({ day }) => monthOf(day) === when);

  return {
    month,
    now: Date.parse(scenario.now),
    payees: scenario.instructors.map(({ id, withholding }) => ({
      id,
      withholding: withholding ?? { kind: 'none' },
      carriedIn: carriedIn.get(id) ?? 0,
    })),
    rules: scenario.rules,
    sessions: during(
      scenario.sessions.map((session) => sessionRecord(scenario, session)),
      month,
    ),
    sales: during(sales, month),
    refunds: during(refunds, month),
    adjustments: scenario.adjustments
      .map(({ paymentId, ...adjustment }, index): Adjustment => {
        const sale = paymentId
          ? { paymentIds: [paymentId], unrefunded: payment(paymentId).amount }
          : undefined;
        return { ...adjustment, id: `adjustment${index}`, createdAt: 0, sale };
      })
      .filter((adjustment) => adjustment.month <= month),
    expenseEntries: scenario.expenses.filter((entry) => entry.month === month).map(({ amount }) => amount),
    commissionsIn: (instructorId, earlier) =>
      commissionRules(
        scenario.rules.filter((rule) => rule.instructorId === instructorId),
        earlier,
        (rule) =>
          netOf(
            creditedTo({ sales: during(sales, earlier), refunds: during(refunds, earlier) }, sellersOf(rule)),
          ),
      ),
  };
}

/** Settles consecutive months, the first with nothing carried in. */
export function settleInOrder(scenario: Scenario, months: readonly Month[]): Settlement[] {
  let carried = new Map<string, number>();
  return months.map((month) => {
    const settlement = settleMonth(inputsOf(scenario, month, carried));
    carried = new Map(settlement.statements.map(({ work, payout }) => [work.payee.id, payout.carriedOut]));
    return settlement;
  });
}

/** A settlement in the terms of a case's `expected`. */
export const figuresOf = ({ statements, totals }: Settlement): ExpectedMonth => ({
  income: totals.income,
  expenses: totals.expenses,
  instructors: Object.fromEntries(
    statements.map(({ work, lines, payout: { total, carriedIn, withheld, payable } }) => [
      work.payee.id,
      {
        netSales: work.netSales,
        lines: lines.flatMap((line): ExpectedLine[] => {
          if (line.type === 'rule') return [{ ruleId: line.rule.id, amount: line.amount }];
          if (line.type !== 'refund') return [];
          return [{ ruleId: line.rule.id, refundId: line.refund.id, amount: line.amount }];
        }),
        total,
        carriedIn,
        withheld,
        payable,
      },
    ]),
  ),
});
