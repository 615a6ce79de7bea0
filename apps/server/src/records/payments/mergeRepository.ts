import type { Tx } from '../../database/database';

/** For a merge of two member records. */
export async function movePayments(tx: Tx, memberId: string, keptId: string): Promise<void> {
  await tx.updateTable('payments').set({ memberId: keptId }).where('memberId', '=', memberId).execute();
  await tx.updateTable('holds').set({ memberId: keptId }).where('memberId', '=', memberId).execute();
}
