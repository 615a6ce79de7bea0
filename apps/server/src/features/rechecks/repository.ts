import type { Instant } from '@facility/domain/calendar';
import type { Db, Tx } from '../../database/database';
import type { Payment } from '../sales/paymentRepository';

export const listPaymentsDue = (
  db: Db,
  type: Payment['type'],
  now: Instant,
  limit: number,
): Promise<Payment[]> =>
  db
    .selectFrom('payments')
    .selectAll()
    .where('recheckAt', '<=', now)
    .where('type', '=', type)
    .orderBy('recheckAt')
    .limit(limit)
    .execute();

/** True for the one process that gets to ask the payment service this time round. */
export async function claimRecheck(tx: Tx, paymentId: string, now: Instant, next: Instant): Promise<boolean> {
  const { numUpdatedRows } = await tx
    .updateTable('payments')
    .set({ recheckAt: next })
    .where('id', '=', paymentId)
    .where('recheckAt', '<=', now)
    .executeTakeFirstOrThrow();
  return numUpdatedRows === 1n;
}
