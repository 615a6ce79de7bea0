import { MINUTE } from '@facility/domain/calendar';
import type { Instant, Span } from '@facility/domain/calendar';
import { checkInWindow, startsOpenForCheckIn } from '@facility/domain/checkIn';
import { Refusal } from '@facility/domain/refusal';
import { dayAt, spanOfDays } from '@facility/domain/zones';
import type { Context } from '../../context';
import type { KioskActor } from '../auth/access';
import { assertAttemptsLeft, countAttempt } from '../auth/attempts';
import { admit, arrivalOf, personOf } from './admit';
import type { Arrival } from './admit';
import { listVisitsByLast4 } from './repository';
import type { Visit } from './repository';

/** Generous for a queue's typing slips, and slow for someone who tries numbers. QR codes are not held up. */
const WRONG_ENTRIES = { name: 'kioskEntries', allowed: 15, windowMs: 5 * MINUTE };

export interface Candidate extends Arrival {
  bookingId: string;
  /** Two more digits of the phone number, given only where nothing else tells two people apart. */
  phoneEnding: string | null;
}

export type CheckInResult =
  ({ outcome: 'checkedIn' } & Arrival) | { outcome: 'choose'; candidates: Candidate[] };

/** Today's start times, and those just across midnight whose check-in is open now. */
function startsToConsider(now: Instant, zone: string): Span {
  const today = spanOfDays(dayAt(now, zone), dayAt(now, zone), zone);
  const open = startsOpenForCheckIn(now);
  return {
    startsAt: Math.min(today.startsAt, open.startsAt),
    endsAt: Math.max(today.endsAt - 1, open.endsAt),
  };
}

/** For each person, the booking that they most likely came for. */
function likeliestPerPerson(visits: Visit[], now: Instant): Visit[] {
  const rank = ({ startsAt, status }: Visit): number =>
    ({ open: status === 'attended' ? 1 : 0, early: 2, closed: 3 })[checkInWindow(startsAt, now)];
  // Of classes still to come the first matters, and of those that are over the last.
  const order = (visit: Visit): number => (rank(visit) === 3 ? -visit.startsAt : visit.startsAt);
  return visits
    .toSorted((a, b) => rank(a) - rank(b) || order(a) - order(b))
    .filter((visit, index, all) => all.findIndex((other) => personOf(other) === personOf(visit)) === index);
}

function toCandidates(visits: Visit[], zone: string): Candidate[] {
  const label = (visit: Visit): string => JSON.stringify(arrivalOf(visit, zone));
  return visits.map((visit) => {
    const hasTwin = visits.some((other) => other !== visit && label(other) === label(visit));
    const phoneEnding = hasTwin ? (visit.phone?.slice(-6) ?? null) : null;
    return { ...arrivalOf(visit, zone), bookingId: visit.id, phoneEnding };
  });
}

/** `chosenId` is a candidate from an earlier answer. It counts only together with that person's digits. */
export async function checkInByLast4(
  context: Context,
  { facility, signInId }: KioskActor,
  last4: string,
  chosenId?: string,
): Promise<CheckInResult> {
  await assertAttemptsLeft(context, WRONG_ENTRIES, signInId);
  const now = context.clock.now();
  const span = startsToConsider(now, facility.timeZone);
  const visits = await listVisitsByLast4(context.database.db, facility.id, last4, span);
  const matches = chosenId ? visits.filter(({ id }) => id === chosenId) : likeliestPerPerson(visits, now);
  const [first] = matches;
  if (!first) {
    await countAttempt(context, WRONG_ENTRIES, signInId);
    const message = 'No booking today matches those digits. Check them, or ask at the desk.';
    throw new Refusal('notFound', 'noBookingToday', message, { field: 'last4' });
  }
  if (matches.length > 1) return { outcome: 'choose', candidates: toCandidates(matches, facility.timeZone) };
  return { outcome: 'checkedIn', ...(await admit(context, first, 'last4')) };
}
