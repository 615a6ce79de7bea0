import type { Day, Instant } from '@facility/domain/calendar';
import { whyCannot, whyUnalterable } from '@facility/domain/passes/actions';
import type { PassAction } from '@facility/domain/passes/actions';
import type { PassUse } from '@facility/domain/passes/value';
import { conflict } from '@facility/domain/refusal';
import type { CancelCause } from '@facility/domain/words/activityValues';
import { dayAt } from '@facility/domain/zones';
import type { Db, Tx } from '../../database/database';
import { personKey, takeLocks } from '../../database/locks';
import type { Clock } from '../../services/clock';
import type { Author } from '../activity/repository';
import { cancelBookings } from '../bookings/cancelBookings';
import { lockFacility } from '../facilities/facility';
import type { Facility } from '../facilities/facility';
import { getMember } from '../members/repository';
import { isRefundPending } from '../passes/balanceRepository';
import { madeUpOf } from '../passes/closureDays';
import { listRenewals } from '../passes/renewalDays';
import { getPass, listFreezes, listPassBookings } from '../passes/repository';
import type { Freeze, Pass, PassBooking } from '../passes/repository';

/** A pass at one moment, with what its value depends on. */
export interface PassSnapshot {
  facility: Facility;
  pass: Pass;
  now: Instant;
  today: Day;
  freezes: Freeze[];
  /** Those that are not cancelled, and the ones among them that are still to come. */
  bookings: PassBooking[];
  future: PassBooking[];
  refundPending: boolean;
}

const isToCome = (booking: PassBooking, now: Instant): boolean =>
  booking.status === 'reserved' && booking.startsAt >= now;

export async function readPassSnapshot(
  db: Db,
  facility: Facility,
  membershipId: string,
  now: Instant,
): Promise<PassSnapshot> {
  const pass = await getPass(db, facility.id, membershipId);
  const bookings = await listPassBookings(db, pass);
  return {
    facility,
    pass,
    now,
    today: dayAt(now, facility.timeZone),
    freezes: await listFreezes(db, [pass.id]),
    bookings,
    future: bookings.filter((booking) => isToCome(booking, now)),
    refundPending: await isRefundPending(db, pass.id),
  };
}

/** Takes every lock that altering the pass, its renewals and their future bookings needs, and then reads it. */
export async function lockPass(
  tx: Tx,
  clock: Clock,
  facilityId: string,
  membershipId: string,
  otherPeople: string[] = [],
): Promise<PassSnapshot> {
  const facility = await lockFacility(tx, facilityId);
  const pass = await getPass(tx, facilityId, membershipId);
  const holder = await getMember(tx, facilityId, pass.memberId);
  await takeLocks(tx, { people: [personKey(holder), ...otherPeople] });
  const now = clock.now();
  // Read again, as its last day may have moved while the person's lock was awaited.
  const latest = await getPass(tx, facilityId, membershipId);
  const passes = [latest, ...(await listRenewals(tx, latest, dayAt(now, facility.timeZone)))];
  const sessions: string[] = [];
  for (const one of passes) {
    const future = (await listPassBookings(tx, one)).filter((booking) => isToCome(booking, now));
    sessions.push(...future.map((booking) => booking.sessionId));
  }
  await takeLocks(tx, { sessions, passes: passes.map(({ id }) => id) });
  return readPassSnapshot(tx, facility, membershipId, now);
}

export const dayOf = (booking: PassBooking, { facility }: PassSnapshot): Day =>
  dayAt(booking.startsAt, facility.timeZone);

export const usageOf = ({ pass, today, freezes, future }: PassSnapshot): PassUse => ({
  today,
  freezes,
  madeUp: madeUpOf(pass),
  futureBookings: future.length,
});

export function assertNoRefundPending({ refundPending }: PassSnapshot): void {
  if (refundPending) {
    throw conflict('refundPending');
  }
}

/** With an action, that action's own rules are checked too. */
export function assertAlterable(held: PassSnapshot, action?: PassAction): void {
  const use = { ...usageOf(held), refundPending: held.refundPending };
  const reason = action ? whyCannot(action, held.pass, use) : whyUnalterable(held.pass, use);
  if (reason) throw conflict(reason);
}

/** Gives their sessions back, and tells the member. */
export async function dropBookings(
  tx: Tx,
  bookings: PassBooking[],
  why: { by: Author; now: Instant; cause: CancelCause },
): Promise<void> {
  await cancelBookings(tx, { ids: bookings.map(({ id }) => id) }, why);
}
