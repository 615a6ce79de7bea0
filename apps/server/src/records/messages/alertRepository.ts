import type { Instant } from '@facility/domain/calendar';
import type { Db, Tx } from '../../database/database';
import { inBatches } from '../../database/expressions';
import { newId } from '../../database/ids';
import type { Row } from '../../database/tables';
import { seenBy } from '../members/sightRepository';

/** An entry of activity about a booking. */
interface Told extends Pick<Row<'activity'>, 'id' | 'subjectId' | 'at'> {
  memberId: string;
  alert: Row<'alerts'>['kind'];
}

/** Puts each entry in its member's inbox. */
export async function alertMembers(tx: Tx, entries: readonly Told[]): Promise<void> {
  const rows = entries.map(({ id, subjectId, memberId, alert, at }) => ({
    id: newId(),
    activityId: id,
    bookingId: subjectId,
    memberId,
    kind: alert,
    createdAt: at,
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
