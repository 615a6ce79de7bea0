// One definition of each group of members, so that a dashboard count equals the list that it opens.
import { addDays, DAY } from '@facility/domain/calendar';
import type { Instant } from '@facility/domain/calendar';
import { EXPIRING_WITHIN_DAYS, NEW_FOR_DAYS } from '@facility/domain/passes/memberStatus';
import type { MemberFilter } from '@facility/domain/passes/memberStatus';
import { dayAt } from '@facility/domain/zones';
import { expressionBuilder } from 'kysely';
import type { Expression, SqlBool } from 'kysely';
import type { Db } from '../../database/database';
import type { Tables } from '../../database/tables';

interface Place {
  id: string;
  timeZone: string;
}

const eb = expressionBuilder<Tables, 'members'>();

export const visibleAt = (facilityId: string): Expression<SqlBool> =>
  eb.and([
    eb('members.facilityId', '=', facilityId),
    eb('members.listed', '=', 1),
    eb('members.deletedAt', 'is', null),
  ]);

/** A condition on `members`. It agrees with `memberStatus`. */
export function matchesFilter(filter: MemberFilter, facility: Place, now: Instant): Expression<SqlBool> {
  const today = dayAt(now, facility.timeZone);
  const horizon = addDays(today, EXPIRING_WITHIN_DAYS);
  const ownPasses = eb
    .selectFrom('memberships')
    .select('memberships.endsOn')
    .whereRef('memberships.memberId', '=', 'members.id');
  const ownValid = ownPasses
    .where('memberships.state', '=', 'active')
    .where('memberships.endsOn', '>=', today);
  const frozenToday = eb
    .selectFrom('freezes')
    .where('freezes.endsOn', '>=', today)
    .where('freezes.startsOn', '<=', today);
  const hasUsable = eb.exists(
    ownValid.where('memberships.id', 'not in', frozenToday.select('freezes.membershipId')),
  );
  const hasHeld = eb.exists(ownPasses.where('memberships.state', '<>', 'voided'));

  switch (filter) {
    case 'active':
      return hasUsable;
    case 'frozen':
      return eb.and([
        eb(
          'members.id',
          'in',
          frozenToday
            .innerJoin('memberships', 'memberships.id', 'freezes.membershipId')
            .select('memberships.memberId')
            .where('memberships.state', '=', 'active'),
        ),
        eb.not(hasUsable),
      ]);
    case 'expired':
      return eb.and([eb.not(eb.exists(ownValid)), hasHeld]);
    case 'noPass':
      return eb.not(hasHeld);
    case 'new':
      return eb('members.joinedAt', '>=', now - NEW_FOR_DAYS * DAY);
    case 'expiring':
      // Someone who has already renewed is not about to lapse, and a ticket is no membership to renew.
      return eb.and([
        eb(
          'members.id',
          'in',
          eb
            .selectFrom('memberships')
            .select('memberships.memberId')
            .where('memberships.facilityId', '=', facility.id)
            .where('memberships.endsOn', '>=', today)
            .where('memberships.endsOn', '<=', horizon)
            .where('memberships.state', '=', 'active')
            .where('memberships.kind', '<>', 'oneTime'),
        ),
        eb.not(
          eb.exists(
            ownValid.where('memberships.endsOn', '>', horizon).where('memberships.kind', '<>', 'oneTime'),
          ),
        ),
      ]);
  }
}

async function countMembers(db: Db, filter: MemberFilter, facility: Place, now: Instant): Promise<number> {
  const { count } = await db
    .selectFrom('members')
    .select(eb.fn.countAll<number>().as('count'))
    .where(visibleAt(facility.id))
    .where(matchesFilter(filter, facility, now))
    .executeTakeFirstOrThrow();
  return count;
}

export const countNewMembers = (db: Db, facility: Place, now: Instant): Promise<number> =>
  countMembers(db, 'new', facility, now);

export const countExpiringMembers = (db: Db, facility: Place, now: Instant): Promise<number> =>
  countMembers(db, 'expiring', facility, now);
