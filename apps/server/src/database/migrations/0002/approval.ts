import type { Statement } from '../statement';

export const approval: Statement[] = [
  // The default is what approves the facilities of format 1.
  `alter table facilities add column approval text not null default 'approved'`,
  `alter table facilities add column "suspensionReason" text`,
  `alter table photos add column "hiddenAt" bigint`,
  `alter table reviews add column "hiddenAt" bigint`,
  `drop index reviews_by_facility`,
  `drop index reviews_by_instructor`,
  `create index reviews_by_facility on reviews ("facilityId", "hiddenAt", "createdAt", stars)`,
  `create index reviews_by_instructor on reviews ("instructorId", "hiddenAt", "createdAt", stars)`,
  `create index hidden_reviews on reviews ("hiddenAt") where "hiddenAt" is not null`,
  `create index hidden_photos on photos ("hiddenAt") where "hiddenAt" is not null`,
  `create table reports (
    id text primary key,
    "userId" text not null references users (id),
    kind text not null,
    "subjectId" text not null,
    "facilityId" text not null references facilities (id),
    reason text not null,
    "createdAt" bigint not null,
    unique ("subjectId", "userId")
  )`,
  `create index reports_by_user on reports ("userId")`,
  `alter table managers add column "offeredAt" bigint`,
  `alter table managers add column "declinedAt" bigint`,
  `alter table instructors add column "declinedAt" bigint`,
  `create index managers_by_contact on managers (contact)`,
  `create index instructors_by_contact on instructors (contact)`,
];
