import type { Step } from '../statement';

const IS_OTHER = `case when "memberContacts"."localDigits" is not null and "memberContacts".contact
  <> coalesce((select phone from members where id = "memberContacts"."memberId"), '') then 1 else 0 end`;

const refresh = (contacts: string): string =>
  `update "memberContacts" set "isOtherNumber" = ${IS_OTHER} where ${contacts} and "isOtherNumber" <> ${IS_OTHER}`;

const EVENTS = [
  ['contact_added', 'insert on "memberContacts"', 'new."memberId"'],
  ['contact_altered', 'update of contact, "localDigits" on "memberContacts"', 'new."memberId"'],
  ['phone_altered', 'update of phone on members', 'new.id'],
];

export const memberLookups: Step[] = [
  // Most contacts repeat their member's phone, which a search has just read. It need only read the others.
  'alter table "memberContacts" add column "isOtherNumber" integer not null default 0',
  refresh('true'),
  ...EVENTS.map(([name, event, memberId]): Step => {
    const update = refresh(`"memberId" = ${memberId}`);
    return {
      sqlite: [`create trigger ${name} after ${event} begin ${update}; end`],
      postgres: [
        `create function ${name}() returns trigger language plpgsql as $$ begin ${update}; return null; end $$`,
        `create trigger ${name} after ${event} for each row execute function ${name}()`,
      ],
    };
  }),
  'drop index member_contacts_by_facility',
  'create index member_contacts_by_facility on "memberContacts" ("facilityId", contact, "memberId")',
  `create index other_numbers on "memberContacts" ("facilityId", "isOtherNumber", contact, "localDigits", "memberId")
    where "isOtherNumber" = 1`,

  'create index members_by_last_day on members ("facilityId", "heldUntil", "usableUntil", listed, "deletedAt", id)',
  'drop index members_by_joining',
  'create index members_by_joining on members ("facilityId", "joinedAt", "searchName", id)',
  'create index reviews_by_member on reviews ("memberId")',
];
