import type { Statement } from '../statement';

export const assistants: Statement[] = [
  `alter table sessions add column "assistantIds" text`,
  `create index sessions_assisted on sessions ("facilityId", "startsAt", "assistantIds") where "assistantIds" is not null`,
];
