import type { Language } from '@facility/domain/locale';
import { koreanPack } from './koreanPack';
import type { LanguagePack } from './shown';

/** A phone has it in its bundle, and has a Hangul font of its own. */
export const loadKorean = (): Promise<LanguagePack> => Promise.resolve(koreanPack());

export const markPage: (language: Language) => void = () => {};
