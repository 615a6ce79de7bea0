import type { Instant } from '@facility/domain/calendar';
import type { MemberSearch } from '@facility/domain/passes/memberSearch';
import { expressionBuilder, sql } from 'kysely';
import type { Expression, SqlBool } from 'kysely';
import type { Db } from '../../database/database';
import { contains } from '../../database/expressions';
import type { Tables } from '../../database/tables';
import { isCurrentAt } from '../../records/members/groupRepository';
import type { Place } from '../../records/members/groupRepository';
import type { Pass } from '../../records/passes/repository';

const eb = expressionBuilder<Tables, 'members'>();

/** A record's other phone numbers are searched from four digits on, as fewer match most of them. */
export function matchesSearch(
  facilityId: string,
  { words, localDigits = '', international = [], email }: MemberSearch,
): Expression<SqlBool> {
  const numbers = [
    ...(localDigits.length >= 4 ? [contains('memberContacts.localDigits', localDigits)] : []),
    ...international.filter((start) => start.length > 4).map((start) => contains('contact', start)),
  ];
  const holders = (matching: Expression<SqlBool>): Expression<unknown> =>
    sql`(select "memberId" from "memberContacts" where "facilityId" = ${facilityId} and ${matching})`;
  const byNumber = holders(sql`"isOtherNumber" = 1 and ${eb.or(numbers)}`);
  return eb.or([
    eb.and(words.map((word) => contains('members.searchName', word))),
    ...(localDigits ? [contains('members.localDigits', localDigits)] : []),
    ...international.map((start) => contains('members.phone', start)),
    // Most often there is none, and then no member need be looked for among them.
    ...(numbers.length > 0 ? [sql<SqlBool>`(exists ${byNumber} and members.id in ${byNumber})`] : []),
    ...(email ? [sql<SqlBool>`members.id in ${holders(contains('contact', email))}`] : []),
  ]);
}

export const hasLevel = (levelId: string): Expression<SqlBool> => eb('members.levelId', '=', levelId);

export type PassSummary = Pick<Pass, 'id' | 'memberId' | 'name' | 'remainingSessions' | 'endsOn'>;

/** The one that ends last comes first. */
export const listCurrentPasses = (
  db: Db,
  facility: Place,
  memberIds: string[],
  now: Instant,
): Promise<PassSummary[]> =>
  memberIds.length === 0
    ? Promise.resolve([])
    : db
        .selectFrom('memberships as p')
        .select(['id', 'memberId', 'name', 'remainingSessions', 'endsOn'])
        .where('memberId', 'in', memberIds)
        .where(isCurrentAt(facility, now))
        .orderBy('endsOn', 'desc')
        .execute();
