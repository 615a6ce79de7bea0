import { MINUTE } from '@facility/domain/calendar';
import type { Instant } from '@facility/domain/calendar';
import { conflict } from '@facility/domain/refusal';
import { applyEdit, changedTerms } from '@facility/domain/sessions/edit';
import type { SessionTerms } from '@facility/domain/sessions/edit';
import { movesIntoPast } from '@facility/domain/sessions/rules';
import { dayAt, instantOf, localTimeAt, monthAt } from '@facility/domain/zones';
import type { Context } from '../../context';
import type { Db, Tx } from '../../database/database';
import { newId } from '../../database/ids';
import type { StaffActor } from '../../http/access';
import { lockFacility } from '../../records/facilities/facility';
import { listHeldSeats } from '../../records/payments/holdRepository';
import { assistantsOf, toAssistantIds } from '../../records/sessions/assistants';
import { assertChangeable } from '../../records/sessions/changeable';
import { insertChange, markPlanned } from '../../records/sessions/changeRepository';
import { listSelected } from '../../records/sessions/repository';
import type { Session } from '../../records/sessions/repository';
import { reclaimLapsedSeats } from '../../records/sessions/seatRepository';
import { assertBookingsFollow, checkBookingsAhead } from './checkBookings';
import type { Checked } from './checkBookings';
import { getOwnSession, inScope } from './chosenSessions';
import { affectsBookings } from './judgeBookings';
import { assertPlaceable, loadResources } from './placement';
import type { Edited, Resources } from './placement';
import { answerChange, beginChange } from './runChange';
import type { ScheduleOutcome, SessionEdit } from './schemas';

function sessionTermsOf(session: Session, timeZone: string): SessionTerms {
  const { classTypeId, instructorId, spaceId, capacity, startsAt, endsAt } = session;
  const { day, time } = localTimeAt(startsAt, timeZone);
  const assistantIds = assistantsOf(session);
  const minutes = (endsAt - startsAt) / MINUTE;
  return { classTypeId, instructorId, assistantIds, spaceId, day, startTime: time, minutes, capacity };
}

/** Only the sessions that the edit really changes. */
function placementsOf(
  resources: Resources,
  sessions: Session[],
  chosen: Session,
  edit: SessionEdit,
): Edited[] {
  const { timeZone } = resources.facility;
  const chosenDay = dayAt(chosen.startsAt, timeZone);
  return sessions.flatMap((before) => {
    const saved = sessionTermsOf(before, timeZone);
    const edited = applyEdit(saved, edit, chosenDay);
    if (resources.classType(edited.classTypeId).kind === 'space') edited.spaceId = edited.classTypeId;
    const changes = changedTerms(saved, edited);
    if (Object.keys(changes).length === 0) return [];
    const { day, startTime, minutes, assistantIds, ...rest } = edited;
    const startsAt = changes.day || changes.startTime ? instantOf(day, startTime, timeZone) : before.startsAt;
    const endsAt = startsAt + minutes * MINUTE;
    return {
      before,
      after: { ...before, ...rest, assistantIds: toAssistantIds(assistantIds), startsAt, endsAt },
    };
  });
}

/** The sessions in which a checkout is under way. Lapsed holds give their seats up first. */
async function sessionsBeingPaidFor(tx: Tx, facilityId: string, now: Instant): Promise<Set<string>> {
  const holds = await listHeldSeats(tx, facilityId);
  for (const hold of holds) if (hold.expiresAt <= now) await reclaimLapsedSeats(tx, hold.sessionId, now);
  return new Set(holds.filter((hold) => hold.expiresAt > now).map((hold) => hold.sessionId));
}

function assertSeatsStand(
  placement: Edited,
  { intoPast }: SessionEdit,
  { timeZone, beingPaidFor, now }: { timeZone: string; beingPaidFor: Set<string>; now: Instant },
): void {
  const { before, after } = placement;
  const seats = before.bookedCount;
  if (after.capacity < seats) {
    throw conflict(
      { code: 'capacityBelowBooked', seats, ...localTimeAt(before.startsAt, timeZone) },
      'capacity',
    );
  }
  if (beingPaidFor.has(after.id) && affectsBookings(placement)) throw conflict('checkoutUnderWay');
  if (seats > 0 && !intoPast && movesIntoPast(before, after, now)) {
    throw conflict({ code: 'movesIntoPast', seats, ...localTimeAt(after.startsAt, timeZone) }, 'startTime');
  }
}

async function checkAhead(
  db: Db,
  actor: StaffActor,
  sessionId: string,
  edit: SessionEdit,
  now: Instant,
): Promise<Checked> {
  if (edit.scope !== 'following') return new Map();
  const chosen = await getOwnSession(db, actor, sessionId);
  const resources = await loadResources(db, actor.facility);
  const sessions = await listSelected(db, inScope(chosen, edit.scope));
  return checkBookingsAhead(db, resources, placementsOf(resources, sessions, chosen, edit), now);
}

/** Also how a substitute is named. A refusal on any day of a series leaves all of it as it was. */
export async function editSessions(
  context: Context,
  actor: StaffActor,
  sessionId: string,
  edit: SessionEdit,
): Promise<ScheduleOutcome> {
  const { database, clock } = context;
  const checked = await checkAhead(database.db, actor, sessionId, edit, clock.now());
  const begun = await database.write(async (tx) => {
    const facility = await lockFacility(tx, actor.facility.id, 'exclusive');
    const { timeZone } = facility;
    const now = clock.now();
    const beingPaidFor = await sessionsBeingPaidFor(tx, facility.id, now);
    const chosen = await getOwnSession(tx, actor, sessionId);
    assertChangeable(facility, chosen);
    const sessions = await listSelected(tx, inScope(chosen, edit.scope));
    if (sessions.some(({ changeId }) => changeId !== null)) throw conflict('sessionChanging.some');

    const resources = await loadResources(tx, facility);
    const placements = placementsOf(resources, sessions, chosen, edit);
    await assertPlaceable(tx, resources, placements);
    for (const placement of placements) assertSeatsStand(placement, edit, { timeZone, beingPaidFor, now });
    await assertBookingsFollow(tx, resources, placements, {
      checked,
      cancelUncovered: edit.cancelUncovered,
      now,
    });

    const planned = placements.map(({ after }) => after);
    const change = await insertChange(tx, {
      id: newId(),
      facilityId: facility.id,
      kind: 'edit',
      classTypeId: chosen.classTypeId,
      firstMonth: monthAt(Math.min(chosen.startsAt, ...planned.map(({ startsAt }) => startsAt)), timeZone),
      sessions: planned.length,
      userId: actor.userId,
      createdAt: now,
    });
    await markPlanned(tx, change.id, planned);
    const bookings = planned.reduce((total, { bookedCount }) => total + bookedCount, 0);
    return beginChange(tx, facility, change, bookings);
  });
  return answerChange(context, begun);
}
