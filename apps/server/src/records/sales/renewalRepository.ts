import type { Db } from '../../database/database';
import type { Pass } from '../passes/repository';
import type { Payment } from '../payments/repository';

type OwnSale = Pick<Payment, 'paidAt' | 'renewal' | 'renewalStated'>;

export type PassWithSale = Pick<Pass, 'id' | 'kind' | 'state' | 'origin' | 'createdAt'> & {
  [Column in keyof OwnSale]: OwnSale[Column] | null;
} & { saleId: string | null };

/** Each of the member's passes, with the sale that issued it, if one did. */
export const listPassesWithSales = (db: Db, memberId: string): Promise<PassWithSale[]> =>
  db
    .selectFrom('memberships as pass')
    .leftJoin('payments as sale', (on) =>
      on.onRef('sale.id', '=', 'pass.purchaseId').onRef('sale.membershipId', '=', 'pass.id'),
    )
    .select(['pass.id', 'pass.kind', 'pass.state', 'pass.origin', 'pass.createdAt'])
    .select(['sale.id as saleId', 'sale.paidAt', 'sale.renewal', 'sale.renewalStated'])
    .where('pass.memberId', '=', memberId)
    .execute();
