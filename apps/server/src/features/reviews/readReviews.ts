import { maskName } from '@facility/domain/checkIn';
import { dayAt } from '@facility/domain/zones';
import { z } from 'zod';
import type { Context } from '../../context';
import { day, id } from '../../http/fields';
import { pageOf, readCursor, toPage } from '../../http/paging';
import type { PageRequest } from '../../http/paging';
import { listReviews } from './repository';

export const reviewPage = pageOf(
  z.object({
    id,
    stars: z.int(),
    text: z.string(),
    /** Masked, since anyone can read it. Null once the account is deleted. */
    author: z.string().nullable(),
    className: z.string(),
    instructorName: z.string().nullable(),
    day,
  }),
);

export async function readReviews(
  { database }: Context,
  subject: Parameters<typeof listReviews>[1],
  { cursor, limit }: PageRequest,
): Promise<z.infer<typeof reviewPage>> {
  const rows = await listReviews(database.db, subject, readCursor(cursor, z.tuple([z.int(), id])), limit + 1);
  const reviews = rows.map((row) => ({
    ...row,
    text: row.body,
    author: row.authorDeletedAt === null && row.authorName ? maskName(row.authorName) : null,
    day: dayAt(row.createdAt, row.timeZone),
  }));
  return toPage(reviews, limit, (last) => [last.createdAt, last.id]);
}
