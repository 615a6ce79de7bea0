import type { Span } from '@facility/domain/calendar';
import type { PaymentMethod } from '@facility/domain/vocabulary';
import { sql } from 'kysely';
import type { Db } from '../../database/database';
import { staffName } from '../../records/activity/authorRepository';

export interface Takings {
  method: PaymentMethod;
  /** Null for what went through the payment service, which nobody handled. */
  takerId: string | null;
  takerName: string | null;
  sales: number;
  balances: number;
  refunds: number;
}

/** A payment that was entered together with its sale is part of it, and one entered later pays a balance. */
export async function listTakings(
  db: Db,
  facilityId: string,
  { startsAt, endsAt }: Span,
): Promise<Takings[]> {
  const { rows } = await sql<Takings>`
    with moves as (
      select p.method, p.amount, case when p.method <> 'app' then p."createdBy" end as "takerId",
        case when p.type = 'refund' then 'refund' when p."createdAt" <> sale."createdAt" then 'balance' else 'sale' end as kind
      from payments p left join payments sale on sale.id = p."saleId"
      where p."facilityId" = ${facilityId} and p."paidAt" >= ${startsAt} and p."paidAt" < ${endsAt}
        and p.status = 'paid' and p.amount > 0)
    select method, "takerId", ${staffName(sql.ref('moves.takerId'), sql.val(facilityId))} as "takerName",
      sum(case when kind = 'sale' then amount else 0 end) as sales,
      sum(case when kind = 'balance' then amount else 0 end) as balances,
      sum(case when kind = 'refund' then amount else 0 end) as refunds
    from moves group by method, "takerId" order by "takerId"`.execute(db);
  return rows;
}
