import { addDays, daysBetween, MINUTE, weekdayOf } from '@facility/domain/calendar';
import type { Instant } from '@facility/domain/calendar';
import { conflict } from '@facility/domain/refusal';
import { clockTimeAt, dayAt, instantOf, localTimeAt } from '@facility/domain/zones';
import type { Context } from '../../context';
import type { Tx } from '../../database/database';
import type { StaffActor } from '../../http/access';
import { recordSessionChanges } from '../../records/bookings/sessionChanges';
import { lockFacility } from '../../records/facilities/facility';
import { listHeldSeats } from '../../records/payments/holdRepository';
import { updateSessions } from '../../records/sessions/repository';
import type { Session } from '../../records/sessions/repository';
import { reclaimLapsedSeats } from '../../records/sessions/seatRepository';
import { affectsBookings, carryBookings } from './carryBookings';
import { assertChangeable, getOwnSession, sessionsInScope } from './chosenSessions';
import { assertPlaceable, loadResources } from './placement';
import type { Resources } from './placement';
import type { ScheduleOutcome, SessionEdit } from './schemas';
import { reserveTicketRefunds, sendTicketRefunds } from './ticketRefunds';

/**
 * Only what the edit names changes, so a later week keeps its substitute when the capacity goes up. A new day
 * moves the sessions that share the chosen one's weekday, and leaves a series' other weekdays alone.
 */
function applyEdit(resources: Resources, session: Session, chosen: Session, edit: SessionEdit): Session {
  const { timeZone } = resources.facility;
  const [day, chosenDay] = [dayAt(session.startsAt, timeZone), dayAt(chosen.startsAt, timeZone)];
  const shift = edit.day && weekdayOf(day) === weekdayOf(chosenDay) ? daysBetween(chosenDay, edit.day) : 0;
  const {
    classTypeId = session.classTypeId,
    instructorId = session.instructorId,
    spaceId = session.spaceId,
    capacity = session.capacity,
    startTime = clockTimeAt(session.startsAt, timeZone),
    minutes = (session.endsAt - session.startsAt) / MINUTE,
  } = edit;
  const startsAt = instantOf(addDays(day, shift), startTime, timeZone);
  return {
    ...session,
    classTypeId,
    instructorId,
    spaceId: resources.classType(classTypeId).kind === 'space' ? classTypeId : spaceId,
    capacity,
    startsAt,
    endsAt: startsAt + minutes * MINUTE,
  };
}

/** The sessions in which a checkout is under way. Lapsed holds give their seats up first. */
async function sessionsBeingPaidFor(tx: Tx, facilityId: string, now: Instant): Promise<Set<string>> {
  const holds = await listHeldSeats(tx, facilityId);
  for (const hold of holds) if (hold.expiresAt <= now) await reclaimLapsedSeats(tx, hold.sessionId, now);
  return new Set(holds.filter((hold) => hold.expiresAt > now).map((hold) => hold.sessionId));
}

/** Also how a substitute is named. A refusal on any day of a series leaves all of it as it was. */
export async function editSessions(
  context: Context,
  actor: StaffActor,
  sessionId: string,
  edit: SessionEdit,
): Promise<ScheduleOutcome> {
  const { refunds, ...outcome } = await context.database.write(async (tx) => {
    const facility = await lockFacility(tx, actor.facility.id, 'exclusive');
    const now = context.clock.now();
    const beingPaidFor = await sessionsBeingPaidFor(tx, facility.id, now);
    const chosen = await getOwnSession(tx, actor, sessionId);
    assertChangeable(facility, chosen);
    const resources = await loadResources(tx, facility);
    const placements = (await sessionsInScope(tx, chosen, edit.scope)).map((before) => ({
      before,
      after: applyEdit(resources, before, chosen, edit),
    }));
    await assertPlaceable(tx, resources, placements);

    for (const { before, after } of placements) {
      if (after.capacity < after.bookedCount) {
        throw conflict(
          {
            code: 'capacityBelowBooked',
            seats: after.bookedCount,
            ...localTimeAt(before.startsAt, facility.timeZone),
          },
          'capacity',
        );
      }
      if (beingPaidFor.has(after.id) && affectsBookings({ before, after })) {
        throw conflict('checkoutUnderWay');
      }
      const { classTypeId, instructorId, spaceId, capacity, startsAt, endsAt } = after;
      await updateSessions(tx, [after.id], {
        classTypeId,
        instructorId,
        spaceId,
        capacity,
        startsAt,
        endsAt,
      });
    }
    const by = { userId: actor.userId, at: now };
    await recordSessionChanges(tx, resources, placements, by);
    const cancelled = await carryBookings(tx, facility, placements.filter(affectsBookings), {
      by,
      now,
      cancelUncovered: edit.cancelUncovered ?? false,
    });
    return {
      sessions: placements.length,
      cancelledBookings: cancelled.length,
      refunds: await reserveTicketRefunds(tx, facility, cancelled, by),
    };
  });
  return { ...outcome, tickets: await sendTicketRefunds(context, refunds) };
}
