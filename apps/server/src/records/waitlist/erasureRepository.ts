import type { Tx } from '../../database/database';

/** Ends the places that an account took, and those of these records: everywhere, or at the facility that it leaves. */
export async function eraseWaiters(
  tx: Tx,
  userId: string,
  memberIds: readonly string[],
  facilityId?: string,
): Promise<void> {
  const here = facilityId
    ? tx.deleteFrom('waitlist').where('facilityId', '=', facilityId)
    : tx.deleteFrom('waitlist');
  await here.where('joinedBy', '=', userId).execute();
  if (memberIds.length > 0) await here.where('memberId', 'in', memberIds).execute();
}
