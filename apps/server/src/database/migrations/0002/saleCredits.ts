import type { Step } from '../statement';

/** Deleting an instructor would otherwise read every payment, to find that none is theirs. */
export const saleCredits: Step[] = [
  `create index payments_by_instructor on payments ("instructorId", "facilityId") where "instructorId" is not null`,
  `create index shared_payments on payments ("facilityId", shares) where shares is not null`,
];
