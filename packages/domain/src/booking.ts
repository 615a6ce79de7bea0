import { HOUR, MINUTE } from './calendar';
import type { Day, Instant } from './calendar';
import { isFrozenOn } from './passes/status';
import type { DayRange, PassState } from './passes/status';
import { conflict } from './refusal';
import type { Refusal } from './refusal';
import type { BookingStatus } from './vocabulary';

export const NO_SHOW_AFTER = 15 * MINUTE;

/** How far ahead Book Class looks, today included. */
export const BOOK_CLASS_DAYS = 14;

export const SESSION_STATUSES = ['open', 'full', 'cancelled'] as const;
export type SessionStatus = (typeof SESSION_STATUSES)[number];

export const noShowAt = (endsAt: Instant): Instant => endsAt + NO_SHOW_AFTER;

/** The stored status, read against the clock. */
export const bookingStatusAt = (
  { status, endsAt }: { status: BookingStatus; endsAt: Instant },
  now: Instant,
): BookingStatus => (status === 'reserved' && now >= noShowAt(endsAt) ? 'noShow' : status);

export function sessionStatusOf(session: {
  capacity: number;
  bookedCount: number;
  cancelledAt: Instant | null;
}): SessionStatus {
  if (session.cancelledAt !== null) return 'cancelled';
  return session.bookedCount < session.capacity ? 'open' : 'full';
}

export const sessionFull = (): Refusal => conflict('sessionFull');

export const sessionStarted = (): Refusal => conflict('sessionStarted');

export interface BookablePass {
  state: PassState;
  allowedClassTypeIds: readonly string[];
  startsOn: Day;
  endsOn: Day;
  /** Null on a period pass. */
  remainingSessions: number | null;
  freezes: readonly DayRange[];
  refundPending: boolean;
}

export interface ClassOnDay {
  classTypeId: string;
  day: Day;
}

export function whyPassCannotBook(pass: BookablePass, { classTypeId, day }: ClassOnDay): Refusal | undefined {
  if (pass.state !== 'active') return conflict({ code: 'passEnded.booking', state: pass.state });
  if (pass.refundPending) return conflict('refundPending.booking');
  if (!pass.allowedClassTypeIds.includes(classTypeId)) {
    return conflict('classNotAllowed');
  }
  if (day < pass.startsOn) return conflict({ code: 'passNotStarted', day: pass.startsOn });
  if (day > pass.endsOn) return conflict({ code: 'passExpired', day: pass.endsOn });
  if (isFrozenOn(pass.freezes, day)) {
    return conflict('passFrozen');
  }
  return pass.remainingSessions === 0 ? conflict('passUsedUp') : undefined;
}

/** Of the passes that can book the visit: a period pass, which loses nothing by it, or else the first to end. */
export const bestPassFor = <Pass extends BookablePass>(
  passes: readonly Pass[],
  visit: ClassOnDay,
): Pass | undefined =>
  passes
    .filter((pass) => !whyPassCannotBook(pass, visit))
    .sort(
      (a, b) =>
        Number(a.remainingSessions !== null) - Number(b.remainingSessions !== null) ||
        a.endsOn.localeCompare(b.endsOn),
    )[0];

/** The last instant at which a member may still cancel or change. */
export const cancelDeadline = (startsAt: Instant, cancelWindowHours: number): Instant =>
  startsAt - cancelWindowHours * HOUR;

export function whyCannotCancel(
  booking: { status: BookingStatus; startsAt: Instant; cancelWindowHours: number },
  now: Instant,
): Refusal | undefined {
  const { status, startsAt, cancelWindowHours: hours } = booking;
  if (status === 'cancelled') return conflict('alreadyCancelled');
  if (status === 'attended') return conflict('alreadyAttended');
  if (status === 'reserved' && now <= cancelDeadline(startsAt, hours)) return undefined;
  return conflict({ code: 'cancelWindowClosed', hours });
}
