import type { Instant } from '@facility/domain/calendar';
import type { Contact } from '@facility/domain/contact';
import { groupBy } from '@facility/domain/settlement/inputs';
import type { Tx } from '../../database/database';
import { takeLocks } from '../../database/locks';
import { getFacility } from '../facilities/facility';
import { mergeMembers } from '../members/mergeMembers';
import { listMemberRecordsAt } from '../members/repository';
import { claimMemberRecord, claimStaffRecords, listFacilitiesAwaiting } from './claimRepository';

/**
 * Gives the user the records that staff made for a contact that the user has just verified. Two member records of one
 * name at one facility become one. Under different names they may be a parent and a child, so staff decide.
 * It takes locks, so call it before writing to the user's row.
 */
export async function claimRecords(tx: Tx, userId: string, contact: Contact, now: Instant): Promise<void> {
  const facilities = await listFacilitiesAwaiting(tx, contact);
  await takeLocks(tx, { facilities, exclusive: true, people: [userId] });
  await claimStaffRecords(tx, userId, contact);
  for (const facilityId of facilities) {
    await claimMemberRecord(tx, facilityId, userId, contact);
    const records = await listMemberRecordsAt(tx, facilityId, userId);
    // The hidden record of a failed checkout joins the first.
    const namesakes = groupBy(records, (record) => (record.listed ? record : records[0])?.searchName);
    for (const [kept, ...others] of namesakes.values()) {
      if (!kept || others.length === 0) continue;
      await mergeMembers(tx, kept, others, { facility: await getFacility(tx, facilityId), userId, now });
    }
  }
}
