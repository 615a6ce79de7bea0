import { MINUTE } from './calendar';
import type { Instant, Span } from './calendar';

export const CHECK_IN_CODE_LIFETIME = MINUTE;

const OPENS_BEFORE = 30 * MINUTE;
const CLOSES_AFTER = 15 * MINUTE;

export const checkInOpensAt = (startsAt: Instant): Instant => startsAt - OPENS_BEFORE;
export const checkInClosesAt = (startsAt: Instant): Instant => startsAt + CLOSES_AFTER;

/** The earliest and the latest start time that can be checked in to now. */
export const startsOpenForCheckIn = (now: Instant): Span => ({
  startsAt: now - CLOSES_AFTER,
  endsAt: now + OPENS_BEFORE,
});

export type CheckInWindow = 'early' | 'open' | 'closed';

/** Both ends of the window count as open. */
export function checkInWindow(startsAt: Instant, now: Instant): CheckInWindow {
  if (now < checkInOpensAt(startsAt)) return 'early';
  return now > checkInClosesAt(startsAt) ? 'closed' : 'open';
}

function maskWord(word: string): string {
  const letters = [...word];
  const last = letters.length > 2 ? letters.length - 1 : 0;
  return letters.map((letter, index) => (index === 0 || index === last ? letter : '*')).join('');
}

/** Enough to know one's own name on a public screen: "김*수", "M**a P**k". */
export const maskName = (name: string): string =>
  name.normalize('NFC').trim().split(/\s+/).map(maskWord).join(' ');
