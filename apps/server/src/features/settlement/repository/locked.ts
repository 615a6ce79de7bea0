import type { Day, Month } from '@facility/domain/calendar';
import type { PayRule } from '@facility/domain/settlement/payRule';
import type { Db } from '../../../database/database';
import type { Row } from '../../../database/tables';
import { fromJson } from '../../../database/tables/columns';
import type { MonthKey } from '../../../records/pay/lockedRepository';

export const findLockedTotals = (
  db: Db,
  key: MonthKey,
): Promise<Pick<Row<'lockedMonths'>, 'income' | 'expenses'> | undefined> =>
  db
    .selectFrom('lockedMonths')
    .select(['income', 'expenses'])
    .where((eb) => eb.and(key))
    .executeTakeFirst();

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

/** As they were locked, or as back pay has corrected them. */
export async function listCommissionRules(
  db: Db,
  key: MonthKey,
  instructorIds: readonly string[],
): Promise<PayRule[]> {
  const byInstructor = new Map<string, PayRule[]>();
  for (const table of ['lockedStatements', 'correctedCommissions'] as const) {
    const rows = await db
      .selectFrom(table)
      .select(['instructorId', 'commissionRules'])
      .where((eb) => eb.and(key))
      .where('instructorId', 'in', instructorIds)
      .execute();
    for (const row of rows) byInstructor.set(row.instructorId, fromJson(row.commissionRules));
  }
  return [...byInstructor.values()].flat();
}
