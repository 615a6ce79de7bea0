import { foldForSearch, searchNameOf } from '../search';
import { tidy, withoutInvisible } from '../typed/tidy';

export interface MemberSearch {
  /** The name holds all of these, in any order. */
  words: string[];
  /** Or a number, as it is written in its own country, holds these digits. */
  localDigits?: string;
  /** Or a number in E.164 begins with one of these. */
  international?: string[];
  /** Or the stored contact holds this. */
  email?: string;
}

const PHONE_LIKE = /^[\d\s\p{Pd}().+/]+$/u;

/** With no plus sign, fewer digits than this are not read as beginning with a country code. */
const MIN_INTERNATIONAL_DIGITS = 7;

const digitsOf = (text: string): string => text.replace(/\D/g, '');

function readNumber(typed: string): Pick<MemberSearch, 'localDigits' | 'international'> {
  const digits = digitsOf(typed);
  if (!PHONE_LIKE.test(typed) || digits === '') return {};
  if (typed.includes('+')) {
    // A zero after the country code is a trunk prefix in most countries, and part of the number in Italy.
    const withoutTrunk = digitsOf(typed.replace(/^(\(?\+\d{1,3}\D+)0/, '$1'));
    return { international: [...new Set([`+${digits}`, `+${withoutTrunk}`])] };
  }
  // No country code begins with a zero.
  const isInternational = digits.length >= MIN_INTERNATIONAL_DIGITS && /^(00)?[1-9]/.test(digits);
  return { localDigits: digits, international: isInternational ? [`+${digits.replace(/^00/, '')}`] : [] };
}

/** Reads a search box that takes a name, a phone number or part of one, or an e-mail address. */
export function readMemberSearch(typed: string): MemberSearch {
  const folded = foldForSearch(withoutInvisible(typed));
  return {
    words: folded
      .split(' ')
      .map(searchNameOf)
      .filter((word) => word !== ''),
    ...readNumber(folded),
    email: folded.includes('@') ? tidy(typed) : undefined,
  };
}
