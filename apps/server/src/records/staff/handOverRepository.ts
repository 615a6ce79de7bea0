// The offer is kept on the manager's record, so removing the manager withdraws it.
import type { Instant } from '@facility/domain/calendar';
import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';

export const findOffer = (db: Db, facilityId: string): Promise<Row<'managers'> | undefined> =>
  db
    .selectFrom('managers')
    .selectAll()
    .where('facilityId', '=', facilityId)
    .where('offeredAt', 'is not', null)
    .executeTakeFirst();

export async function clearOffer(db: Db, facilityId: string): Promise<void> {
  await db.updateTable('managers').set({ offeredAt: null }).where('facilityId', '=', facilityId).execute();
}

export const saveOffer = (
  db: Db,
  facilityId: string,
  managerId: string,
  offeredAt: Instant,
): Promise<Row<'managers'> | undefined> =>
  db
    .updateTable('managers')
    .set({ offeredAt })
    .where('id', '=', managerId)
    .where('facilityId', '=', facilityId)
    .returningAll()
    .executeTakeFirst();

/** The facilities on offer to the user: through a record that they have joined, or one of these invitations. */
export async function listFacilitiesOffered(db: Db, userId: string, invitedIds: string[]): Promise<string[]> {
  const offers = await db
    .selectFrom('managers')
    .select('facilityId')
    .where('offeredAt', 'is not', null)
    .where((eb) => eb.or([eb('userId', '=', userId), ...invitedIds.map((id) => eb('id', '=', id))]))
    .execute();
  return offers.map(({ facilityId }) => facilityId);
}

export async function deleteManagerRecords(db: Db, facilityId: string, userId: string): Promise<void> {
  await db.deleteFrom('managers').where('facilityId', '=', facilityId).where('userId', '=', userId).execute();
}
