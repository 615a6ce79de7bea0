export const LANGUAGES = ['en', 'ko'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each in its own language, so that whoever needs it can read it. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', ko: '한국어' };

/** How someone reads. */
export interface Locale {
  language: Language;
  /** Two capitals, such as `US`. It orders dates, and tells a local phone number from a foreign one. */
  region?: string;
  /** Left out, the clock is the one that is usual for the language in the region. */
  clock?: 12 | 24;
}

/** For a reader of whom nothing is known. */
export const PLAIN_ENGLISH: Locale = { language: 'en' };

export const isLanguage = (code: unknown): code is Language => LANGUAGES.some((known) => known === code);

// Hermes has no `Intl.Locale`.
const TAG = /^([a-z]+)(?:-[a-z]{4})?(?:-([a-z]{2}))?(?=-|$)(?:.*-hc-h(11|12|23|24))?/;

/** The parts of a BCP 47 tag such as `en-US-u-hc-h23`, in whatever language. */
export function partsOfTag(tag: string): Omit<Locale, 'language'> & { language?: string } {
  const [, language, region, cycle] = TAG.exec(tag.toLowerCase()) ?? [];
  return {
    language,
    region: region?.toUpperCase(),
    clock: cycle ? (Number(cycle) > 12 ? 24 : 12) : undefined,
  };
}

/** The first of a reader's tags that is in a language of ours. */
export function chooseLocale(tags: readonly string[]): Locale | undefined {
  return tags.map(partsOfTag).find((parts): parts is Locale => isLanguage(parts.language));
}

export const tagOf = ({ language, region, clock }: Locale): string =>
  [language, region, clock && `u-hc-h${clock === 12 ? 12 : 23}`].filter(Boolean).join('-');

/** Reads what `tagOf` wrote. */
export const localeOf = (tag: string): Locale => chooseLocale([tag]) ?? PLAIN_ENGLISH;
