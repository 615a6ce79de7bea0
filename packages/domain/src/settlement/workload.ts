import type { Instant, Month } from '../calendar';
import { sum } from '../money';
import { isHeld } from './classes';
import { groupBy } from './inputs';
import type { Adjustment, MonthInputs, Payee, Refund, Sale, SessionRecord } from './inputs';
import type { PayRule } from './payRule';

/** One instructor's share of a month's inputs. */
export interface Workload {
  month: Month;
  now: Instant;
  payee: Payee;
  rules: readonly PayRule[];
  sessions: readonly SessionRecord[];
  held: readonly SessionRecord[];
  sales: readonly Sale[];
  refunds: readonly Refund[];
  netSales: number;
  /** Those of the month, and earlier ones that a refund may reverse. */
  adjustments: readonly Adjustment[];
  commissionsIn: (month: Month) => readonly PayRule[];
}

export const totalOf = (entries: readonly { amount: number }[]): number =>
  sum(entries.map((entry) => entry.amount));

export function workloadsOf(inputs: MonthInputs): Workload[] {
  const { month, now } = inputs;
  const rulesOf = groupBy(inputs.rules, (rule) => rule.instructorId);
  const sessionsOf = groupBy(inputs.sessions, (session) => session.instructorId);
  const salesOf = groupBy(inputs.sales, (sale) => sale.instructorId);
  const refundsOf = groupBy(inputs.refunds, (refund) => refund.sale?.instructorId);
  const adjustmentsOf = groupBy(inputs.adjustments, (adjustment) => adjustment.instructorId);
  return inputs.payees.map((payee) => {
    const sessions = sessionsOf.get(payee.id) ?? [];
    const sales = salesOf.get(payee.id) ?? [];
    const refunds = refundsOf.get(payee.id) ?? [];
    return {
      month,
      now,
      payee,
      rules: rulesOf.get(payee.id) ?? [],
      sessions,
      held: sessions.filter((session) => isHeld(session, now)),
      sales,
      refunds,
      netSales: totalOf(sales) - totalOf(refunds),
      adjustments: adjustmentsOf.get(payee.id) ?? [],
      commissionsIn: (earlier) => inputs.commissionsIn(payee.id, earlier),
    };
  });
}
