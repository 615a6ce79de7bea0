// Each table a page at a time, by an index, so that no query grows with the facility.
import type { Day } from '@facility/domain/calendar';
import { sql } from 'kysely';
import type { Db } from '../../database/database';
import { giveWay } from '../../database/giveWay';
import type { Row } from '../../database/tables';

async function* pagesOf<Item>(read: (last: Item | undefined) => Promise<Item[]>): AsyncGenerator<Item[]> {
  for (let page = await read(undefined); page.length > 0; page = await read(page.at(-1))) {
    yield page;
    await giveWay();
  }
}

const after = (column: string, id: string, value: string | number, lastId = '') =>
  sql<boolean>`(${sql.ref(column)}, ${sql.ref(id)}) > (${value}, ${lastId})`;

export type ListedMember = Row<'members'> & { level: string | null; accountPhone: string | null };

/** By name, deleted ones too, since their passes stay. */
export const memberPages = (db: Db, facilityId: string): AsyncGenerator<ListedMember[]> =>
  pagesOf<ListedMember>((last) =>
    db
      .selectFrom('members as m')
      .leftJoin('levels', 'levels.id', 'm.levelId')
      .leftJoin('users', 'users.id', 'm.userId')
      .selectAll('m')
      .select(['levels.name as level', 'users.phone as accountPhone'])
      .where('m.facilityId', '=', facilityId)
      .where('m.listed', '=', 1)
      .where(after('m.searchName', 'm.id', last?.searchName ?? '', last?.id))
      .orderBy('m.searchName')
      .orderBy('m.id')
      .limit(50)
      .execute(),
  );

export const listContactsOf = (
  db: Db,
  memberIds: string[],
): Promise<{ memberId: string; contact: string }[]> =>
  db
    .selectFrom('memberContacts')
    .select(['memberId', 'contact'])
    .where('memberId', 'in', memberIds)
    .orderBy('position')
    .execute();

/** All but the voided, or with `runningOn` only those that an import would carry over on that day. */
export function listPassesOf(db: Db, memberIds: string[], runningOn?: Day): Promise<Row<'memberships'>[]> {
  const passes = db
    .selectFrom('memberships')
    .selectAll()
    .where('memberId', 'in', memberIds)
    .orderBy('startsOn')
    .orderBy('id');
  if (!runningOn) return passes.where('state', '<>', 'voided').execute();
  return passes
    .where('endsOn', '>=', runningOn)
    .where('state', '=', 'active')
    .where('kind', '<>', 'oneTime')
    .where((eb) => eb('remainingSessions', 'is', null).or('remainingSessions', '>', 0))
    .execute();
}

export const listFreezesOf = (db: Db, memberIds: string[]): Promise<Row<'freezes'>[]> =>
  db
    .selectFrom('freezes')
    .innerJoin('memberships', 'memberships.id', 'freezes.membershipId')
    .selectAll('freezes')
    .where('memberships.memberId', 'in', memberIds)
    .orderBy('freezes.startsOn')
    .execute();

export interface ListedBooking extends Pick<Row<'bookings'>, 'status' | 'startsAt' | 'endsAt' | 'forfeited'> {
  memberId: string;
  memberName: string;
  membershipId: string;
  passName: string;
  className: string;
  instructorId: string | null;
}

export async function* bookingPages(db: Db, facilityId: string): AsyncGenerator<ListedBooking[]> {
  const sessionPages = pagesOf<{ id: string; startsAt: number }>((last) =>
    db
      .selectFrom('sessions')
      .select(['id', 'startsAt'])
      .where('facilityId', '=', facilityId)
      .where(after('startsAt', 'id', last?.startsAt ?? 0, last?.id))
      .orderBy('startsAt')
      .orderBy('id')
      .limit(30)
      .execute(),
  );
  for await (const sessions of sessionPages) {
    yield await db
      .selectFrom('bookings as b')
      .innerJoin('sessions as s', 's.id', 'b.sessionId')
      .innerJoin('classTypes as c', 'c.id', 's.classTypeId')
      .innerJoin('members as m', 'm.id', 'b.memberId')
      .innerJoin('memberships as pass', 'pass.id', 'b.membershipId')
      .select(['b.status', 'b.startsAt', 'b.endsAt', 'b.forfeited', 'b.memberId', 'b.membershipId'])
      .select(['m.name as memberName', 'pass.name as passName', 'c.name as className', 's.instructorId'])
      .where(
        'b.sessionId',
        'in',
        sessions.map(({ id }) => id),
      )
      .where('m.listed', '=', 1)
      .orderBy('b.startsAt')
      .orderBy('b.sessionId')
      .orderBy('b.id')
      .execute();
  }
}

export type ListedPayment = Pick<
  Row<'payments'>,
  'id' | 'memberId' | 'membershipId' | 'passName' | 'type' | 'amount' | 'method' | 'instructorId' | 'shares'
> & { paidAt: number; memberName: string };

/** Only money that has moved, so that the amounts add up to the facility's income. */
export const paymentPages = (db: Db, facilityId: string): AsyncGenerator<ListedPayment[]> =>
  pagesOf<ListedPayment>((last) =>
    db
      .selectFrom('payments as p')
      .innerJoin('members as m', 'm.id', 'p.memberId')
      // A refund is set against whoever its purchase is credited to.
      .innerJoin('payments as purchase', (on) =>
        on.on((eb) => eb('purchase.id', '=', eb.fn.coalesce('p.refundOf', 'p.id'))),
      )
      .select(['p.id', 'p.memberId', 'p.membershipId', 'p.passName', 'p.type', 'p.amount', 'p.method'])
      .select(['p.paidAt', 'm.name as memberName', 'purchase.instructorId', 'purchase.shares'])
      .where('p.facilityId', '=', facilityId)
      .where('p.status', '=', 'paid')
      .where(after('p.paidAt', 'p.id', last?.paidAt ?? 0, last?.id))
      .orderBy('p.paidAt')
      .orderBy('p.id')
      .limit(300)
      .$narrowType<{ paidAt: number }>()
      .execute(),
  );

export async function readInstructorNames(db: Db, facilityId: string): Promise<Map<string | null, string>> {
  const rows = await db
    .selectFrom('instructors')
    .select(['id', 'name'])
    .where('facilityId', '=', facilityId)
    .execute();
  return new Map(rows.map(({ id, name }) => [id, name]));
}
