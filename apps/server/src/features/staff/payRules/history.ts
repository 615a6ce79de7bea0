import { addMonths, monthOf } from '@facility/domain/calendar';
import type { Day, Instant } from '@facility/domain/calendar';
import { clockTimeAt, dayAt, monthAt } from '@facility/domain/zones';
import { z } from 'zod';
import type { Context } from '../../../context';
import type { Tx } from '../../../database/database';
import { newId } from '../../../database/ids';
import type { StaffActor } from '../../../http/access';
import { day, id, instant, iso } from '../../../http/fields';
import { readCursor, toPage } from '../../../http/paging';
import type { Page, PageRequest } from '../../../http/paging';
import { recordChange } from '../../../records/activity/repository';
import type { Facility } from '../../../records/facilities/facility';
import { reachInstructor } from '../instructors';
import { listRuleHistory } from './repository';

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
  summary: string,
): Promise<void> {
  const change = { facilityId: facility.id, subjectId: newId(), summary, userId, at: now };
  let month = monthOf(from);
  do {
    await recordChange(tx, { ...change, subject: 'rule', month, instructorIds: [instructorId] });
    month = addMonths(month, 1);
  } while (month <= monthAt(now, facility.timeZone));
}

export const payChangeView = z.object({
  id: z.string(),
  summary: z.string(),
  /** Null for someone who gave no name or has deleted their account. */
  authorName: z.string().nullable(),
  at: instant,
  day,
  time: z.string(),
});

export async function readPayHistory(
  { database: { db } }: Context,
  actor: StaffActor,
  instructorId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<z.infer<typeof payChangeView>>> {
  await reachInstructor(db, actor, instructorId);
  const { timeZone } = actor.facility;
  const rows = await listRuleHistory(db, instructorId, readCursor(cursor, id), limit + 1);
  const entries = rows.map((row) => ({
    ...row,
    authorName: row.authorName || null,
    at: iso(row.at),
    day: dayAt(row.at, timeZone),
    time: clockTimeAt(row.at, timeZone),
  }));
  return toPage(entries, limit, (entry) => entry.id);
}
