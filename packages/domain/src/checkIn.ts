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

const lettersOf = (name: string): string[] => [...name.normalize('NFC').trim().replace(/\s+/g, ' ')];

function maskWord(word: string): string {
  const letters = [...word];
  const last = letters.length > 2 ? letters.length - 1 : 0;
  return letters.map((letter, index) => (index === 0 || index === last ? letter : '*')).join('');
}

/** Enough to know one's own name on a public screen: "김*수", "M**a P**k". */
export const maskName = (name: string): string => lettersOf(name).join('').split(' ').map(maskWord).join(' ');

interface Named {
  name: string;
  phone: string | null;
}

export interface PublicLabel {
  maskedName: string;
  phoneEnding: string | null;
}

const LONGER_ENDING = 6;

const firstDifference = (own: string[], other: string[]): number =>
  own.findIndex((letter, index) => letter !== other[index]);

const digitsFromEnd = ({ phone }: Named): string[] => [...(phone ?? '')].reverse();

/**
 * As little as tells a person from the others who share their four digits. 김민수 and 김철수 are both "김*수", so each
 * shows six digits. If those match too, as on a family's phone, the first letter that differs is shown in their place.
 * Only namesakes show more than six.
 */
export function publicLabel(person: Named, others: Named[]): PublicLabel {
  const masked = maskName(person.name);
  const letters = lettersOf(person.name);
  const shownLetters = new Set<number>();
  let shownDigits = 0;
  for (const other of others.filter(({ name }) => maskName(name) === masked)) {
    const digitsNeeded = firstDifference(digitsFromEnd(person), digitsFromEnd(other)) + 1;
    const letter = firstDifference(letters, lettersOf(other.name));
    if (digitsNeeded > 0 && (digitsNeeded <= LONGER_ENDING || letter < 0)) {
      shownDigits = Math.max(shownDigits, digitsNeeded, LONGER_ENDING);
    } else shownLetters.add(letter);
  }
  return {
    maskedName: [...masked].map((mask, index) => (shownLetters.has(index) ? letters[index] : mask)).join(''),
    phoneEnding: shownDigits > 0 ? (person.phone?.slice(-shownDigits) ?? null) : null,
  };
}
