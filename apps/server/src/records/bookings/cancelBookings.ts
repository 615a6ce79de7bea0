import type { Instant } from '@facility/domain/calendar';
import { assertMonthOpen } from '@facility/domain/openMonth';
import { groupBy } from '@facility/domain/settlement/inputs';
import { dayAt } from '@facility/domain/zones';
import type { Tx } from '../../database/database';
import { personKey, takeLocks } from '../../database/locks';
import type { Row } from '../../database/tables';
import { alertMembers } from '../messages/alertRepository';
import { addToBalance } from '../passes/balanceRepository';
import { giveSessionsBack } from '../passes/giveBack';
import { giveSeatsBack } from '../sessions/seatRepository';
import { listLiveBookings, markCancelled } from './repository';
import type { BookingSelection, LiveBooking } from './repository';

async function lockAndRead(tx: Tx, which: BookingSelection): Promise<LiveBooking[]> {
  const holders = await listLiveBookings(tx, which);
  // The exclusive lock covers them all, and PostgreSQL has no room for a lock on each of a facility's members.
  if ('sessionIds' in which) return holders;
  await takeLocks(tx, { people: holders.map(({ memberId, userId }) => personKey({ id: memberId, userId })) });
  // Until its holder was locked, a booking could still move to another session.
  const chosen = await listLiveBookings(tx, which);
  await takeLocks(tx, {
    sessions: chosen.map((booking) => booking.sessionId),
    passes: chosen.map((booking) => booking.membershipId),
  });
  return chosen;
}

/**
 * Gives each booking's seat and session back, once, whatever the cancel window. Returns those it cancelled.
 * The caller holds the facility's lock, and has taken no session or pass lock that leaves one out. Cancelling by
 * session takes the exclusive lock, and so does cancelling a past booking, whose pass may have moved on.
 */
export async function cancelBookings(
  tx: Tx,
  which: BookingSelection,
  { now, alert }: { now: Instant; alert?: Row<'alerts'>['kind'] },
): Promise<LiveBooking[]> {
  const chosen = await lockAndRead(tx, which);
  for (const booking of chosen) assertMonthOpen(booking, dayAt(booking.startsAt, booking.timeZone));
  const marked = await markCancelled(
    tx,
    chosen.map(({ id }) => id),
    now,
  );
  const cancelled = chosen.filter(({ id }) => marked.has(id));

  for (const [sessionId, seats] of groupBy(cancelled, (booking) => booking.sessionId)) {
    await giveSeatsBack(tx, sessionId, seats.length, now);
  }
  for (const [passId, visits] of groupBy(cancelled, (booking) => booking.membershipId)) {
    const ended = visits.find(({ passState }) => passState !== 'active');
    await (ended ? giveSessionsBack(tx, ended, visits.length) : addToBalance(tx, passId, visits.length));
  }
  if (alert) await alertMembers(tx, alert, cancelled, now);
  return cancelled;
}
