import { localDigitsOf } from '@facility/domain/contact';
import { sql } from 'kysely';
import type { Db, Tx } from '../../database/database';
import type { Row } from '../../database/tables';
import { findDeparture, notLeftBy } from './departureRepository';

export type MemberContact = Pick<Row<'memberContacts'>, 'contact' | 'opensWith'>;

export const signInsOf = ({ phone, email }: Row<'users'>): string[] =>
  [phone, email].filter((contact) => contact !== null);

export const isPhone = (contact: string): boolean => !contact.includes('@');

export const firstPhoneOf = (contacts: MemberContact[]): string | null =>
  contacts.map(({ contact }) => contact).find(isPhone) ?? null;

/** The one added last comes first. */
export const listContacts = (db: Db, memberId: string): Promise<MemberContact[]> =>
  db
    .selectFrom('memberContacts')
    .select(['contact', 'opensWith'])
    .where('memberId', '=', memberId)
    .orderBy('position')
    .execute();

export async function setContacts(
  tx: Tx,
  { id: memberId, facilityId }: Pick<Row<'members'>, 'id' | 'facilityId'>,
  contacts: MemberContact[],
): Promise<void> {
  await tx.deleteFrom('memberContacts').where('memberId', '=', memberId).execute();
  const rows = contacts.map((contact, position) => ({
    ...contact,
    localDigits: localDigitsOf(contact.contact),
    memberId,
    facilityId,
    position,
  }));
  if (rows.length > 0) await tx.insertInto('memberContacts').values(rows).execute();
}

/** A contact by which staff may know the account: today's, or after it has left, the one that it had then. */
export async function knownContactOf(
  db: Db,
  account: Row<'users'>,
  facilityId: string,
): Promise<MemberContact[]> {
  const known = (await findDeparture(db, account.id, facilityId)) ?? account;
  const [contact, opensWith] = known.phone ? [known.phone, account.phone] : [known.email, account.email];
  return contact && opensWith ? [{ contact, opensWith }] : [];
}

/** The members whom staff know by this contact: it was typed for them, or is that of the account whose own they are. */
export function listMembersReachedAt(db: Db, facilityId: string, contact: string): Promise<Row<'members'>[]> {
  const leavers = db.selectFrom('departures').select('userId').where('facilityId', '=', facilityId);
  const accounts = db
    .selectFrom('users')
    .select('id as userId')
    .where((eb) => eb('phone', '=', contact).or('email', '=', contact))
    .where('id', 'not in', leavers)
    .unionAll(leavers.where((eb) => eb('phone', '=', contact).or('email', '=', contact)));
  const reached = db
    .selectFrom('memberContacts')
    .select('memberId as id')
    .where('facilityId', '=', facilityId)
    .where('contact', '=', contact)
    .unionAll(
      db
        .selectFrom('members')
        .select('id')
        .where('userId', 'in', accounts)
        // As an expression, so that SQLite starts from the accounts and not from all of the facility's members.
        .where(sql`"facilityId" || ''`, '=', facilityId)
        .where('listed', '=', 1),
    );
  return db.selectFrom('members').selectAll().where('id', 'in', reached).orderBy('id').execute();
}

/** An account keeps its records when it changes a contact, and the old contact's next owner gets none of them. */
export async function followSignIn(tx: Tx, before: string, after: string): Promise<void> {
  await tx.updateTable('memberContacts').set({ opensWith: after }).where('opensWith', '=', before).execute();
}

/** Staff see a changed contact only on a record that is the account's own, at a facility that it has not left. */
export async function revealContacts(tx: Tx, account: Row<'users'>): Promise<void> {
  for (const contact of signInsOf(account)) {
    await tx
      .updateTable('memberContacts')
      .set({ contact, localDigits: localDigitsOf(contact) })
      .where('opensWith', '=', contact)
      .where('memberId', 'in', tx.selectFrom('members').select('id').where('userId', '=', account.id))
      .where(notLeftBy(account.id, 'memberContacts.facilityId'))
      .execute();
  }
}
