import type { Instant } from '@facility/domain/calendar';
import { conflict } from '@facility/domain/refusal';
import type { Tx } from '../../database/database';
import { newId } from '../../database/ids';
import { personKey, takeLocks } from '../../database/locks';
import { getUser } from '../accounts/repository';
import { assertNotClosed } from '../facilities/approval';
import { lockFacility } from '../facilities/facility';
import type { Facility } from '../facilities/facility';
import { comeBackTo } from './comeBack';
import { checkInNumberOf, nameColumns, phoneColumns } from './ownRepository';
import { getMember, insertMember, updateMember } from './repository';
import type { Member } from './repository';
import { findBuyersRecord } from './sightRepository';

/** A new record stays hidden from staff until `issuePass` gives it a pass. The caller holds the account's lock. */
export async function ensureMemberRecord(
  tx: Tx,
  facilityId: string,
  userId: string,
  now: Instant,
): Promise<Member> {
  const user = await getUser(tx, userId);
  // Or what they buy would be hidden from them.
  await comeBackTo(tx, user, facilityId);
  const existing = await findBuyersRecord(tx, facilityId, userId);
  if (existing?.listed) return existing;

  const details = {
    ...nameColumns(user.name),
    ...phoneColumns(checkInNumberOf(user)),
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
    joinedInApp: 1,
    inflowSource: 'app',
    listed: 0,
    createdAt: now,
  });
}

export const addDeskRecord = (tx: Tx, facilityId: string, name: string, now: Instant): Promise<Member> =>
  insertMember(tx, { ...nameColumns(name), id: newId(), facilityId, inflowSource: 'walkIn', createdAt: now });

export function assertNotDeleted(member: Member, field?: string): void {
  if (member.deletedAt !== null) throw conflict('memberDeleted', field);
}

/** How a write to a member's record, or giving them a pass, begins. */
export async function lockMember(tx: Tx, facilityId: string, memberId: string): Promise<Facility> {
  const facility = await lockFacility(tx, facilityId);
  assertNotClosed(facility);
  await takeLocks(tx, { people: [personKey(await getMember(tx, facilityId, memberId, 'memberId'))] });
  assertNotDeleted(await getMember(tx, facilityId, memberId), 'memberId');
  return facility;
}
