import { found } from '@facility/domain/refusal';
import { sql } from 'kysely';
import type { Db, Tx } from '../../database/database';
import { isEmpty } from '../../database/expressions';
import type { NewRow, Row, RowChanges } from '../../database/tables';

/** Only `addMileage` calls this, with the entry that explains it. */
export async function addToMileage(tx: Tx, memberId: string, delta: number): Promise<void> {
  await tx
    .updateTable('members')
    .set((eb) => ({ mileage: eb('mileage', '+', delta) }))
    .where('id', '=', memberId)
    .execute();
}

export async function recountMileage(tx: Tx, facilityId: string): Promise<void> {
  await sql`update members
    set mileage = (select coalesce(sum(delta), 0) from "mileageEntries" where "memberId" = members.id)
    where "facilityId" = ${facilityId}`.execute(tx);
}

export async function clearLevel(tx: Tx, facilityId: string, levelId: string): Promise<void> {
  await tx
    .updateTable('members')
    .set({ levelId: null, archivedLevelId: levelId })
    .where('facilityId', '=', facilityId)
    .where('levelId', '=', levelId)
    .execute();
}

/** Whoever was given another level meanwhile keeps that one. */
export async function restoreLevel(tx: Tx, facilityId: string, levelId: string): Promise<void> {
  await tx
    .updateTable('members')
    .set((eb) => ({ levelId: eb.fn.coalesce('levelId', 'archivedLevelId'), archivedLevelId: null }))
    .where('facilityId', '=', facilityId)
    .where('archivedLevelId', '=', levelId)
    .execute();
}

export type Member = Row<'members'>;

/** A member whom this facility's staff can see. */
export async function getMember(
  db: Db,
  facilityId: string,
  memberId: string,
  field?: string,
): Promise<Member> {
  const member = await db
    .selectFrom('members')
    .selectAll()
    .where('id', '=', memberId)
    .where('facilityId', '=', facilityId)
    .where('listed', '=', 1)
    .executeTakeFirst();
  return found(member, 'member', field);
}

export const insertMember = (tx: Tx, member: NewRow<'members'>): Promise<Member> =>
  tx.insertInto('members').values(member).returningAll().executeTakeFirstOrThrow();

export async function updateMember(tx: Tx, id: string, changes: RowChanges<'members'>): Promise<void> {
  if (isEmpty(changes)) return;
  await tx.updateTable('members').set(changes).where('id', '=', id).execute();
}

/**
 * They joined when their first pass was paid, or else when it came to them. Someone with a pass that was carried over
 * joined before anyone, and a voided pass counts for nothing.
 */
export async function deriveJoining(tx: Tx, memberId: string): Promise<void> {
  await sql`update members set "joinedAt" = (
    select case when count(case when p.origin = 'carriedOver' then 1 end) = 0
      then min(coalesce(sale."paidAt", p."createdAt")) end
    from memberships p left join payments sale on sale.id = p."purchaseId" and sale."membershipId" = p.id
    where p."memberId" = ${memberId} and p.state <> 'voided')
  where id = ${memberId}`.execute(tx);
}
