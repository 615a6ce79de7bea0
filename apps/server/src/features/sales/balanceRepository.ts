import type { Instant } from '@facility/domain/calendar';
import { sql } from 'kysely';
import type { Db } from '../../database/database';

export interface OwingSale {
  saleId: string;
  memberId: string;
  memberName: string;
  passName: string;
  owed: number;
  paidAt: Instant;
}

/** Written as a literal, which is how SQLite knows that a partial index applies. */
const owing = (db: Db, facilityId: string) =>
  db
    .selectFrom('memberships as pass')
    .where('pass.facilityId', '=', facilityId)
    .where(sql<boolean>`pass.owed > 0`);

/** In the order in which they were recorded. */
export const listOwingSales = (
  db: Db,
  facilityId: string,
  { skip, take }: { skip: number; take: number },
): Promise<OwingSale[]> =>
  owing(db, facilityId)
    .innerJoin('payments as sale', 'sale.id', 'pass.purchaseId')
    .innerJoin('members', 'members.id', 'pass.memberId')
    .select(['sale.id as saleId', 'sale.passName', 'sale.paidAt', 'pass.owed', 'pass.memberId'])
    .select('members.name as memberName')
    .orderBy('pass.id')
    .limit(take)
    .offset(skip)
    .$narrowType<{ paidAt: Instant }>()
    .execute();

export const sumOwed = (db: Db, facilityId: string): Promise<{ count: number; owed: number }> =>
  owing(db, facilityId)
    .select(({ fn }) => [
      fn.countAll<number>().as('count'),
      fn.coalesce(fn.sum<number>('pass.owed'), sql.lit(0)).as('owed'),
    ])
    .executeTakeFirstOrThrow();
