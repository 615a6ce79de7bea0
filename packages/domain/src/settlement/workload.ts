import { monthOf } from '../calendar';
import type { Instant, Month } from '../calendar';
import { isHeld } from './classes';
import { byInstructor, creditedTo, netOf } from './credited';
import { addTo, groupBy } from './inputs';
import type { Adjustment, MonthInputs, Payee, Payments, Refund, Sale, SessionRecord } from './inputs';
import type { PayRule } from './payRule';

/** A refund of an earlier month's sale. */
interface LateRefund {
  whole: Refund;
  sale: Sale;
  soldIn: Month;
}

/** One instructor's share of a month's inputs. Of a shared payment it holds their part. */
export interface Workload extends Payments {
  month: Month;
  now: Instant;
  payee: Payee;
  rules: readonly PayRule[];
  /** Those that they led, and those that they assisted. */
  sessions: readonly SessionRecord[];
  held: readonly SessionRecord[];
  netSales: number;
  /** The month's payments, whole and whoever's they are, from which a team's are taken. */
  everyone: Payments;
  /** Everyone's. */
  lateRefunds: readonly LateRefund[];
  /** Those of the month, and earlier ones that a refund may reverse. */
  adjustments: readonly Adjustment[];
  commissionsIn: (month: Month) => readonly PayRule[];
}

/** The sales that a rule looks at: its team's, or else its owner's. */
export const paymentsSeenBy = (rule: PayRule, work: Workload): Payments =>
  rule.salesOf ? creditedTo(work.everyone, rule.salesOf) : work;

export const refundsEarlierSale = ({ sale, day }: Refund): boolean =>
  !sale || monthOf(sale.day) < monthOf(day);

export const lateRefundsIn = (refunds: readonly Refund[]): LateRefund[] =>
  refunds
    .filter(refundsEarlierSale)
    .flatMap((whole) => (whole.sale ? { whole, sale: whole.sale, soldIn: monthOf(whole.sale.day) } : []));

function sessionsByInstructor(sessions: readonly SessionRecord[]): Map<string | null, SessionRecord[]> {
  const groups = new Map<string | null, SessionRecord[]>();
  for (const session of sessions) {
    addTo(groups, session.instructorId, session);
    for (const assistantId of session.assistantIds) addTo(groups, assistantId, session);
  }
  return groups;
}

export function workloadsOf(inputs: MonthInputs): Workload[] {
  const { month, now } = inputs;
  const rulesOf = groupBy(inputs.rules, (rule) => rule.instructorId);
  const sessionsOf = sessionsByInstructor(inputs.sessions);
  const salesOf = byInstructor(inputs.sales);
  const refundsOf = byInstructor(inputs.refunds);
  const adjustmentsOf = groupBy(inputs.adjustments, (adjustment) => adjustment.instructorId);
  const lateRefunds = lateRefundsIn(inputs.refunds);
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
      netSales: netOf({ sales, refunds }),
      everyone: { sales: inputs.sales, refunds: inputs.refunds },
      lateRefunds,
      adjustments: adjustmentsOf.get(payee.id) ?? [],
      commissionsIn: (earlier) => inputs.commissionsIn(payee.id, earlier),
    };
  });
}
