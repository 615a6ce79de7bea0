import type { Step } from '../statement';

export const messages: Step[] = [
  // SQLite cannot make a column optional, so the table is made again.
  `create table "earlierAlerts" as select * from alerts`,
  `drop table alerts`,
  `create table alerts (
    id text primary key,
    "facilityId" text not null references facilities (id),
    "actionId" text not null,
    audience text not null,
    "recipientId" text not null,
    kind text not null,
    "activityId" text,
    details text,
    "bookingId" text,
    "createdAt" bigint not null,
    "readAt" bigint,
    seen integer not null default 0,
    delivery text not null,
    tries integer not null default 0
  )`,
  `insert into alerts (id, "facilityId", "actionId", audience, "recipientId", kind, "activityId", "bookingId",
      "createdAt", "readAt", seen, delivery)
    select a.id, m."facilityId", a.id, 'member', a."memberId", a.kind, a."activityId", a."bookingId",
      a."createdAt", a."readAt", case when a."readAt" is null or m."userId" is null then 0 else 1 end, 'notSent'
    from "earlierAlerts" a join members m on m.id = a."memberId"`,
  `drop table "earlierAlerts"`,
  `create index alerts_by_recipient on alerts ("recipientId", "actionId")`,
  `create index alerts_by_facility on alerts ("facilityId", id)`,
  `create index alerts_not_sent on alerts ("facilityId", id) where delivery <> 'sentIfWanted'`,
  `create index jobs_by_subject on jobs ("subjectId")`,
  `create index alerts_waiting on alerts ("actionId", tries, id) where delivery = 'waiting'`,

  `create table "stoppedContacts" (
    "contactHash" text not null,
    source text not null,
    primary key ("contactHash", source)
  )`,
  `alter table users add column "messagesOff" integer not null default 0`,
];
