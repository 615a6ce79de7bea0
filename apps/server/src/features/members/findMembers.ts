import { formatPhone } from '@facility/domain/contact';
import { readMemberSearch } from '@facility/domain/passes/memberSearch';
import type { Expression, SqlBool } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Db } from '../../database/database';
import type { StaffActor } from '../../http/access';
import { id, text } from '../../http/fields';
import { readCursor, toPage } from '../../http/paging';
import type { Page, PageRequest } from '../../http/paging';
import { listLevels } from '../../records/loyalty/repository';
import { matchesFilter, readStatuses, visibleAt } from '../../records/members/groupRepository';
import { hasLevel, listCurrentPasses, listMembers, matchesSearch } from './repository';
import type { ListedMember } from './repository';
import type { MemberName, MemberQuery, MemberRow, SearchQuery } from './schemas';

const position = z.tuple([text(2000), id]);

async function readPage(
  db: Db,
  conditions: Expression<SqlBool>[],
  { cursor, limit }: PageRequest,
): Promise<Page<ListedMember>> {
  const rows = await listMembers(db, conditions, readCursor(cursor, position), limit + 1);
  return toPage(rows, limit, (member) => [member.searchName, member.id]);
}

export async function findMembers(
  { database: { db }, clock }: Context,
  { facility }: StaffActor,
  query: MemberQuery,
): Promise<Page<MemberRow>> {
  const now = clock.now();
  const conditions = [visibleAt(facility.id), matchesSearch(facility.id, readMemberSearch(query.search))];
  if (query.levelId) conditions.push(hasLevel(query.levelId));
  if (query.status) conditions.push(matchesFilter(query.status, facility, now));
  const { items, nextCursor } = await readPage(db, conditions, query);

  const levels = await listLevels(db, facility.id);
  const ids = items.map((member) => member.id);
  const statuses = await readStatuses(db, facility, ids, now);
  const current = await listCurrentPasses(db, facility, ids, now);
  return {
    nextCursor,
    items: items.map((member) => ({
      ...member,
      phoneText: member.phone && formatPhone(member.phone),
      level: levels.find((level) => level.id === member.levelId) ?? null,
      status: statuses.get(member.id) ?? 'noPass',
      pass: current.find((pass) => pass.memberId === member.id) ?? null,
    })),
  };
}

/** An instructor gets what adding someone to a roster needs: a few names that match a typed name. */
export async function findMemberNames(
  { database: { db } }: Context,
  { facility, isOperator }: StaffActor,
  query: SearchQuery,
): Promise<Page<MemberName>> {
  const search = readMemberSearch(query.search);
  if (isOperator) return readPage(db, [visibleAt(facility.id), matchesSearch(facility.id, search)], query);
  const { words } = search;
  const conditions = [visibleAt(facility.id), matchesSearch(facility.id, { words })];
  const members = words.length > 0 ? await listMembers(db, conditions, undefined, 20) : [];
  return { items: members.map((member) => ({ ...member, phoneLast4: null })), nextCursor: null };
}
