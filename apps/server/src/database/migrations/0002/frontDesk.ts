import type { Statement } from '../statement';

export const frontDesk: Statement[] = [
  `alter table "passTypes" add column "deskOnly" integer not null default 0`,
  `alter table "passTypes" add column "firstTimersOnly" integer not null default 0`,
  `alter table managers add column "deskOnly" integer not null default 0`,
  `alter table members add column "archivedLevelId" text`,
];
