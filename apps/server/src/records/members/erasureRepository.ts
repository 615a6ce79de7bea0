import type { Instant } from '@facility/domain/calendar';
import type { Db, Tx } from '../../database/database';
import { inBatches } from '../../database/expressions';
import type { Row, RowChanges } from '../../database/tables';
import { firstPhoneOf, isPhone, listContacts, signInsOf } from './contactRepository';
import { nameColumns, phoneColumns } from './ownRepository';

/** The account's own records, and those that were merged into them. */
export async function listOwnRecordIds(db: Db, userId: string): Promise<string[]> {
  const own = db.selectFrom('members').select('id').where('userId', '=', userId);
  const records = await own
    .unionAll(db.selectFrom('members').select('id').where('mergedInto', 'in', own))
    .execute();
  return records.map(({ id }) => id);
}

/** The rows stay, because payments, bookings and statements point to them. */
export async function eraseRecords(
  tx: Tx,
  memberIds: string[],
  now: Instant,
  more: RowChanges<'members'> = {},
): Promise<void> {
  for (const ids of inBatches(memberIds)) {
    await tx.deleteFrom('memberContacts').where('memberId', 'in', ids).execute();
    await tx.deleteFrom('memberAnswers').where('memberId', 'in', ids).execute();
    await tx
      .updateTable('members')
      .set({ ...nameColumns(''), ...phoneColumns(null) })
      .set({ userId: null, availability: '[]', notes: '', deletedAt: now, ...more })
      .where('id', 'in', ids)
      .execute();
  }
}

/** Where the kiosk knew a record by that number, it goes by the next one that staff hold. */
async function dropKioskNumber(tx: Tx, memberId: string, number: string): Promise<void> {
  const next = firstPhoneOf(await listContacts(tx, memberId));
  await tx
    .updateTable('members')
    .set(phoneColumns(next))
    .where('id', '=', memberId)
    .where('phone', '=', number)
    .execute();
}

/** Takes the account's contacts off the records of others, such as its family's, and leaves those as they are. */
export async function eraseLinks(tx: Tx, account: Row<'users'>): Promise<void> {
  await tx.deleteFrom('memberAnswers').where('userId', '=', account.id).execute();
  await tx.deleteFrom('departures').where('userId', '=', account.id).execute();
  const removed = await tx
    .deleteFrom('memberContacts')
    .where('opensWith', 'in', signInsOf(account))
    .returning(['memberId', 'contact'])
    .execute();
  for (const { memberId, contact } of removed) {
    for (const number of new Set([contact, ...signInsOf(account)].filter(isPhone))) {
      await dropKioskNumber(tx, memberId, number);
    }
  }
}
