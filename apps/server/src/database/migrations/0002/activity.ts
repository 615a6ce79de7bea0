import type { Statement, Step } from '../statement';
import { activityFromFormat1 } from './activityFromFormat1';

const REFUSAL = 'Activity cannot be changed';

const appendOnly = (table: string): Statement => ({
  sqlite: ['update', 'delete'].map(
    (event) => `create trigger "${table}_no_${event}" before ${event} on "${table}"
      begin select raise(abort, '${REFUSAL}'); end`,
  ),
  postgres: [
    `create trigger no_change before update or delete or truncate on "${table}"
      execute function refuse_activity_change()`,
  ],
});

export const activity: Step[] = [
  // No foreign keys: an entry outlives what it names, and every booking would pay for the checks.
  `create table activity (
    id text primary key,
    "facilityId" text not null,
    kind text not null,
    details text not null,
    "subjectId" text not null,
    "memberId" text,
    "membershipId" text,
    sessions integer not null,
    "userId" text,
    "byMember" integer not null,
    at bigint not null
  )`,
  `create table "statementActivity" (
    "facilityId" text not null,
    month text not null,
    "instructorId" text not null,
    "activityId" text not null,
    primary key ("facilityId", month, "instructorId", "activityId")
  )`,
  `alter table alerts add column "activityId" text not null default ''`,
  ...activityFromFormat1,
  `drop table changes`,
  // The commonest entry has its booking's id, and is found through that.
  `create index activity_by_member on activity ("memberId", at) where "memberId" is not null and kind <> 'booking.made'`,
  `create index activity_by_subject on activity ("subjectId") where kind <> 'booking.made'`,
  {
    sqlite: [],
    postgres: [
      `create function refuse_activity_change() returns trigger language plpgsql as $$
        begin raise exception '${REFUSAL}'; end $$`,
    ],
  },
  ...['activity', 'statementActivity'].map(appendOnly),

  `alter table "mileageEntries" add column cause text`,
];
