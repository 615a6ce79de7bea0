import type { BookablePass } from '@facility/domain/booking';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import type { Db } from '../../database/database';
import { prepared, preparedRow } from '../../database/prepared';
import type { Row } from '../../database/tables';
import { fromJson } from '../../database/tables/columns';
import { isSeenBy } from '../members/sightRepository';

export interface HeldPass extends BookablePass {
  id: string;
}

/** How many refunds of the pass `p` are under way. */
export const PENDING_REFUNDS = sql<number>`(select count(*) from payments r
  where r."membershipId" = p.id and r.type = 'refund' and r.status = 'pending')`;

type PassRow = Pick<
  Row<'memberships'>,
  'id' | 'state' | 'allowedClassTypeIds' | 'startsOn' | 'endsOn' | 'remainingSessions'
> & { pendingRefunds: number; frozenFrom: string | null; frozenTo: string | null };

const passesWhere = (memberId: string, condition: RawBuilder<unknown>): RawBuilder<PassRow> => sql`
  select p.id, p.state, p."allowedClassTypeIds", p."startsOn", p."endsOn", p."remainingSessions",
    ${PENDING_REFUNDS} as "pendingRefunds", f."startsOn" as "frozenFrom", f."endsOn" as "frozenTo"
  from memberships p left join freezes f on f."membershipId" = p.id
  where p."memberId" = ${memberId} and ${condition}`;

const onePass = prepared((_db, memberId: string, id: string) => passesWhere(memberId, sql`p.id = ${id}`));
const activePasses = prepared((_db, memberId: string) => passesWhere(memberId, sql`p.state = 'active'`));

/** One of a member's passes, or all that have not been ended, as the booking rules need them. */
export async function listBookablePasses(
  db: Db,
  memberId: string,
  membershipId?: string,
): Promise<HeldPass[]> {
  const { rows } = await (membershipId ? onePass(db, memberId, membershipId) : activePasses(db, memberId));
  const passes = new Map<string, HeldPass>();
  for (const row of rows) {
    const { id, state, startsOn, endsOn, remainingSessions, frozenFrom, frozenTo } = row;
    const earlier = passes.get(id)?.freezes ?? [];
    passes.set(id, {
      id,
      state,
      startsOn,
      endsOn,
      remainingSessions,
      allowedClassTypeIds: fromJson(row.allowedClassTypeIds),
      refundPending: row.pendingRefunds > 0,
      freezes: frozenFrom && frozenTo ? [...earlier, { startsOn: frozenFrom, endsOn: frozenTo }] : earlier,
    });
  }
  return [...passes.values()];
}

/** A period pass has no balance, and stays as it is. */
export const addToBalance = prepared(
  (_db, membershipId: string, sessions: number) => sql`
    update memberships set "remainingSessions" = "remainingSessions" + ${sessions}
    where id = ${membershipId} and "remainingSessions" is not null`,
);

export const findOwnPass = preparedRow((db, userId: string, membershipId: string) =>
  db
    .selectFrom('memberships')
    .innerJoin('members', 'members.id', 'memberships.memberId')
    .select(['memberships.facilityId', 'memberships.memberId', 'members.userId'])
    .where('memberships.id', '=', membershipId)
    .where(isSeenBy(userId)),
);

export async function isRefundPending(db: Db, membershipId: string): Promise<boolean> {
  const pass = await db
    .selectFrom('memberships as p')
    .select(PENDING_REFUNDS.as('refunds'))
    .where('id', '=', membershipId)
    .executeTakeFirstOrThrow();
  return pass.refunds > 0;
}
