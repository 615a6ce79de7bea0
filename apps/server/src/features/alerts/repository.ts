import type { Instant } from '@facility/domain/calendar';
import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';
import { seenBy } from '../../records/members/sightRepository';

export type AlertRow = Row<'alerts'> &
  Record<'className' | 'facilityName' | 'timeZone', string> & { startsAt: Instant };

/** Newest first. */
export const listAlerts = (
  db: Db,
  userId: string,
  beforeId: string | undefined,
  limit: number,
): Promise<AlertRow[]> =>
  db
    .selectFrom('members')
    .innerJoin('alerts', 'alerts.memberId', 'members.id')
    .innerJoin('bookings', 'bookings.id', 'alerts.bookingId')
    .innerJoin('sessions', 'sessions.id', 'bookings.sessionId')
    .innerJoin('classTypes', 'classTypes.id', 'sessions.classTypeId')
    .innerJoin('facilities', 'facilities.id', 'members.facilityId')
    .selectAll('alerts')
    .select([
      'classTypes.name as className',
      'facilities.name as facilityName',
      'timeZone',
      'bookings.startsAt',
    ])
    .where(seenBy(userId))
    .$if(beforeId !== undefined, (query) => query.where('alerts.id', '<', beforeId ?? ''))
    .orderBy('alerts.id', 'desc')
    .limit(limit)
    .execute();
