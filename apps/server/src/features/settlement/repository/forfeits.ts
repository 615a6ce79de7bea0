// "I can't come" is stored as a cancelled booking, and counts as a no-show while its seat stayed empty.
import { forfeitsThatCount } from '@facility/domain/lateChanges';
import { groupBy } from '@facility/domain/settlement/inputs';
import type { Tally, Visit } from '@facility/domain/settlement/inputs';
import { sql } from 'kysely';
import type { Db } from '../../../database/database';
import { datedIn } from './scope';
import type { Scope } from './scope';
import { BOOKING_VALUE } from './tallies';

/** By session, whoever leads it. */
export async function listForfeits(db: Db, scope: Scope): Promise<Map<string, Visit[]>> {
  const rows = await db
    .selectFrom('bookings')
    .innerJoin('sessions', 'sessions.id', 'bookings.sessionId')
    .select(['sessionId', 'bookings.memberId', BOOKING_VALUE.as('value'), 'capacity'])
    .select(
      sql<string | null>`(select string_agg("memberId", ',') from bookings seat
        where seat."sessionId" = sessions.id and seat.status <> 'cancelled')`.as('seated'),
    )
    .where(datedIn(scope, 'bookings', 'startsAt'))
    // A literal, which is how SQLite knows that the partial index applies.
    .where('forfeited', '=', sql.lit(1))
    .orderBy('bookings.cancelledAt')
    .orderBy('bookings.id')
    .execute();
  const counted = [...groupBy(rows, ({ sessionId }) => sessionId).values()].flatMap((forfeits) => {
    const { capacity = 0, seated } = forfeits[0] ?? {};
    return forfeitsThatCount(forfeits, { capacity, seated: seated?.split(',') ?? [] });
  });
  return groupBy(
    counted.map(({ sessionId, memberId, value }) => ({
      sessionId,
      memberId,
      value,
      status: 'noShow' as const,
    })),
    ({ sessionId }) => sessionId,
  );
}

export const withForfeits = (noShows: Tally, forfeits: Visit[]): Tally => ({
  count: noShows.count + forfeits.length,
  value: forfeits.reduce((total, { value }) => total + value, noShows.value),
  memberIds: [...noShows.memberIds, ...forfeits.map(({ memberId }) => memberId)],
});
