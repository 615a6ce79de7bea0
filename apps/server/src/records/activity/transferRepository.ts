import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import type { Db } from '../../database/database';

/** Whom the pass `p` was transferred to. The name is empty once it is erased. */
export const TRANSFERRED_TO: RawBuilder<string | null> = sql`case when p.state = 'transferred' then (
  select m.name from memberships later join members m on m.id = later."memberId"
  where later."previousId" = p.id and later.origin = 'transfer') end`;

export const TRANSFERRED_FROM: RawBuilder<string | null> = sql`case when p.origin = 'transfer' then (
  select m.name from memberships earlier join members m on m.id = earlier."memberId"
  where earlier.id = p."previousId") end`;

export interface Transfer {
  id: string;
  to: string | null;
  from: string | null;
}

export const listTransfers = (db: Db, membershipIds: string[]): Promise<Transfer[]> =>
  membershipIds.length === 0
    ? Promise.resolve([])
    : db
        .selectFrom('memberships as p')
        .select(['id', TRANSFERRED_TO.as('to'), TRANSFERRED_FROM.as('from')])
        .where('id', 'in', membershipIds)
        .execute();
