import type { Db, Tx } from '../../database/database';
import type { NewRow } from '../../database/tables';
import type { Payment } from './repository';

export async function addToRefundedAmount(tx: Tx, purchaseId: string | null, amount: number): Promise<void> {
  await tx
    .updateTable('payments')
    .set((eb) => ({ refundedAmount: eb('refundedAmount', '+', amount) }))
    .where('id', '=', purchaseId)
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
