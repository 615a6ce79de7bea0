import type { Step } from '../statement';

export const payout: Step[] = [
  `create table advances (
    id text primary key,
    "facilityId" text not null references facilities (id),
    "instructorId" text not null references instructors (id),
    month text not null,
    amount bigint not null check (amount <> 0),
    "paidOn" text not null,
    "createdBy" text not null references users (id),
    "createdAt" bigint not null
  )`,
  `create index advances_by_month on advances ("facilityId", month)`,
  `create table "bankAccounts" (
    "instructorId" text primary key references instructors (id) on delete cascade,
    "facilityId" text not null references facilities (id),
    bank text not null,
    number text not null,
    holder text not null,
    "changedAt" bigint not null
  )`,
];
