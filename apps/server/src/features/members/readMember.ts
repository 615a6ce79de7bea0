import type { Instant } from '@facility/domain/calendar';
import { formatContact, formatPhone } from '@facility/domain/contact';
import { dayAt } from '@facility/domain/zones';
import type { Db } from '../../database/database';
import { fromJson } from '../../database/tables/columns';
import type { Facility } from '../../records/facilities/facility';
import { getLevel } from '../../records/loyalty/repository';
import { isPhone, listContacts } from '../../records/members/contactRepository';
import { readStatuses } from '../../records/members/groupRepository';
import { findMergedInto } from '../../records/members/mergeRepository';
import { getMember } from '../../records/members/repository';
import { shownName } from '../../records/members/shownName';
import { readMemberships } from '../../records/passes/membershipView';
import type { MemberView } from './schemas';

/** A locked month may name a record that has since been merged, so that one's id finds the member too. */
export async function readMember(
  db: Db,
  facility: Facility,
  anyId: string,
  now: Instant,
): Promise<MemberView> {
  const memberId = (await findMergedInto(db, anyId)) ?? anyId;
  const member = await getMember(db, facility.id, memberId);
  const memberships = await readMemberships(db, { memberId }, now);
  const contacts = [...new Set((await listContacts(db, memberId)).map(({ contact }) => contact))];
  return {
    ...member,
    name: shownName(member.name),
    phoneText: member.phone && formatPhone(member.phone),
    level: member.levelId ? await getLevel(db, facility.id, member.levelId) : null,
    status: (await readStatuses(db, facility, [memberId], now)).get(memberId) ?? 'noPass',
    contact: contacts[0] ?? null,
    contacts: contacts.map((value) => ({
      kind: isPhone(value) ? 'phone' : 'email',
      value,
      text: formatContact(value),
    })),
    joinedInApp: member.joinedInApp === 1,
    deleted: member.deletedAt !== null,
    availability: fromJson(member.availability),
    joinedOn: member.joinedAt === null ? null : dayAt(member.joinedAt, facility.timeZone),
    memberships,
  };
}
