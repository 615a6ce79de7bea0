import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';
import { isBookedBy } from '../members/mergeRepository';
import type { Pass } from '../passes/repository';

export type BookedClass = Pick<Row<'bookings'>, 'id' | 'status' | 'startsAt' | 'endsAt' | 'forfeited'> &
  Pick<Row<'classTypes'>, 'colour'> & { className: string; instructorName: string | null };

export const listVisits = (db: Db, pass: Pass): Promise<BookedClass[]> =>
  db
    .selectFrom('bookings')
    .innerJoin('sessions', 'sessions.id', 'bookings.sessionId')
    .innerJoin('classTypes', 'classTypes.id', 'sessions.classTypeId')
    .leftJoin('instructors', 'instructors.id', 'sessions.instructorId')
    .select(['bookings.id', 'bookings.status', 'bookings.startsAt', 'bookings.endsAt', 'classTypes.colour'])
    .select(['classTypes.name as className', 'instructors.name as instructorName', 'forfeited'])
    .where(isBookedBy(pass.memberId))
    .where('bookings.membershipId', '=', pass.id)
    .orderBy('bookings.id')
    .execute();

export const listPassPayments = (db: Db, pass: Pass): Promise<Row<'payments'>[]> =>
  db
    .selectFrom('payments')
    .selectAll()
    .where('memberId', '=', pass.memberId)
    .where('membershipId', '=', pass.id)
    .orderBy('id')
    .execute();
