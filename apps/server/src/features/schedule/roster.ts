// Staff's changes to who is in a session. None is bound by the cancel window, and all by the month's lock.
import { bookingStatusAt } from '@facility/domain/booking';
import type { Instant } from '@facility/domain/calendar';
import { conflict, found } from '@facility/domain/refusal';
import { rosterWindowsAt, whyCannotMark } from '@facility/domain/sessions/rules';
import type { Context } from '../../context';
import type { Tx } from '../../database/database';
import { personKey, takeLocks } from '../../database/locks';
import type { StaffActor } from '../../http/access';
import { markAttendance } from '../../records/bookings/attendance';
import { cancelBookings } from '../../records/bookings/cancelBookings';
import { changeBooking } from '../../records/bookings/changeBooking';
import { placeBooking } from '../../records/bookings/placeBooking';
import { lockFacility } from '../../records/facilities/facility';
import type { Facility } from '../../records/facilities/facility';
import { whatIsGivenBack } from '../../records/passes/giveBack';
import type { GivenBack } from '../../records/passes/giveBack';
import { assertChangeable } from '../../records/sessions/changeable';
import type { Session } from '../../records/sessions/repository';
import type { SlotChoice } from '../../records/slots/schemas';
import { getOwnSession } from './chosenSessions';
import { findRosterCandidate, listRoster } from './rosterRepository';
import type { RosterEntry } from './rosterRepository';
import type { Attendance } from './schemas';

export interface OpenRoster {
  tx: Tx;
  facility: Facility;
  session: Session;
  now: Instant;
}

export function withRoster<T>(
  { database, clock }: Context,
  actor: StaffActor,
  sessionId: string,
  work: (roster: OpenRoster) => Promise<T>,
  mode: 'shared' | 'exclusive' = 'shared',
): Promise<T> {
  return database.write(async (tx) => {
    const facility = await lockFacility(tx, actor.facility.id, mode);
    const session = await getOwnSession(tx, actor, sessionId);
    assertChangeable(facility, session);
    return work({ tx, facility, session, now: clock.now() });
  });
}

async function lockEntry({ tx, session }: OpenRoster, bookingId: string): Promise<RosterEntry> {
  const read = async (): Promise<RosterEntry> =>
    found(
      (await listRoster(tx, [session.id])).find(({ id }) => id === bookingId),
      'booking',
    );
  const { memberId, userId, membershipId } = await read();
  await takeLocks(tx, {
    people: [personKey({ id: memberId, userId })],
    sessions: [session.id],
    passes: [membershipId],
  });
  return read();
}

/** Someone added once the session has started was there, so they are marked as attended. */
export function addToRoster(
  context: Context,
  actor: StaffActor,
  sessionId: string,
  { memberId, membershipId }: { memberId: string; membershipId?: string },
): Promise<{ bookingId: string }> {
  return withRoster(context, actor, sessionId, async (roster) => {
    const { tx, facility, session, now } = roster;
    const member = found(await findRosterCandidate(tx, facility.id, memberId), 'member', 'memberId');
    const booking = await placeBooking(tx, {
      facilityId: facility.id,
      member,
      sessionId,
      membershipId,
      clock: context.clock,
      by: actor,
    });
    if (now >= session.startsAt) await markAttendance(tx, booking, 'attended', { by: actor, now });
    return { bookingId: booking.id };
  });
}

export function setAttendance(
  context: Context,
  actor: StaffActor,
  { sessionId, bookingId }: { sessionId: string; bookingId: string },
  status: Attendance,
): Promise<void> {
  return withRoster(context, actor, sessionId, async (roster) => {
    const { tx, session, now } = roster;
    const entry = await lockEntry(roster, bookingId);
    // Saying again what the kiosk recorded must not turn it into staff's word.
    if (entry.status === status) return;
    const refusal = whyCannotMark(status, rosterWindowsAt(session.startsAt, now));
    if (refusal) throw refusal;
    await markAttendance(tx, entry, status, { by: actor, now });
  });
}

/** Takes the bookings that staff had before them, so that someone who has booked since is not marked unseen. */
export function markAllAttended(
  context: Context,
  actor: StaffActor,
  sessionId: string,
  bookingIds: string[],
): Promise<{ marked: number }> {
  const mark = async ({ tx, session, now }: OpenRoster): Promise<{ marked: number }> => {
    const refusal = whyCannotMark('attended', rosterWindowsAt(session.startsAt, now));
    if (refusal) throw refusal;
    const entries = (await listRoster(tx, [session.id])).filter(
      ({ id, status }) => status === 'reserved' && bookingIds.includes(id),
    );
    for (const entry of entries) await markAttendance(tx, entry, 'attended', { by: actor, now });
    return { marked: entries.length };
  };
  return withRoster(context, actor, sessionId, mark, 'exclusive');
}

/** If the new session is refused, the old booking stands. */
export function moveFromRoster(
  context: Context,
  actor: StaffActor,
  { sessionId, bookingId }: { sessionId: string; bookingId: string },
  slot: SlotChoice,
): Promise<void> {
  const move = async (roster: OpenRoster): Promise<void> => {
    const { tx, facility, now } = roster;
    const entry = await lockEntry(roster, bookingId);
    if ('sessionId' in slot && slot.sessionId === sessionId) throw conflict('sameSession', 'slot');
    if (bookingStatusAt(entry, now) !== 'reserved') throw conflict('notMovable');
    const member = { id: entry.memberId, userId: entry.userId };
    await changeBooking(tx, bookingId, slot, {
      facilityId: facility.id,
      member,
      by: actor,
      clock: context.clock,
    });
  };
  return withRoster(context, actor, sessionId, move, 'exclusive');
}

export function removeFromRoster(
  context: Context,
  actor: StaffActor,
  { sessionId, bookingId }: { sessionId: string; bookingId: string },
): Promise<GivenBack> {
  const remove = async (roster: OpenRoster): Promise<GivenBack> => {
    const { tx, now } = roster;
    const entry = await lockEntry(roster, bookingId);
    await cancelBookings(tx, { ids: [bookingId] }, { by: actor, now, cause: 'removed' });
    return whatIsGivenBack(tx, entry);
  };
  return withRoster(context, actor, sessionId, remove, 'exclusive');
}
