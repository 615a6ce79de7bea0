// What an operator enters by hand: adjustments, expenses and payouts.
import type { Day, Month } from '@facility/domain/calendar';
import type { Adjustment } from '@facility/domain/settlement/inputs';
import { sql } from 'kysely';
import type { Db, Tx } from '../../../database/database';
import type { NewRow, Row } from '../../../database/tables';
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

export async function insertAdjustment(tx: Tx, row: NewRow<'adjustments'>): Promise<void> {
  await tx.insertInto('adjustments').values(row).execute();
}

export const deleteAdjustment = (
  tx: Tx,
  key: Pick<Row<'adjustments'>, 'id' | 'facilityId' | 'instructorId' | 'month'>,
): Promise<{ id: string } | undefined> =>
  tx
    .deleteFrom('adjustments')
    .where((eb) => eb.and(key))
    .returning('id')
    .executeTakeFirst();

export const listExpenses = (db: Db, facilityId: string, month: Month): Promise<ExpenseView[]> =>
  db
    .selectFrom('expenses')
    .select(['id', 'month', 'label', 'amount'])
    .where('facilityId', '=', facilityId)
    .where('month', '=', month)
    .orderBy('id')
    .execute();

export async function insertExpenses(tx: Tx, rows: NewRow<'expenses'>[]): Promise<void> {
  if (rows.length > 0) await tx.insertInto('expenses').values(rows).execute();
}

export type ExpenseKey = Pick<Row<'expenses'>, 'id' | 'facilityId' | 'month'>;

export const updateExpense = (
  tx: Tx,
  key: ExpenseKey,
  entry: Pick<ExpenseView, 'label' | 'amount'>,
): Promise<ExpenseView | undefined> =>
  tx
    .updateTable('expenses')
    .set(entry)
    .where((eb) => eb.and(key))
    .returningAll()
    .executeTakeFirst();

export const deleteExpense = (tx: Tx, key: ExpenseKey): Promise<{ id: string } | undefined> =>
  tx
    .deleteFrom('expenses')
    .where((eb) => eb.and(key))
    .returning('id')
    .executeTakeFirst();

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

export type StatementKey = Pick<Row<'payouts'>, 'facilityId' | 'month' | 'instructorId'>;

export async function savePayout(tx: Tx, row: NewRow<'payouts'>): Promise<void> {
  const { paidOn, markedBy, markedAt } = row;
  await tx
    .insertInto('payouts')
    .values(row)
    .onConflict((clash) =>
      clash.columns(['facilityId', 'month', 'instructorId']).doUpdateSet({ paidOn, markedBy, markedAt }),
    )
    .execute();
}

export async function deletePayout(tx: Tx, key: StatementKey): Promise<void> {
  await tx
    .deleteFrom('payouts')
    .where((eb) => eb.and(key))
    .execute();
}
