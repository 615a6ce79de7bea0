import type { Instant } from '@facility/domain/calendar';
import type { Tx } from '../../database/database';
import type { Row } from '../../database/tables';

export type Inquiry = Row<'inquiries'>;

export async function saveInquiry(tx: Tx, inquiry: Inquiry): Promise<void> {
  const { name, status, updatedAt, replyUnread } = inquiry;
  await tx
    .insertInto('inquiries')
    .values(inquiry)
    .onConflict((clash) => clash.column('id').doUpdateSet({ name, status, updatedAt, replyUnread }))
    .execute();
}

export async function insertMessage(tx: Tx, message: Row<'inquiryMessages'>): Promise<void> {
  await tx.insertInto('inquiryMessages').values(message).execute();
}

export async function clearReplyUnread(
  tx: Tx,
  { id, userId, facilityId }: Inquiry,
  now: Instant,
): Promise<void> {
  await tx.updateTable('inquiries').set({ replyUnread: 0 }).where('id', '=', id).execute();
  await tx
    .updateTable('alerts')
    .set({ readAt: now })
    .where((eb) => eb.and({ recipientId: userId, facilityId, kind: 'reply' }))
    .where('readAt', 'is', null)
    .execute();
}
