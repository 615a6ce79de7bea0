// Chooses the language: the one that the user picked on this device, or else the device's own.
import { clockOf } from '@facility/domain/formats';
import { isLanguage, tagOf, type Language, type Locale } from '@facility/domain/locale';
import { getCalendars, getLocales } from 'expo-localization';
import { create } from 'zustand';
import { onForeground } from '../onForeground';
import { deviceValue } from '../storage/deviceValue';
import { loadKorean, markPage } from './platform';
import { ENGLISH_PACK, showIn } from './shown';
import { words } from './words';

export type LanguageChoice = Language | 'device';

const stored = deviceValue('language', isLanguage);

export const useLanguage = create<{ choice: LanguageChoice; isReady: boolean }>(() => ({
  choice: stored.read() ?? 'device',
  isReady: false,
}));

/** The region and the clock are the device's, whatever the language. */
function localeFor(choice: LanguageChoice): Locale {
  const locales = getLocales();
  const [first] = locales;
  const spoken = locales.map(({ languageCode }) => languageCode).find(isLanguage) ?? 'en';
  const region = locales.map(({ regionCode }) => regionCode ?? '').find((code) => /^[A-Z]{2}$/.test(code));
  // A browser does not tell of the switch, and may give Korean with no region.
  const isFullClock = getCalendars()[0].uses24hourClock ?? clockOf(first.languageTag) === 24;
  return {
    language: choice === 'device' ? spoken : choice,
    region: first.languageTag === 'ko' ? (first.regionCode ?? 'KR') : region,
    clock: isFullClock ? 24 : 12,
  };
}

let latest: Locale | undefined;

/** English shows before this returns. It rejects, and changes nothing, if Korean cannot be fetched. */
export async function chooseLanguage(choice: LanguageChoice): Promise<void> {
  const locale = (latest = localeFor(choice));
  if (tagOf(locale) !== tagOf(words.formats.locale)) {
    const pack = locale.language === 'ko' ? await loadKorean() : ENGLISH_PACK;
    if (locale !== latest) return;
    showIn(locale, pack);
    markPage(locale.language);
  }
  if (choice === 'device') stored.clear();
  else stored.write(choice);
  useLanguage.setState({ choice, isReady: true });
}

/** Now, and whenever the user comes back, perhaps from the device's settings. */
export function followDevice(): void {
  const follow = (): void =>
    void chooseLanguage(stored.read() ?? 'device').catch(() => useLanguage.setState({ isReady: true }));
  follow();
  onForeground(follow);
}
