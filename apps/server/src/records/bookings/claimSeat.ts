import { sessionFull } from '@facility/domain/booking';
import type { Instant } from '@facility/domain/calendar';
import { conflict } from '@facility/domain/refusal';
import { whyMemberCannotBook } from '@facility/domain/sessions/rules';
import type { Db, Tx } from '../../database/database';
import type { Row } from '../../database/tables';
import { assertOpenToPublic } from '../facilities/approval';
import type { Facility } from '../facilities/facility';
import { assertChangeable } from '../sessions/changeable';
import { reclaimLapsedSeats, takeSeatIfFree } from '../sessions/seatRepository';
import { findClash, findOwnClash } from './clashRepository';
import type { Booker } from './clashRepository';
import type { TimedSession } from './repository';

export interface SeatRequest {
  facilityId: string;
  member: Booker;
  now: Instant;
  /**
   * The account that is booking. Null for staff, who may also add someone to a session that has started or ended,
   * or that is another member's slot.
   */
  bookedBy: string | null;
}

export function assertSessionBookable(
  facility: Pick<Facility, 'timeZone' | 'lockedThrough' | 'closedAt' | 'approval'>,
  session: Pick<Row<'sessions'>, 'startsAt' | 'cancelledAt' | 'changeId' | 'onDemand' | 'bookedCount'>,
  { now, byStaff }: { now: Instant; byStaff?: boolean },
): void {
  assertChangeable(facility, session);
  if (byStaff) return;
  assertOpenToPublic(facility);
  const refusal = whyMemberCannotBook({ ...session, onDemand: session.onDemand === 1 }, now);
  if (refusal) throw refusal;
}

export async function assertNoClash(
  db: Db,
  session: { id?: string; startsAt: Instant; endsAt: Instant },
  { facilityId, member, now, bookedBy }: SeatRequest,
): Promise<void> {
  const clash = await (bookedBy === null
    ? findClash(db, member.id, session, now)
    : findOwnClash(db, { userId: bookedBy, memberId: member.id, facilityId }, session, now));
  if (clash === undefined) return;
  throw clash === session.id
    ? conflict(bookedBy === null ? 'alreadyBooked.member' : 'alreadyBooked')
    : conflict(bookedBy === null ? 'bookingOverlaps.member' : 'bookingOverlaps');
}

/** Takes a seat, for a booking or for a checkout's hold. The caller holds the person's and the session's locks. */
export async function claimSeat(
  tx: Tx,
  session: TimedSession & Pick<Row<'sessions'>, 'onDemand'>,
  request: SeatRequest,
): Promise<void> {
  await assertNoClash(tx, session, request);
  if (await takeSeatIfFree(tx, session.id)) return;
  if (!session.onDemand) await reclaimLapsedSeats(tx, session.id, request.now);
  if (!(await takeSeatIfFree(tx, session.id))) throw sessionFull();
}
