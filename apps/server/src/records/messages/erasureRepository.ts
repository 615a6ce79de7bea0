import type { Tx } from '../../database/database';

/** What the account wrote or was told. A review keeps its stars, and an inquiry takes its messages and any block with it. */
export async function eraseMessages(tx: Tx, userId: string, ownRecordIds: string[]): Promise<void> {
  const blanking = tx.updateTable('reviews').set({ body: '', authorId: null });
  await blanking.where('authorId', '=', userId).execute();
  for (const memberId of ownRecordIds) {
    await blanking.where('memberId', '=', memberId).execute();
  }
  const asInstructor = await tx.selectFrom('instructors').select('id').where('userId', '=', userId).execute();
  const recipients = [userId, ...ownRecordIds, ...asInstructor.map(({ id }) => id)];
  await tx.deleteFrom('alerts').where('recipientId', 'in', recipients).execute();
  await tx.deleteFrom('inquiries').where('userId', '=', userId).execute();
  await tx.deleteFrom('noticeReads').where('userId', '=', userId).execute();
  await tx.deleteFrom('reports').where('userId', '=', userId).execute();
}
