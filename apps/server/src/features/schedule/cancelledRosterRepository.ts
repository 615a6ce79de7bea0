import type { Nullable } from 'kysely';
import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';
import { IS_INDEXED, whatOf } from '../../records/activity/readRepository';

export interface LostSeat
  extends
    Pick<Row<'bookings'>, 'id' | 'memberId' | 'membershipId'>,
    Pick<Row<'members'>, 'name' | 'phone' | 'deletedAt'>,
    Pick<Row<'activity'>, 'sessions' | 'at'>,
    Nullable<Pick<Row<'alerts'>, 'seen' | 'delivery' | 'tries'>> {
  passName: string;
  passKind: Row<'memberships'>['kind'];
}

/** The bookings that were cancelled with the session, by name. Those who had cancelled before are left out. */
export async function listLostSeats(db: Db, sessionId: string): Promise<LostSeat[]> {
  const rows = await db
    .selectFrom('bookings')
    .innerJoin('activity', (on) => on.onRef('activity.subjectId', '=', 'bookings.id').on(IS_INDEXED))
    .innerJoin('members', 'members.id', 'bookings.memberId')
    .innerJoin('memberships', 'memberships.id', 'bookings.membershipId')
    .leftJoin('alerts', (on) =>
      on
        .onRef('alerts.recipientId', '=', 'bookings.memberId')
        .onRef('alerts.activityId', '=', 'activity.id')
        .on('members.deletedAt', 'is', null),
    )
    .select(['bookings.id', 'bookings.memberId', 'bookings.membershipId', 'alerts.seen'])
    .select(['alerts.delivery', 'alerts.tries'])
    .select(['members.name', 'members.phone', 'members.deletedAt'])
    .select(['memberships.name as passName', 'memberships.kind as passKind'])
    .select(['activity.kind', 'activity.details', 'activity.sessions', 'activity.at'])
    .where('bookings.sessionId', '=', sessionId)
    .where('activity.kind', '=', 'booking.cancelled')
    .orderBy('members.searchName')
    .orderBy('bookings.id')
    .execute();
  return rows.filter((row) => {
    const what = whatOf(row);
    return what.code === 'booking.cancelled' && what.cause === 'sessionCancelled';
  });
}

/** The latest try to refund a ticket since it lost its seat. */
export const findTicketRefund = (
  db: Db,
  { memberId, membershipId, at }: LostSeat,
): Promise<Pick<Row<'payments'>, 'status' | 'amount' | 'method'> | undefined> =>
  db
    .selectFrom('payments')
    .select(['status', 'amount', 'method'])
    .where('memberId', '=', memberId)
    .where('membershipId', '=', membershipId)
    .where('type', '=', 'refund')
    .where('createdAt', '>=', at)
    .orderBy('id', 'desc')
    .executeTakeFirst();
