import type { Day, Month } from '@facility/domain/calendar';
import type { Currency } from '@facility/domain/money';
import type { PayRule } from '@facility/domain/settlement/payRule';
import type { Db } from '../../../database/database';
import type { Row } from '../../../database/tables';
import { fromJson } from '../../../database/tables/columns';
import type { StatementKey } from '../../../records/pay/entryRepository';
import { PART_SIZE } from '../../../records/pay/lockedRepository';
import type { MonthKey } from '../../../records/pay/lockedRepository';
import type { ExpenseView, StatementBody, StatementRow, TotalsView } from '../schemas';

export interface MonthSummary {
  facilityName: string;
  currency: Currency;
  totals: TotalsView;
  instructors: StatementRow[];
  expenses: ExpenseView[];
  fingerprint: string;
}

/** The lock that covers a month: its own, or for the empty months before the first lock, that one. */
export const findLock = (
  db: Db,
  { facilityId, month }: MonthKey,
): Promise<Pick<Row<'lockedMonths'>, 'month' | 'lockedAt' | 'lockedBy'>> =>
  db
    .selectFrom('lockedMonths')
    .select(['month', 'lockedAt', 'lockedBy'])
    .where('facilityId', '=', facilityId)
    .where('month', '>=', month)
    .orderBy('month')
    .limit(1)
    .executeTakeFirstOrThrow();

export async function findSummary(db: Db, key: MonthKey): Promise<MonthSummary | undefined> {
  const row = await db
    .selectFrom('lockedMonths')
    .select('summary')
    .where((eb) => eb.and(key))
    .executeTakeFirst();
  return row && (fromJson(row.summary) as MonthSummary);
}

export const findLockedTotals = (
  db: Db,
  key: MonthKey,
): Promise<Pick<Row<'lockedMonths'>, 'income' | 'expenses'> | undefined> =>
  db
    .selectFrom('lockedMonths')
    .select(['income', 'expenses'])
    .where((eb) => eb.and(key))
    .executeTakeFirst();

export async function findStatement(db: Db, key: StatementKey): Promise<StatementBody | undefined> {
  const row = await db
    .selectFrom('lockedStatements')
    .select('body')
    .where((eb) => eb.and(key))
    .executeTakeFirst();
  return row && (fromJson(row.body) as StatementBody);
}

export const listLockedPay = (
  db: Db,
  facilityId: string,
  instructorId: string,
  months: readonly Month[],
): Promise<{ month: Month; total: number; payable: number; paidOn: Day | null }[]> =>
  db
    .selectFrom('lockedStatements as statement')
    .leftJoin('payouts', (join) =>
      join
        .onRef('payouts.facilityId', '=', 'statement.facilityId')
        .onRef('payouts.month', '=', 'statement.month')
        .onRef('payouts.instructorId', '=', 'statement.instructorId'),
    )
    .select(['statement.month', 'total', 'payable', 'paidOn'])
    .where('statement.facilityId', '=', facilityId)
    .where('statement.month', 'in', months)
    .where('statement.instructorId', '=', instructorId)
    .execute();

/** By instructor: what each still owed after the month. */
export async function listDebts(db: Db, key: MonthKey): Promise<Map<string, number>> {
  const rows = await db
    .selectFrom('lockedStatements')
    .select(['instructorId', 'carriedOut'])
    .where((eb) => eb.and(key))
    .where('carriedOut', '<', 0)
    .execute();
  return new Map(rows.map(({ instructorId, carriedOut }) => [instructorId, carriedOut]));
}

export async function listCommissionRules(
  db: Db,
  key: MonthKey,
  instructorIds: readonly string[],
): Promise<PayRule[]> {
  const rows = await db
    .selectFrom('lockedStatements')
    .select('commissionRules')
    .where((eb) => eb.and(key))
    .where('instructorId', 'in', instructorIds)
    .execute();
  return rows.flatMap(({ commissionRules }) => fromJson(commissionRules));
}

/** Up to `count` items of a stored list, from position `start`. */
export async function readList<T>(db: Db, key: MonthKey, list: string, start = 0, count = 1e9): Promise<T[]> {
  const rows = await db
    .selectFrom('lockedLists')
    .select('items')
    .where((eb) => eb.and({ ...key, list }))
    .where('part', '>=', Math.floor(start / PART_SIZE))
    .where('part', '<', Math.ceil((start + count) / PART_SIZE))
    .orderBy('part')
    .execute();
  const skip = start % PART_SIZE;
  return rows.flatMap(({ items }) => fromJson(items) as T[]).slice(skip, skip + count);
}
