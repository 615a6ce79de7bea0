import type { Statement } from '../statement';

export const payments: Statement[] = [
  `create table payments (
    id text primary key,
    "facilityId" text not null references facilities (id),
    "memberId" text not null references members (id),
    "membershipId" text references memberships (id),
    "passName" text not null,
    type text not null,
    status text not null,
    amount bigint not null check (amount >= 0),
    method text not null,
    "providerRef" text,
    "instructorId" text references instructors (id),
    "refundOf" text references payments (id),
    "refundedAmount" bigint not null default 0,
    "endsPass" integer not null default 0,
    "couponDiscount" bigint not null default 0,
    "mileageUsed" bigint not null default 0,
    "mileageEarned" bigint not null default 0,
    reason text,
    "idempotencyKey" text,
    "createdBy" text not null references users (id),
    "createdAt" bigint not null,
    "paidAt" bigint,
    "recheckAt" bigint,
    unique ("createdBy", "idempotencyKey"),
    check (status <> 'paid' or "paidAt" is not null),
    constraint refunds_within_purchase check ("refundedAmount" between 0 and amount)
  )`,
  `create index payments_by_time on payments ("facilityId", "paidAt")`,
  `create index payments_by_member on payments ("memberId")`,
  `create index payments_by_purchase on payments ("refundOf") where "refundOf" is not null`,
  `create index payments_in_doubt on payments ("recheckAt") where "recheckAt" is not null`,
  `create table holds (
    "paymentId" text primary key references payments (id),
    "memberId" text not null references members (id),
    "sessionId" text references sessions (id),
    offer text not null
  )`,
  `create table coupons (
    id text primary key,
    "facilityId" text not null references facilities (id),
    name text not null,
    "memberId" text references members (id),
    "levelId" text references levels (id),
    "discountBasisPoints" integer,
    "discountAmount" bigint,
    "expiresOn" text not null,
    "createdAt" bigint not null,
    "archivedAt" bigint,
    check (("memberId" is null) <> ("levelId" is null)),
    check (("discountBasisPoints" is null) <> ("discountAmount" is null))
  )`,
  `create index coupons_by_member on coupons ("memberId")`,
  `create index coupons_by_level on coupons ("levelId")`,
  `create table "couponUses" (
    "couponId" text not null references coupons (id),
    "memberId" text not null references members (id),
    "paymentId" text not null unique references payments (id),
    "usedAt" bigint not null,
    primary key ("couponId", "memberId")
  )`,
  `create table "mileageEntries" (
    id text primary key,
    "memberId" text not null references members (id),
    delta bigint not null,
    reason text not null,
    "paymentId" text references payments (id),
    at bigint not null
  )`,
  `create index mileage_by_member on "mileageEntries" ("memberId", at)`,
];
