import { sql } from 'kysely';
import type { Tx } from '../../database/database';

/** For a merge, after the bookings have moved. Of two places in a queue the earlier stays, and none beside a seat. */
export async function moveWaiters(tx: Tx, memberId: string, keptId: string): Promise<void> {
  await sql`
    delete from waitlist where "memberId" in (${memberId}, ${keptId}) and (
      exists (select 1 from waitlist ahead where ahead."sessionId" = waitlist."sessionId"
        and ahead."memberId" in (${memberId}, ${keptId}) and ahead.turn < waitlist.turn)
      or exists (select 1 from bookings b
        where b."sessionId" = waitlist."sessionId" and b."memberId" = ${keptId} and b.status <> 'cancelled'))`.execute(
    tx,
  );
  await tx.updateTable('waitlist').set({ memberId: keptId }).where('memberId', '=', memberId).execute();
}
