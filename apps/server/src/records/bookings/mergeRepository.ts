import type { Tx } from '../../database/database';

/** For a merge. A seat in a session where `keptId` has one too stays behind, since a member has only one. */
export async function moveBookings(tx: Tx, memberId: string, keptId: string): Promise<void> {
  const seats = tx
    .selectFrom('bookings')
    .select('sessionId')
    .where('memberId', '=', keptId)
    .where('status', '<>', 'cancelled');
  await tx
    .updateTable('bookings')
    .set({ memberId: keptId })
    .where((eb) => eb('status', '=', 'cancelled').or('sessionId', 'not in', seats))
    .where('memberId', '=', memberId)
    .execute();
}
