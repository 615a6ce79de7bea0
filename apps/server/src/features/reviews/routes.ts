import { maskName } from '@facility/domain/checkIn';
import { MAX_REVIEW_LENGTH } from '@facility/domain/messageLimits';
import { dayAt } from '@facility/domain/zones';
import { z } from 'zod';
import type { Context } from '../../context';
import { day, id, text } from '../../http/fields';
import { pageFields, pageOf, readCursor, toPage } from '../../http/paging';
import type { PageRequest } from '../../http/paging';
import { route } from '../../http/route';
import { listReviews } from './repository';
import { writeReview } from './writeReview';

const reviewPage = pageOf(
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

async function readReviews(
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

export const reviewRoutes = [
  route({
    method: 'POST',
    path: '/bookings/:bookingId/review',
    access: 'signedIn',
    summary: 'Review an attended booking, once',
    body: z.object({ stars: z.int().min(1).max(5), text: text(MAX_REVIEW_LENGTH).default('') }),
    response: z.object({ id }),
    status: 201,
    handle: ({ context, actor, params, body }) => writeReview(context, actor, { ...params, ...body }),
  }),
  route({
    method: 'GET',
    path: '/facilities/:facilityId/reviews',
    access: 'public',
    summary: 'A facility’s reviews, newest first',
    query: z.object(pageFields),
    response: reviewPage,
    handle: ({ context, params, query }) =>
      readReviews(context, { column: 'facilityId', id: params.facilityId }, query),
  }),
  route({
    method: 'GET',
    path: '/instructors/:instructorId/reviews',
    access: 'public',
    summary: 'The reviews of an instructor’s classes, newest first',
    query: z.object(pageFields),
    response: reviewPage,
    handle: ({ context, params, query }) =>
      readReviews(context, { column: 'instructorId', id: params.instructorId }, query),
  }),
];
