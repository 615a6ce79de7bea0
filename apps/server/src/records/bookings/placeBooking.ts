import { bestPassFor, whyPassCannotBook } from '@facility/domain/booking';
import { conflict, found } from '@facility/domain/refusal';
import { dayAt } from '@facility/domain/zones';
import type { Tx } from '../../database/database';
import { personKey, takeLocks } from '../../database/locks';
import type { Clock } from '../../services/clock';
import { addToBalance, listBookablePasses } from '../passes/balanceRepository';
import { findSessionToBook } from '../sessions/seatRepository';
import { assertSessionBookable, claimSeat } from './claimSeat';
import type { SeatRequest } from './claimSeat';
import { insertBooking } from './repository';
import type { PlacedBooking, TimedSession } from './repository';

export interface BookingRequest extends Omit<SeatRequest, 'now'> {
  /** Read once the locks are held, which can take a while. */
  clock: Clock;
  sessionId: string;
  /** Left out, the member's best pass for the session is used. */
  membershipId?: string;
}

/** Takes the seat and the pass's session, with every lock that they need. `record` writes the booking. */
export async function spendPassOnSeat<Booking>(
  tx: Tx,
  request: BookingRequest,
  record: (session: TimedSession, membershipId: string) => Promise<Booking>,
): Promise<Booking> {
  const { facilityId, member, sessionId, membershipId, bookedBy } = request;
  const locks = {
    facilities: [facilityId],
    people: [personKey(member), bookedBy ?? personKey(member)],
    sessions: [sessionId],
    passes: membershipId ? [membershipId] : [],
  };
  await takeLocks(tx, locks);
  const sessionRow = await findSessionToBook(tx, facilityId, sessionId);
  const passes = await listBookablePasses(tx, member.id, membershipId);
  const { timeZone, lockedThrough, closedAt, approval, ...session } = found(
    sessionRow,
    'session',
    'sessionId',
  );
  const seat = { ...request, now: request.clock.now() };
  assertSessionBookable({ timeZone, lockedThrough, closedAt, approval }, session, {
    now: seat.now,
    byStaff: bookedBy === null,
  });

  const visit = { classTypeId: session.classTypeId, day: dayAt(session.startsAt, timeZone) };
  if (!membershipId) {
    const best = bestPassFor(passes, visit);
    if (!best) throw conflict('noUsablePass');
    // The chosen pass is read again, under its lock.
    return spendPassOnSeat(tx, { ...request, membershipId: best.id }, record);
  }
  const refusal = whyPassCannotBook(found(passes[0], 'pass', 'membershipId'), visit);
  if (refusal) throw refusal;

  await claimSeat(tx, session, seat);
  await addToBalance(tx, membershipId, -1);
  return record(session, membershipId);
}

export const placeBooking = (tx: Tx, request: BookingRequest): Promise<PlacedBooking> =>
  spendPassOnSeat(tx, request, (session, membershipId) =>
    insertBooking(tx, session, {
      memberId: request.member.id,
      membershipId,
      bookedBy: request.bookedBy,
      createdAt: request.clock.now(),
    }),
  );
