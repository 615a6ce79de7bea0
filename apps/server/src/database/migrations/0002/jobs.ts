import type { Step } from '../statement';

export const jobs: Step[] = [
  `create table jobs (
    id text primary key,
    kind text not null,
    "subjectId" text not null,
    "facilityId" text not null references facilities (id),
    details text not null,
    "touchesFrom" text,
    "dueSince" bigint not null,
    "runAt" bigint,
    lease text,
    stopped text,
    "createdAt" bigint not null,
    unique (kind, "subjectId"),
    check (("runAt" is null) <> (stopped is null))
  )`,
  `create index jobs_due on jobs ("runAt") where "runAt" is not null`,
  `create index jobs_stopped on jobs ("facilityId") where stopped is not null`,
  `insert into jobs (id, kind, "subjectId", "facilityId", details, "dueSince", "runAt", "createdAt")
    select id, type, id, "facilityId", 'null', "recheckAt", "recheckAt", "createdAt"
    from payments where "recheckAt" is not null`,
  `drop index payments_in_doubt`,
  `alter table payments drop column "recheckAt"`,
  `alter table payments add column "droppedAt" bigint`,
];
