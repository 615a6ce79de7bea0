import type { Step } from '../statement';

/** Every earlier sale was paid at once and credited to one instructor or none, so only its kind is worked out. */
export const partPayments: Step[] = [
  `alter table memberships add column owed bigint not null default 0 check (owed >= 0)`,
  `alter table memberships add column "writtenOff" bigint not null default 0
    constraint refunds_within_paid check ("writtenOff" >= 0 and "refundedValue" + owed + "writtenOff" <= value)`,
  `create index passes_owing on memberships ("facilityId", id) where owed > 0`,
  `alter table payments add column "saleId" text references payments (id) deferrable initially deferred`,
  `alter table payments add column shares text`,
  `alter table payments add column renewal integer not null default 0`,
  `alter table payments add column "renewalStated" integer not null default 0`,
  `create index payments_by_sale on payments ("saleId") where "saleId" is not null`,
  `create table "writeOffs" (
    id text primary key,
    "saleId" text not null references payments (id),
    amount bigint not null check (amount > 0),
    reason text not null,
    "createdBy" text not null references users (id),
    "createdAt" bigint not null
  )`,
  `create index write_offs_by_sale on "writeOffs" ("saleId")`,
  `drop index sales_by_time`,
  `update payments set renewal = 1 where type = 'purchase' and status in ('paid', 'voided') and exists (
    select 1 from memberships as held
    left join payments as sold on sold.id = held."purchaseId" and held.origin in ('app', 'desk')
    where held."memberId" = payments."memberId" and held.id <> payments."membershipId"
      and held.kind <> 'oneTime' and held.state <> 'voided'
      and (held.origin = 'carriedOver'
        or (coalesce(sold."paidAt", held."createdAt"), held.id) < (payments."paidAt", payments."membershipId")))`,
  // A draft reads a month's sales from this alone.
  `create index sales_by_time on payments ("facilityId", "paidAt", id, "instructorId", amount, renewal, shares)
    where type = 'purchase' and status = 'paid'`,
];
