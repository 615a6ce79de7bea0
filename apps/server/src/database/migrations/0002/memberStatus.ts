import type { Step } from '../statement';

/** Format 1's summary of a member's passes took a used-up one for current. `passEnds` makes today's. */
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
