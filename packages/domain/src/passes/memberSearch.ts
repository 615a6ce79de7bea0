import { foldForSearch } from '../search';
import { withoutInvisible } from '../typed/tidy';

/** The form in which a member's name is stored for searching. Korean names are written with and without a space. */
export const searchNameOf = (name: string): string => foldForSearch(name).replaceAll(' ', '');

export interface MemberSearch {
  /** The name holds all of these, in any order. */
  words: string[];
  /** Or the stored E.164 number holds one of these. */
  digits: string[];
  /** Or the stored contact holds this. */
  email?: string;
}

const PHONE_LIKE = /^[\d\s\p{Pd}().+/]+$/u;

function phoneDigits(typed: string): string[] {
  const digits = typed.replace(/\D/g, '');
  if (!PHONE_LIKE.test(typed) || digits === '') return [];
  // The last four digits may begin with a zero. Elsewhere a leading zero is a prefix that is not stored.
  if (/^\d{4}$/.test(typed)) return [digits];
  const withoutTrunk = typed.replace(/^(\(?\+\d{1,3}\D+)0/, '$1').replace(/\D/g, '');
  return [...new Set([digits, withoutTrunk.replace(/^0+/, '')])].filter((needle) => needle !== '');
}

/** Reads a search box that takes a name, a phone number or part of one, or an e-mail address. */
export function readMemberSearch(typed: string): MemberSearch {
  const folded = foldForSearch(withoutInvisible(typed));
  return {
    words: folded.split(' ').filter((word) => word !== ''),
    digits: phoneDigits(folded),
    email: folded.includes('@') ? folded : undefined,
  };
}
