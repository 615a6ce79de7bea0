import type { Instant } from '@facility/domain/calendar';
import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';
import type { Facility } from '../../records/facilities/facility';
import { facilityIsPublic } from '../../records/facilities/publicRepository';
import { canSignIn, matchesFilter, visibleAt } from '../../records/members/groupRepository';
import { seenBy } from '../../records/members/sightRepository';

export type NoticeRow = Row<'notices'> & { facilityName: string; timeZone: string };
export type NoticePosition = [postedAt: Instant, id: string];

const newestFirst = (db: Db, before: NoticePosition | undefined, limit: number) =>
  db
    .selectFrom('notices')
    .innerJoin('facilities', 'facilities.id', 'notices.facilityId')
    .selectAll('notices')
    .select(['facilities.name as facilityName', 'facilities.timeZone'])
    .where((eb) =>
      before ? eb(eb.refTuple('notices.postedAt', 'notices.id'), '<', eb.tuple(...before)) : eb.and([]),
    )
    .orderBy('notices.postedAt', 'desc')
    .orderBy('notices.id', 'desc')
    .limit(limit);

export const listNotices = (
  db: Db,
  facilityId: string,
  before: NoticePosition | undefined,
  limit: number,
): Promise<NoticeRow[]> =>
  newestFirst(db, before, limit).where('notices.facilityId', '=', facilityId).execute();

/** From the facilities where the user has held a pass. `readBy` is null for one that they have not opened. */
export const listNoticesFor = (
  db: Db,
  userId: string,
  before: NoticePosition | undefined,
  limit: number,
): Promise<(NoticeRow & { readBy: string | null })[]> =>
  newestFirst(db, before, limit)
    .leftJoin('noticeReads', (join) =>
      join.onRef('noticeReads.noticeId', '=', 'notices.id').on('noticeReads.userId', '=', userId),
    )
    .select('noticeReads.userId as readBy')
    .where(facilityIsPublic)
    .where(
      'notices.facilityId',
      'in',
      db
        .selectFrom('members')
        .innerJoin('memberships', 'memberships.memberId', 'members.id')
        .select('members.facilityId')
        .where(seenBy(userId)),
    )
    .execute();

/** How many active members can sign in to read notices, and how many of them have opened each. */
export async function countReaders(
  db: Db,
  facility: Facility,
  noticeIds: string[],
  now: Instant,
): Promise<{ audience: number; readers: Map<string, number> }> {
  if (noticeIds.length === 0) return { audience: 0, readers: new Map() };
  const active = db
    .selectFrom('members')
    .where(visibleAt(facility.id))
    .where(canSignIn())
    .where(matchesFilter('active', facility, now));
  const count = db.fn.countAll<number>().as('count');
  const audience = await active.select(count).executeTakeFirstOrThrow();
  const reads = await active
    .innerJoin('noticeReads', 'noticeReads.userId', 'members.userId')
    .select(['noticeReads.noticeId', count])
    .where('noticeReads.noticeId', 'in', noticeIds)
    .groupBy('noticeReads.noticeId')
    .execute();
  return { audience: audience.count, readers: new Map(reads.map((read) => [read.noticeId, read.count])) };
}

export const findNotice = (db: Db, noticeId: string): Promise<{ id: string } | undefined> =>
  db.selectFrom('notices').select('id').where('id', '=', noticeId).executeTakeFirst();
