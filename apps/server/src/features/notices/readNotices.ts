import type { Day } from '@facility/domain/calendar';
import { dayAt } from '@facility/domain/zones';
import { z } from 'zod';
import type { Context } from '../../context';
import type { StaffActor } from '../../http/access';
import { id } from '../../http/fields';
import { readCursor, toPage } from '../../http/paging';
import type { Page, PageRequest } from '../../http/paging';
import { countReaders, listNotices, listNoticesFor } from './repository';
import type { NoticeRow } from './repository';

type NoticePage<More = object> = Page<NoticeRow & More & { day: Day }>;

const position = z.tuple([z.int(), id]);

const pageOfNotices = <More>(rows: (NoticeRow & More)[], limit: number): NoticePage<More> =>
  toPage(
    rows.map((row) => ({ ...row, day: dayAt(row.postedAt, row.timeZone) })),
    limit,
    (last) => [last.postedAt, last.id],
  );

export const readNotices = async (
  { database }: Context,
  facilityId: string,
  { cursor, limit }: PageRequest,
): Promise<NoticePage> =>
  pageOfNotices(await listNotices(database.db, facilityId, readCursor(cursor, position), limit + 1), limit);

export async function readNoticeBoard(
  context: Context,
  { facility }: StaffActor,
  request: PageRequest,
): Promise<NoticePage<{ readers: number; audience: number }>> {
  const { items, nextCursor } = await readNotices(context, facility.id, request);
  const ids = items.map((notice) => notice.id);
  const { audience, readers } = await countReaders(context.database.db, facility, ids, context.clock.now());
  return {
    nextCursor,
    items: items.map((notice) => ({ ...notice, audience, readers: readers.get(notice.id) ?? 0 })),
  };
}

export async function readOwnNotices(
  { database }: Context,
  userId: string,
  { cursor, limit }: PageRequest,
): Promise<NoticePage<{ unread: boolean }>> {
  const rows = await listNoticesFor(database.db, userId, readCursor(cursor, position), limit + 1);
  return pageOfNotices(
    rows.map((row) => ({ ...row, unread: row.readBy === null })),
    limit,
  );
}
