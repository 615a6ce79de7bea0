import type { Instant } from '@facility/domain/calendar';
import type { Db, Tx } from '../../database/database';
import { inBatches } from '../../database/expressions';
import { newId } from '../../database/ids';
import type { Row } from '../../database/tables';
import { seenBy } from '../members/sightRepository';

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

export async function markAlertsRead(db: Db, userId: string, throughId: string, now: Instant): Promise<void> {
  await db
    .updateTable('alerts')
    .set({ readAt: now })
    .where(seenBy(userId, 'memberId'))
    .where('id', '<=', throughId)
    .where('readAt', 'is', null)
    .execute();
}
