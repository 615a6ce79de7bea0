import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';
import { isNotHidden } from '../../records/facilities/publicRepository';
import { seenBy } from '../../records/members/sightRepository';
import { INSTRUCTOR_IS_PUBLIC } from '../../records/staff/publicRepository';

export type ReviewedBooking = Pick<Row<'bookings'>, 'status' | 'memberId' | 'facilityId'> &
  Pick<Row<'sessions'>, 'instructorId' | 'startsAt' | 'cancelledAt'>;

export const findOwnBooking = (
  db: Db,
  userId: string,
  bookingId: string,
): Promise<ReviewedBooking | undefined> =>
  db
    .selectFrom('bookings')
    .innerJoin('members', 'members.id', 'bookings.memberId')
    .innerJoin('sessions', 'sessions.id', 'bookings.sessionId')
    .select(['bookings.status', 'bookings.memberId', 'bookings.facilityId', 'sessions.instructorId'])
    .select(['sessions.startsAt', 'sessions.cancelledAt'])
    .where('bookings.id', '=', bookingId)
    .where(seenBy(userId))
    .executeTakeFirst();

export type ReviewRow = Pick<Row<'reviews'>, 'id' | 'stars' | 'body' | 'createdAt'> &
  Record<'authorName' | 'className' | 'timeZone', string> & {
    authorDeletedAt: number | null;
    instructorName: string | null;
  };

/** Newest first. */
export const listReviews = (
  db: Db,
  subject: { column: 'facilityId' | 'instructorId'; id: string },
  before: [createdAt: number, id: string] | undefined,
  limit: number,
): Promise<ReviewRow[]> =>
  db
    .selectFrom('reviews')
    .innerJoin('members', 'members.id', 'reviews.memberId')
    .innerJoin('facilities', 'facilities.id', 'reviews.facilityId')
    .innerJoin('bookings', 'bookings.id', 'reviews.bookingId')
    .innerJoin('sessions', 'sessions.id', 'bookings.sessionId')
    .innerJoin('classTypes', 'classTypes.id', 'sessions.classTypeId')
    .leftJoin('instructors', (on) =>
      on.onRef('instructors.id', '=', 'reviews.instructorId').on(INSTRUCTOR_IS_PUBLIC),
    )
    .select(['reviews.id', 'reviews.stars', 'reviews.body', 'reviews.createdAt', 'facilities.timeZone'])
    .select(['members.name as authorName', 'members.deletedAt as authorDeletedAt'])
    .select(['classTypes.name as className', 'instructors.name as instructorName'])
    .where(`reviews.${subject.column}`, '=', subject.id)
    .where(isNotHidden('reviews'))
    .$if(subject.column === 'instructorId', (query) => query.where('instructors.id', 'is not', null))
    .where((eb) =>
      before ? eb(eb.refTuple('reviews.createdAt', 'reviews.id'), '<', eb.tuple(...before)) : eb.and([]),
    )
    .orderBy('reviews.createdAt', 'desc')
    .orderBy('reviews.id', 'desc')
    .limit(limit)
    .execute();
