// Besides format marks, these take in the Hangul filler, variation selectors and the blank Braille cell.
const INVISIBLE = /[\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/gu;

/** Without the characters that pasting brings along and that nobody can see to remove. */
export const withoutInvisible = (typed: string): string => typed.replace(INVISIBLE, '');

export const isBlank = (typed: string): boolean => withoutInvisible(typed).trim() === '';

/** ASCII and Hangul syllables with single spaces. Most text is, and has nothing to normalise but its case. */
export const isPlain = (text: string): boolean => !/[^ -~가-힣]| {2}/.test(text);

const normalized = (typed: string): string =>
  withoutInvisible(typed)
    .normalize('NFKC')
    .replace(/[\u2212\u2013\u2014]/g, '-')
    .replace(/\s+/g, ' ');

/** Lower case, plain digits and dashes, single spaces, and nothing invisible. */
export const tidy = (typed: string): string =>
  (isPlain(typed) ? typed : normalized(typed)).trim().toLowerCase();
