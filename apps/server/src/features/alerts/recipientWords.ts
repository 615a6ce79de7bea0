import { ENGLISH } from '@facility/domain/words/index';
import type { Words } from '@facility/domain/words/index';
import type { Db } from '../../database/database';

interface Reader {
  /** Null for someone with no account. */
  userId: string | null;
  /** The facility that writes to them, where it is one. */
  facilityId?: string;
}

/** The one place that chooses the language of a message, in the inbox and when it is sent. */
export const wordsFor: (db: Db, reader: Reader) => Promise<Words> = () => Promise.resolve(ENGLISH);
