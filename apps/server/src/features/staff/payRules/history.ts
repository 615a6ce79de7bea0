import { addMonths, monthOf } from '@facility/domain/calendar';
import type { Day, Instant } from '@facility/domain/calendar';
import type { RateChange } from '@facility/domain/payRules/difference';
import { withRateNames } from '@facility/domain/payRules/names';
import { defaultStart } from '@facility/domain/payRules/templates';
import type { Activity } from '@facility/domain/words/activity';
import { monthAt } from '@facility/domain/zones';
import type { Context } from '../../../context';
import type { Tx } from '../../../database/database';
import type { StaffActor } from '../../../http/access';
import type { Page, PageRequest } from '../../../http/paging';
import { readActivity } from '../../../records/activity/entryView';
import type { EntryView } from '../../../records/activity/entryView';
import { recordActivity } from '../../../records/activity/repository';
import type { Facility } from '../../../records/facilities/facility';
import { listNameable } from '../../../records/pay/ruleSubjects';
import { reachInstructor } from '../instructors';

export interface PayWrite {
  tx: Tx;
  /** Read under its lock. */
  facility: Facility;
  userId: string;
  now: Instant;
}

/** Every statement from `from` to the running one shows the change, or just the first if that is still ahead. */
export async function recordPayChange(
  { tx, facility, userId, now }: PayWrite,
  instructorId: string,
  from: Day,
  what: Activity,
): Promise<void> {
  const months = [];
  let month = monthOf(from);
  do {
    months.push(month);
    month = addMonths(month, 1);
  } while (month <= monthAt(now, facility.timeZone));
  const statements = { instructorIds: [instructorId], months };
  await recordActivity(tx, {
    facilityId: facility.id,
    subjectId: instructorId,
    what,
    statements,
    by: { userId },
    at: now,
  });
}

export async function recordRateChanges(
  write: PayWrite,
  instructorId: string,
  changes: RateChange[],
): Promise<void> {
  const { tx, facility } = write;
  if (!changes[0]) return;
  const lists = await listNameable(tx, facility.id);
  // A locked statement's recorded changes stay as they are.
  await recordPayChange(write, instructorId, defaultStart(facility, changes[0].startsOn), {
    code: 'pay.ratesChanged',
    currency: facility.currency,
    changes: changes.map(({ startsOn, endsOn, before, after }) => ({
      startsOn,
      endsOn,
      before: before && withRateNames(before, lists),
      after: after && withRateNames(after, lists),
    })),
  });
}

export async function readPayHistory(
  { database: { db }, words }: Context,
  actor: StaffActor,
  instructorId: string,
  request: PageRequest,
): Promise<Page<EntryView>> {
  await reachInstructor(db, actor, instructorId);
  return readActivity(
    db,
    { subjectId: instructorId },
    { facility: actor.facility, isStaff: true, words },
    request,
  );
}
