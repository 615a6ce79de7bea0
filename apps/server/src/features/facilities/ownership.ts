import { conflict, forbidden } from '@facility/domain/refusal';
import { dayAt } from '@facility/domain/zones';
import type { Context } from '../../context';
import type { Db } from '../../database/database';
import { assertNotClosed } from '../../records/facilities/approval';
import type { StaffActor } from '../auth/access';
import { cancelChosen } from '../schedule/cancelSessions';
import { listUpcoming } from '../schedule/repository';
import type { ScheduleOutcome } from '../schedule/schemas';
import { lockFacility } from './facility';
import type { Facility } from './facility';
import { countOwnedFacilities, countUsablePasses, updateFacility } from './repository';
import type { ClosingView } from './schemas';

const MAX_OWNED_FACILITIES = 50;

/** Access was checked before the lock was taken, and a hand-over may have come between. */
export function assertStillOwner(facility: Facility, { userId }: StaffActor): void {
  if (facility.ownerId !== userId) throw forbidden('notAllowed', 'This facility has a new owner.');
}

export async function assertRoomToOwn(db: Db, userId: string): Promise<void> {
  if ((await countOwnedFacilities(db, userId)) >= MAX_OWNED_FACILITIES) {
    throw conflict('tooManyFacilities', `One account can own at most ${MAX_OWNED_FACILITIES} facilities.`);
  }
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
