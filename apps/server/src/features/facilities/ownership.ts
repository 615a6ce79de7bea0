import { conflict, forbidden, found } from '@facility/domain/refusal';
import { dayAt } from '@facility/domain/zones';
import type { Context } from '../../context';
import { newId } from '../../database/ids';
import { getUser } from '../account/repository';
import type { StaffActor } from '../auth/access';
import { cancelChosen } from '../schedule/cancelSessions';
import { listUpcoming } from '../schedule/repository';
import type { ScheduleOutcome } from '../schedule/schemas';
import { keepAsManager, takeManager } from '../staff/managerRepository';
import { assertNotClosed, lockFacility } from './facility';
import type { Facility } from './facility';
import { countUsablePasses, updateFacility } from './repository';
import type { ClosingView } from './schemas';

/** Access was checked before the lock was taken, and a hand-over may have come between. */
function assertStillOwner(facility: Facility, { userId }: StaffActor): void {
  if (facility.ownerId !== userId) throw forbidden('notAllowed', 'This facility has a new owner.');
}

/** The two change places: the owner stays on as a manager until the new owner removes them. */
export function handOver({ database, clock }: Context, actor: StaffActor, managerId: string): Promise<void> {
  return database.write(async (tx) => {
    const facility = await lockFacility(tx, actor.facility.id, 'exclusive');
    assertStillOwner(facility, actor);
    const manager = found(await takeManager(tx, facility.id, managerId), 'manager', 'managerId');
    if (manager.userId === null) {
      throw conflict('managerNotSignedIn', `${manager.name} must sign in before taking over.`, 'managerId');
    }
    if (manager.userId === actor.userId) throw conflict('alreadyOwner', 'You own it already.', 'managerId');
    await updateFacility(tx, facility.id, { ownerId: manager.userId });
    const { id: userId, name, phone, email } = await getUser(tx, actor.userId);
    await keepAsManager(tx, {
      id: newId(),
      facilityId: facility.id,
      userId,
      name: name || 'Former owner',
      contact: phone ?? email,
      createdAt: clock.now(),
    });
  });
}

export async function previewClosing(
  { database, clock }: Context,
  { facility }: StaffActor,
): Promise<ClosingView> {
  const now = clock.now();
  const sessions = await listUpcoming(database.db, facility.id, now);
  return {
    sessions: sessions.length,
    bookings: sessions.reduce((total, session) => total + session.bookedCount, 0),
    passes: await countUsablePasses(database.db, facility.id, dayAt(now, facility.timeZone)),
  };
}

/** Staff keep their access afterwards, to refund passes and settle the last month. */
export const closeFacility = (context: Context, actor: StaffActor): Promise<ScheduleOutcome> =>
  cancelChosen(context, actor, async (tx, facility) => {
    assertStillOwner(facility, actor);
    assertNotClosed(facility);
    const now = context.clock.now();
    await updateFacility(tx, facility.id, { closedAt: now });
    return listUpcoming(tx, facility.id, now);
  });

export function reopenFacility({ database }: Context, actor: StaffActor): Promise<void> {
  return database.write(async (tx) => {
    assertStillOwner(await lockFacility(tx, actor.facility.id, 'exclusive'), actor);
    await updateFacility(tx, actor.facility.id, { closedAt: null });
  });
}
