import type { Instant } from '@facility/domain/calendar';
import { groupBy } from '@facility/domain/settlement/inputs';
import type { Tx } from '../../database/database';
import type { Author } from '../activity/repository';
import { classThen } from '../sessions/classRepository';
import type { ClassRow } from '../sessions/classRepository';
import { planPromotion } from '../sessions/promotionJob';
import type { Session } from '../sessions/repository';
import { recordPlaces } from './entries';
import type { PlaceEvent } from './entries';
import { deleteWaiters, listWaiters } from './repository';

interface Change extends Record<'before' | 'after', Session & ClassRow> {
  /** It is one that members are told of. */
  isNoticed: boolean;
}

function newsOf({ before, after, isNoticed }: Change): Omit<PlaceEvent, 'place'> | undefined {
  if (after.cancelledAt !== null) {
    return { what: { code: 'waitlist.sessionCancelled', ...classThen(after) }, alert: 'sessionCancelled' };
  }
  if (!isNoticed) return undefined;
  return {
    what: { code: 'waitlist.sessionChanged', from: classThen(before), to: classThen(after) },
    alert: before.startsAt === after.startsAt ? 'sessionChanged' : 'sessionMoved',
  };
}

/** A cancelled class's queue ends. An edited one's stays, and is gone through again, as there may now be a seat for it. */
export async function followSessions(tx: Tx, changes: Change[], by: Author, now: Instant): Promise<void> {
  const waiters = await listWaiters(
    tx,
    changes.map(({ after }) => after.id),
  );
  const queues = groupBy(waiters, ({ sessionId }) => sessionId);
  const events: PlaceEvent[] = [];
  for (const change of changes) {
    const { before, after } = change;
    const queue = queues.get(after.id);
    if (!queue) continue;
    await (after.cancelledAt === null ? planPromotion(tx, after, now) : deleteWaiters(tx, queue));
    const news = newsOf(change);
    if (news && Math.max(before.startsAt, after.startsAt) > now) {
      events.push(...queue.map((place) => ({ place, ...news })));
    }
  }
  await recordPlaces(tx, events, by, now);
}
