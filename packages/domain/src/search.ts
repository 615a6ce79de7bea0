import { isPlain } from './typed/tidy';

/** Letters that Unicode does not take apart into a plain one and a mark. */
const PLAIN_LETTERS: Record<string, string> = {
  ...{ ł: 'l', ø: 'o', đ: 'd', ð: 'd', ħ: 'h', ŧ: 't' },
  ...{ æ: 'ae', œ: 'oe', þ: 'th', ß: 'ss', ς: 'σ' },
};
const UNPLAIN = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/**
 * The form in which text is stored for searching and sorting: no case, accents or extra spaces. A change to this or
 * to `searchNameOf` needs a migration of what is stored.
 */
export const foldForSearch = (text: string): string =>
  isPlain(text)
    ? text.trim().toLowerCase()
    : text
        .normalize('NFKD')
        .replace(/[\u0300-\u036f]/g, '')
        .normalize('NFC')
        .toUpperCase()
        .toLowerCase()
        .replace(UNPLAIN, (letter) => PLAIN_LETTERS[letter] ?? letter)
        .replace(/\s+/g, ' ')
        .trim();

/** A name is written with and without its spaces, apostrophes and hyphens. */
export const searchNameOf = (name: string): string => foldForSearch(name).replace(/[ '‘’ʻʼ`′‐‒–—−-]/g, '');
