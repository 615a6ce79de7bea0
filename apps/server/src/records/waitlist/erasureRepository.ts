import type { Tx } from '../../database/database';

/** The places that an account took, and those of these records. */
export async function eraseWaiters(tx: Tx, userId: string, memberIds: readonly string[]): Promise<void> {
  await tx.deleteFrom('waitlist').where('joinedBy', '=', userId).execute();
  if (memberIds.length > 0) await tx.deleteFrom('waitlist').where('memberId', 'in', memberIds).execute();
}
