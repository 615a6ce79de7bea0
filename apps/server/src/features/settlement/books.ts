import { addMonths } from '@facility/domain/calendar';
import type { Instant, Month } from '@facility/domain/calendar';
import { MONTHS_AHEAD } from '@facility/domain/openMonth';
import { invalid } from '@facility/domain/refusal';
import type { PayRule } from '@facility/domain/settlement/payRule';
import { monthAt } from '@facility/domain/zones';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../../context';
import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';
import { getFacility } from '../../records/facilities/facility';
import type { Facility } from '../../records/facilities/facility';
import { getInstructor, listInstructors } from '../../records/staff/instructorRepository';
import { inNameOrder } from '../../records/staff/nameOrder';
import { keptResultsOf } from './keptResults';
import type { KeptResults } from './keptResults';
import { listRules } from './statementRules';

/** One moment's view of a facility. */
export interface Reading {
  db: Db;
  facility: Facility;
  now: Instant;
  /** Left out, as the lock leaves it, every month is worked out afresh. */
  memory?: { results: KeptResults; onKept(): void };
}

/** What every month's draft starts from: the whole facility's, or some instructors' alone. */
export interface Books extends Reading {
  instructors: Row<'instructors'>[];
  rules: PayRule[];
  /** Set when only these instructors' statements are wanted. The facility's totals then mean nothing. */
  instructorIds?: string[];
}

export function assertWithinReach({ facility, now }: Omit<Reading, 'db'>, month: Month): void {
  const last = addMonths(monthAt(now, facility.timeZone), MONTHS_AHEAD);
  if (month > last) {
    throw invalid({ code: 'monthTooFar', month: last }, 'month');
  }
}

const TURN_MS = 10;
const PAUSE_MS = 3;
const MAX_PAUSES = 100;

class TurnOver extends Error {}

/**
 * The facility is read again inside the snapshot, so a month is never seen half locked. A reading that has many
 * months to work out would hold everyone up, so once it has kept some it lets them in, and then starts again.
 */
export async function reading<T>(
  { database, clock }: Context,
  { facilityId, month }: { facilityId: string; month: Month },
  read: (view: Reading) => Promise<T>,
): Promise<T> {
  const results = keptResultsOf(database.db);
  for (let pauses = 0; ; pauses += 1) {
    try {
      return await database.snapshot(async (db) => {
        const turnEnds = performance.now() + TURN_MS;
        const onKept = (): void => {
          if (pauses < MAX_PAUSES && performance.now() > turnEnds) throw new TurnOver();
        };
        const view = { db, facility: await getFacility(db, facilityId), now: clock.now() };
        assertWithinReach(view, month);
        return read({ ...view, memory: { results, onKept } });
      });
    } catch (error) {
      if (!(error instanceof TurnOver)) throw error;
      await sleep(PAUSE_MS);
    }
  }
}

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
