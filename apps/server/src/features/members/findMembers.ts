import { readMemberSearch } from '@facility/domain/passes/memberSearch';
import type { MemberSort } from '@facility/domain/passes/memberStatus';
import { dayAt } from '@facility/domain/zones';
import type { Expression, SqlBool } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Db } from '../../database/database';
import type { StaffActor } from '../../http/access';
import { id, text } from '../../http/fields';
import { readCursor, toPage } from '../../http/paging';
import type { Page, PageRequest } from '../../http/paging';
import { listLevels } from '../../records/loyalty/repository';
import { countMembers, matchesFilter, readStatuses, visibleAt } from '../../records/members/groupRepository';
import { isBeyond, listMembers, sortingBy } from './listRepository';
import type { ListedMember, Sorting } from './listRepository';
import { hasLevel, listCurrentPasses, matchesSearch } from './repository';
import type { MemberName, MemberQuery, MemberRow, SearchQuery } from './schemas';

const byName = [text(2000), id] as const;

const POSITIONS: Record<MemberSort, z.ZodType<(string | number)[]>> = {
  name: z.tuple(byName),
  lastDay: z.tuple([text(10), ...byName]),
  joined: z.tuple([z.int(), ...byName]),
};

const ALPHABETICALLY: Sorting = { order: 'asc' };

async function readPage(
  db: Db,
  conditions: Expression<SqlBool>[],
  sorting: Sorting,
  { cursor, limit, sort = 'name' }: PageRequest & { sort?: MemberSort },
): Promise<Page<ListedMember>> {
  const after = readCursor(cursor, POSITIONS[sort]);
  const rows = await listMembers(db, conditions, sorting, { after, limit: limit + 1 });
  return toPage(rows, limit, ({ sortKey, searchName, id }) =>
    sortKey === undefined ? [searchName, id] : [sortKey, searchName, id],
  );
}

async function countAll(
  db: Db,
  conditions: Expression<SqlBool>[],
  { day, order }: Sorting,
  { items, nextCursor }: Page<ListedMember>,
  { cursor, search }: MemberQuery,
): Promise<number> {
  if (!cursor && !nextCursor) return items.length;
  const last = items.at(-1);
  if (cursor || !search || day || !last) return countMembers(db, conditions);
  // A search may have read most names to fill its page, and need not read those again.
  return (
    items.length + (await countMembers(db, [...conditions, isBeyond([last.searchName, last.id], order)]))
  );
}

export async function findMembers(
  { database, clock }: Context,
  { facility }: StaffActor,
  query: MemberQuery,
): Promise<Page<MemberRow> & { total: number }> {
  const now = clock.now();
  const conditions = [visibleAt(facility.id), matchesSearch(facility.id, readMemberSearch(query.search))];
  if (query.levelId) conditions.push(hasLevel(query.levelId));
  if (query.status) conditions.push(matchesFilter(query.status, facility, now));
  const sorting = sortingBy(query.sort, query.order, facility, now);
  const { items, nextCursor, total } = await database.snapshot(async (db) => {
    const page = await readPage(db, conditions, sorting, query);
    return { ...page, total: await countAll(db, conditions, sorting, page, query) };
  });

  const { db } = database;
  const levels = await listLevels(db, facility.id);
  const ids = items.map((member) => member.id);
  const statuses = await readStatuses(db, facility, ids, now);
  const current = await listCurrentPasses(db, facility, ids, now);
  return {
    nextCursor,
    total,
    items: items.map((member) => ({
      ...member,
      phoneText: member.phone,
      level: levels.find((level) => level.id === member.levelId) ?? null,
      status: statuses.get(member.id) ?? 'noPass',
      joinedOn: member.joinedAt === null ? null : dayAt(member.joinedAt, facility.timeZone),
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
  const visible = visibleAt(facility.id);
  if (isOperator) return readPage(db, [visible, matchesSearch(facility.id, search)], ALPHABETICALLY, query);
  const { words } = search;
  const conditions = [visible, matchesSearch(facility.id, { words })];
  const members = words.length > 0 ? await listMembers(db, conditions, ALPHABETICALLY, { limit: 20 }) : [];
  return { items: members.map((member) => ({ ...member, phoneLast4: null })), nextCursor: null };
}
