import type { Context } from '../../context';
import type { Tx } from '../../database/database';
import type { StaffActor } from '../../http/access';
import { cancelBookings } from '../../records/bookings/cancelBookings';
import { recordSessionChanges } from '../../records/bookings/sessionChanges';
import { lockFacility } from '../../records/facilities/facility';
import type { Facility } from '../../records/facilities/facility';
import { updateSessions } from '../../records/sessions/repository';
import type { Session } from '../../records/sessions/repository';
import { assertChangeable, getOwnSession, sessionsInScope } from './chosenSessions';
import { loadResources } from './placement';
import type { ScheduleOutcome, Scope } from './schemas';
import { reserveTicketRefunds, sendTicketRefunds } from './ticketRefunds';

/**
 * Cancels the sessions that `choose` returns under the exclusive lock: every booking is given back, every member
 * told, and every one-time ticket refunded. The refunds are reserved with the rest, so a crash loses none.
 */
export async function cancelChosen(
  context: Context,
  actor: StaffActor,
  choose: (tx: Tx, facility: Facility) => Promise<Session[]>,
): Promise<ScheduleOutcome> {
  const { refunds, ...outcome } = await context.database.write(async (tx) => {
    const facility = await lockFacility(tx, actor.facility.id, 'exclusive');
    const now = context.clock.now();
    const sessions = await choose(tx, facility);
    const sessionIds = sessions.map((session) => session.id);
    await updateSessions(tx, sessionIds, { cancelledAt: now });
    const cancelled = await cancelBookings(tx, { sessionIds }, { by: actor, now, cause: 'sessionCancelled' });

    const by = { userId: actor.userId, at: now };
    const placements = sessions.map((before) => ({ before, after: { ...before, cancelledAt: now } }));
    await recordSessionChanges(tx, await loadResources(tx, facility), placements, by);
    return {
      sessions: sessions.length,
      cancelledBookings: cancelled.length,
      refunds: await reserveTicketRefunds(tx, facility, cancelled, by),
    };
  });
  return { ...outcome, tickets: await sendTicketRefunds(context, refunds) };
}

export const cancelSessions = (
  context: Context,
  actor: StaffActor,
  sessionId: string,
  scope: Scope = 'one',
): Promise<ScheduleOutcome> =>
  cancelChosen(context, actor, async (tx, facility) => {
    const chosen = await getOwnSession(tx, actor, sessionId);
    assertChangeable(facility, chosen);
    return sessionsInScope(tx, chosen, scope);
  });
