import type { Step } from '../statement';

/** A member's status is read from their passes, where format 1 had triggers keep a summary of them. */
export const memberStatus: Step[] = [
  {
    sqlite: ['drop trigger pass_added', 'drop trigger pass_altered'],
    postgres: ['drop function refresh_passes_end cascade'],
  },
  // `search` makes it again.
  'drop index members_by_name',
  'alter table members drop column "passesEndOn"',
  'alter table members drop column "renewBy"',
  'drop index memberships_by_member',
  'create index memberships_by_member on memberships ("memberId", "endsOn", state, kind)',
];
