import type { Month } from '@facility/domain/calendar';
import type { Db } from '../../../database/database';
import type { RecordedAdvance } from '../../../database/tables/lockedRecord/version2';

export type StoredAdvance = RecordedAdvance & { instructorId: string; month: Month };

/** Those of the months after `after`, up to and including `last`, oldest first. */
export const listAdvances = (
  db: Db,
  facilityId: string,
  after: Month,
  last: Month,
): Promise<StoredAdvance[]> =>
  db
    .selectFrom('advances')
    .select(['id', 'instructorId', 'month', 'amount', 'paidOn', 'createdBy as authorId'])
    .where('facilityId', '=', facilityId)
    .where('month', '>', after)
    .where('month', '<=', last)
    .orderBy('month')
    .orderBy('paidOn')
    .orderBy('id')
    .execute();
