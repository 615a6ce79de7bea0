import type { Told } from '@facility/domain/words/messages';
import { sql } from 'kysely';
import type { Expression, SqlBool } from 'kysely';
import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';
import { fromJson } from '../../database/tables/columns';
import { whatOf } from '../../records/activity/readRepository';
import { inInboxOf } from '../../records/messages/alertRepository';

export interface Alert extends Row<'alerts'> {
  told: Told;
  facilityName: string;
  /** Of its entry. */
  subjectId: string | null;
  membershipId: string | null;
}

/** One action's alerts to one person, oldest first. */
export type Message = [Alert, ...Alert[]];

export async function listAlerts(db: Db, ...conditions: Expression<SqlBool>[]): Promise<Alert[]> {
  const rows = await db
    .selectFrom('alerts')
    .leftJoin('activity', 'activity.id', 'alerts.activityId')
    .innerJoin('facilities', 'facilities.id', 'alerts.facilityId')
    .selectAll('alerts')
    .select(['facilities.name as facilityName', 'activity.subjectId', 'activity.membershipId'])
    .select(['activity.kind as entryKind', 'activity.details as entryDetails'])
    .where((eb) => eb.and(conditions))
    .orderBy('alerts.id')
    .execute();
  return rows.map(({ entryKind: kind, entryDetails: details, ...row }) => {
    const values =
      kind && details ? { entry: whatOf({ kind, details }) } : row.details && fromJson(row.details);
    return { ...row, told: { ...values, code: row.kind } as Told };
  });
}

export const isAmong = (column: keyof Row<'alerts'>, ids: readonly string[]): Expression<SqlBool> =>
  sql`${sql.ref(`alerts.${column}`)} in (${sql.join(ids)})`;

export const asMessage = ([first, ...rest]: Alert[]): Message[] => (first ? [[first, ...rest]] : []);

/** By their newest alert, newest first. */
export async function listInbox(
  db: Db,
  userId: string,
  beforeId: string | undefined,
  limit: number,
): Promise<Message[]> {
  const newest = db.fn.max('alerts.id');
  const actions = await db
    .selectFrom('alerts')
    .select('actionId')
    .where(inInboxOf(userId))
    .groupBy('actionId')
    .$if(beforeId !== undefined, (query) => query.having(newest, '<', beforeId ?? ''))
    .orderBy(newest, 'desc')
    .limit(limit)
    .execute();
  const ids = actions.map(({ actionId }) => actionId);
  if (ids.length === 0) return [];
  const alerts = await listAlerts(db, inInboxOf(userId), isAmong('actionId', ids));
  return ids.flatMap((id) => asMessage(alerts.filter(({ actionId }) => actionId === id)));
}

export async function findFacilityName(db: Db, id: string): Promise<string | undefined> {
  return (await db.selectFrom('facilities').select('name').where('id', '=', id).executeTakeFirst())?.name;
}
