import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';
import { seenBy } from '../members/sightRepository';
import type { Pass } from './repository';

/** Every part that is given must hold. */
export type MembershipSelection = { membershipId?: string; facilityId?: string } & (
  | { userId: string; memberId?: undefined }
  | { memberId: string; userId?: undefined }
  | { membershipId: string; userId?: undefined; memberId?: undefined }
);

export interface ShownPass extends Pass, Pick<Row<'facilities'>, 'currency' | 'timeZone'> {
  facilityName: string;
  memberName: string;
  pendingRefundId: string | null;
}

/** The one that ends last comes first. */
export function listShownPasses(
  db: Db,
  { userId, memberId, membershipId, facilityId }: MembershipSelection,
): Promise<ShownPass[]> {
  let query = db
    .selectFrom('memberships')
    .innerJoin('members', 'members.id', 'memberships.memberId')
    .innerJoin('facilities', 'facilities.id', 'memberships.facilityId')
    .selectAll('memberships')
    .select([
      'facilities.name as facilityName',
      'facilities.currency',
      'facilities.timeZone',
      'members.name as memberName',
    ])
    .select((eb) =>
      eb
        .selectFrom('payments')
        .select('payments.id')
        .whereRef('payments.memberId', '=', 'memberships.memberId')
        .whereRef('payments.membershipId', '=', 'memberships.id')
        .where('payments.type', '=', 'refund')
        .where('payments.status', '=', 'pending')
        .limit(1)
        .as('pendingRefundId'),
    )
    .orderBy('memberships.endsOn', 'desc')
    .orderBy('memberships.id', 'desc');
  if (userId) query = query.where(seenBy(userId));
  if (memberId) query = query.where('memberships.memberId', '=', memberId);
  if (membershipId) query = query.where('memberships.id', '=', membershipId);
  if (facilityId) query = query.where('members.facilityId', '=', facilityId);
  return query.execute();
}

export const listClassLabels = (
  db: Db,
  facilityIds: string[],
): Promise<Pick<Row<'classTypes'>, 'id' | 'name' | 'colour'>[]> =>
  db
    .selectFrom('classTypes')
    .select(['id', 'name', 'colour'])
    .where('facilityId', 'in', facilityIds)
    .orderBy('name')
    .execute();
