import type { Instant } from '@facility/domain/calendar';
import { found } from '@facility/domain/refusal';
import type { Tx } from '../../database/database';
import { recordActivity } from '../activity/repository';
import type { Author } from '../activity/repository';
import { aboutEntry, tell } from '../messages/tell';
import { addToBalance } from '../passes/balanceRepository';
import type { Pass } from '../passes/repository';
import { classThen, getClass } from '../sessions/classRepository';
import { resolveSlot } from '../slots/resolveSlot';
import type { SlotChoice } from '../slots/schemas';
import { aboutBooking, statementsOf } from './bookingEntry';
import { releaseBookings } from './cancelBookings';
import { bookerOf, spendPassOnSeat } from './placeBooking';
import type { BookingRequest } from './placeBooking';
import { reseatBooking, updateBooking } from './repository';

/** The old seat is given up first, so the new one may overlap it or need the pass's last session. */
export async function changeBooking(
  tx: Tx,
  bookingId: string,
  slot: SlotChoice,
  request: Pick<BookingRequest, 'facilityId' | 'member' | 'by' | 'clock'>,
): Promise<void> {
  const { facilityId, by, clock } = request;
  const [released] = await releaseBookings(tx, { ids: [bookingId] }, { by, now: clock.now() });
  const old = found(released, 'booking');
  const sessionId = await resolveSlot(tx, facilityId, slot, clock);
  const { session } = await spendPassOnSeat(tx, { ...request, sessionId, membershipId: old.membershipId });
  await reseatBooking(tx, bookingId, session, bookerOf(by));
  const entry = {
    ...aboutBooking(old, session),
    what: { code: 'booking.changed', from: classThen(old), to: classThen(session) },
    statements: by.byMember ? undefined : statementsOf(old, session),
    by,
    at: clock.now(),
  } as const;
  const recorded = await recordActivity(tx, [entry]);
  if (!by.byMember)
    await tell(
      tx,
      recorded.map((one) => aboutEntry(one, 'bookingMoved')),
    );
}

/** For a change of pass: the booking keeps its seat, and the new pass pays for it. */
export async function moveToPass(
  tx: Tx,
  { id, sessionId }: { id: string; sessionId: string },
  { from, to }: Record<'from' | 'to', Pass>,
  { by, now }: { by: Author; now: Instant },
): Promise<void> {
  await updateBooking(tx, id, { membershipId: to.id });
  const session = await getClass(tx, sessionId);
  for (const [pass, code, sessions] of [
    [from, 'booking.leftPass', 1],
    [to, 'booking.joinedPass', -1],
  ] as const) {
    await addToBalance(tx, pass.id, sessions);
    await recordActivity(tx, {
      ...aboutBooking({ id, memberId: pass.memberId, membershipId: pass.id }, session),
      what: { code, ...classThen(session) },
      sessions: pass.totalSessions === null ? 0 : sessions,
      by,
      at: now,
    });
  }
}
