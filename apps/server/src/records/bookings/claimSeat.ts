import { sessionFull } from '@facility/domain/booking';
import type { Instant } from '@facility/domain/calendar';
import { conflict } from '@facility/domain/refusal';
import { whyMemberCannotBook } from '@facility/domain/sessions/rules';
import type { Db, Tx } from '../../database/database';
import type { Row } from '../../database/tables';
import { assertOpenToPublic } from '../facilities/approval';
import type { Facility } from '../facilities/facility';
import { assertChangeable } from '../sessions/changeable';
import { takeSeat, takeSeatIfFree } from '../sessions/seatRepository';
import { hasSeatFor, readSeating } from '../waitlist/openSeats';
import { deleteWaiterOf, setToldOfSeat } from '../waitlist/repository';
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
  /** The waitlist has come to them: those ahead have been passed over. */
  hasTurn?: boolean;
  /** The seat is only held while they pay, so their place on the waitlist stays. */
  isHeld?: boolean;
}

export function assertSessionBookable(
  facility: Pick<Facility, 'timeZone' | 'lockedThrough' | 'closedAt' | 'approval'>,
  session: Pick<Row<'sessions'>, 'startsAt' | 'cancelledAt' | 'changeId' | 'onDemand' | 'bookedCount'>,
  { now, byStaff }: { now: Instant; byStaff?: boolean },
): void {
  assertChangeable(facility, session);
  if (byStaff) return;
  assertOpenToPublic(facility);
  const { startsAt, bookedCount, onDemand } = session;
  const refusal = whyMemberCannotBook({ startsAt, bookedCount, onDemand: onDemand === 1 }, now);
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
  const code = clash.sessionId === session.id ? 'alreadyBooked' : 'bookingOverlaps';
  if (clash.isHeld) throw conflict(bookedBy === null ? `${code}.memberPaying` : `${code}.paying`);
  throw conflict(bookedBy === null ? `${code}.member` : code);
}

/** For a session that looked full, or has a waitlist. Whoever gets a seat stops waiting for one. */
async function claimContestedSeat(tx: Tx, sessionId: string, request: SeatRequest): Promise<void> {
  const { facilityId, member, now, bookedBy, hasTurn, isHeld } = request;
  const seating = await readSeating(tx, facilityId, sessionId, now);
  const queue = hasTurn ? [] : seating.queue;
  if (!(await hasSeatFor(tx, { ...seating, queue }, member.id, now))) {
    throw seating.free > 0 && bookedBy === null ? conflict('sessionFull.waitlist') : sessionFull();
  }
  await takeSeat(tx, sessionId);
  if (!isHeld) await deleteWaiterOf(tx, sessionId, member.id);
  if (seating.free === 1) await setToldOfSeat(tx, sessionId, 0);
}

/** Takes a seat, for a booking or for a checkout's hold. The caller holds the person's and the session's locks. */
export async function claimSeat(
  tx: Tx,
  session: TimedSession & Pick<Row<'sessions'>, 'onDemand'>,
  request: SeatRequest,
): Promise<void> {
  await assertNoClash(tx, session, request);
  if (await takeSeatIfFree(tx, session.id)) return;
  if (session.onDemand) throw sessionFull();
  await claimContestedSeat(tx, session.id, request);
}
