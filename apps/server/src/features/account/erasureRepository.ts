import type { Instant } from '@facility/domain/calendar';
import type { Db, Tx } from '../../database/database';
import type { Row } from '../../database/tables';
import { signInsOf } from '../../records/members/contactRepository';
import { nameColumns, phoneColumns } from '../../records/members/ownRepository';
import { getUser } from './repository';

/** The user's member records, and those that were merged into them. */
function recordsOf(db: Db, userId: string) {
  const own = db.selectFrom('members').select('id').where('userId', '=', userId);
  return own.unionAll(db.selectFrom('members').select('id').where('mergedInto', 'in', own));
}

export const listMemberRecords = (
  db: Db,
  userId: string,
): Promise<Pick<Row<'members'>, 'id' | 'facilityId'>[]> =>
  db.selectFrom('members').select(['id', 'facilityId']).where('id', 'in', recordsOf(db, userId)).execute();

export async function listUpcomingBookingIds(db: Db, userId: string, now: Instant): Promise<string[]> {
  const bookings = await db
    .selectFrom('bookings')
    .innerJoin('members', 'members.id', 'bookings.memberId')
    .select('bookings.id')
    .where('members.userId', '=', userId)
    .where('bookings.status', '=', 'reserved')
    .where('bookings.startsAt', '>', now)
    .execute();
  return bookings.map(({ id }) => id);
}

export const listOpenFacilitiesOwnedBy = (
  db: Db,
  userId: string,
): Promise<{ facilityId: string; name: string }[]> =>
  db
    .selectFrom('facilities')
    .select(['id as facilityId', 'name'])
    .where('ownerId', '=', userId)
    .where('closedAt', 'is', null)
    .execute();

/** The rows that payments, bookings and statements point to stay, with nothing left that tells who they were. */
export async function erasePerson(tx: Tx, userId: string, now: Instant): Promise<void> {
  const records = recordsOf(tx, userId);
  await tx.updateTable('reviews').set({ body: '' }).where('memberId', 'in', records).execute();
  await tx.deleteFrom('alerts').where('memberId', 'in', records).execute();
  for (const table of [
    'inquiries',
    'noticeReads',
    'reports',
    'managers',
    'tokens',
    'memberAnswers',
  ] as const) {
    await tx.deleteFrom(table).where('userId', '=', userId).execute();
  }
  await tx.deleteFrom('memberContacts').where('memberId', 'in', records).execute();
  await tx
    .deleteFrom('memberContacts')
    .where('opensWith', 'in', signInsOf(await getUser(tx, userId)))
    .execute();
  const unlinked = { userId: null, availability: '[]' };
  await tx
    .updateTable('members')
    .set({ ...unlinked, ...nameColumns('Deleted account'), ...phoneColumns(null), deletedAt: now })
    .where('id', 'in', records)
    .execute();
  // An instructor's name stays: it is on the facility's pay statements.
  await tx
    .updateTable('instructors')
    .set({ ...unlinked, contact: null, bio: '' })
    .where('userId', '=', userId)
    .execute();
  await tx
    .updateTable('users')
    .set({ name: '', phone: null, email: null, kioskPhone: null, availability: '[]', deletedAt: now })
    .where('id', '=', userId)
    .execute();
}
