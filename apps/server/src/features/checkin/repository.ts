import type { Instant, Span } from '@facility/domain/calendar';
import { sql } from 'kysely';
import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';
import { statusAt, visibleAt } from '../../records/members/groupRepository';
import type { Place } from '../../records/members/groupRepository';

/** A booking, with the person and the class that it is for. */
export type CheckInBooking = Pick<
  Row<'bookings'>,
  'id' | 'facilityId' | 'memberId' | 'membershipId' | 'sessionId' | 'startsAt' | 'status'
> &
  Pick<Row<'members'>, 'userId' | 'name' | 'phone' | 'phoneLast4'> &
  Pick<Row<'sessions'>, 'changeId'> & { className: string };

/** A large cancellation takes a while to reach each booking. */
const STATUS = sql<CheckInBooking['status']>`
  case when sessions."cancelledAt" is null then bookings.status else 'cancelled' end`;

const visits = (db: Db) =>
  db
    .selectFrom('members')
    .innerJoin('bookings', 'bookings.memberId', 'members.id')
    .innerJoin('sessions', 'sessions.id', 'bookings.sessionId')
    .innerJoin('classTypes', 'classTypes.id', 'sessions.classTypeId')
    .select(['bookings.id', 'bookings.facilityId', 'memberId', 'bookings.startsAt', STATUS.as('status')])
    .select(['bookings.membershipId', 'bookings.sessionId', 'sessions.changeId'])
    .select(['members.userId', 'members.name', 'phone', 'phoneLast4', 'classTypes.name as className']);

export const findVisit = (db: Db, bookingId: string): Promise<CheckInBooking | undefined> =>
  visits(db).where('bookings.id', '=', bookingId).executeTakeFirst();

/** Earliest first, without the cancelled. */
export const listVisitsByLast4 = (
  db: Db,
  facilityId: string,
  last4: string,
  span: Span,
): Promise<CheckInBooking[]> =>
  visits(db)
    .where('members.facilityId', '=', facilityId)
    .where('phoneLast4', '=', last4)
    // Implied by the next line, but it lets the index skip the member's history.
    .where('bookings.endsAt', '>', span.startsAt)
    .where('bookings.startsAt', '>=', span.startsAt)
    .where('bookings.startsAt', '<=', span.endsAt)
    .where(STATUS, '<>', 'cancelled')
    .orderBy('bookings.startsAt')
    .orderBy('bookings.id')
    .execute();

export type Sharer = Pick<CheckInBooking, 'memberId' | 'name' | 'phone'>;

/** Everyone on the books with these digits, but for those whose passes have all ended. */
export const listCurrentByLast4 = (db: Db, facility: Place, last4: string, now: Instant): Promise<Sharer[]> =>
  db
    .selectFrom('members')
    .select(['id as memberId', 'name', 'phone'])
    .where(visibleAt(facility.id))
    .where('phoneLast4', '=', last4)
    .where(statusAt(facility, now), '<>', 'expired')
    .execute();
