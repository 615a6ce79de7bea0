import { addMonths } from '@facility/domain/calendar';
import type { Instant, Month } from '@facility/domain/calendar';
import { MONTHS_AHEAD } from '@facility/domain/openMonth';
import { invalid } from '@facility/domain/refusal';
import type { PayRule } from '@facility/domain/settlement/payRule';
import { monthAt } from '@facility/domain/zones';
import type { Context } from '../../context';
import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';
import { getFacility } from '../../records/facilities/facility';
import type { Facility } from '../../records/facilities/facility';
import { getInstructor, listInstructors } from '../../records/staff/instructorRepository';
import { inNameOrder } from '../../records/staff/nameOrder';
import { keptResultsOf } from './keptResults';
import type { KeptResults } from './keptResults';
import { keptRowsOf } from './repository/keptRows';
import type { KeptRows } from './repository/scope';
import { listRules } from './statementRules';

/** One moment's view of a facility. */
export interface Reading {
  db: Db;
  facility: Facility;
  now: Instant;
  /** Without these two, as the lock is, everything is read and worked out afresh. */
  kept?: KeptResults;
  keptRows?: KeptRows;
}

/** What every month's draft starts from: the whole facility's, or some instructors' alone. */
export interface Books extends Reading {
  instructors: Row<'instructors'>[];
  rules: PayRule[];
  /** Set when only these instructors' statements are wanted. The facility's totals then mean nothing. */
  instructorIds?: string[];
  /** For a trial of one instructor's rules: their back pay, and the locked months' rates that it would correct. */
  unsaved?: { adjustments: Row<'adjustments'>[]; commissions: Map<Month, PayRule[] | undefined> };
}

export function assertWithinReach({ facility, now }: Omit<Reading, 'db'>, month: Month): void {
  const last = addMonths(monthAt(now, facility.timeZone), MONTHS_AHEAD);
  if (month > last) {
    throw invalid({ code: 'monthTooFar', month: last }, 'month');
  }
}

/** The facility is read again inside the snapshot, so a month is never seen half locked. */
export const reading = <T>(
  { database, clock }: Context,
  { facilityId, month }: { facilityId: string; month: Month },
  read: (view: Reading) => Promise<T>,
): Promise<T> =>
  database.longSnapshot(async (db) => {
    const facility = await getFacility(db, facilityId);
    const [kept, keptRows] = [keptResultsOf(database.db), keptRowsOf(database.db)];
    const view = { db, facility, now: clock.now(), kept, keptRows };
    assertWithinReach(view, month);
    return read(view);
  });

export async function openBooks(view: Reading, instructorId?: string): Promise<Books> {
  const { db, facility } = view;
  const rules = await listRules(db, facility.id, instructorId);
  if (!instructorId)
    return { ...view, rules, instructors: inNameOrder(await listInstructors(db, facility.id)) };
  const instructor = await getInstructor(db, facility.id, instructorId);
  return { ...view, rules, instructors: [instructor], instructorIds: [instructorId] };
}

export const narrowBooks = (books: Books, instructorIds: string[]): Books => ({
  ...books,
  instructorIds,
  instructors: books.instructors.filter(({ id }) => instructorIds.includes(id)),
  rules: books.rules.filter(({ instructorId }) => instructorIds.includes(instructorId)),
});
