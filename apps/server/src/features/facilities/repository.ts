import type { Span } from '@facility/domain/calendar';
import { sql } from 'kysely';
import type { Db } from '../../database/database';
import { inBatches } from '../../database/expressions';
import type { NewRow, RowChanges } from '../../database/tables';

export async function insertFacility(db: Db, facility: NewRow<'facilities'>): Promise<void> {
  await db.insertInto('facilities').values(facility).execute();
}

export async function updateFacility(db: Db, id: string, changes: RowChanges<'facilities'>): Promise<void> {
  if (Object.values(changes).every((value) => value === undefined)) return;
  await db.updateTable('facilities').set(changes).where('id', '=', id).execute();
}

export async function countOwnedFacilities(db: Db, ownerId: string): Promise<number> {
  const owned = await db
    .selectFrom('facilities')
    .select('id')
    .where('ownerId', '=', ownerId)
    .where('closedAt', 'is', null)
    .execute();
  return owned.length;
}

/** A failed payment moved no money, so it does not count. */
export async function hasPayments(db: Db, facilityId: string): Promise<boolean> {
  const payment = await db
    .selectFrom('payments')
    .select('id')
    .where('facilityId', '=', facilityId)
    .where('status', '<>', 'failed')
    .limit(1)
    .executeTakeFirst();
  return payment !== undefined;
}

export async function listPhotoIds(db: Db, facilityId: string): Promise<string[]> {
  const photos = await db
    .selectFrom('photos')
    .select('id')
    .where('facilityId', '=', facilityId)
    .orderBy('id')
    .execute();
  return photos.map((photo) => photo.id);
}

/** Every amount that can exist before a facility's first payment. */
const AMOUNT_COLUMNS = [
  { table: 'passTypes', column: 'price' },
  { table: 'payRules', column: 'amount' },
  { table: 'payRules', column: 'aboveNetSales' },
  { table: 'payRules', column: 'threshold', only: sql`kind = 'excessSales'` },
  { table: 'adjustments', column: 'amount' },
  { table: 'expenses', column: 'amount' },
  { table: 'coupons', column: 'discountAmount' },
  { table: 'memberships', column: 'value' },
  { table: 'memberships', column: 'visitValue' },
];

/** Moves the decimal point of the facility's amounts `places` to the right, rounding half away from zero. */
export async function shiftAmounts(db: Db, facilityId: string, places: number): Promise<void> {
  const factor = sql.lit(10 ** Math.abs(places));
  for (const { table, column, only = sql`1 = 1` } of AMOUNT_COLUMNS) {
    const amount = sql.ref(column);
    const shifted =
      places > 0
        ? sql`${amount} * ${factor}`
        : sql`(${amount} + (case when ${amount} < 0 then -1 else 1 end) * ${factor} / 2) / ${factor}`;
    await sql`update ${sql.table(table)} set ${amount} = ${shifted}
      where "facilityId" = ${facilityId} and ${only}`.execute(db);
  }
}

export const listSessionTimes = (db: Db, facilityId: string): Promise<(Span & { id: string })[]> =>
  db
    .selectFrom('sessions')
    .select(['id', 'startsAt', 'endsAt'])
    .where('facilityId', '=', facilityId)
    .execute();

export async function shiftSessions(db: Db, sessionIds: string[], by: number): Promise<void> {
  for (const ids of inBatches(sessionIds)) {
    await db
      .updateTable('sessions')
      .set((eb) => ({ startsAt: eb('startsAt', '+', by), endsAt: eb('endsAt', '+', by) }))
      .where('id', 'in', ids)
      .execute();
  }
}
