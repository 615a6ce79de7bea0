import type { Instant, Span } from '@facility/domain/calendar';
import type { ExpressionBuilder, ExpressionWrapper, SqlBool } from 'kysely';
import type { Db } from '../../database/database';
import type { Tables } from '../../database/tables';
import { isTaughtBy } from '../../records/sessions/staffRepository';
import { selectSessions } from '../../records/sessions/viewRepository';
import type { SessionRow } from '../../records/sessions/viewRepository';

export interface CalendarFilter extends Span {
  facilityId: string;
  instructorId?: string;
}

const matching =
  ({ facilityId, instructorId, startsAt, endsAt }: CalendarFilter) =>
  (eb: ExpressionBuilder<Tables, 'sessions'>): ExpressionWrapper<Tables, 'sessions', SqlBool> =>
    eb.and([
      eb('sessions.facilityId', '=', facilityId),
      eb('sessions.startsAt', '>=', startsAt),
      eb('sessions.startsAt', '<', endsAt),
      ...(instructorId ? [isTaughtBy(instructorId)] : []),
    ]);

/** A free slot that was booked and given up again was never on the timetable, so it is left out. */
export function listCalendarRows(
  db: Db,
  filter: CalendarFilter,
  { after, limit, now }: { after?: [Instant, string]; limit: number; now: Instant },
): Promise<SessionRow[]> {
  const [afterStart, afterId] = after ?? [0, ''];
  return selectSessions(db, now)
    .where(matching({ ...filter, startsAt: Math.max(filter.startsAt, afterStart) }))
    .where((eb) => eb('sessions.startsAt', '>', afterStart).or('sessions.id', '>', afterId))
    .where((eb) => eb('sessions.onDemand', '=', 0).or('sessions.cancelledAt', 'is', null))
    .orderBy('sessions.startsAt')
    .orderBy('sessions.id')
    .limit(limit)
    .execute();
}

export const listStarts = (
  db: Db,
  filter: CalendarFilter,
): Promise<{ startsAt: Instant; classTypeId: string }[]> =>
  db
    .selectFrom('sessions')
    .select(['startsAt', 'classTypeId'])
    .where(matching(filter))
    .where('cancelledAt', 'is', null)
    .orderBy('startsAt')
    .execute();

export const listInstructorNames = async (db: Db, ids: string[]): Promise<{ id: string; name: string }[]> =>
  ids.length === 0
    ? []
    : db.selectFrom('instructors').select(['id', 'name']).where('id', 'in', ids).execute();
