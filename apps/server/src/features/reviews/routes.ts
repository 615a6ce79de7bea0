import { MAX_REVIEW_LENGTH } from '@facility/domain/textLimits';
import { z } from 'zod';
import { id, text } from '../../http/fields';
import { pageFields } from '../../http/paging';
import { route } from '../../http/route';
import { readReviews, reviewPage } from './readReviews';
import { writeReview } from './writeReview';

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
