import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';

export type Seat = Row<'bookings'> & Pick<Row<'sessions'>, 'instructorId'>;

/** The bookings of these records that hold a seat. */
export const listSeats = (db: Db, memberIds: string[]): Promise<Seat[]> =>
  db
    .selectFrom('bookings')
    .innerJoin('sessions', 'sessions.id', 'bookings.sessionId')
    .selectAll('bookings')
    .select('sessions.instructorId')
    .where('bookings.memberId', 'in', memberIds)
    .where('bookings.status', '<>', 'cancelled')
    .execute();
