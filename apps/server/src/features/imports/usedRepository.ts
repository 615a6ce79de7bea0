import { sql } from 'kysely';
import type { Db } from '../../database/database';
import { IS_INDEXED } from '../../records/activity/readRepository';

/**
 * The members of a batch for whom something that it made has been used: a pass booked, queued with or changed, or a
 * new member claimed, merged or given anything. What has been voided since counts for nothing.
 */
export async function listUsed(
  db: Db,
  importId: string,
  batch: number,
): Promise<{ id: string; name: string }[]> {
  const { rows } = await sql<{ id: string; name: string }>`
    select distinct m.id, m.name from "importedRecords" made
    join members m on m.id = made."memberId"
    left join memberships pass on pass.id = made."membershipId" and pass.state <> 'voided'
    where made."importId" = ${importId} and made.batch = ${batch} and (
      pass."memberId" <> m.id or pass.state <> 'active'
      or exists (select 1 from bookings b where b."memberId" = m.id and b."membershipId" = pass.id)
      or exists (select 1 from activity
        where "memberId" = m.id and "membershipId" = pass.id and kind <> 'pass.issued' and ${IS_INDEXED})
      or exists (select 1 from waitlist w where w."membershipId" = pass.id)
      or (made."isNewMember" = 1 and (
        m."userId" is not null or m."mergedInto" is not null
        or exists (select 1 from members other where other."mergedInto" = m.id)
        or exists (select 1 from payments p where p."memberId" = m.id)
        or exists (select 1 from coupons c where c."memberId" = m.id)
        or exists (select 1 from "mileageEntries" e where e."memberId" = m.id and coalesce(e.cause, '') <> 'imported')
        or exists (select 1 from memberships other
          left join "importedRecords" also on also."membershipId" = other.id
          where other."memberId" = m.id and other.state <> 'voided' and coalesce(also."importId", '') <> ${importId}))))`.execute(
    db,
  );
  return rows;
}

/** By the type's own index: with the facility in the query, SQLite would read all of its passes. */
export const isPassTypeHeld = async (db: Db, passTypeId: string): Promise<boolean> =>
  (await db
    .selectFrom('memberships')
    .select('id')
    .where('passTypeId', '=', passTypeId)
    .where('state', '<>', 'voided')
    .limit(1)
    .executeTakeFirst()) !== undefined;

/** Of these levels, the ones that somebody has. */
export async function listHeldLevels(db: Db, facilityId: string, ids: string[]): Promise<(string | null)[]> {
  if (ids.length === 0) return [];
  const held = await db
    .selectFrom('members')
    .select('levelId')
    .distinct()
    .where('facilityId', '=', facilityId)
    .where('levelId', 'in', ids)
    .execute();
  return held.map(({ levelId }) => levelId);
}
