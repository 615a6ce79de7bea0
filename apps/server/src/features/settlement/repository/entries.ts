// What an operator enters by hand: adjustments, expenses and payouts.
import type { Day, Month } from '@facility/domain/calendar';
import type { Adjustment } from '@facility/domain/settlement/inputs';
import { sql } from 'kysely';
import type { Db } from '../../../database/database';
import type { Row } from '../../../database/tables';
import type { ExpenseView } from '../schemas';
import { datedIn, isPaid, namesInstructor } from './scope';
import type { Scope } from './scope';

export type StoredAdjustment = Adjustment & Row<'adjustments'>;

/** The month's own, and earlier ones whose sale is refunded in it. */
export async function listAdjustments(db: Db, scope: Scope): Promise<StoredAdjustment[]> {
  const rows = await db
    .selectFrom('adjustments')
    .leftJoin('payments as sale', 'sale.id', 'adjustments.correctsPaymentId')
    .selectAll('adjustments')
    .select(
      sql<number>`sale.amount - (
        select coalesce(sum(amount), 0) from payments
        where "refundOf" = sale.id and status = 'paid' and "paidAt" < adjustments."createdAt")`.as(
        'unrefunded',
      ),
    )
    .where('adjustments.facilityId', '=', scope.facilityId)
    .where(namesInstructor(scope, 'adjustments'))
    .where('month', '<=', scope.month)
    .where((eb) =>
      eb('month', '=', scope.month).or(
        'correctsPaymentId',
        'in',
        eb
          .selectFrom('payments')
          .select('refundOf')
          .where(datedIn(scope, 'payments', 'paidAt'))
          .where(isPaid('payments', 'refund')),
      ),
    )
    .orderBy('adjustments.id')
    .execute();
  return rows.map(({ unrefunded, ...row }) => ({
    ...row,
    sale: row.correctsPaymentId === null ? undefined : { id: row.correctsPaymentId, unrefunded },
  }));
}

export const listExpenses = (db: Db, facilityId: string, month: Month): Promise<ExpenseView[]> =>
  db
    .selectFrom('expenses')
    .select(['id', 'month', 'label', 'amount'])
    .where('facilityId', '=', facilityId)
    .where('month', '=', month)
    .orderBy('id')
    .execute();

/** By instructor. */
export async function listPaidDays(db: Db, facilityId: string, month: Month): Promise<Map<string, Day>> {
  const rows = await db
    .selectFrom('payouts')
    .select(['instructorId', 'paidOn'])
    .where('facilityId', '=', facilityId)
    .where('month', '=', month)
    .execute();
  return new Map(rows.map(({ instructorId, paidOn }) => [instructorId, paidOn]));
}
