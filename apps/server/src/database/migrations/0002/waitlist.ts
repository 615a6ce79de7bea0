import type { Statement } from '../statement';

export const waitlist: Statement[] = [
  `create table waitlist (
    id text primary key,
    "facilityId" text not null references facilities (id),
    "sessionId" text not null references sessions (id) on delete cascade,
    turn integer not null,
    "memberId" text not null references members (id) on delete cascade,
    "membershipId" text not null references memberships (id) on delete cascade,
    "joinedBy" text not null references users (id),
    "toldOfSeat" integer not null default 0,
    "createdAt" bigint not null,
    unique ("sessionId", turn),
    unique ("memberId", "sessionId")
  )`,
  `create index waitlist_by_pass on waitlist ("membershipId")`,
  `create index waitlist_by_account on waitlist ("joinedBy")`,
  `alter table bookings add column forfeited integer not null default 0 check (forfeited = 0 or status = 'cancelled')`,
  `create index bookings_forfeited on bookings ("facilityId", "startsAt") where forfeited = 1`,
  `alter table bookings add column declinable integer not null default 0`,
  `alter table facilities add column "bookAheadDays" integer`,
  `alter table facilities add column "classesPerDay" integer`,
];
