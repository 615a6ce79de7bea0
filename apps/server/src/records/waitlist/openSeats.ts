import type { Instant } from '@facility/domain/calendar';
import { found } from '@facility/domain/refusal';
import { countServedBefore } from '@facility/domain/waitlist';
import type { Tx } from '../../database/database';
import { findJob } from '../jobs/repository';
import { promotionJobOf } from '../sessions/promotionJob';
import type { Session } from '../sessions/repository';
import { findSession, reclaimLapsedSeats } from '../sessions/seatRepository';
import { listWaiters } from './repository';
import type { Waiter } from './repository';

export interface Seating {
  session: Session;
  queue: Waiter[];
  free: number;
}

/** The caller holds the session's lock. */
export async function readSeating(
  tx: Tx,
  facilityId: string,
  sessionId: string,
  now: Instant,
): Promise<Seating> {
  await reclaimLapsedSeats(tx, sessionId, now);
  const session = found(await findSession(tx, facilityId, sessionId), 'session');
  return { session, queue: await listWaiters(tx, [sessionId]), free: session.capacity - session.bookedCount };
}

/** Whether a free seat is left for this member, once those ahead of them in the queue have been served. */
export async function hasSeatFor(
  tx: Tx,
  { session, queue, free }: Seating,
  memberId: string,
  now: Instant,
): Promise<boolean> {
  if (free === 0) return false;
  if (free > countServedBefore(queue, memberId, { startsAt: session.startsAt, now })) return true;
  // With no job left, they have all been tried, and none could take it.
  return (await findJob(tx, promotionJobOf(session.id))) === undefined;
}
