import type { Instant } from '@facility/domain/calendar';
import { dayAt } from '@facility/domain/zones';
import type { Db } from '../../database/database';
import { fromJson } from '../../database/tables/columns';
import { pageFields, readPage } from '../../http/paging';
import type { Page, PageRequest } from '../../http/paging';
import type { Facility } from '../../records/facilities/facility';
import { getLevel } from '../../records/loyalty/repository';
import { isPhone, listContacts } from '../../records/members/contactRepository';
import { readStatuses } from '../../records/members/groupRepository';
import { findMergedInto } from '../../records/members/mergeRepository';
import { getMember } from '../../records/members/repository';
import { readMemberships } from '../../records/passes/membershipView';
import type { DeskMembershipView } from '../../records/passes/membershipView';
import { toLocalMoment } from '../../records/sessions/sessionView';
import { findLastVisit, findNextBooking, listPassIds, totalPasses } from './pageRepository';
import type { Visit } from './pageRepository';
import type { MemberView } from './schemas';

export async function readMemberPasses(
  db: Db,
  facility: Facility,
  memberId: string,
  now: Instant,
  request: PageRequest,
): Promise<Page<DeskMembershipView>> {
  const { items: ids, nextCursor } = await readPage(request, (part) =>
    listPassIds(db, facility, memberId, now, part),
  );
  const passes = ids.length === 0 ? [] : await readMemberships(db, { memberId, ids }, now);
  return { items: passes.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)), nextCursor };
}

const showVisit = (visit: Visit | undefined, { timeZone }: Facility): MemberView['lastVisit'] =>
  visit ? { ...visit, ...toLocalMoment(visit.startsAt, timeZone) } : null;

/** A locked month may name a record that has since been merged, so that one's id finds the member too. */
export async function readMember(
  db: Db,
  facility: Facility,
  anyId: string,
  now: Instant,
): Promise<MemberView> {
  const memberId = (await findMergedInto(db, anyId)) ?? anyId;
  const member = await getMember(db, facility.id, memberId);
  const firstPage = { limit: pageFields.limit.parse(undefined) };
  const { items: memberships } = await readMemberPasses(db, facility, memberId, now, firstPage);
  const contacts = [...new Set((await listContacts(db, memberId)).map(({ contact }) => contact))];
  return {
    ...member,
    name: member.name,
    phoneText: member.phone,
    level: member.levelId ? await getLevel(db, facility.id, member.levelId) : null,
    status: (await readStatuses(db, facility, [memberId], now)).get(memberId) ?? 'noPass',
    contact: contacts[0] ?? null,
    contacts: contacts.map((value) => ({
      kind: isPhone(value) ? 'phone' : 'email',
      value,
      text: value,
    })),
    joinedInApp: member.joinedInApp === 1,
    deleted: member.deletedAt !== null,
    availability: fromJson(member.availability),
    joinedOn: member.joinedAt === null ? null : dayAt(member.joinedAt, facility.timeZone),
    nextBooking: showVisit(await findNextBooking(db, memberId, now), facility),
    lastVisit: showVisit(await findLastVisit(db, memberId), facility),
    ...(await totalPasses(db, memberId)),
    memberships,
  };
}
