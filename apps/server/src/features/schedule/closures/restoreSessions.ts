import { addDays } from '@facility/domain/calendar';
import type { Instant } from '@facility/domain/calendar';
import { Refusal } from '@facility/domain/refusal';
import { spanOfDays } from '@facility/domain/zones';
import type { Tx } from '../../../database/database';
import { whileTimeLasts } from '../../../database/pace';
import { recordSessionChanges } from '../../../records/bookings/sessionChanges';
import { updateSessions } from '../../../records/sessions/repository';
import { assertPlaceable, loadResources } from '../placement';
import type { Batch } from './reachHolders';
import { listCancelledAfter } from './repository';

const SESSIONS_A_BATCH = 15;

/**
 * Puts reopened days' sessions back, empty. One that could not be added now, as when its instructor has left, stays
 * cancelled. Gives the last that it looked at, if any was left.
 */
export async function restoreNextSessions(
  tx: Tx,
  { facility, closure, now, hasTime }: Batch,
  after: [Instant, string] | undefined,
): Promise<[Instant, string] | undefined> {
  if (closure.reopenedThrough === null || facility.closedAt !== null) return undefined;
  const days = spanOfDays(addDays(closure.endsOn, 1), closure.reopenedThrough, facility.timeZone);
  const span = { ...days, startsAt: Math.max(days.startsAt, now + 1) };
  const sessions = await listCancelledAfter(tx, closure, span, after, SESSIONS_A_BATCH);
  const resources = await loadResources(tx, facility);
  let last: [Instant, string] | undefined;
  for (const session of whileTimeLasts(sessions, hasTime)) {
    last = [session.startsAt, session.id];
    const placements = [{ after: { ...session, cancelledAt: null } }];
    try {
      await assertPlaceable(tx, resources, placements);
    } catch (error) {
      if (error instanceof Refusal) continue;
      throw error;
    }
    await updateSessions(tx, [session.id], { cancelledAt: null });
    await recordSessionChanges(tx, resources, placements, { userId: closure.userId, at: now });
  }
  return last;
}
