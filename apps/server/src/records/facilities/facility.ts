import type { WeeklyBlock } from '@facility/domain/calendar';
import { fromBasisPoints } from '@facility/domain/money';
import { forbidden, found } from '@facility/domain/refusal';
import type { Sport } from '@facility/domain/vocabulary';
import type { Db, Tx } from '../../database/database';
import { takeLocks } from '../../database/locks';
import type { Row } from '../../database/tables';
import { fromJson } from '../../database/tables/columns';
import { findFacilityRow } from './repository';

export interface Facility extends Omit<Row<'facilities'>, 'sports' | 'openHours'> {
  sports: Sport[];
  openHours: WeeklyBlock[];
  refundFeePct: number;
}

export const toFacility = (row: Row<'facilities'>): Facility => ({
  ...row,
  sports: fromJson(row.sports),
  openHours: fromJson(row.openHours),
  refundFeePct: fromBasisPoints(row.refundFeeBasisPoints),
});

export async function getFacility(db: Db, facilityId: string): Promise<Facility> {
  return toFacility(found(await findFacilityRow(db, facilityId), 'facility'));
}

/**
 * How every write that feeds a statement begins. The facility is read after its lock is held, so
 * `assertMonthOpen` on the result cannot be overtaken by the locking of that month.
 */
export async function lockFacility(
  tx: Tx,
  facilityId: string,
  mode: 'shared' | 'exclusive' = 'shared',
): Promise<Facility> {
  await takeLocks(tx, { facilities: [facilityId], exclusive: mode === 'exclusive' });
  return getFacility(tx, facilityId);
}

/** Access was checked before the lock was taken, and a hand-over may have come between. */
export function assertStillOwner(facility: Facility, { userId }: { userId: string }): void {
  if (facility.ownerId !== userId) throw forbidden('notAllowed.newOwner');
}
