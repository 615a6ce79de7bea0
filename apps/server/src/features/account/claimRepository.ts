import type { Contact } from '@facility/domain/contact';
import type { Db, Tx } from '../../database/database';

/** Those with a member record for this contact that nobody has claimed. */
export async function listFacilitiesAwaiting(db: Db, contact: Contact): Promise<string[]> {
  const records = await db
    .selectFrom('members')
    .select('facilityId')
    .where('contact', '=', contact.value)
    .where('userId', 'is', null)
    .execute();
  return records.map(({ facilityId }) => facilityId);
}

const claiming = (tx: Tx, table: 'members' | 'managers' | 'instructors', userId: string, contact: Contact) =>
  tx.updateTable(table).set({ userId }).where('contact', '=', contact.value).where('userId', 'is', null);

export async function claimMemberRecord(
  tx: Tx,
  facilityId: string,
  userId: string,
  contact: Contact,
): Promise<void> {
  await claiming(tx, 'members', userId, contact).where('facilityId', '=', facilityId).execute();
}

export async function claimStaffRecords(tx: Tx, userId: string, contact: Contact): Promise<void> {
  await claiming(tx, 'managers', userId, contact).execute();
  const teachingAt = tx.selectFrom('instructors').select('facilityId').where('userId', '=', userId);
  await claiming(tx, 'instructors', userId, contact).where('facilityId', 'not in', teachingAt).execute();
}
