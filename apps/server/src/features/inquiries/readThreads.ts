import { z } from 'zod';
import type { Db } from '../../database/database';
import { id, instant, iso } from '../../http/fields';
import { pageOf, readCursor, toPage } from '../../http/paging';
import type { PageRequest } from '../../http/paging';
import { listInquiries, listMessages } from './repository';
import type { InquiryFilter } from './repository';

export const status = z.enum(['open', 'answered', 'closed', 'blocked']);

export const messagePage = pageOf(
  z.object({ id, fromStaff: z.boolean(), body: z.string(), sentAt: instant }),
);

export const threadPage = pageOf(
  z.object({
    id,
    facilityId: id,
    facilityName: z.string(),
    name: z.string(),
    status,
    replyUnread: z.boolean(),
    lastMessage: z.string(),
    updatedAt: instant,
  }),
);

export async function readThreads(
  db: Db,
  filter: InquiryFilter,
  { cursor, limit }: PageRequest,
): Promise<z.infer<typeof threadPage>> {
  const rows = await listInquiries(db, filter, readCursor(cursor, z.tuple([z.int(), id])), limit + 1);
  const { items, nextCursor } = toPage(rows, limit, (last) => [last.updatedAt, last.id]);
  return {
    items: items.map((row) => ({
      ...row,
      replyUnread: row.replyUnread === 1,
      lastMessage: row.lastMessage ?? '',
      updatedAt: iso(row.updatedAt),
    })),
    nextCursor,
  };
}

export async function readMessages(
  db: Db,
  inquiryId: string,
  { cursor, limit }: PageRequest,
): Promise<z.infer<typeof messagePage>> {
  const rows = await listMessages(db, inquiryId, readCursor(cursor, id), limit + 1);
  const messages = rows.map((row) => ({ ...row, fromStaff: row.fromStaff === 1, sentAt: iso(row.sentAt) }));
  return toPage(messages, limit, (last) => last.id);
}
