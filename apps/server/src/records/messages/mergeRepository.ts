import type { Tx } from '../../database/database';

/** For a merge of two member records. */
export async function moveMessages(
  tx: Tx,
  { id: memberId, facilityId }: { id: string; facilityId: string },
  keptId: string,
): Promise<void> {
  await tx.updateTable('alerts').set({ recipientId: keptId }).where('recipientId', '=', memberId).execute();
  await tx
    .updateTable('reviews')
    .set({ memberId: keptId })
    .where('facilityId', '=', facilityId)
    .where('memberId', '=', memberId)
    .execute();
}
