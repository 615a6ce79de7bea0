import type { Statement } from '../statement';

export const imports: Statement[] = [
  `create table imports (
    id text primary key,
    "facilityId" text not null references facilities (id),
    "userId" text not null references users (id),
    "fileName" text not null,
    state text not null,
    revision integer not null,
    counts text not null,
    batches integer not null,
    "batchesDone" integer not null default 0,
    made text not null default '[]',
    "createdAt" bigint not null
  )`,
  `create index imports_by_facility on imports ("facilityId", id)`,
  `create table "importParts" (
    "importId" text not null references imports (id),
    list text not null,
    position integer not null,
    contacts text not null,
    bytes blob not null,
    primary key ("importId", list, position)
  )`,
  `create table "importedRecords" (
    "importId" text not null references imports (id),
    batch integer not null,
    position integer not null,
    "memberId" text not null,
    "isNewMember" integer not null,
    "membershipId" text,
    "startsOn" text,
    "endsOn" text,
    "wasOnHold" integer not null,
    primary key ("importId", batch, position)
  )`,
  `create index imported_members on "importedRecords" ("memberId", "importId")`,
  `create index imported_passes on "importedRecords" ("membershipId")`,
  `create index imported_on_hold on "importedRecords" ("importId", batch, position) where "wasOnHold" = 1`,
  `create index passes_by_type on memberships ("passTypeId")`,
];
