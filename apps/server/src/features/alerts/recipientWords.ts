import { ENGLISH } from '@facility/domain/words/index';
import type { Words } from '@facility/domain/words/index';
import type { Db } from '../../database/database';
import { getUser } from '../../records/accounts/repository';
import { wordsOf } from '../../records/facilities/language';
import { findFacilityRow } from '../../records/facilities/repository';

/** The words of a message that is sent: the person's own, or else those of the facility that writes to them. */
export async function wordsFor(db: Db, userId: string | null, facilityId: string): Promise<Words> {
  const own = userId && (await getUser(db, userId)).locale;
  const locale = own || (await findFacilityRow(db, facilityId))?.locale;
  return locale ? wordsOf({ locale }) : ENGLISH;
}
