import type { Db, Tx } from '../../database/database';
import type { Row } from '../../database/tables';
import { notLeftBy } from './departureRepository';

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
  const rows = contacts.map((contact, position) => ({ ...contact, memberId, facilityId, position }));
  if (rows.length > 0) await tx.insertInto('memberContacts').values(rows).execute();
}

/** The members whom staff know by this contact: it was typed for them, or the record is its account's own. */
export const listMembersReachedAt = (
  db: Db,
  facilityId: string,
  contact: string,
): Promise<Row<'members'>[]> =>
  db
    .selectFrom('members')
    .selectAll()
    .where(
      'id',
      'in',
      db
        .selectFrom('memberContacts')
        .select('memberId as id')
        .where('facilityId', '=', facilityId)
        .where('contact', '=', contact)
        .unionAll(
          db
            .selectFrom('users')
            .innerJoin('members', 'members.userId', 'users.id')
            .select('members.id')
            .where((eb) => eb('users.phone', '=', contact).or('users.email', '=', contact))
            .where('members.facilityId', '=', facilityId)
            .where('members.listed', '=', 1),
        ),
    )
    .orderBy('id')
    .execute();

/** An account keeps its records when it changes a contact, and the old contact's next owner gets none of them. */
export async function followSignIn(tx: Tx, before: string, after: string): Promise<void> {
  await tx.updateTable('memberContacts').set({ opensWith: after }).where('opensWith', '=', before).execute();
}

/** Staff see a changed contact only on a record that is the account's own, at a facility that it has not left. */
export async function revealContacts(tx: Tx, account: Row<'users'>): Promise<void> {
  await tx
    .updateTable('memberContacts')
    .set((eb) => ({ contact: eb.ref('opensWith') }))
    .where('opensWith', 'in', signInsOf(account))
    .where('memberId', 'in', tx.selectFrom('members').select('id').where('userId', '=', account.id))
    .where(notLeftBy(account.id, 'memberContacts.facilityId'))
    .execute();
}
