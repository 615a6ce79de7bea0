import type { Instant } from '@facility/domain/calendar';
import { sql } from 'kysely';
import type { Insertable, RawBuilder, SqlBool } from 'kysely';
import type { Db, Tx } from '../../database/database';
import { inBatches } from '../../database/expressions';
import type { Row, Tables } from '../../database/tables';
import { addJob, removeJob } from '../jobs/repository';
import { notLeftBy } from '../members/departureRepository';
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
  union all select id from users where id = ${userId})
  and (alerts.audience <> 'account' or ${notLeftBy(userId, 'alerts.facilityId')})`;

export async function markAlertsRead(db: Db, userId: string, throughId: string, now: Instant): Promise<void> {
  const opened = db.updateTable('alerts').where(inInboxOf(userId)).where('id', '<=', throughId);
  const isOwn = sql<SqlBool>`alerts."recipientId" in (
    select id from members where "userId" = ${userId} union all select id from instructors where "userId" = ${userId})`;
  await opened.set({ readAt: now }).where('readAt', 'is', null).execute();
  await opened.set({ seen: 1 }).where('seen', '=', 0).where(isOwn).execute();
}

/** Local mode sends nothing, and nor does a facility that waits or is suspended. */
export async function readWhoSends(
  db: Db,
  facilityId: string,
): Promise<{ server: boolean; facility: boolean }> {
  const { mode, approval } = await db
    .selectFrom(['facilities', 'settings'])
    .select(['facilities.approval', 'settings.value as mode'])
    .where('facilities.id', '=', facilityId)
    .where('settings.key', '=', 'mode')
    .executeTakeFirstOrThrow();
  return { server: mode === 'live', facility: mode === 'live' && approval === 'approved' };
}

export const sendSoon = (tx: Tx, facilityId: string, actionId: string, now: Instant): Promise<void> =>
  addJob(tx, { kind: 'messages', subjectId: actionId, facilityId, details: null }, { now });

/** Written as a literal, which is how SQLite knows that the index of those waiting applies. */
export const IS_WAITING = sql<SqlBool>`alerts.delivery = 'waiting'`;

interface Addressed {
  actionId: string;
  recipientIds: string[];
}

/** Worded to keep off that index. Just after a large action PostgreSQL takes it to be empty, and would read all of it. */
export const waitsFor = ({ actionId, recipientIds }: Addressed): RawBuilder<SqlBool> =>
  sql`alerts."recipientId" in (${sql.join(recipientIds)}) and alerts."actionId" = ${actionId}
    and alerts.delivery || '' = 'waiting'`;

export async function saveDelivery(
  tx: Tx,
  which: Addressed,
  delivery: Row<'alerts'>['delivery'],
): Promise<void> {
  await tx.updateTable('alerts').set({ delivery }).where(waitsFor(which)).execute();
}

export async function countTry(tx: Tx, which: Addressed): Promise<void> {
  await tx
    .updateTable('alerts')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where(waitsFor(which))
    .execute();
}

/** No facility's operators may see or decide about the server's own messages. These stay in their readers' inboxes. */
export async function dropStoppedToAdministrators(tx: Tx): Promise<void> {
  const stopped = await tx
    .selectFrom('jobs')
    .select(['kind', 'subjectId'])
    .where('kind', '=', 'messages')
    .where('stopped', 'is not', null)
    .where(
      sql<SqlBool>`(select audience from alerts where "actionId" = jobs."subjectId" and ${IS_WAITING} limit 1)
        = 'administrator'`,
    )
    .execute();
  for (const job of stopped) {
    await giveUpWaiting(tx, job.subjectId);
    await removeJob(tx, job);
  }
}

export async function giveUpWaiting(tx: Tx, actionId: string): Promise<void> {
  await tx
    .updateTable('alerts')
    .set({ delivery: 'notSent' })
    .where('actionId', '=', actionId)
    .where(IS_WAITING)
    .execute();
}
