import { found } from '@facility/domain/refusal';
import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';

export async function getPassTypeById(db: Db, passTypeId: string): Promise<Row<'passTypes'>> {
  const row = await db.selectFrom('passTypes').selectAll().where('id', '=', passTypeId).executeTakeFirst();
  return found(row, 'pass type', 'passTypeId');
}

export const getBuyer = (db: Db, memberId: string): Promise<Row<'members'>> =>
  db.selectFrom('members').selectAll().where('id', '=', memberId).executeTakeFirstOrThrow();

export async function isPrivateClass(db: Db, classTypeId: string): Promise<boolean> {
  const row = await db
    .selectFrom('classTypes')
    .select('kind')
    .where('id', '=', classTypeId)
    .executeTakeFirst();
  return row?.kind === 'private';
}

export async function findTicketBookingId(
  db: Db,
  memberId: string,
  membershipId: string,
): Promise<string | null> {
  const booking = await db
    .selectFrom('bookings')
    .innerJoin('memberships', 'memberships.id', 'bookings.membershipId')
    .select('bookings.id')
    .where('bookings.memberId', '=', memberId)
    .where('membershipId', '=', membershipId)
    .where('memberships.kind', '=', 'oneTime')
    .orderBy('bookings.id')
    .limit(1)
    .executeTakeFirst();
  return booking?.id ?? null;
}
