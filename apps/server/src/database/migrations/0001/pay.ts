import type { Statement } from '../statement';

export const pay: Statement[] = [
  `create table "payRules" (
    id text primary key,
    "facilityId" text not null references facilities (id),
    "instructorId" text not null references instructors (id),
    kind text not null,
    amount bigint,
    "basisPoints" integer,
    threshold bigint,
    "maxHeads" integer,
    "minHeads" integer,
    "countNoShows" integer not null default 0,
    "classTypeIds" text,
    "aboveNetSales" bigint,
    "startsOn" text not null,
    "endsOn" text,
    "plannedEnd" text,
    "createdAt" bigint not null,
    "chainId" text,
    "ownEnd" text,
    check ("startsOn" <= "endsOn")
  )`,
  `create index pay_rules_by_facility on "payRules" ("facilityId", "instructorId")`,
  `create table adjustments (
    id text primary key,
    "facilityId" text not null references facilities (id),
    "instructorId" text not null references instructors (id),
    month text not null,
    amount bigint not null,
    reason text not null,
    "correctsMonth" text,
    "correctsPaymentId" text references payments (id),
    "createdBy" text not null references users (id),
    "createdAt" bigint not null
  )`,
  `create index adjustments_by_month on adjustments ("facilityId", month)`,
  `create table expenses (
    id text primary key,
    "facilityId" text not null references facilities (id),
    month text not null,
    label text not null,
    amount bigint not null
  )`,
  `create index expenses_by_month on expenses ("facilityId", month)`,
  `create table changes (
    id text primary key,
    "facilityId" text not null references facilities (id),
    "instructorId" text references instructors (id),
    month text not null,
    subject text not null,
    "subjectId" text not null,
    "memberId" text references members (id),
    summary text not null,
    "userId" text not null references users (id),
    at bigint not null
  )`,
  `create index changes_by_month on changes ("facilityId", month, "instructorId")`,
  `create index rule_changes_by_instructor on changes ("instructorId", "subjectId") where subject = 'rule'`,
  `create index changes_by_subject on changes ("subjectId")`,
];
