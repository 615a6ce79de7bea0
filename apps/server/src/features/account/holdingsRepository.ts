import type { Instant } from '@facility/domain/calendar';
import { sql } from 'kysely';
import type { SqlBool } from 'kysely';
import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';

export type UpcomingBooking = Pick<Row<'bookings'>, 'id' | 'status' | 'startsAt' | 'bookedBy'> &
  Pick<Row<'memberships'>, 'terms'> & { className: string };

/** Soonest first. */
export const listUpcomingBookings = (db: Db, memberId: string, now: Instant): Promise<UpcomingBooking[]> =>
  db
    .selectFrom('bookings')
    .innerJoin('memberships', 'memberships.id', 'bookings.membershipId')
    .innerJoin('sessions', 'sessions.id', 'bookings.sessionId')
    .innerJoin('classTypes', 'classTypes.id', 'sessions.classTypeId')
    .select(['bookings.id', 'bookings.status', 'bookings.startsAt', 'bookings.bookedBy'])
    .select(['memberships.terms', 'classTypes.name as className'])
    .where('bookings.memberId', '=', memberId)
    .where('bookings.status', '=', 'reserved')
    .where('bookings.endsAt', '>', now)
    .where('bookings.startsAt', '>', now)
    .orderBy('bookings.startsAt')
    .execute();

export async function isPayingAt(db: Db, userId: string, facilityId: string, now: Instant): Promise<boolean> {
  const hold = await db
    .selectFrom('holds')
    .select('paymentId')
    // Given a join, SQLite goes through all the facility's payments, and not through the few holds.
    .where(
      sql<SqlBool>`(select "createdBy" = ${userId} and "facilityId" = ${facilityId} from payments where id = holds."paymentId")`,
    )
    .where('holds.expiresAt', '>', now)
    .executeTakeFirst();
  return hold !== undefined;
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
