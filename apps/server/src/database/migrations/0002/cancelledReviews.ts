import type { Statement } from '../statement';

const cancelledAt = `(select s."cancelledAt" from bookings b join sessions s on s.id = b."sessionId"
  where b.id = reviews."bookingId" and reviews."createdAt" < s."startsAt")`;

/** Format 1 took a review before its class began, and went on counting it if the class was then cancelled. */
export const cancelledReviews: Statement[] = [
  `update reviews set "hiddenAt" = ${cancelledAt} where ${cancelledAt} is not null`,
];
