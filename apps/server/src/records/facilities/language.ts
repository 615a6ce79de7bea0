import { localeOf } from '@facility/domain/locale';
import { wordsIn } from '@facility/domain/words/everyLanguage';
import type { Words } from '@facility/domain/words/index';

/** The words of a facility's files, whoever asks for them. */
export const wordsOf = ({ locale }: { locale: string }): Words => wordsIn(localeOf(locale));
