import type { Instant } from '@facility/domain/calendar';
import { sql } from 'kysely';
import type { Db } from '../../../database/database';

export interface HistoryRow {
  id: string;
  summary: string;
  at: Instant;
  authorName: string;
}

/** Newest first. A change has a row for each month that it touches, and they share a `subjectId`. */
export function listRuleHistory(
  db: Db,
  instructorId: string,
  beforeId: string | undefined,
  limit: number,
): Promise<HistoryRow[]> {
  const all = db
    .selectFrom('changes')
    .innerJoin('users', 'users.id', 'changes.userId')
    .select(['changes.subjectId as id', 'changes.summary', 'changes.at'])
    .select((eb) =>
      eb.fn
        .coalesce(
          eb
            .selectFrom('managers')
            .select('managers.name')
            .whereRef('managers.userId', '=', 'changes.userId')
            .whereRef('managers.facilityId', '=', 'changes.facilityId')
            .orderBy('managers.id')
            .limit(1),
          'users.name',
        )
        .as('authorName'),
    )
    .distinct()
    .where('changes.instructorId', '=', instructorId)
    .where('changes.subject', '=', sql.lit('rule'))
    .orderBy('changes.subjectId', 'desc')
    .limit(limit);
  return (beforeId ? all.where('changes.subjectId', '<', beforeId) : all).execute();
}
