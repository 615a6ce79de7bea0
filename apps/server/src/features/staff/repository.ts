import type { Instant, Span } from '@facility/domain/calendar';
import type { ClassColour } from '@facility/domain/vocabulary';
import type { Db } from '../../database/database';
import { hasJsonString } from '../../database/expressions';
import type { Row } from '../../database/tables';
import { isOnSchedule, isTaughtBy } from '../../records/sessions/staffRepository';

export interface TaughtSession extends Span {
  id: string;
  instructorId: string | null;
  seriesId: string | null;
  className: string;
  colour: ClassColour;
  bookedCount: number;
}

/** What the instructor is still named on, as an assistant too, from `from`, earliest first. */
export const listSessionsFrom = (
  db: Db,
  instructor: { id: string; facilityId: string },
  from: Instant,
): Promise<TaughtSession[]> =>
  db
    .selectFrom('sessions')
    .innerJoin('classTypes', 'classTypes.id', 'sessions.classTypeId')
    .select(['sessions.id', 'seriesId', 'startsAt', 'endsAt', 'bookedCount', 'name as className', 'colour'])
    .select('instructorId')
    .where('sessions.facilityId', '=', instructor.facilityId)
    .where(isTaughtBy(instructor.id))
    .where('startsAt', '>=', from)
    .where('cancelledAt', 'is', null)
    .where((eb) => eb.or([eb('onDemand', '=', 0), eb('bookedCount', '>', 0)]))
    .orderBy('startsAt')
    .orderBy('sessions.id')
    .execute();

/** At this facility only: where else a member trains, and when, is not for its staff to see. */
export const listBookedSpans = (db: Db, memberId: string, within: Span): Promise<Span[]> =>
  db
    .selectFrom('bookings')
    .select(['startsAt', 'endsAt'])
    .where('memberId', '=', memberId)
    .where('endsAt', '>', within.startsAt)
    .where('startsAt', '<', within.endsAt)
    .where('status', '<>', 'cancelled')
    .execute();

type InstructorKey = Pick<Row<'instructors'>, 'id' | 'facilityId'>;

export async function isOnRecord(db: Db, { id, facilityId }: InstructorKey): Promise<boolean> {
  for (const table of ['payments', 'adjustments', 'advances', 'reviews', 'lockedStatements'] as const) {
    const row = await db
      .selectFrom(table)
      .select('instructorId')
      .where('facilityId', '=', facilityId)
      .where('instructorId', '=', id)
      .limit(1)
      .executeTakeFirst();
    if (row) return true;
  }
  const shared = await db
    .selectFrom('payments')
    .select('shares')
    .where('facilityId', '=', facilityId)
    .where('shares', 'is not', null)
    .where(hasJsonString('shares', id))
    .limit(1)
    .executeTakeFirst();
  return shared !== undefined || isOnSchedule(db, facilityId, id);
}
