import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';

/** The bookings of these records that hold a seat. */
export const listSeats = (db: Db, memberIds: string[]): Promise<Row<'bookings'>[]> =>
  db
    .selectFrom('bookings')
    .selectAll('bookings')
    .where('bookings.memberId', 'in', memberIds)
    .where('bookings.status', '<>', 'cancelled')
    .execute();
