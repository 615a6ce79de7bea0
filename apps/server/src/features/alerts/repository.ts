import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';
import { seenBy } from '../../records/members/sightRepository';

export interface AlertRow extends Row<'alerts'>, Pick<Row<'activity'>, 'facilityId' | 'details'> {
  entryKind: Row<'activity'>['kind'];
  facilityName: string;
}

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
    .innerJoin('activity', 'activity.id', 'alerts.activityId')
    .innerJoin('facilities', 'facilities.id', 'members.facilityId')
    .selectAll('alerts')
    .select(['members.facilityId', 'facilities.name as facilityName'])
    .select(['activity.kind as entryKind', 'activity.details'])
    .where(seenBy(userId))
    .$if(beforeId !== undefined, (query) => query.where('alerts.id', '<', beforeId ?? ''))
    .orderBy('alerts.id', 'desc')
    .limit(limit)
    .execute();
