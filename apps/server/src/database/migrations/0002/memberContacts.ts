import type { Step } from '../statement';

const SEVERAL_AT_A_FACILITY = `exists (select 1 from members other
  where other."userId" = members."userId" and other."facilityId" = members."facilityId"
    and other.id <> members.id and other.listed = 1)`;

export const memberContacts: Step[] = [
  `create table "memberContacts" (
    "memberId" text not null references members (id),
    position integer not null,
    "facilityId" text not null references facilities (id),
    contact text not null,
    "opensWith" text not null,
    primary key ("memberId", position)
  )`,
  `create index member_contacts_by_sign_in on "memberContacts" ("opensWith", "memberId")`,
  `create index member_contacts_by_facility on "memberContacts" ("facilityId", contact, "memberId")`,
  `create table "memberAnswers" (
    "userId" text not null references users (id),
    "memberId" text not null references members (id),
    "isMe" integer not null,
    overwritten text,
    primary key ("userId", "memberId")
  )`,
  `create index member_answers_by_member on "memberAnswers" ("memberId")`,
  `alter table members add column "joinedInApp" integer not null default 0`,
  `update members set "joinedInApp" = 1 where "userId" is not null and contact is null`,
  // A record kept its contact when the account changed its own. It opens with today's, and not for the old one's next owner.
  `insert into "memberContacts" ("memberId", position, "facilityId", contact, "opensWith")
    select m.id, 0, m."facilityId", m.contact,
      case when m.contact like '+%' and m.contact not like '%@%' then coalesce(u.phone, u.email, m.contact)
        else coalesce(u.email, u.phone, m.contact) end
    from members m left join users u on u.id = m."userId" where m.contact is not null`,
  // Of several records, any may be a child's, so the app asks.
  `update members set "userId" = null where id in (
    select id from members where "userId" is not null and "joinedInApp" = 0 and ${SEVERAL_AT_A_FACILITY})`,
  `update "memberContacts" set contact = "opensWith"
    where contact <> "opensWith" and "memberId" in (select id from members where "userId" is not null)`,
  // SQLite cannot drop a column that is part of a constraint, so this one stays, empty.
  `update members set contact = null where contact is not null`,

  `alter table bookings add column "bookedBy" text references users (id)`,
  // Staff left a change behind when they added someone to a roster, and nothing when they booked a free slot.
  `update bookings set "bookedBy" = (select "userId" from members where members.id = bookings."memberId")
    where id in (
      select b.id from bookings b join sessions s on s.id = b."sessionId"
      where b.status = 'reserved' and s."onDemand" = 0
      except select "subjectId" from changes where subject = 'attendance')`,
];
