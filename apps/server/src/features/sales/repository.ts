import type { Instant } from '@facility/domain/calendar';
import { found } from '@facility/domain/refusal';
import { sql } from 'kysely';
import type { Db } from '../../database/database';
import type { Pass } from '../../records/passes/repository';
import type { Sale } from '../../records/payments/saleRepository';

/** The first payment of a sale that went through. The id of a later payment or a refund finds it too. */
export async function getSale(db: Db, facilityId: string, paymentId: string): Promise<Sale> {
  const payment = await db
    .selectFrom('payments')
    .selectAll()
    .where('id', '=', paymentId)
    .where('facilityId', '=', facilityId)
    .where('status', 'in', ['paid', 'voided'])
    .$narrowType<{ membershipId: string; paidAt: Instant }>()
    .executeTakeFirst();
  const earlierId = payment?.refundOf ?? payment?.saleId;
  if (earlierId) return getSale(db, facilityId, earlierId);
  return found(payment?.type === 'purchase' ? payment : undefined, 'sale');
}

/** Those behind the member's passes, latest first, with all that was paid. After a transfer, that is someone else's. */
export const listSalesBehindPasses = (
  db: Db,
  memberId: string,
  { skip, take }: { skip: number; take: number },
): Promise<Pick<Sale, 'id' | 'passName' | 'amount' | 'paidAt'>[]> =>
  db
    .selectFrom('payments as sale')
    .select(['id', 'passName', 'paidAt'])
    .select(
      sql<number>`amount + (select coalesce(sum(amount), 0) from payments
        where "saleId" = sale.id and status = 'paid')`.as('amount'),
    )
    .where('id', 'in', db.selectFrom('memberships').select('purchaseId').where('memberId', '=', memberId))
    .where('status', '=', 'paid')
    .orderBy('id', 'desc')
    .limit(take)
    .offset(skip)
    .$narrowType<{ paidAt: Instant }>()
    .execute();

/** The pass that was sold, and then each that it was transferred to. */
export const listPassesOfSale = (db: Db, saleId: string): Promise<Pass[]> =>
  db.selectFrom('memberships').selectAll().where('purchaseId', '=', saleId).orderBy('id').execute();
