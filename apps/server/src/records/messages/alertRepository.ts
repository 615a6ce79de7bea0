import type { Instant } from '@facility/domain/calendar';
import { sql } from 'kysely';
import type { Insertable, RawBuilder, SqlBool } from 'kysely';
import type { Db, Tx } from '../../database/database';
import { inBatches } from '../../database/expressions';
import type { Row, Tables } from '../../database/tables';
import { seenBy } from '../members/sightRepository';

export type NewAlertRow = Insertable<Tables['alerts']>;
export type Recipient = Pick<Row<'alerts'>, 'audience' | 'recipientId'>;

export async function insertAlerts(tx: Tx, rows: readonly NewAlertRow[]): Promise<void> {
  for (const batch of inBatches(rows)) await tx.insertInto('alerts').values(batch).execute();
}

/** Those to the member records that the account sees, to it as an instructor, and to the account itself. */
export const inInboxOf = (userId: string): RawBuilder<SqlBool> => sql`alerts."recipientId" in (
  select id from members where ${seenBy(userId)}
  union all select id from instructors where "userId" = ${userId}
  union all select id from users where id = ${userId})`;

export async function markAlertsRead(db: Db, userId: string, throughId: string, now: Instant): Promise<void> {
  await db
    .updateTable('alerts')
    .set({ readAt: now })
    .where(inInboxOf(userId))
    .where('id', '<=', throughId)
    .where('readAt', 'is', null)
    .execute();
}
