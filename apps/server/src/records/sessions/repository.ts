import { MINUTE } from '@facility/domain/calendar';
import type { Instant, Span } from '@facility/domain/calendar';
import type { Db } from '../../database/database';
import { inBatches } from '../../database/expressions';
import type { Row, RowChanges } from '../../database/tables';
import { MAX_SESSION_MINUTES } from '../catalog/limits';

export type Session = Row<'sessions'>;

export async function insertSessions(db: Db, sessions: Session[]): Promise<void> {
  for (const batch of inBatches(sessions)) await db.insertInto('sessions').values(batch).execute();
}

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
    .execute();

/** How many of the facility's sessions start at each instant within `span`. */
export const countStarts = (
  db: Db,
  facilityId: string,
  span: Span,
): Promise<{ startsAt: Instant; count: number }[]> =>
  db
    .selectFrom('sessions')
    .select((eb) => ['startsAt', eb.fn.countAll<number>().as('count')])
    .where('facilityId', '=', facilityId)
    .where('startsAt', '>=', span.startsAt)
    .where('startsAt', '<', span.endsAt)
    .where('cancelledAt', 'is', null)
    .groupBy('startsAt')
    .execute();

/** The session and the later ones of its series, leaving out those that are cancelled. */
export const listFollowing = (db: Db, session: Session): Promise<Session[]> =>
  db
    .selectFrom('sessions')
    .selectAll()
    .where((eb) => (session.seriesId ? eb('seriesId', '=', session.seriesId) : eb('id', '=', session.id)))
    .where('startsAt', '>=', session.startsAt)
    .where('cancelledAt', 'is', null)
    .orderBy('startsAt')
    .execute();

export const listUpcoming = (db: Db, facilityId: string, now: Instant): Promise<Session[]> =>
  db
    .selectFrom('sessions')
    .selectAll()
    .where('facilityId', '=', facilityId)
    .where('startsAt', '>', now)
    .where('cancelledAt', 'is', null)
    .execute();

export async function updateSessions(db: Db, ids: string[], changes: RowChanges<'sessions'>): Promise<void> {
  for (const batch of inBatches(ids)) {
    await db.updateTable('sessions').set(changes).where('id', 'in', batch).execute();
  }
}

export async function shiftSessions(db: Db, sessionIds: string[], by: number): Promise<void> {
  for (const ids of inBatches(sessionIds)) {
    await db
      .updateTable('sessions')
      .set((eb) => ({ startsAt: eb('startsAt', '+', by), endsAt: eb('endsAt', '+', by) }))
      .where('id', 'in', ids)
      .execute();
  }
}
