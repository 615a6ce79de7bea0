import type { Instant } from '@facility/domain/calendar';
import { lastFourDigits } from '@facility/domain/contact';
import { conflict } from '@facility/domain/refusal';
import { searchNameOf } from '@facility/domain/passes/memberSearch';
import type { Tx } from '../../database/database';
import { newId } from '../../database/ids';
import { personKey, takeLocks } from '../../database/locks';
import { getUser } from '../account/repository';
import { assertNotClosed, lockFacility } from '../facilities/facility';
import type { Facility } from '../facilities/facility';
import { findMemberRecord, getMember, insertMember, updateMember } from './repository';
import type { Member } from './repository';

export const nameColumns = (name: string): Pick<Member, 'name' | 'searchName'> => ({
  name,
  searchName: searchNameOf(name),
});

export const phoneColumns = (phone: string | null): Pick<Member, 'phone' | 'phoneLast4'> => ({
  phone,
  phoneLast4: phone && lastFourDigits(phone),
});

/** Their contact is their own, and staff never see it. */
export const joinedInApp = ({ userId, contact }: Member): boolean => userId !== null && contact === null;

/** A new record stays hidden from staff until `issuePass` gives it a pass. Takes the person's lock. */
export async function ensureMemberRecord(
  tx: Tx,
  facilityId: string,
  userId: string,
  now: Instant,
): Promise<Member> {
  await takeLocks(tx, { people: [userId] });
  const existing = await findMemberRecord(tx, facilityId, userId);
  if (existing?.listed) return existing;

  const user = await getUser(tx, userId);
  const details = {
    ...nameColumns(user.name),
    ...phoneColumns(user.phone ?? user.kioskPhone),
    availability: user.availability,
  };
  if (existing) {
    await updateMember(tx, existing.id, details);
    return { ...existing, ...details };
  }
  return insertMember(tx, {
    ...details,
    id: newId(),
    facilityId,
    userId,
    inflowSource: 'app',
    listed: 0,
    createdAt: now,
  });
}

export function assertNotDeleted(member: Member, field?: string): void {
  if (member.deletedAt !== null)
    throw conflict('memberDeleted', 'This member has deleted their account.', field);
}

/** How a write to a member's record, or giving them a pass, begins. */
export async function lockMember(tx: Tx, facilityId: string, memberId: string): Promise<Facility> {
  const facility = await lockFacility(tx, facilityId);
  assertNotClosed(facility);
  await takeLocks(tx, { people: [personKey(await getMember(tx, facilityId, memberId, 'memberId'))] });
  assertNotDeleted(await getMember(tx, facilityId, memberId), 'memberId');
  return facility;
}
