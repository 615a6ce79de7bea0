import type { Step } from '../statement';

/** A member's status is read from their passes, where format 1 had triggers keep a summary of them. */
export const memberStatus: Step[] = [
  {
    sqlite: ['drop trigger pass_added', 'drop trigger pass_altered'],
    postgres: ['drop function refresh_passes_end cascade'],
  },
  'drop index members_by_name',
  'alter table members drop column "passesEndOn"',
  'alter table members drop column "renewBy"',
  // Holds every column that the list searches or filters on, so that a scan reads no rows.
  'create index members_by_name on members ("facilityId", "searchName", id, listed, "deletedAt", phone, "levelId")',
  'drop index memberships_by_member',
  'create index memberships_by_member on memberships ("memberId", "endsOn", state, kind)',
];
