// What an operator enters by hand: adjustments, expenses and payouts.
import type { Day, Month } from '@facility/domain/calendar';
import { sum } from '@facility/domain/money';
import type { Adjustment } from '@facility/domain/settlement/inputs';
import { sql } from 'kysely';
import type { Db } from '../../../database/database';
import type { Row } from '../../../database/tables';
import type { ExpenseView } from '../schemas';
import { datedIn, isPaid, namesInstructor } from './scope';
import type { Scope } from './scope';

export type StoredAdjustment = Adjustment & Row<'adjustments'>;

/**
 * An adjustment covers what had been paid for its sale, and not refunded, when it was made. One that follows a
 * further payment leaves out the payments that the instructor's earlier adjustments cover.
 */
async function correctedSale(db: Db, adjustment: Row<'adjustments'>): Promise<Adjustment['sale']> {
  const { correctsPaymentId: id, facilityId, instructorId, createdAt } = adjustment;
  if (id === null) return undefined;
  const payments = await db
    .selectFrom('payments as paid')
    .select(['id', 'createdAt'])
    .select(
      sql<number>`amount - (select coalesce(sum(amount), 0) from payments
        where "refundOf" = paid.id and status = 'paid' and "paidAt" < ${createdAt})`.as('unrefunded'),
    )
    .where((eb) =>
      eb('id', '=', id).or(
        eb.and([eb('saleId', '=', id), eb('status', '=', 'paid'), eb('createdAt', '<=', createdAt)]),
      ),
    )
    .orderBy('id')
    .execute();
  const earlier =
    payments.length > 1
      ? await db
          .selectFrom('adjustments')
          .select('createdAt')
          .where((eb) => eb.and({ facilityId, instructorId, correctsPaymentId: id }))
          .where('createdAt', '<', Math.max(...payments.map((payment) => payment.createdAt)))
          .execute()
      : [];
  const covered = payments.filter((payment) => earlier.every((made) => made.createdAt < payment.createdAt));
  return {
    paymentIds: covered.map((payment) => payment.id),
    unrefunded: sum(covered.map(({ unrefunded }) => unrefunded)),
  };
}

/** The month's own, and earlier ones whose sale is refunded in it. */
export async function listAdjustments(db: Db, scope: Scope): Promise<StoredAdjustment[]> {
  const rows = await db
    .selectFrom('adjustments')
    .selectAll('adjustments')
    .where('adjustments.facilityId', '=', scope.facilityId)
    .where(namesInstructor(scope, 'adjustments'))
    .where('month', '<=', scope.month)
    .where((eb) =>
      eb('month', '=', scope.month).or(
        'correctsPaymentId',
        'in',
        eb
          .selectFrom('payments as refund')
          .innerJoin('payments as paid', 'paid.id', 'refund.refundOf')
          .select(({ fn }) => fn.coalesce('paid.saleId', 'paid.id').as('id'))
          .where(datedIn(scope, 'refund', 'paidAt'))
          .where(isPaid('refund', 'refund')),
      ),
    )
    .orderBy('adjustments.id')
    .execute();
  const adjustments: StoredAdjustment[] = [];
  for (const row of rows) adjustments.push({ ...row, sale: await correctedSale(db, row) });
  return adjustments;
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
