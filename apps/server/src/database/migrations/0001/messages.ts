import type { Statement } from '../statement';

export const messages: Statement[] = [
  `create table reviews (
    id text primary key,
    "bookingId" text not null unique references bookings (id),
    "memberId" text not null references members (id),
    "facilityId" text not null references facilities (id),
    "instructorId" text references instructors (id),
    stars integer not null check (stars between 1 and 5),
    body text not null,
    "createdAt" bigint not null
  )`,
  `create index reviews_by_facility on reviews ("facilityId", "createdAt", stars)`,
  `create index reviews_by_instructor on reviews ("instructorId", "createdAt", stars)`,
  `create table notices (
    id text primary key,
    "facilityId" text not null references facilities (id),
    title text not null,
    body text not null,
    "postedAt" bigint not null
  )`,
  `create index notices_by_facility on notices ("facilityId", "postedAt")`,
  `create table "noticeReads" (
    "noticeId" text not null references notices (id) on delete cascade,
    "userId" text not null references users (id),
    primary key ("noticeId", "userId")
  )`,
  `create table inquiries (
    id text primary key,
    "facilityId" text not null references facilities (id),
    "userId" text not null references users (id),
    name text not null,
    status text not null,
    "updatedAt" bigint not null,
    "replyUnread" integer not null default 0
  )`,
  `create index inquiries_by_facility on inquiries ("facilityId", status, "updatedAt")`,
  `create index inquiries_by_user on inquiries ("userId")`,
  `create table "inquiryMessages" (
    id text primary key,
    "inquiryId" text not null references inquiries (id) on delete cascade,
    "fromStaff" integer not null,
    body text not null,
    "sentAt" bigint not null
  )`,
  `create index messages_by_inquiry on "inquiryMessages" ("inquiryId")`,
  `create table alerts (
    id text primary key,
    "memberId" text not null references members (id),
    "bookingId" text not null references bookings (id),
    kind text not null,
    "createdAt" bigint not null,
    "readAt" bigint
  )`,
  `create index alerts_by_member on alerts ("memberId", "createdAt")`,
];
