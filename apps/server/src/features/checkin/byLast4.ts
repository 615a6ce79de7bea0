import { MINUTE } from '@facility/domain/calendar';
import type { Instant, Span } from '@facility/domain/calendar';
import { checkInWindow, publicLabel, startsOpenForCheckIn } from '@facility/domain/checkIn';
import { conflict, Refusal } from '@facility/domain/refusal';
import { dayAt, spanOfDays } from '@facility/domain/zones';
import type { Context } from '../../context';
import type { KioskActor } from '../../http/access';
import { assertAttemptsLeft, countAttempt } from '../../records/accounts/attempts';
import { admit, arrivalOf } from './admit';
import type { Arrival } from './admit';
import { listCurrentByLast4, listVisitsByLast4 } from './repository';
import type { Sharer, CheckInBooking } from './repository';

/** Generous for a queue's typing slips, and slow for someone who tries numbers. QR codes are not held up. */
const WRONG_ENTRIES = { name: 'kioskEntries', allowed: 15, windowMs: 5 * MINUTE };

export interface Candidate extends Arrival {
  bookingId: string;
  /** More digits of the phone number, given only where the masked name could be someone else's. */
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

/** For each member, the booking that they most likely came for. */
function likeliestPerMember(visits: CheckInBooking[], now: Instant): CheckInBooking[] {
  const rank = ({ startsAt, status }: CheckInBooking): number =>
    ({ open: status === 'attended' ? 1 : 0, early: 2, closed: 3 })[checkInWindow(startsAt, now)];
  // Of classes still to come the first matters, and of those that are over the last.
  const order = (visit: CheckInBooking): number => (rank(visit) === 3 ? -visit.startsAt : visit.startsAt);
  return visits
    .toSorted((a, b) => rank(a) - rank(b) || order(a) - order(b))
    .filter((visit, index, all) => all.findIndex((other) => other.memberId === visit.memberId) === index);
}

function toCandidates(visits: CheckInBooking[], sharers: Sharer[], zone: string): Candidate[] {
  const rows = new Map<string, Candidate>();
  for (const visit of visits) {
    const others = sharers.filter(({ memberId }) => memberId !== visit.memberId);
    const row = { ...arrivalOf(visit, zone), ...publicLabel(visit, others) };
    // Two records with one name, one phone and one class are the same to whoever reads them.
    rows.set(JSON.stringify(row), { ...row, bookingId: visit.id });
  }
  return [...rows.values()];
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
  const { db } = context.database;
  const zone = facility.timeZone;
  const visits = await listVisitsByLast4(db, facility.id, last4, startsToConsider(now, zone));
  const matches = chosenId ? visits.filter(({ id }) => id === chosenId) : likeliestPerMember(visits, now);
  const [first] = matches;
  if (!first) {
    await countAttempt(context, WRONG_ENTRIES, signInId);
    throw new Refusal('notFound', 'noBookingToday', { field: 'last4' });
  }

  // Whoever typed may be a member with no class today, so one matching booking does not show that it is theirs.
  const sharers = chosenId ? [] : [...matches, ...(await listCurrentByLast4(db, facility, last4, now))];
  if (sharers.every(({ memberId }) => memberId === first.memberId)) {
    return { outcome: 'checkedIn', ...(await admit(context, first, 'last4')) };
  }
  const expected = matches.filter(
    ({ status, startsAt }) => status === 'reserved' && checkInWindow(startsAt, now) === 'open',
  );
  if (expected.length === 0) {
    throw conflict('nobodyDue', 'last4');
  }
  return { outcome: 'choose', candidates: toCandidates(expected, sharers, zone) };
}
