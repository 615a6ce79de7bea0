import { MINUTE } from '@facility/domain/calendar';
import type { Span } from '@facility/domain/calendar';
import type { Db } from '../../database/database';
import { MAX_SESSION_MINUTES } from '../catalog/limits';
import type { Session } from './repository';

const COLUMNS = [
  'id',
  'classTypeId',
  'instructorId',
  'assistantIds',
  'spaceId',
  'startsAt',
  'endsAt',
] as const;

export type Occupying = Pick<Session, (typeof COLUMNS)[number]>;

/**
 * At least the sessions that take up any of these instructors or spaces during `span`, some perhaps twice. One that
 * an edit has yet to reach takes up both its old place and its new one.
 */
export async function listOccupying(
  db: Db,
  facilityId: string,
  { instructorIds, spaceIds }: Record<'instructorIds' | 'spaceIds', string[]>,
  span: Span,
): Promise<Occupying[]> {
  const earliestStart = span.startsAt - MAX_SESSION_MINUTES * MINUTE;
  const sessions = db
    .selectFrom('sessions')
    .select(COLUMNS)
    .where('startsAt', '>', earliestStart)
    .where('startsAt', '<', span.endsAt)
    .where('cancelledAt', 'is', null);
  const here = sessions.where('facilityId', '=', facilityId);
  // Apart, so that each has its own index.
  const queries = [
    db
      .selectFrom('plannedSessions')
      .select(COLUMNS)
      .where('facilityId', '=', facilityId)
      .where('startsAt', '>', earliestStart)
      .where('startsAt', '<', span.endsAt),
    instructorIds.length > 0 && sessions.where('instructorId', 'in', instructorIds),
    instructorIds.length > 0 && here.where('assistantIds', 'is not', null),
    spaceIds.length > 0 && here.where('spaceId', 'in', spaceIds),
  ];
  const lists: Occupying[][] = [];
  for (const query of queries) if (query) lists.push(await query.execute());
  return lists.flat();
}
