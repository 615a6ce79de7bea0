import { MINUTE } from '@facility/domain/calendar';
import { found } from '@facility/domain/refusal';
import type { ClassThen } from '@facility/domain/words/activityValues';
import { localTimeAt } from '@facility/domain/zones';
import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';

/** What an entry of activity needs to know of a session. */
export interface ClassRow
  extends
    Pick<Row<'sessions'>, 'facilityId' | 'instructorId' | 'assistantIds' | 'startsAt' | 'endsAt'>,
    Pick<Row<'facilities'>, 'timeZone'> {
  className: string;
}

export const classThen = ({ className, instructorId, startsAt, endsAt, timeZone }: ClassRow): ClassThen => ({
  className,
  ...localTimeAt(startsAt, timeZone),
  minutes: (endsAt - startsAt) / MINUTE,
  instructorId,
});

export async function getClass(db: Db, sessionId: string): Promise<ClassRow & { id: string }> {
  const row = await db
    .selectFrom('sessions')
    .innerJoin('classTypes', 'classTypes.id', 'sessions.classTypeId')
    .innerJoin('facilities', 'facilities.id', 'sessions.facilityId')
    .select(['sessions.id', 'sessions.facilityId', 'instructorId', 'startsAt', 'endsAt', 'timeZone'])
    .select(['assistantIds', 'classTypes.name as className'])
    .where('sessions.id', '=', sessionId)
    .executeTakeFirst();
  return found(row, 'session');
}
