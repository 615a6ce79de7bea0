import type { Step } from '../statement';

/** What leaving a facility and deleting an account need. It runs while every record still names its account. */
export const partings: Step[] = [
  `create table departures (
    "userId" text not null references users (id),
    "facilityId" text not null references facilities (id),
    "leftAt" bigint not null,
    phone text,
    email text,
    primary key ("facilityId", "userId")
  )`,
  `create index departures_by_user on departures ("userId", "facilityId")`,
  `alter table instructors add column "accountDeletedAt" bigint`,
  `alter table reviews add column "authorId" text references users (id)`,
  `update reviews set "authorId" = (select "userId" from members where members.id = reviews."memberId")`,
  `create index reviews_by_author on reviews ("authorId")`,
];
