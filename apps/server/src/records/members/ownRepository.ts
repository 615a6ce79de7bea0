// What an account's own records take from its profile. Nothing here touches a record that the account only sees.
import { lastFourDigits, localDigitsOf } from '@facility/domain/contact';
import { searchNameOf } from '@facility/domain/search';
import type { Tx } from '../../database/database';
import { isEmpty } from '../../database/expressions';
import type { Row, RowChanges } from '../../database/tables';
import { firstPhoneOf, listContacts } from './contactRepository';
import { notLeftBy } from './departureRepository';

export const nameColumns = (name: string): Pick<Row<'members'>, 'name' | 'searchName'> => ({
  name,
  searchName: searchNameOf(name),
});

export const phoneColumns = (
  phone: string | null,
): Pick<Row<'members'>, 'phone' | 'phoneLast4' | 'localDigits'> => ({
  phone,
  phoneLast4: phone && lastFourDigits(phone),
  localDigits: phone && localDigitsOf(phone),
});

export const checkInNumberOf = ({ phone, kioskPhone }: Row<'users'>): string | null => phone ?? kioskPhone;

/** What a record takes on becoming the account's own. Where the profile is blank, what staff typed stays. */
export const profileColumns = (account: Row<'users'>): RowChanges<'members'> => ({
  ...(account.name !== '' && nameColumns(account.name)),
  ...(checkInNumberOf(account) !== null && phoneColumns(checkInNumberOf(account))),
  ...(account.availability !== '[]' && { availability: account.availability }),
});

export async function catchUpWithProfile(tx: Tx, account: Row<'users'>, facilityId: string): Promise<void> {
  const changes = profileColumns(account);
  if (isEmpty(changes)) return;
  const own = tx.updateTable('members').where('userId', '=', account.id).where('facilityId', '=', facilityId);
  await own.set(changes).execute();
}

/**
 * Carries what changed in the profile to the account's own records, except where it has left. The caller holds the
 * account's lock.
 */
export async function followProfile(tx: Tx, before: Row<'users'>, after: Row<'users'>): Promise<void> {
  const own = tx
    .updateTable('members')
    .where('userId', '=', after.id)
    .where(notLeftBy(after.id, 'members.facilityId'));
  const [oldNumber, number] = [checkInNumberOf(before), checkInNumberOf(after)];
  const changes = {
    ...(after.name !== before.name && nameColumns(after.name)),
    ...(after.availability !== before.availability && { availability: after.availability }),
    ...(number !== oldNumber && number !== null && phoneColumns(number)),
  };
  if (!isEmpty(changes)) await own.set(changes).execute();
  if (number !== null || oldNumber === null) return;

  // With the profile's number gone, the kiosk goes back to the one that staff hold.
  const cleared = await own.set(phoneColumns(null)).where('phone', '=', oldNumber).returning('id').execute();
  for (const { id } of cleared) {
    const typed = firstPhoneOf(await listContacts(tx, id));
    if (typed) await own.set(phoneColumns(typed)).where('id', '=', id).execute();
  }
}
