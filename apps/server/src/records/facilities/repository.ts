import type { Day } from '@facility/domain/calendar';
import type { Db } from '../../database/database';
import { isEmpty } from '../../database/expressions';
import { preparedRow } from '../../database/prepared';
import type { NewRow, RowChanges } from '../../database/tables';

export const findFacilityRow = preparedRow((db, id: string) =>
  db.selectFrom('facilities').selectAll().where('id', '=', id),
);

export async function insertFacility(db: Db, facility: NewRow<'facilities'>): Promise<void> {
  await db.insertInto('facilities').values(facility).execute();
}

export async function updateFacility(db: Db, id: string, changes: RowChanges<'facilities'>): Promise<void> {
  if (isEmpty(changes)) return;
  await db.updateTable('facilities').set(changes).where('id', '=', id).execute();
}

export const hasAnyFacility = async (db: Db): Promise<boolean> =>
  (await db.selectFrom('facilities').select('id').limit(1).executeTakeFirst()) !== undefined;

export async function countOwnedFacilities(db: Db, ownerId: string): Promise<number> {
  const owned = await db
    .selectFrom('facilities')
    .select('id')
    .where('ownerId', '=', ownerId)
    .where('closedAt', 'is', null)
    .execute();
  return owned.length;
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
