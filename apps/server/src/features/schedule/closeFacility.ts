import type { Instant } from '@facility/domain/calendar';
import { dayAt } from '@facility/domain/zones';
import type { Context } from '../../context';
import type { StaffActor } from '../../http/access';
import { assertNotClosed } from '../../records/facilities/approval';
import { assertStillOwner } from '../../records/facilities/facility';
import { countUsablePasses, updateFacility } from '../../records/facilities/repository';
import { countSelected } from '../../records/sessions/repository';
import type { SessionSelection } from '../../records/sessions/repository';
import { cancelChosen } from './cancelSessions';
import type { ClosingView, ScheduleOutcome } from './schemas';

const upcoming = (facilityId: string, now: Instant): SessionSelection => ({
  of: ['facilityId', facilityId],
  from: now + 1,
});

export async function previewClosing(
  { database, clock }: Context,
  { facility }: StaffActor,
): Promise<ClosingView> {
  const now = clock.now();
  const { sessions, bookings } = await countSelected(database.db, upcoming(facility.id, now));
  return {
    sessions,
    bookings,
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
    return { kind: 'close', classTypeId: null, selection: upcoming(facility.id, now) };
  });
