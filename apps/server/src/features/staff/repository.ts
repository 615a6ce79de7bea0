import type { Instant, Span } from '@facility/domain/calendar';
import { found } from '@facility/domain/refusal';
import type { ClassColour } from '@facility/domain/vocabulary';
import type { Db } from '../../database/database';
import { isEmpty } from '../../database/expressions';
import type { NewRow, Row, RowChanges } from '../../database/tables';

export const listInstructors = (db: Db, facilityId: string): Promise<Row<'instructors'>[]> =>
  db.selectFrom('instructors').selectAll().where('facilityId', '=', facilityId).orderBy('id').execute();

export async function getInstructor(
  db: Db,
  facilityId: string,
  instructorId: string,
  field?: string,
): Promise<Row<'instructors'>> {
  const instructor = await db
    .selectFrom('instructors')
    .selectAll()
    .where('id', '=', instructorId)
    .where('facilityId', '=', facilityId)
    .executeTakeFirst();
  return found(instructor, 'instructor', field);
}

export const insertInstructor = (db: Db, row: NewRow<'instructors'>): Promise<Row<'instructors'>> =>
  db.insertInto('instructors').values(row).returningAll().executeTakeFirstOrThrow();

export async function updateInstructor(
  db: Db,
  instructorId: string,
  changes: RowChanges<'instructors'>,
): Promise<Row<'instructors'>> {
  if (!isEmpty(changes))
    await db.updateTable('instructors').set(changes).where('id', '=', instructorId).execute();
  return db.selectFrom('instructors').selectAll().where('id', '=', instructorId).executeTakeFirstOrThrow();
}

export interface TaughtSession extends Span {
  id: string;
  seriesId: string | null;
  className: string;
  colour: ClassColour;
  bookedCount: number;
}

/** What the instructor is still named on from `from`, earliest first. */
export const listSessionsFrom = (
  db: Db,
  instructor: { id: string; facilityId: string },
  from: Instant,
): Promise<TaughtSession[]> =>
  db
    .selectFrom('sessions')
    .innerJoin('classTypes', 'classTypes.id', 'sessions.classTypeId')
    .select(['sessions.id', 'seriesId', 'startsAt', 'endsAt', 'bookedCount', 'name as className', 'colour'])
    .where('sessions.facilityId', '=', instructor.facilityId)
    .where('instructorId', '=', instructor.id)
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
  for (const table of ['sessions', 'payments', 'adjustments', 'reviews', 'lockedStatements'] as const) {
    const row = await db
      .selectFrom(table)
      .select('instructorId')
      .where('facilityId', '=', facilityId)
      .where('instructorId', '=', id)
      .limit(1)
      .executeTakeFirst();
    if (row) return true;
  }
  return false;
}

export async function eraseInstructor(db: Db, { id, facilityId }: InstructorKey): Promise<void> {
  const own = (table: 'payRules' | 'changes') =>
    db.deleteFrom(table).where('facilityId', '=', facilityId).where('instructorId', '=', id);
  await own('payRules').execute();
  await own('changes').where('subject', '=', 'rule').execute();
  // A session or sale that was once theirs keeps its own history.
  await db
    .updateTable('changes')
    .set({ instructorId: null })
    .where('facilityId', '=', facilityId)
    .where('instructorId', '=', id)
    .execute();
  await db.deleteFrom('instructors').where('id', '=', id).execute();
}
