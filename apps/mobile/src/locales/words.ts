import { ENGLISH } from '@facility/domain/words/index';
import type { Words } from '@facility/domain/words/index';

/** The sentences that the app shares with the server. `showIn` changes them in place, so read one only as it is shown. */
export const words: Words = { ...ENGLISH };
