import type { Statement } from '../statement';

export const schedule: Statement[] = [
  `create table sessions (
    id text primary key,
    "facilityId" text not null references facilities (id),
    "classTypeId" text not null references "classTypes" (id),
    "instructorId" text references instructors (id),
    "spaceId" text references "classTypes" (id),
    "seriesId" text,
    "startsAt" bigint not null,
    "endsAt" bigint not null,
    capacity integer not null,
    "bookedCount" integer not null default 0,
    "onDemand" integer not null default 0,
    "createdAt" bigint not null,
    "cancelledAt" bigint,
    unique (id, "startsAt", "endsAt"),
    check ("startsAt" < "endsAt"),
    constraint seats_within_capacity check ("bookedCount" between 0 and capacity)
  )`,
  `create index sessions_by_time on sessions ("facilityId", "startsAt")`,
  `create index sessions_by_instructor on sessions ("instructorId", "startsAt")`,
  `create index sessions_by_series on sessions ("seriesId", "startsAt") where "seriesId" is not null`,
  `create table bookings (
    id text primary key,
    "facilityId" text not null references facilities (id),
    "sessionId" text not null,
    "startsAt" bigint not null,
    "endsAt" bigint not null,
    "memberId" text not null references members (id),
    "membershipId" text not null references memberships (id),
    status text not null,
    "checkInAt" bigint,
    "checkInMethod" text,
    "markedBy" text references users (id),
    "createdAt" bigint not null,
    "cancelledAt" bigint,
    foreign key ("sessionId", "startsAt", "endsAt") references sessions (id, "startsAt", "endsAt") on update cascade
  )`,
  `create unique index one_seat_each on bookings ("sessionId", "memberId") where status <> 'cancelled'`,
  `create index bookings_by_session on bookings ("sessionId", status, "memberId", "membershipId")`,
  `create index bookings_by_member on bookings ("memberId", "endsAt")`,
];
