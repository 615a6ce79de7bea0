import type { Day } from '@facility/domain/calendar';
import { conflict, found } from '@facility/domain/refusal';
import type { Db, Tx } from '../../database/database';
import { newId } from '../../database/ids';
import type { NewRow, Row, RowChanges } from '../../database/tables';
import { recordActivity } from '../activity/repository';
import type { Author } from '../activity/repository';
import { isBookedBy } from '../members/mergeRepository';
import { deriveJoining, updateMember } from '../members/repository';
import { issuingOf } from './passEntry';

export type Pass = Row<'memberships'>;
export type Freeze = Row<'freezes'>;
export type PassBooking = Row<'bookings'> & { classTypeId: string };

export async function getPass(db: Db, facilityId: string, membershipId: string): Promise<Pass> {
  const pass = await db
    .selectFrom('memberships')
    .selectAll()
    .where('id', '=', membershipId)
    .where('facilityId', '=', facilityId)
    .executeTakeFirst();
  return found(pass, 'pass');
}

/** A member's passes are read whole. This is a ticket a day for thirteen years. */
const MAX_PASSES = 5000;

export async function assertRoomForPass(db: Db, memberId: string): Promise<void> {
  const { count } = await db
    .selectFrom('memberships')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('memberId', '=', memberId)
    .executeTakeFirstOrThrow();
  if (count >= MAX_PASSES) throw conflict({ code: 'tooManyPasses', limit: MAX_PASSES });
}

/** Holding a pass is what shows someone to staff, and their first makes them a new member. */
export async function insertPass(tx: Tx, pass: Omit<NewRow<'memberships'>, 'id'>, by: Author): Promise<Pass> {
  // By now the payment service may have moved money for these two. Checkout asks beforehand.
  if (pass.origin !== 'app' && pass.origin !== 'change') await assertRoomForPass(tx, pass.memberId);
  const issued = await tx
    .insertInto('memberships')
    .values({ ...pass, id: newId() })
    .returningAll()
    .executeTakeFirstOrThrow();
  await updateMember(tx, pass.memberId, { listed: 1 });
  await deriveJoining(tx, pass.memberId);
  await recordActivity(tx, issuingOf(issued, by));
  return issued;
}

export async function updatePass(
  tx: Tx,
  membershipId: string,
  changes: RowChanges<'memberships'>,
): Promise<void> {
  await tx.updateTable('memberships').set(changes).where('id', '=', membershipId).execute();
}

/** Adds to what is stored, since the pass's holder may be booking with it at this moment. */
export async function addSessions(
  tx: Tx,
  membershipId: string,
  { total, remaining }: { total: number; remaining: number },
): Promise<void> {
  await tx
    .updateTable('memberships')
    .set((eb) => ({
      totalSessions: eb('totalSessions', '+', total),
      remainingSessions: eb('remainingSessions', '+', remaining),
    }))
    .where('id', '=', membershipId)
    .execute();
}

/** Those that have not been ended, and that last until `day` or longer. */
export const listPeriodPasses = (db: Db, memberId: string, day: Day): Promise<Pass[]> =>
  db
    .selectFrom('memberships')
    .selectAll()
    .where('memberId', '=', memberId)
    .where('endsOn', '>=', day)
    .where('state', '=', 'active')
    .where('kind', '=', 'period')
    .orderBy('id')
    .execute();

/** The pass and those it was transferred or changed from, latest first. */
export async function listLineage(db: Db, pass: Pass): Promise<Pass[]> {
  if (!pass.previousId) return [pass];
  return [pass, ...(await listLineage(db, await getPass(db, pass.facilityId, pass.previousId)))];
}

/** The pass that this one was transferred or changed into. */
export const findSuccessor = async (db: Db, pass: Pass): Promise<Pass | undefined> =>
  pass.state === 'transferred' || pass.state === 'changed'
    ? db
        .selectFrom('memberships')
        .selectAll()
        .where('previousId', '=', pass.id)
        .where('state', '<>', 'voided')
        .executeTakeFirst()
    : undefined;

export const listFreezes = (db: Db, membershipIds: string[]): Promise<Freeze[]> =>
  membershipIds.length === 0
    ? Promise.resolve([])
    : db
        .selectFrom('freezes')
        .selectAll()
        .where('membershipId', 'in', membershipIds)
        .orderBy('startsOn')
        .execute();

/** Those that it has paid for, earliest first. */
export const listPassBookings = (db: Db, pass: Pass): Promise<PassBooking[]> =>
  db
    .selectFrom('bookings')
    .innerJoin('sessions', 'sessions.id', 'bookings.sessionId')
    .selectAll('bookings')
    .select('sessions.classTypeId')
    .where(isBookedBy(pass.memberId))
    .where('bookings.membershipId', '=', pass.id)
    .where((eb) => eb('bookings.status', '<>', 'cancelled').or('bookings.forfeited', '=', 1))
    .orderBy('bookings.startsAt')
    .execute();

export async function replaceFreezes(tx: Tx, membershipId: string, freezes: Freeze[]): Promise<void> {
  await tx.deleteFrom('freezes').where('membershipId', '=', membershipId).execute();
  if (freezes.length > 0) await tx.insertInto('freezes').values(freezes).execute();
}

export async function addToRefundedValue(tx: Tx, membershipId: string | null, amount: number): Promise<void> {
  await tx
    .updateTable('memberships')
    .set((eb) => ({ refundedValue: eb('refundedValue', '+', amount) }))
    .where('id', '=', membershipId)
    .execute();
}

export async function redateTicket(db: Db, membershipId: string, day: Day): Promise<void> {
  await db
    .updateTable('memberships')
    .set({ startsOn: day, endsOn: day })
    .where('id', '=', membershipId)
    .execute();
}
