import { firstDayOf } from '@facility/domain/calendar';
import type { Day } from '@facility/domain/calendar';
import { found, invalid } from '@facility/domain/refusal';
import { dayAt } from '@facility/domain/zones';
import type { Context } from '../../context';
import { getFacility } from '../../records/facilities/facility';
import { deletePayout, savePayout } from '../../records/pay/entryRepository';
import type { StatementKey } from '../../records/pay/entryRepository';
import { findStatement } from '../../records/pay/locked/readingRepository';
import { assertLocked } from './lockedRecord';

/** A record beside the locked statement, which it leaves untouched. Null takes the mark off. */
export const markPaid = (
  { database, clock }: Context,
  key: StatementKey,
  paidOn: Day | null,
  userId: string,
): Promise<void> =>
  database.write(async (tx) => {
    const facility = await getFacility(tx, key.facilityId);
    assertLocked(facility, key.month);
    found(await findStatement(tx, key), 'statement');
    if (paidOn === null) return deletePayout(tx, key);
    if (paidOn > dayAt(clock.now(), facility.timeZone)) {
      throw invalid('paidInFuture', 'paidOn');
    }
    if (paidOn < firstDayOf(key.month)) {
      throw invalid({ code: 'paidTooEarly', month: key.month }, 'paidOn');
    }
    return savePayout(tx, { ...key, paidOn, markedBy: userId, markedAt: clock.now() });
  });
