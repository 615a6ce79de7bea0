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

/** Those who could sign in. Counting only those who have would tell staff which contacts have an account. */
export const canSignIn = (): Expression<SqlBool> =>
  eb.or([
    eb('members.userId', 'is not', null),
    eb.exists(eb.selectFrom('memberContacts').select('memberId').whereRef('memberId', '=', 'members.id')),
  ]);

/** A condition on `members`. It agrees with `memberStatus`. */
export function matchesFilter(filter: MemberFilter, facility: Place, now: Instant): Expression<SqlBool> {
  const today = dayAt(now, facility.timeZone);
  const livePasses = eb.selectFrom('memberships').where('memberships.state', '=', 'active');
  const ownPasses = livePasses.select('memberships.id').whereRef('memberships.memberId', '=', 'members.id');
  const frozenToday = eb
    .selectFrom('freezes')
    .select('freezes.membershipId')
    .where('freezes.endsOn', '>=', today)
    .where('freezes.startsOn', '<=', today);
  const holdsFrozen = eb(
    'members.id',
    'in',
    livePasses.select('memberships.memberId').where('memberships.id', 'in', frozenToday),
  );
  const holdsUnfrozen = eb.exists(
    ownPasses.where('memberships.endsOn', '>=', today).where('memberships.id', 'not in', frozenToday),
  );
  // CASE fixes the order, so that only the few members with a frozen pass have their passes read.
  const isFrozen = eb.case().when(holdsFrozen).then(eb.not(holdsUnfrozen)).else(eb.lit(false)).end();

  switch (filter) {
    case 'active':
      return eb.and([eb('members.passesEndOn', '>=', today), eb.not(isFrozen)]);
    case 'frozen':
      return isFrozen;
    case 'expired':
      return eb('members.passesEndOn', '<', today);
    case 'noPass':
      return eb('members.passesEndOn', 'is', null);
    case 'new':
      return eb('members.joinedAt', '>=', now - NEW_FOR_DAYS * DAY);
    case 'expiring':
      return eb.between('members.renewBy', today, addDays(today, EXPIRING_WITHIN_DAYS));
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

export const countExpiringMembers = (db: Db, facility: Place, now: Instant): Promise<number> =>
  countMembers(db, 'expiring', facility, now);
