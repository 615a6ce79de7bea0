// Many members in a few statements, for an import. The caller holds the facility's exclusive lock.
import type { Instant } from '@facility/domain/calendar';
import { localDigitsOf } from '@facility/domain/contact';
import type { Tx } from '../../database/database';
import { inBatches } from '../../database/expressions';
import type { NewRow } from '../../database/tables';
import { eraseRecords } from './erasureRepository';

export async function insertMembers(
  tx: Tx,
  members: { row: NewRow<'members'>; contacts: string[] }[],
): Promise<void> {
  for (const batch of inBatches(members.map(({ row }) => row))) {
    await tx.insertInto('members').values(batch).execute();
  }
  const contacts = members.flatMap(({ row, contacts: own }) =>
    own.map((contact, position) => ({
      memberId: row.id,
      facilityId: row.facilityId,
      position,
      contact,
      opensWith: contact,
      localDigits: contact === row.phone ? row.localDigits : localDigitsOf(contact),
    })),
  );
  for (const batch of inBatches(contacts)) await tx.insertInto('memberContacts').values(batch).execute();
}

/** Empties and hides members who were never used. Deleting a row would have SQLite read every table that can point to one. */
export const withdrawMembers = (tx: Tx, memberIds: string[], now: Instant): Promise<void> =>
  eraseRecords(tx, memberIds, now, { levelId: null, listed: 0 });
