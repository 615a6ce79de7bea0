// Staff's changes to who is in a session. None is bound by the cancel window, and all by the month's lock.
import { bookingStatusAt } from '@facility/domain/booking';
import type { Instant } from '@facility/domain/calendar';
import { checkInOpensAt } from '@facility/domain/checkIn';
import { conflict, found } from '@facility/domain/refusal';
import { monthAt } from '@facility/domain/zones';
import type { Context } from '../../context';
import type { Tx } from '../../database/database';
import { personKey, takeLocks } from '../../database/locks';
import type { Row } from '../../database/tables';
import type { StaffActor } from '../../http/access';
import { recordChange } from '../../records/activity/repository';
import { cancelBookings } from '../../records/bookings/cancelBookings';
import { placeBooking } from '../../records/bookings/placeBooking';
import { updateBooking } from '../../records/bookings/repository';
import { lockFacility } from '../../records/facilities/facility';
import type { Facility } from '../../records/facilities/facility';
import { whatIsGivenBack } from '../../records/passes/giveBack';
import type { GivenBack } from '../../records/passes/giveBack';
import type { Session } from '../../records/sessions/repository';
import { findSessionRow } from '../../records/sessions/viewRepository';
import { assertChangeable, getOwnSession } from './chosenSessions';
import { findRosterCandidate, listRoster } from './rosterRepository';
import type { RosterEntry } from './rosterRepository';
import type { Attendance } from './schemas';
import { whenIs } from './wording';

interface OpenRoster {
  tx: Tx;
  facility: Facility;
  session: Session;
  userId: string;
  now: Instant;
}

const STATUS_WORDS = {
  reserved: 'reserved',
  attended: 'attended',
  noShow: 'no-show',
  cancelled: 'cancelled',
};

function withRoster<T>(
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
    return work({ tx, facility, session, userId: actor.userId, now: clock.now() });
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

async function record(
  roster: OpenRoster,
  booking: Pick<Row<'bookings'>, 'id' | 'memberId'>,
  what: string,
): Promise<void> {
  const { tx, facility, session, userId, now } = roster;
  const { className } = found(await findSessionRow(tx, session.facilityId, session.id, now), 'session');
  await recordChange(tx, {
    facilityId: facility.id,
    instructorIds: [session.instructorId],
    month: monthAt(session.startsAt, facility.timeZone),
    subject: 'attendance',
    subjectId: booking.id,
    memberId: booking.memberId,
    summary: `${className} on ${whenIs(session, facility)}: ${what}.`,
    userId,
    at: now,
  });
}

const mark = ({ tx, userId, now }: OpenRoster, bookingId: string, status: Attendance): Promise<void> =>
  updateBooking(tx, bookingId, {
    status,
    markedBy: userId,
    checkInAt: status === 'attended' ? now : null,
    checkInMethod: status === 'attended' ? 'staff' : null,
  });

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
      bookedBy: null,
    });
    const started = now >= session.startsAt;
    if (started) await mark(roster, booking.id, 'attended');
    await record(roster, booking, started ? 'added as attended' : 'added to the roster');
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
    const { session, now } = roster;
    const entry = await lockEntry(roster, bookingId);
    // Saying again what the kiosk recorded must not turn it into staff's word.
    if (entry.status === status) return;
    if (status === 'attended' && now < checkInOpensAt(session.startsAt)) {
      throw conflict('tooEarly', 'status');
    }
    if (status === 'noShow' && now < session.startsAt) {
      throw conflict('tooEarly.noShow', 'status');
    }
    await mark(roster, bookingId, status);
    const [was, is] = [bookingStatusAt(entry, now), bookingStatusAt({ ...entry, status }, now)];
    if (was !== is) await record(roster, entry, `changed from ${STATUS_WORDS[was]} to ${STATUS_WORDS[is]}`);
  });
}

export function removeFromRoster(
  context: Context,
  actor: StaffActor,
  { sessionId, bookingId }: { sessionId: string; bookingId: string },
): Promise<GivenBack> {
  const remove = async (roster: OpenRoster): Promise<GivenBack> => {
    const { tx, session, now } = roster;
    const entry = await lockEntry(roster, bookingId);
    const alert = now < session.endsAt ? 'bookingCancelled' : undefined;
    await cancelBookings(tx, { ids: [bookingId] }, { now, alert });
    await record(roster, entry, `removed from the roster (was ${STATUS_WORDS[bookingStatusAt(entry, now)]})`);
    return whatIsGivenBack(tx, entry);
  };
  return withRoster(context, actor, sessionId, remove, 'exclusive');
}
