import type { Statement } from '../statement';

export const scheduleChanges: Statement[] = [
  `create table "scheduleChanges" (
    id text primary key,
    "facilityId" text not null references facilities (id),
    kind text not null,
    "classTypeId" text references "classTypes" (id),
    "firstMonth" text not null,
    sessions integer not null,
    done integer not null default 0,
    "cancelledBookings" integer not null default 0,
    "refundsTickets" integer not null default 1,
    "inBackground" integer not null default 0,
    "userId" text not null references users (id),
    "createdAt" bigint not null,
    "finishedAt" bigint
  )`,
  `create index schedule_changes_by_end on "scheduleChanges" ("facilityId", "finishedAt")`,
  `alter table sessions add column "changeId" text`,
  `create index sessions_changing on sessions ("changeId", "startsAt") where "changeId" is not null`,
  `create table "plannedSessions" (
    id text primary key references sessions (id),
    "changeId" text not null references "scheduleChanges" (id),
    "facilityId" text not null references facilities (id),
    "classTypeId" text not null references "classTypes" (id),
    "instructorId" text references instructors (id),
    "assistantIds" text,
    "spaceId" text references "classTypes" (id),
    "startsAt" bigint not null,
    "endsAt" bigint not null,
    capacity integer not null
  )`,
  `create index planned_sessions_by_time on "plannedSessions" ("facilityId", "startsAt")`,
  `create table "cancelledTickets" (
    "bookingId" text primary key,
    "changeId" text not null references "scheduleChanges" (id),
    "membershipId" text not null,
    "refundId" text
  )`,
  `create index cancelled_tickets_by_change on "cancelledTickets" ("changeId", "refundId")`,
];
