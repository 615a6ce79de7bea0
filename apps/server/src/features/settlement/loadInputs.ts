import type { Month } from '@facility/domain/calendar';
import { sum } from '@facility/domain/money';
import { isLocked } from '@facility/domain/openMonth';
import { sellersOf } from '@facility/domain/settlement/credited';
import { groupBy, VISIT_STATUSES } from '@facility/domain/settlement/inputs';
import type { MonthInputs, Refund, SessionRecord } from '@facility/domain/settlement/inputs';
import type { PayRule } from '@facility/domain/settlement/payRule';
import { commissionRules, rulesInForce } from '@facility/domain/settlement/ruleLines';
import { lateRefundsIn } from '@facility/domain/settlement/workload';
import { withholdingOf } from '../../records/pay/ruleRepository';
import type { Books } from './books';
import { listAdjustments, listExpenses } from './repository/entries';
import type { StoredAdjustment } from './repository/entries';
import { listCommissionRules } from './repository/locked';
import { listRefunds, listSales, netSalesIn } from './repository/payments';
import { scopeOf } from './repository/scope';
import type { Scope } from './repository/scope';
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

function loadSessions(books: Books, scope: Scope): Promise<SessionRecord[]> {
  const inForce = rulesInForce(books.rules, scope.month);
  const details = TALLY_PARTS.flatMap(([kind, part]): Detail[] => {
    const rules = inForce.filter((rule) => rule.kind === kind);
    const instructorIds = [...new Set(rules.map((rule) => rule.instructorId))];
    const ofAssisted = rules.some((rule) => rule.role === 'assistant');
    const statuses = rules.some((rule) => rule.countNoShows) ? VISIT_STATUSES : (['attended'] as const);
    return rules.length > 0 ? [{ part, instructorIds, ofAssisted, statuses }] : [];
  });
  return listSessions(books.db, scope, details, books.now);
}

/** A locked month's rates come from its record; an open one's follow from its rules and net sales. */
async function commissionsPaid(books: Books, month: Month): Promise<PayRule[]> {
  const { db, facility } = books;
  const corrected = books.unsaved?.commissions.get(month);
  if (corrected) return corrected;
  if (isLocked(facility, month)) {
    return listCommissionRules(
      db,
      { facilityId: facility.id, month },
      books.instructors.map(({ id }) => id),
    );
  }
  const rules = rulesInForce(books.rules, month).filter(({ kind }) => kind === 'salesPct');
  const sellers = new Set(
    rules.filter(({ aboveNetSales }) => aboveNetSales !== undefined).flatMap(sellersOf),
  );
  const net = sellers.size > 0 ? await netSalesIn(db, scopeOf(facility, month, [...sellers])) : undefined;
  return commissionRules(rules, month, (rule) => sum(sellersOf(rule).map((id) => net?.get(id) ?? 0)));
}

async function loadCommissions(books: Books, refunds: Refund[]): Promise<MonthInputs['commissionsIn']> {
  const paid = new Map<Month, Map<string, PayRule[]>>();
  const refunded = lateRefundsIn(refunds).filter(
    ({ sale }) => sale.credits.length > 0 && books.instructors.length > 0,
  );
  for (const month of new Set(refunded.map(({ soldIn }) => soldIn))) {
    paid.set(
      month,
      groupBy(await commissionsPaid(books, month), (rule) => rule.instructorId),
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
  const scope = { ...scopeOf(facility, month, books.instructorIds), keptRows: books.keptRows };
  const refunds = await listRefunds(db, scope);
  const sellers = new Set([...books.instructors.map(({ id }) => id), ...rules.flatMap(sellersOf)]);
  const sales = await listSales(db, { ...scope, instructorIds: books.instructorIds && [...sellers] });
  const expenses = await listExpenses(db, facility.id, month);
  const unsaved = books.unsaved?.adjustments.filter((adjustment) => adjustment.month === month) ?? [];
  const adjustments = [...(await listAdjustments(db, scope)), ...unsaved];
  const sessions = withClasses ? await loadSessions(books, scope) : [];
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
