import { addMonths, monthOf } from '@facility/domain/calendar';
import type { Day, Instant } from '@facility/domain/calendar';
import type { Wording } from '@facility/domain/payRules/history';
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
import { reachInstructor } from '../instructors';

export interface PayWrite {
  tx: Tx;
  /** Read under its lock. */
  facility: Facility;
  userId: string;
  now: Instant;
}

/** The names that an entry needs for its rules, as they are now. */
export const wordingOf = ({ currency }: Facility, classTypes: Wording['classTypes']): Wording => ({
  currency,
  classTypes: classTypes.map(({ id, name }) => ({ id, name })),
});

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

export async function readPayHistory(
  { database: { db } }: Context,
  actor: StaffActor,
  instructorId: string,
  request: PageRequest,
): Promise<Page<EntryView>> {
  await reachInstructor(db, actor, instructorId);
  return readActivity(db, { subjectId: instructorId }, { facility: actor.facility, isStaff: true }, request);
}
