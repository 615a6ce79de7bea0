import type { Db } from '../../database/database';
import { inBatches } from '../../database/expressions';
import type { Row } from '../../database/tables';

export interface RosterEntry
  extends
    Row<'bookings'>,
    Pick<Row<'members'>, 'name' | 'userId' | 'deletedAt'>,
    Pick<Row<'memberships'>, 'kind' | 'remainingSessions'> {
  passName: string;
}

/** The bookings that hold a seat, by name within each batch of sessions. */
export async function listRoster(db: Db, sessionIds: string[]): Promise<RosterEntry[]> {
  const entries: RosterEntry[] = [];
  for (const batch of inBatches(sessionIds)) {
    const rows = await db
      .selectFrom('bookings')
      .innerJoin('members', 'members.id', 'bookings.memberId')
      .innerJoin('memberships', 'memberships.id', 'bookings.membershipId')
      .selectAll('bookings')
      .select(['members.name', 'members.userId', 'members.deletedAt'])
      .select(['memberships.kind', 'memberships.remainingSessions', 'memberships.name as passName'])
      .where('bookings.sessionId', 'in', batch)
      .where('bookings.status', '<>', 'cancelled')
      .orderBy('members.searchName')
      .orderBy('bookings.id')
      .execute();
    for (const row of rows) entries.push(row);
  }
  return entries;
}

export const findRosterCandidate = (
  db: Db,
  facilityId: string,
  memberId: string,
): Promise<Pick<Row<'members'>, 'id' | 'userId'> | undefined> =>
  db
    .selectFrom('members')
    .select(['id', 'userId'])
    .where('id', '=', memberId)
    .where('facilityId', '=', facilityId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
