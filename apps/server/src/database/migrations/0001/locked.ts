import type { Statement } from '../statement';

const REFUSAL = 'A locked settlement cannot be changed';

const SEALED = `exists (
  select 1 from "lockedMonths" where "facilityId" = new."facilityId" and month = new.month
)`;
const UNLOCKS = `old."lockedThrough" is not null and coalesce(new."lockedThrough", '') < old."lockedThrough"`;

const sqliteRefusal = (name: string, event: string, table: string, when = '1'): string =>
  `create trigger "${name}" before ${event} on "${table}" when ${when}
    begin select raise(abort, '${REFUSAL}'); end`;

const frozen = (table: string): Statement => ({
  sqlite: [
    sqliteRefusal(`${table}_no_update`, 'update', table),
    sqliteRefusal(`${table}_no_delete`, 'delete', table),
    sqliteRefusal(`${table}_no_addition`, 'insert', table, SEALED),
  ],
  postgres: [
    `create trigger no_change before update or delete or truncate on "${table}"
      execute function refuse_locked_change()`,
    `create trigger no_addition before insert on "${table}"
      for each row execute function refuse_locked_addition()`,
  ],
});

export const locked: Statement[] = [
  `create table "lockedStatements" (
    "facilityId" text not null references facilities (id),
    month text not null,
    "instructorId" text not null references instructors (id),
    total bigint not null,
    payable bigint not null,
    "carriedOut" bigint not null,
    "commissionRules" text not null,
    body text not null,
    primary key ("facilityId", month, "instructorId")
  )`,
  `create table "lockedLists" (
    "facilityId" text not null references facilities (id),
    month text not null,
    list text not null,
    part integer not null,
    items text not null,
    primary key ("facilityId", month, list, part)
  )`,
  `create table "lockedMonths" (
    "facilityId" text not null references facilities (id),
    month text not null,
    income bigint not null,
    expenses bigint not null,
    "lockedBy" text not null references users (id),
    "lockedAt" bigint not null,
    summary text not null,
    primary key ("facilityId", month)
  )`,
  `create table "lockedNames" (
    "personId" text not null,
    "facilityId" text not null references facilities (id),
    month text not null,
    name text,
    primary key ("facilityId", month, "personId")
  )`,
  `create table payouts (
    "facilityId" text not null,
    month text not null,
    "instructorId" text not null,
    "paidOn" text not null,
    "markedBy" text not null references users (id),
    "markedAt" bigint not null,
    primary key ("facilityId", month, "instructorId"),
    foreign key ("facilityId", month, "instructorId")
      references "lockedStatements" ("facilityId", month, "instructorId")
  )`,
  {
    sqlite: [sqliteRefusal('no_unlock', 'update of "lockedThrough"', 'facilities', UNLOCKS)],
    postgres: [
      `create function refuse_locked_change() returns trigger language plpgsql as $$
        begin raise exception '${REFUSAL}'; end $$`,
      `create function refuse_locked_addition() returns trigger language plpgsql as $$
        begin
          if ${SEALED} then raise exception '${REFUSAL}'; end if;
          return new;
        end $$`,
      `create trigger no_unlock before update of "lockedThrough" on facilities
        for each row when (${UNLOCKS}) execute function refuse_locked_change()`,
    ],
  },
  ...['lockedStatements', 'lockedLists', 'lockedMonths'].map(frozen),
  // A draft reads visit values and a month's sales from these alone.
  `create index visit_values on memberships (id, "visitValue")`,
  `create index sales_by_time on payments ("facilityId", "paidAt", id, "instructorId", amount)
    where type = 'purchase' and status = 'paid'`,
  `create index refunds_by_time on payments ("facilityId", "paidAt") where type = 'refund' and status = 'paid'`,
];
