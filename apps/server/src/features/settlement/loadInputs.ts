import { monthOf } from '@facility/domain/calendar';
import type { Month } from '@facility/domain/calendar';
import { isLocked } from '@facility/domain/openMonth';
import { groupBy, VISIT_STATUSES } from '@facility/domain/settlement/inputs';
import type { MonthInputs, Refund, SessionRecord } from '@facility/domain/settlement/inputs';
import type { PayRule } from '@facility/domain/settlement/payRule';
import { commissionRules, refundsEarlierSale, rulesInForce } from '@facility/domain/settlement/ruleLines';
import { withholdingOf } from '../../records/pay/ruleRepository';
import type { Books } from './books';
import { listAdjustments, listExpenses } from './repository/entries';
import type { StoredAdjustment } from './repository/entries';
import { listCommissionRules } from './repository/locked';
import { listRefunds, listSales, netSalesIn } from './repository/payments';
import { scopeOf } from './repository/scope';
import { listSessions } from './repository/sessions';
import type { Detail } from './repository/tallies';
import type { ExpenseView } from './schemas';

/** By instructor. Those who owe nothing are left out. */
export type Debts = ReadonlyMap<string, number>;

export interface LoadedInputs extends MonthInputs {
  adjustments: StoredAdjustment[];
  expenses: ExpenseView[];
}

const TALLY_PARTS = [
  ['lessonValuePct', 'value'],
  ['perMember', 'memberIds'],
] as const;

function loadSessions(books: Books, month: Month): Promise<SessionRecord[]> {
  const inForce = rulesInForce(books.rules, month);
  const details = TALLY_PARTS.flatMap(([kind, part]): Detail[] => {
    const rules = inForce.filter((rule) => rule.kind === kind);
    const instructorIds = [...new Set(rules.map((rule) => rule.instructorId))];
    const statuses = rules.some((rule) => rule.countNoShows) ? VISIT_STATUSES : (['attended'] as const);
    return rules.length > 0 ? [{ part, instructorIds, statuses }] : [];
  });
  return listSessions(books.db, scopeOf(books.facility, month, books.instructorIds), details, books.now);
}

/** A locked month's rates come from its record; an open one's follow from its rules and net sales. */
async function commissionsPaid(books: Books, month: Month, instructorIds: string[]): Promise<PayRule[]> {
  const { db, facility } = books;
  if (isLocked(facility, month)) {
    return listCommissionRules(db, { facilityId: facility.id, month }, instructorIds);
  }
  const rules = books.rules.filter(({ kind }) => kind === 'salesPct');
  const conditional = rules.some(({ aboveNetSales }) => aboveNetSales !== undefined);
  const netSales = conditional ? await netSalesIn(db, scopeOf(facility, month, instructorIds)) : undefined;
  return rules.flatMap((rule) => commissionRules([rule], month, netSales?.get(rule.instructorId) ?? 0));
}

async function loadCommissions(books: Books, refunds: Refund[]): Promise<MonthInputs['commissionsIn']> {
  const paid = new Map<Month, Map<string, PayRule[]>>();
  const refunded = refunds.filter(refundsEarlierSale).flatMap(({ sale }) => sale ?? []);
  for (const [month, sales] of groupBy(refunded, ({ day }) => monthOf(day))) {
    const credited = new Set(sales.map((sale) => sale.instructorId));
    const instructorIds = books.instructors.map(({ id }) => id).filter((id) => credited.has(id));
    if (instructorIds.length === 0) continue;
    const rules = await commissionsPaid(books, month, instructorIds);
    paid.set(
      month,
      groupBy(rules, (rule) => rule.instructorId),
    );
  }
  return (instructorId, month) => paid.get(month)?.get(instructorId) ?? [];
}

export async function loadInputs(
  books: Books,
  month: Month,
  debts: Debts,
  { withClasses } = { withClasses: true },
): Promise<LoadedInputs> {
  const { db, facility, now, rules } = books;
  const scope = scopeOf(facility, month, books.instructorIds);
  const refunds = await listRefunds(db, scope);
  const sales = await listSales(db, scope);
  const expenses = await listExpenses(db, facility.id, month);
  const adjustments = await listAdjustments(db, scope);
  const sessions = withClasses ? await loadSessions(books, month) : [];
  return {
    month,
    now,
    rules,
    sessions,
    refunds,
    expenses,
    expenseEntries: expenses.map(({ amount }) => amount),
    sales,
    adjustments,
    commissionsIn: await loadCommissions(books, refunds),
    payees: books.instructors.map((instructor) => ({
      id: instructor.id,
      withholding: withholdingOf(instructor),
      carriedIn: debts.get(instructor.id) ?? 0,
    })),
  };
}
