import type { Tx } from '../../database/database';

/** For a merge of two member records. */
export async function movePasses(tx: Tx, memberId: string, keptId: string): Promise<void> {
  await tx.updateTable('memberships').set({ memberId: keptId }).where('memberId', '=', memberId).execute();
}
