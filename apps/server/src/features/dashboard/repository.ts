import { DAY } from '@facility/domain/calendar';
import type { Instant } from '@facility/domain/calendar';
import type { InflowSource } from '@facility/domain/vocabulary';
import type { Db } from '../../database/database';
import type { Facility } from '../../records/facilities/facility';
import { canSignIn, matchesFilter, visibleAt } from '../../records/members/groupRepository';

const RECENT_NOTICE_DAYS = 30;

export const countNewBySource = (
  db: Db,
  facility: Facility,
  now: Instant,
): Promise<{ source: InflowSource; members: number }[]> =>
  db
    .selectFrom('members')
    .select((eb) => ['inflowSource as source', eb.fn.countAll<number>().as('members')])
    .where(visibleAt(facility.id))
    .where(matchesFilter('new', facility, now))
    .groupBy('inflowSource')
    .execute();

export async function countOpenInquiries(db: Db, facilityId: string): Promise<number> {
  const { count } = await db
    .selectFrom('inquiries')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('facilityId', '=', facilityId)
    .where('status', '=', 'open')
    .executeTakeFirstOrThrow();
  return count;
}

/** Recent notices that some active member has not opened. Someone with no contact cannot, and is left out. */
export async function countUnreadNotices(db: Db, facility: Facility, now: Instant): Promise<number> {
  const { count } = await db
    .selectFrom('notices')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('notices.facilityId', '=', facility.id)
    .where('postedAt', '>=', now - RECENT_NOTICE_DAYS * DAY)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('members')
          .leftJoin('noticeReads', (on) =>
            on.onRef('noticeId', '=', 'notices.id').onRef('noticeReads.userId', '=', 'members.userId'),
          )
          .select('members.id')
          .where(visibleAt(facility.id))
          .where(canSignIn())
          .where('noticeId', 'is', null)
          .where(matchesFilter('active', facility, now)),
      ),
    )
    .executeTakeFirstOrThrow();
  return count;
}

export async function hasAny(db: Db, table: 'payRules' | 'sessions', facilityId: string): Promise<boolean> {
  const row = await db
    .selectFrom(table)
    .select('id')
    .where('facilityId', '=', facilityId)
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}
