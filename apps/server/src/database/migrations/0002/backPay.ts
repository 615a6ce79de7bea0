import type { Statement } from '../statement';

export const backPay: Statement[] = [
  `alter table adjustments add column "backPay" text`,
  `create table "correctedCommissions" (
    "facilityId" text not null references facilities (id),
    month text not null,
    "instructorId" text not null references instructors (id) on delete cascade,
    "commissionRules" text not null,
    primary key ("facilityId", month, "instructorId")
  )`,
];
