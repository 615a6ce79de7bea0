import type { Tx } from '../../database/database';

/** For a merge of two member records. */
export async function moveMessages(tx: Tx, memberId: string, keptId: string): Promise<void> {
  await tx.updateTable('alerts').set({ recipientId: keptId }).where('recipientId', '=', memberId).execute();
  await tx.updateTable('reviews').set({ memberId: keptId }).where('memberId', '=', memberId).execute();
}
