import { noShowAt } from '@facility/domain/booking';
import { addMonths } from '@facility/domain/calendar';
import type { Month } from '@facility/domain/calendar';
import { isLocked } from '@facility/domain/openMonth';
import { conflict, wordReason } from '@facility/domain/refusal';
import type { Reason } from '@facility/domain/refusal';
import type { Words } from '@facility/domain/words/index';
import { monthAt } from '@facility/domain/zones';
import type { Context } from '../../context';
import { lockFacility } from '../../records/facilities/facility';
import { isTouchedByJob } from '../../records/jobs/repository';
import { tell } from '../../records/messages/tell';
import { assertWithinReach, openBooks } from './books';
import { draftOf, draftsOf } from './draft';
import type { Draft } from './draft';
import { listedStatements } from './draftViews';
import { fingerprintOf } from './fingerprint';
import { withAdvances } from './payout/draftAdvances';
import { listAdvances } from './payout/repository';
import { firstBusyMonth } from './repository/activity';
import { findOpeningCause } from './repository/openingCause';
import type { LockBlocker } from './schemas';
import { storeRecord } from './storeRecord';

type Blocker = Extract<Reason, { code: LockBlocker['code'] }>;

async function findBlocker({ books, inputs: { month, sessions } }: Draft): Promise<Blocker | undefined> {
  const { db, facility, now } = books;
  if (monthAt(now, facility.timeZone) <= month) return { code: 'monthNotEnded', month };
  const first = await firstBusyMonth(books);
  if (first !== undefined && first < month) return { code: 'earlierMonthOpen', month: first };
  if (await isTouchedByJob(db, facility.id, month)) return { code: 'jobUnfinished', month };
  const isPending = sessions.some(({ cancelled, endsAt }) => !cancelled && now < noShowAt(endsAt));
  return isPending ? { code: 'noShowsPending', month } : undefined;
}

export async function whyNotLockable(draft: Draft, words: Words): Promise<LockBlocker | null> {
  const blocker = await findBlocker(draft);
  if (!blocker) return null;
  const { code, month } = blocker;
  const message = wordReason(blocker, words);
  if (code !== 'earlierMonthOpen') return { code, message };
  return { code, message, month, cause: await findOpeningCause(draft.books.db, draft.books.facility, month) };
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
    if (isLocked(facility, month)) throw conflict({ code: 'alreadyLocked', month });
    const view = { db: tx, facility, now: clock.now() };
    assertWithinReach(view, month);
    const books = await openBooks(view);
    const draft = await withAdvances(await draftOf(books, month));
    const blocker = await findBlocker(draft);
    if (blocker) throw conflict(blocker);
    if (fingerprintOf(draft) !== request.fingerprint) {
      throw conflict('draftChanged');
    }

    // Empty months since the last lock get records too, because debts and advances pass through them.
    const previous = addMonths(month, -1);
    const first = facility.lockedThrough
      ? addMonths(facility.lockedThrough, 1)
      : (await listAdvances(tx, facility.id, '', previous))[0]?.month;
    if (first !== undefined && first <= previous) {
      for await (const empty of draftsOf(books, first, previous)) {
        await storeRecord(tx, await withAdvances(empty), userId);
      }
    }
    await storeRecord(tx, draft, userId);
    await tell(
      tx,
      listedStatements(draft).map(({ work }) => ({
        facilityId: facility.id,
        to: { instructorId: work.payee.id },
        what: { code: 'statementLocked', month },
        at: view.now,
      })),
    );
  });
