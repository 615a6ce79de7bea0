import type { Step } from '../statement';

/** Format 1 stored when a member's first pass was typed in, and not when it was paid. */
export const joining: Step[] = [
  `update members set "joinedAt" = (
    select case when count(case when p.origin = 'carriedOver' then 1 end) = 0
      then min(coalesce(sale."paidAt", p."createdAt")) end
    from memberships p left join payments sale on sale.id = p."purchaseId" and sale."membershipId" = p.id
    where p."memberId" = members.id and p.state <> 'voided')
  where "joinedAt" is not null`,
];
