import { MINUTE } from '@facility/domain/calendar';
import { closureOn } from '@facility/domain/closures';
import { found } from '@facility/domain/refusal';
import { seriesDays } from '@facility/domain/series';
import { dayAt, instantOf } from '@facility/domain/zones';
import type { Context } from '../../context';
import { newId } from '../../database/ids';
import type { StaffActor } from '../../http/access';
import { recordSessionChanges } from '../../records/bookings/sessionChanges';
import { assertNotClosed } from '../../records/facilities/approval';
import { closedDaysOf } from '../../records/facilities/closedDays';
import { lockFacility } from '../../records/facilities/facility';
import { toAssistantIds } from '../../records/sessions/assistants';
import { insertSessions } from '../../records/sessions/repository';
import type { Session } from '../../records/sessions/repository';
import { assertPlaceable, loadResources } from './placement';
import type { NewSessions, SavedSessions } from './schemas';

function toSaved(sessions: Session[], timeZone: string): SavedSessions {
  const { id, startsAt } = found(sessions[0], 'session');
  return { id, day: dayAt(startsAt, timeZone), sessionIds: sessions.map((session) => session.id) };
}

/** One session, or a weekly series, which leaves out closed days. A clash on any day refuses the whole series. */
export function createSessions(
  { database, clock }: Context,
  actor: StaffActor,
  input: NewSessions,
): Promise<SavedSessions> {
  return database.write(async (tx) => {
    const facility = await lockFacility(tx, actor.facility.id, 'exclusive');
    assertNotClosed(facility);
    const resources = await loadResources(tx, facility);
    const classType = resources.classType(input.classTypeId);
    const { instructorId = null, minutes = classType.minutes, capacity = classType.capacity } = input;
    const wanted = input.repeat ? seriesDays(input.day, input.repeat) : [input.day];
    const closures = closedDaysOf(facility);
    const open = wanted.filter((day) => !closureOn(closures, day));
    // With no open day it is refused below, for the first closed one.
    const days = open.length > 0 ? open : wanted;
    const seriesId = days.length > 1 ? newId() : null;
    const now = clock.now();

    const sessions = days.map((day): Session => {
      const startsAt = instantOf(day, input.startTime, facility.timeZone);
      return {
        id: newId(),
        facilityId: facility.id,
        classTypeId: classType.id,
        instructorId,
        assistantIds: toAssistantIds(input.assistantIds ?? []),
        spaceId: classType.kind === 'space' ? classType.id : (input.spaceId ?? null),
        seriesId,
        startsAt,
        endsAt: startsAt + minutes * MINUTE,
        capacity,
        bookedCount: 0,
        onDemand: 0,
        createdAt: now,
        cancelledAt: null,
        changeId: null,
      };
    });
    const placements = sessions.map((after) => ({ after }));
    await assertPlaceable(tx, resources, placements);
    await insertSessions(tx, sessions);
    await recordSessionChanges(tx, resources, placements, { userId: actor.userId, at: now });
    return toSaved(sessions, facility.timeZone);
  });
}
