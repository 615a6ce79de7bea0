import { MINUTE } from '@facility/domain/calendar';
import type { Span } from '@facility/domain/calendar';
import type { Db } from '../../database/database';
import { inBatches } from '../../database/expressions';
import type { Row } from '../../database/tables';
import { MAX_SESSION_MINUTES } from '../catalog/schemas';

export type Session = Row<'sessions'>;

export async function insertSessions(db: Db, sessions: Session[]): Promise<void> {
  for (const batch of inBatches(sessions)) await db.insertInto('sessions').values(batch).execute();
}

export const listInstructorTerms = (
  db: Db,
  facilityId: string,
): Promise<Pick<Row<'instructors'>, 'id' | 'name' | 'lastDay'>[]> =>
  db
    .selectFrom('instructors')
    .select(['id', 'name', 'lastDay'])
    .where('facilityId', '=', facilityId)
    .execute();

/** The sessions that take up any of these instructors or spaces during `span`. */
export const listOccupying = (
  db: Db,
  facilityId: string,
  column: 'instructorId' | 'spaceId',
  ids: string[],
  span: Span,
): Promise<Session[]> =>
  db
    .selectFrom('sessions')
    .selectAll()
    .where('facilityId', '=', facilityId)
    .where(column, 'in', ids)
    .where('startsAt', '>', span.startsAt - MAX_SESSION_MINUTES * MINUTE)
    .where('startsAt', '<', span.endsAt)
    .where('cancelledAt', 'is', null)
    .where((eb) => eb('onDemand', '=', 0).or('bookedCount', '>', 0))
    .execute();
