import type { Step } from '../statement';

const refresh = (members: string): string => `update members set ("heldUntil", "usableUntil", "lowUntil") = (
    select max(case when state = 'active' then "endsOn" else '' end),
      max(case when state = 'active' and kind <> 'oneTime' and coalesce("remainingSessions", 1) > 0 then "endsOn" end),
      max(case when state = 'active' and kind = 'sessions' and "remainingSessions" <= 2 then "endsOn" end)
    from memberships where "memberId" = members.id and state <> 'voided'
  ) where ${members}`;

const REFRESH_HOLDER = refresh('id = new."memberId"');
const REFRESH_BOTH = refresh('id in (old."memberId", new."memberId")');

/** So that a booking writes to `members` only twice in a pass's life. */
const ON_CHANGE = `after update of "memberId", state, "endsOn", "remainingSessions" on memberships for each row when (
  old."memberId" <> new."memberId" or old.state <> new.state or old."endsOn" <> new."endsOn"
  or (old."remainingSessions" > 0) <> (new."remainingSessions" > 0)
  or (old."remainingSessions" > 2) <> (new."remainingSessions" > 2))`;

/** Filtering, counting and sorting 20,000 members by their passes takes too long if each one's are read. */
export const passEnds: Step[] = [
  'alter table members add column "heldUntil" text',
  'alter table members add column "usableUntil" text',
  'alter table members add column "lowUntil" text',
  refresh('true'),
  {
    sqlite: [
      `create trigger pass_added after insert on memberships begin ${REFRESH_HOLDER}; end`,
      `create trigger pass_altered ${ON_CHANGE} begin ${REFRESH_BOTH}; end`,
      `create trigger pass_removed after delete on memberships begin ${refresh('id = old."memberId"')}; end`,
    ],
    postgres: [
      `create function refresh_pass_ends() returns trigger language plpgsql
        as $$ begin ${REFRESH_BOTH}; return null; end $$`,
      `create trigger pass_added_or_removed after insert or delete on memberships
        for each row execute function refresh_pass_ends()`,
      `create trigger pass_altered ${ON_CHANGE} execute function refresh_pass_ends()`,
    ],
  },
  'drop index members_by_name',
  `create index members_by_name on members ("facilityId", "searchName", id, listed, "deletedAt",
    "heldUntil", "usableUntil", "lowUntil", "joinedAt", "levelId", phone, "localDigits")`,
];
