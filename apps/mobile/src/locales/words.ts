import { ENGLISH } from '@facility/domain/words/index';
import type { Words } from '@facility/domain/words/index';

/** The sentences that the app shares with the server, in the app's language. */
export const words: Words = ENGLISH;
