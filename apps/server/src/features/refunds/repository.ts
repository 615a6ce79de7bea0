import type { Db, Tx } from '../../database/database';
import type { NewRow } from '../../database/tables';
import type { Payment } from '../sales/paymentRepository';

type RefundRow = Pick<Payment, 'refundOf' | 'membershipId' | 'amount'>;

/** Counts a refund against its pass and its purchase, or with -1 frees it. Constraints cap both. */
export async function countRefund(tx: Tx, refund: RefundRow, sign: 1 | -1): Promise<void> {
  const amount = sign * refund.amount;
  await tx
    .updateTable('memberships')
    .set((eb) => ({ refundedValue: eb('refundedValue', '+', amount) }))
    .where('id', '=', refund.membershipId)
    .execute();
  await tx
    .updateTable('payments')
    .set((eb) => ({ refundedAmount: eb('refundedAmount', '+', amount) }))
    .where('id', '=', refund.refundOf)
    .execute();
}

export const insertRefund = (tx: Tx, refund: Omit<NewRow<'payments'>, 'type' | 'status'>): Promise<Payment> =>
  tx
    .insertInto('payments')
    .values({ ...refund, type: 'refund', status: 'pending' })
    .returningAll()
    .executeTakeFirstOrThrow();

export const listRefundParts = (db: Db, first: Payment): Promise<Payment[]> =>
  db
    .selectFrom('payments')
    .selectAll()
    .where('memberId', '=', first.memberId)
    .where((eb) => eb.or([eb('id', '=', first.id), eb('partOf', '=', first.id)]))
    .execute();
