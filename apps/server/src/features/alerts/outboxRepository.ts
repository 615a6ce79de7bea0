import { sql } from 'kysely';
import type { SqlBool } from 'kysely';
import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';

export interface Sent extends Pick<Row<'alerts'>, 'id' | 'actionId' | 'audience' | 'recipientId' | 'seen'> {
  name: string | null;
  phone: string | null;
}

/** The first part is the index's own condition. A receipt that had nowhere to go is no reason to phone anyone. */
const UNREACHED = sql<SqlBool>`alerts.delivery <> 'sentIfWanted' and alerts.audience <> 'account' and alerts.seen = 0
  and (alerts.kind <> 'receipt' or alerts.delivery in ('waiting', 'refused'))`;

interface Selection {
  facilityId: string;
  unreached: boolean;
  withStatements: boolean;
  beforeId?: string;
  limit: number;
}

/** The last alert of each of a facility's messages, newest first. */
export const listSent = (
  db: Db,
  { facilityId, unreached, withStatements, beforeId, limit }: Selection,
): Promise<Sent[]> =>
  db
    .selectFrom('alerts')
    .leftJoin('members', 'members.id', 'alerts.recipientId')
    .leftJoin('instructors', 'instructors.id', 'alerts.recipientId')
    .leftJoin('inquiries', (on) =>
      on.onRef('inquiries.userId', '=', 'alerts.recipientId').on('inquiries.facilityId', '=', facilityId),
    )
    .select(['alerts.id', 'alerts.actionId', 'alerts.audience', 'alerts.recipientId', 'members.phone'])
    .select((eb) => [
      eb.fn.coalesce('members.name', 'instructors.name', 'inquiries.name').as('name'),
      'alerts.seen',
    ])
    .where('alerts.facilityId', '=', facilityId)
    .where('alerts.audience', '<>', 'administrator')
    .where('members.deletedAt', 'is', null)
    .where(
      sql<SqlBool>`alerts.id = (select max(same.id) from alerts same
        where same."recipientId" = alerts."recipientId" and same."actionId" = alerts."actionId")`,
    )
    .$if(unreached, (query) => query.where(UNREACHED))
    .$if(!withStatements, (query) => query.where('alerts.kind', '<>', 'statementLocked'))
    .$if(beforeId !== undefined, (query) => query.where('alerts.id', '<', beforeId ?? ''))
    .orderBy('alerts.id', 'desc')
    .limit(limit)
    .execute();
