import { sessionStarted } from '../booking';
import { monthOf } from '../calendar';
import type { Day, Instant, Span } from '../calendar';
import { checkInOpensAt } from '../checkIn';
import { isLocked } from '../openMonth';
import type { LockState } from '../openMonth';
import { conflict } from '../refusal';
import type { Refusal } from '../refusal';
import type { BookingStatus } from '../vocabulary';

export interface SessionState {
  day: Day;
  cancelled: boolean;
  /** A large edit has yet to reach it. */
  changing: boolean;
}

/** Why nobody, staff included, can book the session, edit it or change its roster. */
export function whySessionIsFixed(session: SessionState, facility: LockState): Refusal | undefined {
  if (isLocked(facility, session.day)) return conflict({ code: 'monthLocked', month: monthOf(session.day) });
  if (session.cancelled) return conflict('sessionCancelled');
  return session.changing ? conflict('sessionChanging') : undefined;
}

/** What stops a member besides that. Staff may add someone late, or to another member's slot. */
export function whyMemberCannotBook(
  session: { startsAt: Instant; onDemand: boolean; bookedCount: number },
  now: Instant,
): Refusal | undefined {
  if (session.startsAt <= now) return sessionStarted();
  return session.onDemand && session.bookedCount > 0 ? conflict('slotTaken') : undefined;
}

export interface RosterWindows {
  checkInOpened: boolean;
  started: boolean;
}

export const rosterWindowsAt = (startsAt: Instant, now: Instant): RosterWindows => ({
  checkInOpened: now >= checkInOpensAt(startsAt),
  started: now >= startsAt,
});

export function whyCannotMark(status: BookingStatus, windows: RosterWindows): Refusal | undefined {
  if (status === 'attended' && !windows.checkInOpened) return conflict('tooEarly', 'status');
  return status === 'noShow' && !windows.started ? conflict('tooEarly.noShow', 'status') : undefined;
}

/** As when 8:00 is typed for 20:00 at noon: nobody can come any more, so all who booked become no-shows. */
export const movesIntoPast = (before: Span, after: Span, now: Instant): boolean =>
  before.endsAt > now && after.startsAt <= now && after.startsAt < before.startsAt;
