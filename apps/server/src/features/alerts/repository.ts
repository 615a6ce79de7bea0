import type { Instant } from '@facility/domain/calendar';
import type { Db, Tx } from '../../database/database';
import { inBatches } from '../../database/expressions';
import { newId } from '../../database/ids';
import type { Row } from '../../database/tables';
import { seenBy } from '../../records/members/sightRepository';

/** Puts a message in the inbox of each booking's member. */
export async function alertMembers(
  tx: Tx,
  kind: Row<'alerts'>['kind'],
  bookings: readonly Pick<Row<'bookings'>, 'id' | 'memberId'>[],
  now: Instant,
): Promise<void> {
  const rows = bookings.map(({ id, memberId }) => ({
    id: newId(),
    bookingId: id,
    memberId,
    kind,
    createdAt: now,
  }));
  for (const batch of inBatches(rows)) await tx.insertInto('alerts').values(batch).execute();
}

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

export async function markAlertsRead(db: Db, userId: string, throughId: string, now: Instant): Promise<void> {
  await db
    .updateTable('alerts')
    .set({ readAt: now })
    .where(seenBy(userId, 'memberId'))
    .where('id', '<=', throughId)
    .where('readAt', 'is', null)
    .execute();
}
