import { tagOf } from '../locale';
import type { Language, Locale } from '../locale';
import { english } from './en';
import { wordsFrom } from './index';
import type { Catalogue, Words } from './index';
import { korean } from './ko';

const CATALOGUES: Record<Language, Catalogue> = { en: english, ko: korean };

// Two letters name a region, so this cannot grow past a few thousand entries.
const made = new Map<string, Words>();

export function wordsIn(locale: Locale): Words {
  const tag = tagOf(locale);
  const words = made.get(tag) ?? wordsFrom(CATALOGUES[locale.language], locale);
  made.set(tag, words);
  return words;
}
