import type { Instant } from '@facility/domain/calendar';
import type { Contact } from '@facility/domain/contact';
import type { Tx } from '../../database/database';
import { takeLocks } from '../../database/locks';
import { getFacility } from '../facilities/facility';
import { mergeMembers } from '../members/mergeMembers';
import { listMemberRecordsAt } from '../members/repository';
import { claimMemberRecord, claimStaffRecords, listFacilitiesAwaiting } from './claimRepository';

/**
 * Gives the user the records that staff made for a contact that the user has just verified. Where that makes two
 * member records at one facility, they become one. It takes locks, so call it before writing to the user's row.
 */
export async function claimRecords(tx: Tx, userId: string, contact: Contact, now: Instant): Promise<void> {
  const facilities = await listFacilitiesAwaiting(tx, contact);
  await takeLocks(tx, { facilities, exclusive: true, people: [userId] });
  await claimStaffRecords(tx, userId, contact);
  for (const facilityId of facilities) {
    await claimMemberRecord(tx, facilityId, userId, contact);
    const [kept, ...others] = await listMemberRecordsAt(tx, facilityId, userId);
    if (kept && others.length > 0) {
      await mergeMembers(tx, kept, others, { facility: await getFacility(tx, facilityId), userId, now });
    }
  }
}
