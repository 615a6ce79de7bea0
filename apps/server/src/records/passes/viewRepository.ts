import type { Instant } from '@facility/domain/calendar';
import { sql } from 'kysely';
import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';
import { TRANSFERRED_FROM, TRANSFERRED_TO } from '../activity/transferRepository';
import { futureBookingsAt } from '../members/groupRepository';
import { seenBy } from '../members/sightRepository';
import { PENDING_REFUNDS } from './balanceRepository';
import type { Pass } from './repository';

/** Every part that is given must hold. */
export type MembershipSelection = { membershipId?: string; ids?: string[]; facilityId?: string } & (
  | { userId: string; memberId?: undefined }
  | { memberId: string; userId?: undefined }
  | { membershipId: string; userId?: undefined; memberId?: undefined }
);

export interface ShownPass extends Pass, Pick<Row<'facilities'>, 'currency' | 'timeZone' | 'closedAt'> {
  facilityName: string;
  memberName: string;
  pendingRefunds: number;
  futureBookings: number;
  transferredTo: string | null;
  transferredFrom: string | null;
  ticketBookingId: string | null;
}

/** Of a ticket `p`, the booking that was made last. It alone speaks for the ticket's money. */
export const TICKET_BOOKING = sql<string | null>`(case when p.kind = 'oneTime' then (
  select made.id from bookings made where made."memberId" = p."memberId" and made."membershipId" = p.id
  order by made."createdAt" desc, made.id desc limit 1) end)`;

/** The one that ends last comes first. */
export function listShownPasses(
  db: Db,
  { userId, memberId, membershipId, ids, facilityId }: MembershipSelection,
  now: Instant,
): Promise<ShownPass[]> {
  let query = db
    .selectFrom('memberships as p')
    .innerJoin('members', 'members.id', 'p.memberId')
    .innerJoin('facilities', 'facilities.id', 'p.facilityId')
    .selectAll('p')
    .select([
      'facilities.name as facilityName',
      'facilities.currency',
      'facilities.timeZone',
      'facilities.closedAt',
      'members.name as memberName',
    ])
    .select([PENDING_REFUNDS.as('pendingRefunds'), futureBookingsAt(now).as('futureBookings')])
    .select([TRANSFERRED_TO.as('transferredTo'), TRANSFERRED_FROM.as('transferredFrom')])
    .select(TICKET_BOOKING.as('ticketBookingId'))
    .orderBy('p.endsOn', 'desc')
    .orderBy('p.id', 'desc');
  if (userId) query = query.where(seenBy(userId));
  if (memberId) query = query.where('p.memberId', '=', memberId);
  if (membershipId) query = query.where('p.id', '=', membershipId);
  if (ids) query = query.where('p.id', 'in', ids);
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
