import { bestPassFor, whyPassCannotBook } from '@facility/domain/booking';
import type { Instant } from '@facility/domain/calendar';
import { conflict, found } from '@facility/domain/refusal';
import { dayAt } from '@facility/domain/zones';
import type { Tx } from '../../database/database';
import { personKey, takeLocks } from '../../database/locks';
import type { Row } from '../../database/tables';
import type { Clock } from '../../services/clock';
import { recordActivity } from '../activity/repository';
import type { Author } from '../activity/repository';
import { addToBalance, listBookablePasses } from '../passes/balanceRepository';
import { classThen } from '../sessions/classRepository';
import type { ClassRow } from '../sessions/classRepository';
import { findSessionToBook } from '../sessions/seatRepository';
import { aboutBooking, statementsOf } from './bookingEntry';
import { assertSessionBookable, claimSeat } from './claimSeat';
import type { SeatRequest } from './claimSeat';
import { assertWithinLimits } from './limits';
import { insertBooking } from './repository';
import type { PlacedBooking, TimedSession } from './repository';

export interface BookingRequest extends Omit<SeatRequest, 'now' | 'bookedBy'> {
  by: Author;
  /** Read once the locks are held, which can take a while. */
  clock: Clock;
  sessionId: string;
  /** Left out, the member's best pass for the session is used. */
  membershipId?: string;
}

export const bookerOf = ({ userId, byMember }: Author): string | null => (byMember ? userId : null);

interface PaidSeat {
  session: TimedSession & ClassRow;
  membershipId: string;
  /** False for a period pass. */
  tookSession: boolean;
}

interface CheckedSeat extends PaidSeat {
  session: PaidSeat['session'] & Pick<Row<'sessions'>, 'onDemand'>;
  seat: SeatRequest;
}

/** Takes every lock that a booking needs, and refuses one that the session, the pass or the facility's limits forbid. */
export async function checkPassForSeat(tx: Tx, request: BookingRequest): Promise<CheckedSeat> {
  const { facilityId, member, sessionId, membershipId, hasTurn } = request;
  const bookedBy = bookerOf(request.by);
  const locks = {
    facilities: [facilityId],
    people: [personKey(member), bookedBy ?? personKey(member)],
    sessions: [sessionId],
    passes: membershipId ? [membershipId] : [],
  };
  await takeLocks(tx, locks);
  // The row holds the facility's rules too.
  const session = found(await findSessionToBook(tx, facilityId, sessionId), 'session', 'sessionId');
  const passes = await listBookablePasses(tx, member.id, membershipId);
  const seat = { facilityId, member, bookedBy, hasTurn, now: request.clock.now() };
  assertSessionBookable(session, session, { now: seat.now, byStaff: bookedBy === null });

  const visit = { classTypeId: session.classTypeId, day: dayAt(session.startsAt, session.timeZone) };
  if (!membershipId) {
    const best = bestPassFor(passes, visit);
    if (!best) throw conflict('noUsablePass');
    // The chosen pass is read again, under its lock.
    return checkPassForSeat(tx, { ...request, membershipId: best.id });
  }
  const pass = found(passes[0], 'pass', 'membershipId');
  const refusal = whyPassCannotBook(pass, visit);
  if (refusal) throw refusal;
  if (bookedBy !== null)
    await assertWithinLimits(tx, session, session, { memberId: member.id, now: seat.now });
  return { session, seat, membershipId, tookSession: pass.remainingSessions !== null };
}

/** Takes the seat and the pass's session. */
export async function spendPassOnSeat(tx: Tx, request: BookingRequest): Promise<PaidSeat> {
  const checked = await checkPassForSeat(tx, request);
  await claimSeat(tx, checked.session, checked.seat);
  await addToBalance(tx, checked.membershipId, -1);
  return checked;
}

/** Writes the booking for a seat that has been taken and paid for. */
export async function addBooking(
  tx: Tx,
  { session, membershipId, tookSession }: PaidSeat,
  { memberId, by, now }: { memberId: string; by: Author; now: Instant },
): Promise<PlacedBooking> {
  const booking = await insertBooking(tx, session, {
    memberId,
    membershipId,
    bookedBy: bookerOf(by),
    createdAt: now,
  });
  await recordActivity(tx, {
    what: { code: 'booking.made', ...classThen(session) },
    ...aboutBooking(booking, session),
    sessions: tookSession ? -1 : 0,
    statements: by.byMember ? undefined : statementsOf(session),
    by,
    at: now,
  });
  return booking;
}

export async function placeBooking(tx: Tx, request: BookingRequest): Promise<PlacedBooking> {
  const seat = await spendPassOnSeat(tx, request);
  return addBooking(tx, seat, { memberId: request.member.id, by: request.by, now: request.clock.now() });
}
