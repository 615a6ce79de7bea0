import type { Statement } from '../statement';

const cancelledAt = `(select s."cancelledAt" from bookings b join sessions s on s.id = b."sessionId"
  where b.id = reviews."bookingId")`;

/** Format 1 went on counting the reviews of a cancelled session. */
export const cancelledReviews: Statement[] = [
  `update reviews set "hiddenAt" = ${cancelledAt} where ${cancelledAt} is not null`,
];
