import { korean } from '@facility/domain/words/ko/index';
import { PARTICLES, withParticle } from '@facility/domain/words/ko/particles';
import i18next from 'i18next';
import type * as en from './en';
import * as ko from './ko';
import countries from './ko/countries.json';
import type { Korean } from './ko/twin';
import type { LanguagePack } from './shown';

/** Hermes has no `Intl.PluralRules`, and without it i18next asks every language for `_one`. */
const withSingulars = (strings: object): object =>
  Object.fromEntries(
    Object.entries(strings).flatMap(([key, value]: [string, string | object]) =>
      [...new Set([key, key.replace(/_other$/, '_one')])].map((name) => [
        name,
        typeof value === 'string' ? value : withSingulars(value),
      ]),
    ),
  );

export function koreanPack(): LanguagePack {
  i18next.addResourceBundle('ko', 'translation', withSingulars(ko satisfies Korean<typeof en>));
  for (const particle of PARTICLES)
    i18next.services.formatter?.add(particle, (word: string | number) => withParticle(word, particle));
  return { catalogue: korean, countries };
}
