// What one batch of a change does to its sessions. Each returns the bookings that it cancelled.
import type { Instant } from '@facility/domain/calendar';
import { found } from '@facility/domain/refusal';
import type { CancelCause } from '@facility/domain/words/activityValues';
import { dayAt } from '@facility/domain/zones';
import type { Tx } from '../../database/database';
import { cancelBookings } from '../../records/bookings/cancelBookings';
import type { LiveBooking } from '../../records/bookings/repository';
import { recordSessionChanges } from '../../records/bookings/sessionChanges';
import { redateTicket } from '../../records/passes/repository';
import { listPlanned } from '../../records/sessions/changeRepository';
import type { ScheduleChange } from '../../records/sessions/changeRepository';
import { updateSessions } from '../../records/sessions/repository';
import type { Session } from '../../records/sessions/repository';
import { judgeBookings } from './judgeBookings';
import type { Resources } from './placement';

export async function carryOutCancelling(
  tx: Tx,
  resources: Resources,
  { userId, createdAt }: ScheduleChange,
  sessions: Session[],
  now: Instant,
): Promise<LiveBooking[]> {
  const cancelled = await cancelBookings(
    tx,
    { sessionIds: sessions.map(({ id }) => id), forfeitedToo: true },
    { by: { userId }, now, cause: 'sessionCancelled' },
  );
  const changes = sessions.map((after) => ({ before: { ...after, cancelledAt: null }, after }));
  await recordSessionChanges(tx, resources, changes, { userId, at: createdAt });
  return cancelled;
}

/**
 * The edit was accepted whole, so nothing refuses it now. A booking that has stopped fitting since, as when its pass
 * was frozen a moment ago, is cancelled and given back.
 */
export async function carryOutEdit(
  tx: Tx,
  resources: Resources,
  change: ScheduleChange,
  sessions: Session[],
  now: Instant,
): Promise<LiveBooking[]> {
  const { userId } = change;
  const { timeZone } = resources.facility;
  // Only someone who has booked can meet the rest of the plan.
  const needed = sessions.some(({ bookedCount }) => bookedCount > 0)
    ? undefined
    : sessions.map(({ id }) => id);
  const plan = new Map((await listPlanned(tx, change, needed)).map((planned) => [planned.id, planned]));
  const placements = sessions.map((before) => ({
    before,
    after: { ...before, ...found(plan.get(before.id), 'session') },
  }));
  const verdicts = await judgeBookings(tx, resources, placements, plan, now);

  for (const { after } of placements) {
    const { id, classTypeId, instructorId, assistantIds, spaceId, capacity, startsAt, endsAt } = after;
    const terms = { classTypeId, instructorId, assistantIds, spaceId, capacity, startsAt, endsAt };
    await updateSessions(tx, [id], terms);
  }
  for (const { entry, after, problem } of verdicts) {
    // A ticket was bought for this session, and goes where it goes.
    if (!problem && entry.kind === 'oneTime') {
      await redateTicket(tx, entry.membershipId, dayAt(after.startsAt, timeZone));
    }
  }
  await recordSessionChanges(tx, resources, placements, { userId, at: now });
  const problems = new Map(verdicts.flatMap(({ entry, problem }) => (problem ? [[entry.id, problem]] : [])));
  const cause = (id: string): CancelCause => (problems.get(id) === 'uncovered' ? 'notCovered' : 'leftBehind');
  return cancelBookings(tx, { ids: [...problems.keys()] }, { by: { userId }, now, cause });
}
