import type { Instant } from '@facility/domain/calendar';
import type { Tx } from '../../database/database';

/** An instructor's name stays, because it is on the facility's pay statements. */
export async function eraseFromStaff(tx: Tx, userId: string, now: Instant): Promise<void> {
  await tx.deleteFrom('managers').where('userId', '=', userId).execute();
  const ownRecords = tx.selectFrom('instructors').select('id').where('userId', '=', userId);
  await tx.deleteFrom('bankAccounts').where('instructorId', 'in', ownRecords).execute();
  await tx
    .updateTable('instructors')
    .set({ userId: null, contact: null, bio: '', availability: '[]', accountDeletedAt: now })
    .where('userId', '=', userId)
    .execute();
}

/** For a contact that the account has given up. Its records stay its own, and are not told the new one. */
export async function dropStaffContact(tx: Tx, userId: string, contact: string): Promise<void> {
  const given = { userId, contact };
  await tx
    .updateTable('managers')
    .set({ contact: null })
    .where((eb) => eb.and(given))
    .execute();
  await tx
    .updateTable('instructors')
    .set({ contact: null })
    .where((eb) => eb.and(given))
    .execute();
}
