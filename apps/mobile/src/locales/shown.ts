// The language and formats that the app is shown in now.
import type { Formats } from '@facility/domain/formats';
import type { Locale } from '@facility/domain/locale';
import { english } from '@facility/domain/words/en/index';
import { wordsFrom, type Catalogue } from '@facility/domain/words/index';
import i18next from 'i18next';
import { create } from 'zustand';
// Hermes has no Intl.DisplayNames, so the names of the countries that the server knows are listed.
import countries from './en/countries.json';
import './i18n';
import { words } from './words';

/** A language, apart from the screens' strings, which it gives to i18next as it loads. */
export interface LanguagePack {
  catalogue: Catalogue;
  countries: Record<keyof typeof countries, string>;
}

export const ENGLISH_PACK: LanguagePack = { catalogue: english, countries };

export const useShown = create<{ formats: Formats; countries: LanguagePack['countries'] }>(() => ({
  formats: words.formats,
  countries,
}));

export function showIn(locale: Locale, pack: LanguagePack): void {
  Object.assign(words, wordsFrom(pack.catalogue, locale));
  // Even when the language is the same, this draws every screen again.
  void i18next.changeLanguage(locale.language);
  useShown.setState({ formats: words.formats, countries: pack.countries });
}
