import { sql } from 'kysely';
import type { RawBuilder, SqlBool } from 'kysely';
import type { Db, Tx } from '../../database/database';

/** Records that were merged into `memberId` earlier follow it. */
export async function moveEarlierMerges(tx: Tx, memberId: string, keptId: string): Promise<void> {
  await tx.updateTable('members').set({ mergedInto: keptId }).where('mergedInto', '=', memberId).execute();
}

/** A condition on `bookings`: the member's own, and the second seats that a merge left on their other records. */
export const isBookedBy = (memberId: string): RawBuilder<SqlBool> =>
  sql`bookings."memberId" in (
    select id from members where id = ${memberId} union all select id from members where "mergedInto" = ${memberId})`;

export async function findMergedInto(db: Db, memberId: string): Promise<string | undefined> {
  const member = await db
    .selectFrom('members')
    .select('mergedInto')
    .where('id', '=', memberId)
    .executeTakeFirst();
  return member?.mergedInto ?? undefined;
}
