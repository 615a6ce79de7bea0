import type { Contact } from '@facility/domain/contact';
import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';

const usersWith = (db: Db, { kind, value }: Contact) =>
  db.selectFrom('users').select('users.id').where(kind, '=', value);

/** Records that are this contact's already, or that it is invited to. */
const recordsOf = (db: Db, table: 'managers' | 'instructors', facilityId: string, contact: Contact) =>
  db
    .selectFrom(table)
    .where('facilityId', '=', facilityId)
    .where((eb) =>
      eb('userId', 'in', usersWith(db, contact)).or(
        eb('userId', 'is', null).and('contact', '=', contact.value).and('declinedAt', 'is', null),
      ),
    );

export async function isOperatorContact(db: Db, facilityId: string, contact: Contact): Promise<boolean> {
  const owned = db
    .selectFrom('facilities')
    .select('id')
    .where('id', '=', facilityId)
    .where('ownerId', 'in', usersWith(db, contact));
  const managed = recordsOf(db, 'managers', facilityId, contact).select('id');
  return (await owned.unionAll(managed).executeTakeFirst()) !== undefined;
}

export const findInstructorByContact = (
  db: Db,
  facilityId: string,
  contact: Contact,
): Promise<Pick<Row<'instructors'>, 'lastDay'> | undefined> =>
  db
    .selectFrom('instructors')
    .select('lastDay')
    .where('id', 'in', recordsOf(db, 'instructors', facilityId, contact).select('id'))
    .executeTakeFirst();
