import type { Instant } from '@facility/domain/calendar';
import { found } from '@facility/domain/refusal';
import type { Db } from '../../database/database';
import type { Pass } from '../../records/passes/repository';
import type { Sale } from '../../records/payments/saleRepository';

/** A purchase that went through. A refund's id finds the purchase that it belongs to. */
export async function getSale(db: Db, facilityId: string, paymentId: string): Promise<Sale> {
  const payment = await db
    .selectFrom('payments')
    .selectAll()
    .where('id', '=', paymentId)
    .where('facilityId', '=', facilityId)
    .where('status', 'in', ['paid', 'voided'])
    .$narrowType<{ membershipId: string; paidAt: Instant }>()
    .executeTakeFirst();
  if (payment?.refundOf) return getSale(db, facilityId, payment.refundOf);
  return found(payment?.type === 'purchase' ? payment : undefined, 'sale');
}

/** Those behind the member's passes, latest first. After a transfer, that is someone else's purchase. */
export const listSalesBehindPasses = (
  db: Db,
  memberId: string,
): Promise<Pick<Sale, 'id' | 'passName' | 'amount' | 'paidAt'>[]> =>
  db
    .selectFrom('payments')
    .select(['id', 'passName', 'amount', 'paidAt'])
    .where('id', 'in', db.selectFrom('memberships').select('purchaseId').where('memberId', '=', memberId))
    .where('status', '=', 'paid')
    .orderBy('id', 'desc')
    .$narrowType<{ paidAt: Instant }>()
    .execute();

/** The pass that was sold, and then each that it was transferred to. */
export const listPassesOfSale = (db: Db, saleId: string): Promise<Pass[]> =>
  db.selectFrom('memberships').selectAll().where('purchaseId', '=', saleId).orderBy('id').execute();
