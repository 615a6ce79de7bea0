import { dayAt } from '@facility/domain/zones';
import type { Context } from '../../context';
import type { StaffActor } from '../../http/access';
import { assertNotClosed } from '../../records/facilities/approval';
import { assertStillOwner } from '../../records/facilities/facility';
import { countUsablePasses, updateFacility } from '../../records/facilities/repository';
import { listUpcoming } from '../../records/sessions/repository';
import { cancelChosen } from './cancelSessions';
import type { ClosingView, ScheduleOutcome } from './schemas';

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
