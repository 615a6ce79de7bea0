import { firstDayOf, lastDayOf } from '@facility/domain/calendar';
import type { Month } from '@facility/domain/calendar';
import { dayAt } from '@facility/domain/zones';
import type { NotNull } from 'kysely';
import type { Db } from '../../../database/database';
import type { Facility } from '../../../records/facilities/facility';
import { listPayRules } from '../../../records/pay/ruleRepository';
import { getInstructor } from '../../../records/staff/instructorRepository';
import type { OpeningCause } from '../schemas';
import { datedIn, scopeOf } from './scope';
import type { Scope } from './scope';

type Finder = (db: Db, scope: Scope) => Promise<OpeningCause | undefined>;

const salary: Finder = async (db, { facilityId, month }) => {
  const rule = (await listPayRules(db, facilityId)).find(
    ({ kind, amount, startsOn, endsOn }) =>
      kind === 'base' && !!amount && startsOn <= lastDayOf(month) && (!endsOn || endsOn >= firstDayOf(month)),
  );
  if (!rule) return undefined;
  const { id, name } = await getInstructor(db, facilityId, rule.instructorId);
  return { kind: 'salary', id, name, day: rule.startsOn };
};

const payment: Finder = async (db, scope) => {
  const row = await db
    .selectFrom('payments')
    .select(['id', 'type', 'membershipId', 'passName', 'paidAt'])
    .where(datedIn(scope, 'payments', 'paidAt'))
    .where('status', '=', 'paid')
    .orderBy('paidAt')
    .limit(1)
    .$narrowType<{ paidAt: NotNull; membershipId: NotNull }>()
    .executeTakeFirst();
  if (!row) return undefined;
  const about = { name: row.passName, day: dayAt(row.paidAt, scope.timeZone) };
  // The refund of a pass that was carried over has no sale to open.
  return row.type === 'refund'
    ? { kind: 'refund', id: row.membershipId, ...about }
    : { kind: 'sale', id: row.id, ...about };
};

const session: Finder = async (db, scope) => {
  const row = await db
    .selectFrom('sessions')
    .innerJoin('classTypes', 'classTypes.id', 'sessions.classTypeId')
    .select(['sessions.id', 'classTypes.name', 'sessions.startsAt'])
    .where(datedIn(scope, 'sessions', 'startsAt'))
    .where('sessions.cancelledAt', 'is', null)
    .orderBy('sessions.startsAt')
    .limit(1)
    .executeTakeFirst();
  return row && { kind: 'session', id: row.id, name: row.name, day: dayAt(row.startsAt, scope.timeZone) };
};

const adjustment: Finder = async (db, { facilityId, month }) => {
  const row = await db
    .selectFrom('adjustments')
    .innerJoin('instructors', 'instructors.id', 'adjustments.instructorId')
    .select(['instructors.id', 'instructors.name'])
    .where('adjustments.facilityId', '=', facilityId)
    .where('month', '=', month)
    .limit(1)
    .executeTakeFirst();
  return row && { kind: 'adjustment', ...row, day: null };
};

const expense: Finder = async (db, { facilityId, month }) => {
  const row = await db
    .selectFrom('expenses')
    .select(['id', 'label as name'])
    .where('facilityId', '=', facilityId)
    .where('month', '=', month)
    .limit(1)
    .executeTakeFirst();
  return row && { kind: 'expense', ...row, day: null };
};

/** Something that keeps the month from being empty. Once that is put right, the next one shows. */
export async function findOpeningCause(
  db: Db,
  facility: Facility,
  month: Month,
): Promise<OpeningCause | undefined> {
  for (const find of [salary, payment, session, adjustment, expense]) {
    const cause = await find(db, scopeOf(facility, month));
    if (cause) return cause;
  }
  return undefined;
}
