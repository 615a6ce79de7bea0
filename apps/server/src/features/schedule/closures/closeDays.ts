import { addDays } from '@facility/domain/calendar';
import type { Day, Instant } from '@facility/domain/calendar';
import { assertCanClose, daysReopened } from '@facility/domain/closures';
import type { ClosedDays } from '@facility/domain/closures';
import { lengthOf } from '@facility/domain/passes/status';
import type { DayRange } from '@facility/domain/passes/status';
import { conflict } from '@facility/domain/refusal';
import { dayAt, spanOfDays } from '@facility/domain/zones';
import type { Context } from '../../../context';
import { newId } from '../../../database/ids';
import { toFlag } from '../../../database/tables/columns';
import type { StaffActor } from '../../../http/access';
import {
  copyClosedDays,
  getClosure,
  insertClosure,
  listClosures,
  updateClosure,
} from '../../../records/closures/repository';
import { assertNotClosed } from '../../../records/facilities/approval';
import { closedDaysOf } from '../../../records/facilities/closedDays';
import { lockFacility } from '../../../records/facilities/facility';
import type { Facility } from '../../../records/facilities/facility';
import { findJob } from '../../../records/jobs/repository';
import { countSelected } from '../../../records/sessions/repository';
import type { SessionSelection } from '../../../records/sessions/repository';
import { beginCancelling } from '../cancelSessions';
import { answerChange } from '../runChange';
import type { ScheduleOutcome } from '../schemas';
import { queueClosure } from './closureJob';
import { countHolders, countPassesDuring, isEditMovingInto } from './repository';
import type { ClosurePreview, ClosureView } from './schemas';

/** Refuses days that cannot be closed. A session that has started stays as it is. */
function sessionsToCancel(facility: Facility, range: DayRange, now: Instant): Required<SessionSelection> {
  assertNotClosed(facility);
  assertCanClose(range, closedDaysOf(facility), dayAt(now, facility.timeZone));
  const { startsAt, endsAt } = spanOfDays(range.startsOn, range.endsOn, facility.timeZone);
  return { of: ['facilityId', facility.id], from: Math.max(startsAt, now + 1), until: endsAt };
}

export const previewClosure = (
  { database, clock }: Context,
  { facility }: StaffActor,
  range: DayRange,
): Promise<ClosurePreview> =>
  database.longSnapshot(async (db) => {
    const now = clock.now();
    const { sessions, bookings } = await countSelected(db, sessionsToCancel(facility, range, now));
    const members = await countHolders(db, facility, now);
    const passes = await countPassesDuring(db, facility, range, now);
    return { days: lengthOf(range), sessions, bookings, members, passes };
  });

/** Its sessions are a schedule change. The last batch of that queues the rest: see `closureJob`. */
export async function closeDays(
  context: Context,
  actor: StaffActor,
  { extendsPasses, ...range }: ClosedDays,
): Promise<ScheduleOutcome & { id: string }> {
  const members = await countHolders(context.database.db, actor.facility, context.clock.now());
  const begun = await beginCancelling(context, actor, async (tx, facility, { id, createdAt }) => {
    const selection = sessionsToCancel(facility, range, createdAt);
    if (await isEditMovingInto(tx, facility.id, { startsAt: selection.from, endsAt: selection.until })) {
      throw conflict('sessionChanging.some');
    }
    await insertClosure(tx, {
      ...{ id, facilityId: facility.id, ...range, extendsPasses: toFlag(extendsPasses), createdAt },
      ...{ actionId: id, userId: actor.userId, actedAt: createdAt, members },
    });
    await copyClosedDays(tx, facility.id, dayAt(createdAt, facility.timeZone));
    return { kind: 'closure', classTypeId: null, selection };
  });
  return { id: begun.changeId, ...(await answerChange(context, begun)) };
}

/** `day` is the first that is open again. */
export async function reopenDays(
  { database, clock }: Context,
  actor: StaffActor,
  closureId: string,
  day: Day,
): Promise<void> {
  const members = await countHolders(database.db, actor.facility, clock.now());
  await database.write(async (tx) => {
    const facility = await lockFacility(tx, actor.facility.id, 'exclusive');
    const closure = await getClosure(tx, facility.id, closureId);
    const now = clock.now();
    const today = dayAt(now, facility.timeZone);
    assertNotClosed(facility);
    const reopened = daysReopened(closure, day, today);
    if (closure.finishedAt === null) throw conflict('closureUnfinished');
    await updateClosure(tx, closure.id, {
      ...{ endsOn: addDays(reopened.startsOn, -1), reopenedThrough: reopened.endsOn },
      ...{ actionId: newId(), userId: actor.userId, actedAt: now },
      ...{ tellsMembers: 1, members, told: 0, finishedAt: null },
    });
    await copyClosedDays(tx, facility.id, today);
    await queueClosure(tx, facility.id, { closureId }, now);
  });
}

const DAYS_LISTED = 366;

export const readClosures = (
  { database, clock }: Context,
  { facility }: StaffActor,
): Promise<ClosureView[]> =>
  database.snapshot(async (db) => {
    const since = addDays(dayAt(clock.now(), facility.timeZone), -DAYS_LISTED);
    const views: ClosureView[] = [];
    for (const closure of await listClosures(db, facility.id, since)) {
      const isFinished = closure.finishedAt !== null;
      const job = isFinished
        ? undefined
        : await findJob(db, { kind: 'closure', subjectId: closure.actionId });
      const jobState = job?.stopped ? 'stopped' : 'running';
      views.push({
        ...closure,
        extendsPasses: closure.extendsPasses === 1,
        reopened: closure.reopenedThrough !== null,
        state: isFinished ? 'finished' : job ? jobState : 'cancelling',
      });
    }
    return views;
  });
