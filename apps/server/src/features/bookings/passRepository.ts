import type { BookablePass } from '@facility/domain/booking';
import { sql } from 'kysely';
import type { Db, Tx } from '../../database/database';
import type { Row } from '../../database/tables';
import { fromJson } from '../../database/tables/columns';

export interface HeldPass extends BookablePass {
  id: string;
}

/** How many refunds of the pass `p` are under way. */
export const PENDING_REFUNDS = sql<number>`(select count(*) from payments r where r."memberId" = p."memberId"
  and r."membershipId" = p.id and r.type = 'refund' and r.status = 'pending')`;

type PassRow = Pick<
  Row<'memberships'>,
  'id' | 'state' | 'allowedClassTypeIds' | 'startsOn' | 'endsOn' | 'remainingSessions'
> & { pendingRefunds: number; frozenFrom: string | null; frozenTo: string | null };

/** One of a member's passes, or all that have not been ended, as the booking rules need them. */
export async function listBookablePasses(
  db: Db,
  memberId: string,
  membershipId?: string,
): Promise<HeldPass[]> {
  const { rows } = await sql<PassRow>`
    select p.id, p.state, p."allowedClassTypeIds", p."startsOn", p."endsOn", p."remainingSessions",
      ${PENDING_REFUNDS} as "pendingRefunds", f."startsOn" as "frozenFrom", f."endsOn" as "frozenTo"
    from memberships p left join freezes f on f."membershipId" = p.id
    where p."memberId" = ${memberId} and ${membershipId ? sql`p.id = ${membershipId}` : sql`p.state = 'active'`}
  `.execute(db);
  const passes = new Map<string, HeldPass>();
  for (const { frozenFrom, frozenTo, pendingRefunds, ...row } of rows) {
    const earlier = passes.get(row.id)?.freezes ?? [];
    passes.set(row.id, {
      ...row,
      allowedClassTypeIds: fromJson(row.allowedClassTypeIds),
      refundPending: pendingRefunds > 0,
      freezes: frozenFrom && frozenTo ? [...earlier, { startsOn: frozenFrom, endsOn: frozenTo }] : earlier,
    });
  }
  return [...passes.values()];
}

/** A period pass has no balance, and stays as it is. */
export async function addToBalance(tx: Tx, membershipId: string, sessions: number): Promise<void> {
  await sql`
    update memberships set "remainingSessions" = "remainingSessions" + ${sessions}
    where id = ${membershipId} and "remainingSessions" is not null`.execute(tx);
}

/** The pass itself or, once it has been transferred, the one that carries it on for its present holder. */
export async function presentPassId(db: Db, membershipId: string): Promise<string> {
  const next = await db
    .selectFrom('memberships')
    .select('id')
    .where('previousId', '=', membershipId)
    .where('origin', '=', 'transfer')
    .executeTakeFirst();
  return next ? presentPassId(db, next.id) : membershipId;
}

export async function findOwnPass(
  db: Db,
  userId: string,
  membershipId: string,
): Promise<Pick<Row<'memberships'>, 'facilityId' | 'memberId'> | undefined> {
  const { rows } = await sql<{ facilityId: string; memberId: string }>`
    select p."facilityId", p."memberId" from memberships p join members m on m.id = p."memberId"
    where p.id = ${membershipId} and m."userId" = ${userId}`.execute(db);
  return rows[0];
}
