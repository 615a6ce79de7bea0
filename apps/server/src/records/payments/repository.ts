import type { Db, Tx } from '../../database/database';
import type { Row, RowChanges } from '../../database/tables';

/** A purchase or a refund, made at the desk or in the app. */
export type Payment = Row<'payments'>;

export const getPayment = (db: Db, paymentId: string): Promise<Payment> =>
  db.selectFrom('payments').selectAll().where('id', '=', paymentId).executeTakeFirstOrThrow();

export async function updatePayment(
  tx: Tx,
  paymentId: string,
  changes: RowChanges<'payments'>,
): Promise<void> {
  await tx.updateTable('payments').set(changes).where('id', '=', paymentId).execute();
}
