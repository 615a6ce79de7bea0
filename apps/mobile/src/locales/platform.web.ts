import type { Language } from '@facility/domain/locale';
import { loadAsync } from 'expo-font';
import { HANGUL } from '../theme/paper';
import type { LanguagePack } from './shown';

/** Fetched only for those who read it. The text does not wait for the font. */
export async function loadKorean(): Promise<LanguagePack> {
  loadAsync({
    [HANGUL.regular]: require('pretendard/dist/web/static/woff2-subset/Pretendard-Regular.subset.woff2'),
    [HANGUL.bold]: require('pretendard/dist/web/static/woff2-subset/Pretendard-SemiBold.subset.woff2'),
  }).catch(() => undefined);
  return (await import('./koreanPack')).koreanPack();
}

export function markPage(language: Language): void {
  const page = document.documentElement;
  page.lang = language;
  // A browser would break Korean between any two syllables.
  page.style.wordBreak = language === 'ko' ? 'keep-all' : '';
}
