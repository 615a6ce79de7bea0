// The two ways out of a booking that stay open after the cancel deadline.
import { cancelDeadline, sessionStarted } from './booking';
import type { Instant } from './calendar';
import { conflict } from './refusal';
import type { Refusal } from './refusal';
import type { BookingStatus, ClassKind } from './vocabulary';

interface Seat {
  status: BookingStatus;
  startsAt: Instant;
}

function whyNotToCome({ status, startsAt }: Seat, now: Instant): Refusal | undefined {
  if (status === 'cancelled') return conflict('alreadyCancelled');
  if (status === 'attended') return conflict('alreadyAttended');
  return status === 'reserved' && now < startsAt ? undefined : sessionStarted();
}

/** "I can't come" keeps the session spent, so it is refused while the member has a way to get it back. */
export function whyCannotForfeit(
  booking: Seat & { kind: ClassKind; cancelWindowHours: number; declinable: boolean },
  now: Instant,
): Refusal | undefined {
  const refusal = whyNotToCome(booking, now);
  if (refusal) return refusal;
  if (booking.kind !== 'group') return conflict('notGroupClass.forfeit');
  if (now <= cancelDeadline(booking.startsAt, booking.cancelWindowHours)) return conflict('canStillCancel');
  return booking.declinable ? conflict('canStillCancel.decline') : undefined;
}

export const whyCannotDecline = (
  booking: Seat & { declinable: boolean },
  now: Instant,
): Refusal | undefined =>
  whyNotToCome(booking, now) ?? (booking.declinable ? undefined : conflict('nothingToDecline'));

interface Offered {
  startsAt: Instant;
  classTypeId: string;
  instructorId: string | null;
}

/** A substitute in a group class, or another length, is no reason. */
export const canBeDeclined = (before: Offered, after: Offered, kind: ClassKind): boolean =>
  before.startsAt !== after.startsAt ||
  before.classTypeId !== after.classTypeId ||
  (kind === 'private' && before.instructorId !== null && before.instructorId !== after.instructorId);

/**
 * Which of those who could not come count as no-shows for pay: the earliest, for the seats that nobody took. With 10
 * seats, 9 booked and 3 forfeited, that is one. A member is one head, however often they booked.
 */
export function forfeitsThatCount<Forfeit extends { memberId: string }>(
  forfeits: readonly Forfeit[],
  { capacity, seated }: { capacity: number; seated: readonly string[] },
): Forfeit[] {
  return forfeits
    .filter(({ memberId }) => !seated.includes(memberId))
    .filter(({ memberId }, index, all) => all.findIndex((other) => other.memberId === memberId) === index)
    .slice(0, Math.max(0, capacity - seated.length));
}
