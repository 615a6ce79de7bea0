import { noShowAt } from '@facility/domain/booking';
import { addMonths, formatMonth } from '@facility/domain/calendar';
import type { Month } from '@facility/domain/calendar';
import { isLocked } from '@facility/domain/openMonth';
import { conflict } from '@facility/domain/refusal';
import { monthAt } from '@facility/domain/zones';
import type { Context } from '../../context';
import { lockFacility } from '../../records/facilities/facility';
import { assertWithinReach, openBooks } from './books';
import { draftOf, draftsOf } from './draft';
import type { Draft } from './draft';
import { fingerprintOf } from './fingerprint';
import { firstBusyMonth } from './repository/activity';
import type { LockBlocker } from './schemas';
import { storeRecord } from './storeRecord';

export async function whyNotLockable({ books, inputs }: Draft): Promise<LockBlocker | null> {
  const { db, facility, now } = books;
  const name = formatMonth(inputs.month);
  if (monthAt(now, facility.timeZone) <= inputs.month) {
    return { code: 'monthNotEnded', message: `${name} can be locked once it has ended.` };
  }
  const first = await firstBusyMonth(db, facility);
  if (first !== undefined && first < inputs.month) {
    const message = `Months lock in order. Lock ${formatMonth(first)} first.`;
    return { code: 'earlierMonthOpen', message, month: first };
  }
  if (inputs.sessions.some(({ cancelled, endsAt }) => !cancelled && now < noShowAt(endsAt))) {
    const message = `${name} can be locked 15 minutes after its last session ends, when no-shows are known.`;
    return { code: 'noShowsPending', message };
  }
  return null;
}

export interface LockRequest {
  facilityId: string;
  month: Month;
  userId: string;
  /** Of the draft that the operator saw. */
  fingerprint: string;
}

export const lockMonth = ({ database, clock }: Context, request: LockRequest): Promise<void> =>
  database.write(async (tx) => {
    const { month, userId } = request;
    // Exclusive, and before any read: a write that races this is either counted or finds the month locked.
    const facility = await lockFacility(tx, request.facilityId, 'exclusive');
    if (isLocked(facility, month))
      throw conflict('alreadyLocked', `${formatMonth(month)} is already locked.`);
    const view = { db: tx, facility, now: clock.now() };
    assertWithinReach(view, month);
    const books = await openBooks(view);
    const draft = await draftOf(books, month);
    const blocker = await whyNotLockable(draft);
    if (blocker) throw conflict(blocker.code, blocker.message);
    if (fingerprintOf(draft) !== request.fingerprint) {
      throw conflict(
        'draftChanged',
        'The draft has changed since you opened it. Check the new figures, then lock.',
      );
    }

    // Empty months since the last lock get records too, because debts pass through them.
    const previous = addMonths(month, -1);
    if (facility.lockedThrough !== null && facility.lockedThrough < previous) {
      for await (const empty of draftsOf(books, addMonths(facility.lockedThrough, 1), previous)) {
        await storeRecord(tx, empty, userId);
      }
    }
    await storeRecord(tx, draft, userId);
  });
