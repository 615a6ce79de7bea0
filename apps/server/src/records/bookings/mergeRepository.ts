import { sql } from 'kysely';
import type { Tx } from '../../database/database';

/** For a merge. A seat in a session where `keptId` has one too stays behind, since a member has only one. */
export async function moveBookings(tx: Tx, memberId: string, keptId: string): Promise<void> {
  const hasNoSeat = sql<boolean>`not exists (select 1 from bookings kept
    where kept."sessionId" = bookings."sessionId" and kept."memberId" = ${keptId} and kept.status <> 'cancelled')`;
  await tx
    .updateTable('bookings')
    .set({ memberId: keptId })
    .where((eb) => eb('status', '=', 'cancelled').or(hasNoSeat))
    .where('memberId', '=', memberId)
    .execute();
}
