import type { Instant } from '@facility/domain/calendar';
import type { Db, Tx } from '../../database/database';
import { inBatches } from '../../database/expressions';
import type { NewRow, Row } from '../../database/tables';
import { fromJson } from '../../database/tables/columns';
import type { Flag } from '../../database/tables/columns';

export interface Waiter extends Row<'waitlist'>, Pick<Row<'members'>, 'userId'> {
  cancelWindowHours: number;
}

/** Each session's queue, in turn. */
export async function listWaiters(db: Db, sessionIds: readonly string[]): Promise<Waiter[]> {
  const waiters: Waiter[] = [];
  for (const batch of inBatches(sessionIds)) {
    const rows = await db
      .selectFrom('waitlist')
      .innerJoin('members', 'members.id', 'waitlist.memberId')
      .innerJoin('memberships', 'memberships.id', 'waitlist.membershipId')
      .selectAll('waitlist')
      .select(['members.userId', 'memberships.terms'])
      .where('sessionId', 'in', batch)
      .orderBy('sessionId')
      .orderBy('turn')
      .execute();
    for (const { terms, ...row } of rows) {
      waiters.push({ ...row, cancelWindowHours: fromJson(terms).cancelWindowHours });
    }
  }
  return waiters;
}

/** In classes that are still to come. */
export const listPlacesOf = (db: Db, memberId: string, now: Instant): Promise<Row<'waitlist'>[]> =>
  db
    .selectFrom('waitlist')
    .innerJoin('sessions', 'sessions.id', 'waitlist.sessionId')
    .selectAll('waitlist')
    .where('waitlist.memberId', '=', memberId)
    .where('sessions.startsAt', '>', now)
    .execute();

export async function insertWaiter(tx: Tx, waiter: NewRow<'waitlist'>): Promise<void> {
  await tx.insertInto('waitlist').values(waiter).execute();
}

export async function deleteWaiters(tx: Tx, waiters: readonly { id: string }[]): Promise<void> {
  for (const batch of inBatches(waiters.map(({ id }) => id))) {
    await tx.deleteFrom('waitlist').where('id', 'in', batch).execute();
  }
}

export async function deleteWaiterOf(tx: Tx, sessionId: string, memberId: string): Promise<void> {
  await tx
    .deleteFrom('waitlist')
    .where('sessionId', '=', sessionId)
    .where('memberId', '=', memberId)
    .execute();
}

export async function setToldOfSeat(tx: Tx, sessionId: string, toldOfSeat: Flag): Promise<void> {
  await tx
    .updateTable('waitlist')
    .set({ toldOfSeat })
    .where('sessionId', '=', sessionId)
    .where('toldOfSeat', '<>', toldOfSeat)
    .execute();
}
