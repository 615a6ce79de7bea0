import { bookingStatusAt } from '@facility/domain/booking';
import type { Instant } from '@facility/domain/calendar';
import { assertMonthOpen } from '@facility/domain/openMonth';
import { groupBy } from '@facility/domain/settlement/inputs';
import type { CancelCause } from '@facility/domain/words/activityValues';
import type { EntryAlertKind } from '@facility/domain/words/messages';
import { dayAt } from '@facility/domain/zones';
import type { Tx } from '../../database/database';
import { personKey, takeLocks } from '../../database/locks';
import { recordActivity } from '../activity/repository';
import type { Author } from '../activity/repository';
import { aboutEntry, tell } from '../messages/tell';
import { addToBalance } from '../passes/balanceRepository';
import { giveSessionsBack } from '../passes/giveBack';
import { classThen } from '../sessions/classRepository';
import { giveSeatsBack } from '../sessions/seatRepository';
import { aboutBooking, statementsOf } from './bookingEntry';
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

/** Gives each booking's seat and session back, and records nothing of the booking: see `cancelBookings`. */
export async function releaseBookings(
  tx: Tx,
  which: BookingSelection,
  { by, now }: { by: Author; now: Instant },
): Promise<LiveBooking[]> {
  const chosen = await lockAndRead(tx, which);
  for (const booking of chosen) assertMonthOpen(booking, dayAt(booking.startsAt, booking.timeZone));
  const marked = await markCancelled(
    tx,
    chosen.map(({ id }) => id),
    now,
  );
  const cancelled = chosen.filter(({ id }) => marked.has(id));

  // A forfeited booking gave its seat up earlier.
  const seated = cancelled.filter(({ status }) => status !== 'cancelled');
  for (const [sessionId, seats] of groupBy(seated, (booking) => booking.sessionId)) {
    await giveSeatsBack(tx, sessionId, seats.length, now);
  }
  for (const [passId, visits] of groupBy(cancelled, (booking) => booking.membershipId)) {
    const ended = visits.find(({ passState }) => passState !== 'active');
    await (ended
      ? giveSessionsBack(tx, ended, visits.length, { by, now })
      : addToBalance(tx, passId, visits.length));
  }
  return cancelled;
}

/** The member is told of what the facility did. */
function alertFor(cause: CancelCause, booking: LiveBooking, now: Instant): EntryAlertKind | undefined {
  if (cause === 'sessionCancelled') return cause;
  if (cause === 'member' || cause === 'declined' || cause === 'merged') return undefined;
  return cause === 'removed' && booking.endsAt <= now ? undefined : 'bookingCancelled';
}

/**
 * Gives each booking's seat and session back, once, whatever the cancel window. Returns those it cancelled.
 * The caller holds the facility's lock, and has taken no session or pass lock that leaves one out. Cancelling by
 * session takes the exclusive lock, and so does cancelling a past booking, whose pass may have moved on.
 */
export async function cancelBookings(
  tx: Tx,
  which: BookingSelection,
  {
    by,
    now,
    cause: why,
  }: { by: Author; now: Instant; cause: CancelCause | ((bookingId: string) => CancelCause) },
): Promise<LiveBooking[]> {
  const cancelled = await releaseBookings(tx, which, { by, now });
  const causeOf = (id: string): CancelCause => (typeof why === 'function' ? why(id) : why);
  const entries = cancelled.map((booking) => {
    const cause = causeOf(booking.id);
    const status = bookingStatusAt(booking, now);
    const was = status === 'reserved' || status === 'cancelled' ? undefined : status;
    return {
      ...aboutBooking(booking, booking),
      what: { code: 'booking.cancelled', cause, was, ...classThen(booking) },
      sessions: booking.totalSessions !== null && booking.passState === 'active' ? 1 : 0,
      statements: cause === 'removed' || cause === 'merged' ? statementsOf(booking) : undefined,
      by,
      at: now,
      alert: alertFor(cause, booking, now),
    } as const;
  });
  const recorded = await recordActivity(tx, entries);
  await tell(
    tx,
    recorded.flatMap((entry) => (entry.alert ? aboutEntry(entry, entry.alert) : [])),
  );
  return cancelled;
}
