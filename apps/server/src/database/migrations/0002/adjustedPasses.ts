import type { Step } from '../statement';

export const adjustedPasses: Step[] = [
  'alter table memberships add column "adjustedSessions" integer not null default 0',
];
