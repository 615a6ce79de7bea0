import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';

/** The accounts that have verified any of these. */
export async function listHolders(db: Db, contacts: readonly string[]): Promise<Row<'users'>[]> {
  if (contacts.length === 0) return [];
  return db
    .selectFrom('users')
    .selectAll()
    .where((eb) => eb('phone', 'in', contacts).or('email', 'in', contacts))
    .execute();
}

export const findInstructorOf = (
  db: Db,
  facilityId: string,
  userId: string,
): Promise<{ id: string } | undefined> =>
  db
    .selectFrom('instructors')
    .select('id')
    .where('facilityId', '=', facilityId)
    .where('userId', '=', userId)
    .executeTakeFirst();
