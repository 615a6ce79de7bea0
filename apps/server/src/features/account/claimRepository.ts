import type { Contact } from '@facility/domain/contact';
import type { Tx } from '../../database/database';

const claiming = (tx: Tx, table: 'managers' | 'instructors', userId: string, contact: Contact) =>
  tx.updateTable(table).set({ userId }).where('contact', '=', contact.value).where('userId', 'is', null);

export async function claimStaffRecords(tx: Tx, userId: string, contact: Contact): Promise<void> {
  await claiming(tx, 'managers', userId, contact).execute();
  const teachingAt = tx.selectFrom('instructors').select('facilityId').where('userId', '=', userId);
  await claiming(tx, 'instructors', userId, contact).where('facilityId', 'not in', teachingAt).execute();
}
