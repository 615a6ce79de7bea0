// Besides format marks, these take in the Hangul filler, variation selectors and the blank Braille cell.
const INVISIBLE = /[\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/gu;

/** Without the characters that pasting brings along and that nobody can see to remove. */
export const withoutInvisible = (typed: string): string => typed.replace(INVISIBLE, '');

export const isBlank = (typed: string): boolean => withoutInvisible(typed).trim() === '';

/** Lower case, plain digits and dashes, single spaces, and nothing invisible. */
export const tidy = (typed: string): string =>
  withoutInvisible(typed)
    .normalize('NFKC')
    .replace(/[\u2212\u2013\u2014]/g, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
