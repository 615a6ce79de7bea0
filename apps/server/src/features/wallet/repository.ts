import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';
import { seenBy } from '../../records/members/sightRepository';

export type Standing = Pick<Row<'members'>, 'id' | 'facilityId' | 'levelId' | 'mileage'> &
  Pick<Row<'facilities'>, 'currency' | 'timeZone'> & {
    facilityName: string;
    levelName: string | null;
    mileageBasisPoints: number | null;
  };

export const listStandings = (db: Db, userId: string): Promise<Standing[]> =>
  db
    .selectFrom('members')
    .innerJoin('facilities', 'facilities.id', 'members.facilityId')
    .leftJoin('levels', (on) =>
      on.onRef('levels.id', '=', 'members.levelId').on('levels.archivedAt', 'is', null),
    )
    .select(['members.id', 'members.facilityId', 'members.levelId', 'members.mileage'])
    .select(['facilities.name as facilityName', 'facilities.currency', 'facilities.timeZone'])
    .select(['levels.name as levelName', 'levels.mileageBasisPoints'])
    .where(seenBy(userId))
    .where('members.listed', '=', 1)
    .orderBy('members.id')
    .execute();

/** The session that exists only for this booking of the pass, and so ends when the booking moves. */
export const findOwnSlot = (
  db: Db,
  membershipId: string,
  bookingId: string,
): Promise<{ id: string } | undefined> =>
  db
    .selectFrom('bookings')
    .innerJoin('sessions', 'sessions.id', 'bookings.sessionId')
    .select('sessions.id')
    .where('bookings.id', '=', bookingId)
    .where('bookings.membershipId', '=', membershipId)
    .where('bookings.status', '=', 'reserved')
    .where('sessions.onDemand', '=', 1)
    .where('sessions.bookedCount', '=', 1)
    .executeTakeFirst();
