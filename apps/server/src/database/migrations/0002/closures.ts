import type { Statement } from '../statement';

export const closures: Statement[] = [
  `create table closures (
    id text primary key,
    "facilityId" text not null references facilities (id),
    "startsOn" text not null,
    "endsOn" text not null,
    "extendsPasses" integer not null,
    "createdAt" bigint not null,
    "actionId" text not null,
    "userId" text not null references users (id),
    "actedAt" bigint not null,
    "reopenedThrough" text,
    "tellsMembers" integer not null default 1,
    members integer not null,
    told integer not null default 0,
    "finishedAt" bigint
  )`,
  `create index closures_by_end on closures ("facilityId", "endsOn")`,
  `alter table facilities add column "closedDays" text`,
  `alter table memberships add column "madeUp" text`,
];
