import type { Instant } from '@facility/domain/calendar';
import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';

/** The bookings of these records that hold a seat, and end after `since`. */
export const listSeats = (db: Db, memberIds: string[], since: Instant): Promise<Row<'bookings'>[]> =>
  db
    .selectFrom('bookings')
    .selectAll('bookings')
    .where('bookings.memberId', 'in', memberIds)
    .where('bookings.endsAt', '>', since)
    .where('bookings.status', '<>', 'cancelled')
    .execute();
