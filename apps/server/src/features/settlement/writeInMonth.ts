import { assertMonthOpen } from '@facility/domain/openMonth';
import type { Context } from '../../context';
import type { Tx } from '../../database/database';
import { lockFacility } from '../../records/facilities/facility';
import type { Facility } from '../../records/facilities/facility';
import type { MonthKey } from '../../records/pay/lockedRepository';
import { assertWithinReach } from './books';

/** One transaction in a month that is open, and stays open until it commits. */
export const writeInMonth = <T>(
  { database, clock }: Context,
  { facilityId, month }: MonthKey,
  work: (tx: Tx, facility: Facility) => Promise<T>,
  mode: 'shared' | 'exclusive' = 'shared',
): Promise<T> =>
  database.write(async (tx) => {
    const facility = await lockFacility(tx, facilityId, mode);
    assertMonthOpen(facility, month);
    assertWithinReach({ facility, now: clock.now() }, month);
    return work(tx, facility);
  });
