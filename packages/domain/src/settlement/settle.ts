import { sum } from '../money';
import { adjustmentLines, reversalLines } from './adjustmentLines';
import { totalOf } from './credited';
import type { MonthInputs, Refund } from './inputs';
import type { Line } from './lines';
import { payoutOf } from './payout';
import type { Payout } from './payout';
import { refundLines, ruleLines } from './ruleLines';
import { refundsEarlierSale, workloadsOf } from './workload';
import type { Workload } from './workload';

export interface Statement {
  work: Workload;
  lines: Line[];
  payout: Payout;
}

/** `sales` are the month's purchases, `refunds` undo those, and `earlierRefunds` undo earlier months'. */
export const INCOME_GROUPS = ['earlierRefunds', 'refunds', 'sales'] as const;
export type IncomeGroup = (typeof INCOME_GROUPS)[number];

export interface MonthTotals {
  income: number;
  /** Refund amounts are negative, so the groups add up to `income`. */
  incomeGroups: Record<IncomeGroup, { count: number; amount: number }>;
  instructorPay: number;
  otherExpenses: number;
  expenses: number;
  result: number;
}

export interface Settlement {
  statements: Statement[];
  totals: MonthTotals;
}

function statementOf(work: Workload): Statement {
  const lines = [...ruleLines(work), ...refundLines(work), ...adjustmentLines(work), ...reversalLines(work)];
  return { work, lines, payout: payoutOf(totalOf(lines), work.payee.carriedIn, work.payee.withholding) };
}

function totalsOf(inputs: MonthInputs, statements: readonly Statement[]): MonthTotals {
  const refunded = (refunds: Refund[]) => ({ count: refunds.length, amount: 0 - totalOf(refunds) });
  const incomeGroups = {
    sales: { count: inputs.sales.length, amount: totalOf(inputs.sales) },
    refunds: refunded(inputs.refunds.filter((refund) => !refundsEarlierSale(refund))),
    earlierRefunds: refunded(inputs.refunds.filter(refundsEarlierSale)),
  };
  const income = totalOf(Object.values(incomeGroups));
  const instructorPay = sum(statements.map(({ payout }) => payout.total));
  const otherExpenses = sum(inputs.expenseEntries);
  const expenses = instructorPay + otherExpenses;
  return { income, incomeGroups, instructorPay, otherExpenses, expenses, result: income - expenses };
}

export function settleMonth(inputs: MonthInputs): Settlement {
  const statements = workloadsOf(inputs).map(statementOf);
  return { statements, totals: totalsOf(inputs, statements) };
}

/** Nothing at all ties the instructor to the month. */
export const isBlank = ({ work, lines, payout }: Statement): boolean =>
  lines.length + work.sessions.length + work.sales.length + work.refunds.length === 0 &&
  payout.carriedIn === 0;
