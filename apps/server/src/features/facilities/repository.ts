import type { Day, Span } from '@facility/domain/calendar';
import { sql } from 'kysely';
import type { Db } from '../../database/database';
import { inBatches } from '../../database/expressions';
import type { NewRow, Row, RowChanges } from '../../database/tables';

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

export const findKoreanWithholder = (db: Db, facilityId: string): Promise<{ name: string } | undefined> =>
  db
    .selectFrom('instructors')
    .select('name')
    .where('facilityId', '=', facilityId)
    .where('withholdingKind', '=', 'koreanFreelancer')
    .orderBy('id')
    .executeTakeFirst();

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
  { table: 'memberships', column: 'movedValue' },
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

export async function insertPhoto(db: Db, photo: NewRow<'photos'>): Promise<void> {
  await db.insertInto('photos').values(photo).execute();
}

export const findPhoto = (db: Db, id: string): Promise<Row<'photos'> | undefined> =>
  db.selectFrom('photos').selectAll().where('id', '=', id).executeTakeFirst();

export const deletePhoto = (db: Db, facilityId: string, id: string): Promise<{ id: string } | undefined> =>
  db
    .deleteFrom('photos')
    .where('id', '=', id)
    .where('facilityId', '=', facilityId)
    .returning('id')
    .executeTakeFirst();

/** Removes the manager's record and returns it. */
export const takeManager = (db: Db, facilityId: string, id: string): Promise<Row<'managers'> | undefined> =>
  db
    .deleteFrom('managers')
    .where('id', '=', id)
    .where('facilityId', '=', facilityId)
    .returningAll()
    .executeTakeFirst();

export async function keepAsManager(db: Db, manager: NewRow<'managers'>): Promise<void> {
  await db
    .insertInto('managers')
    .values(manager)
    .onConflict((on) => on.doNothing())
    .execute();
}

export async function countUsablePasses(db: Db, facilityId: string, today: Day): Promise<number> {
  const { passes } = await db
    .selectFrom('memberships')
    .select((eb) => eb.fn.countAll<number>().as('passes'))
    .where('facilityId', '=', facilityId)
    .where('endsOn', '>=', today)
    .where('state', '=', 'active')
    .where('kind', '<>', 'oneTime')
    .where((eb) => eb('remainingSessions', 'is', null).or('remainingSessions', '>', 0))
    .executeTakeFirstOrThrow();
  return passes;
}
