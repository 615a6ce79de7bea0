import type { Instant } from '@facility/domain/calendar';
import { assertMonthOpen } from '@facility/domain/openMonth';
import { dayAt } from '@facility/domain/zones';
import type { Tx } from '../../database/database';
import { personKey, takeLocks } from '../../database/locks';
import type { Row } from '../../database/tables';
import { alertMembers } from '../alerts/repository';
import { addToBalance, presentPassId } from './passRepository';
import { listLiveBookings, markCancelled } from './repository';
import type { BookingSelection, LiveBooking } from './repository';
import { giveSeatsBack } from './seatRepository';

/**
 * Gives each booking's seat and session back, once, whatever the cancel window. Returns those it cancelled, as
 * they were. The caller holds the facility's lock, and has taken no session or pass lock that leaves one out.
 * A past booking's pass may since have been transferred, so cancelling one takes the exclusive lock.
 */
export async function cancelBookings(
  tx: Tx,
  which: BookingSelection,
  { now, alert }: { now: Instant; alert?: Row<'alerts'>['kind'] },
): Promise<LiveBooking[]> {
  const holders = await listLiveBookings(tx, which);
  await takeLocks(tx, { people: holders.map(({ memberId, userId }) => personKey({ id: memberId, userId })) });
  // Until its holder was locked, a booking could still move to another session.
  const chosen = await listLiveBookings(tx, which);
  await takeLocks(tx, {
    sessions: chosen.map((booking) => booking.sessionId),
    passes: chosen.map((booking) => booking.membershipId),
  });
  const cancelled: LiveBooking[] = [];
  for (const booking of chosen) {
    assertMonthOpen(booking, dayAt(booking.startsAt, booking.timeZone));
    if (!(await markCancelled(tx, booking.id, now))) continue;
    await giveSeatsBack(tx, booking.sessionId, 1, now);
    await addToBalance(tx, await presentPassId(tx, booking.membershipId), 1);
    cancelled.push(booking);
  }
  if (alert) await alertMembers(tx, alert, cancelled, now);
  return cancelled;
}
