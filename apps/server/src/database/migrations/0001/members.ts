import type { Statement } from '../statement';

const REFRESH_PASSES_END = `update members set ("passesEndOn", "renewBy") = (
    select max(case when state = 'active' then "endsOn" else '' end),
      max(case when state = 'active' and kind <> 'oneTime' then "endsOn" end)
    from memberships where "memberId" = new."memberId" and state <> 'voided'
  ) where id = new."memberId"`;

const keepPassesEndInStep: Statement = {
  sqlite: [
    `create trigger pass_added after insert on memberships begin ${REFRESH_PASSES_END}; end`,
    `create trigger pass_altered after update of state, "endsOn" on memberships begin ${REFRESH_PASSES_END}; end`,
  ],
  postgres: [
    `create function refresh_passes_end() returns trigger language plpgsql
      as $$ begin ${REFRESH_PASSES_END}; return null; end $$`,
    `create trigger pass_written after insert or update of state, "endsOn" on memberships
      for each row execute function refresh_passes_end()`,
  ],
};

export const members: Statement[] = [
  `create table levels (
    id text primary key,
    "facilityId" text not null references facilities (id),
    name text not null,
    rank integer not null,
    "mileageBasisPoints" integer not null,
    "archivedAt" bigint
  )`,
  `create index levels_by_facility on levels ("facilityId")`,
  `create table members (
    id text primary key,
    "facilityId" text not null references facilities (id),
    "userId" text references users (id),
    name text not null,
    contact text,
    phone text,
    "phoneLast4" text,
    "searchName" text not null,
    "levelId" text references levels (id),
    "inflowSource" text not null,
    availability text not null default '[]',
    mileage bigint not null default 0,
    listed integer not null default 1,
    "joinedAt" bigint,
    "passesEndOn" text,
    "renewBy" text,
    "createdAt" bigint not null,
    "deletedAt" bigint,
    "mergedInto" text references members (id) deferrable initially deferred,
    unique (contact, "facilityId")
  )`,
  `create index members_by_user on members ("userId", "facilityId")`,
  // Holds every column that the list searches or filters on, so that a scan reads no rows.
  `create index members_by_name
    on members ("facilityId", "searchName", id, listed, "deletedAt", phone, contact, "levelId", "passesEndOn", "renewBy")`,
  `create index members_by_merger on members ("mergedInto") where "mergedInto" is not null`,
  `create index members_by_last4 on members ("facilityId", "phoneLast4")`,
  `create index members_by_joining on members ("facilityId", "joinedAt")`,
  // "purchaseId" has no foreign key because payments point here, and a cycle would leave no order to insert in.
  `create table memberships (
    id text primary key,
    "facilityId" text not null references facilities (id),
    "memberId" text not null references members (id),
    "passTypeId" text not null references "passTypes" (id),
    name text not null,
    kind text not null,
    "allowedClassTypeIds" text not null,
    terms text not null,
    "totalSessions" integer,
    "remainingSessions" integer,
    "totalDays" integer,
    "startsOn" text not null,
    "endsOn" text not null,
    state text not null default 'active',
    origin text not null,
    "previousId" text references memberships (id) deferrable initially deferred,
    "purchaseId" text,
    value bigint not null check (value >= 0),
    "visitValue" bigint not null check ("visitValue" >= 0),
    "movedValue" bigint not null default 0,
    "refundedValue" bigint not null default 0,
    "idempotencyKey" text,
    "createdAt" bigint not null,
    "endedAt" bigint,
    constraint refunds_within_pass check ("refundedValue" between 0 and value),
    constraint balance_within_pass check ("remainingSessions" between 0 and "totalSessions")
  )`,
  `create index memberships_by_member on memberships ("memberId", "endsOn")`,
  `create index memberships_by_end on memberships ("facilityId", "endsOn")`,
  `create index memberships_by_predecessor on memberships ("previousId") where "previousId" is not null`,
  `create index memberships_by_purchase on memberships ("purchaseId")`,
  `create unique index memberships_by_key on memberships ("facilityId", "idempotencyKey")
    where "idempotencyKey" is not null`,
  keepPassesEndInStep,
  `create table freezes (
    id text primary key,
    "membershipId" text not null references memberships (id),
    "startsOn" text not null,
    "endsOn" text not null,
    "createdAt" bigint not null,
    check ("startsOn" <= "endsOn")
  )`,
  `create index freezes_by_membership on freezes ("membershipId")`,
  `create index freezes_by_end on freezes ("endsOn", "startsOn", "membershipId")`,
];
