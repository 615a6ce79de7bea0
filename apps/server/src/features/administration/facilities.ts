import { found } from '@facility/domain/refusal';
import type { Database, Db } from '../../database/database';
import { takeLocks } from '../../database/locks';
import { iso } from '../../http/fields';
import { readPage } from '../../http/paging';
import type { Page } from '../../http/paging';
import { saveApproval } from '../../records/facilities/moderationRepository';
import { deleteReports } from '../../records/messages/moderationRepository';
import { listFacilitiesToJudge } from './repository';
import type { OwnedFacility } from './repository';
import type { FacilityFilter, JudgedFacility } from './schemas';

const toView = (row: OwnedFacility): JudgedFacility => ({
  ...row,
  closed: row.closedAt !== null,
  createdAt: iso(row.createdAt),
  ownerContacts: [row.phone, row.email].flatMap((contact) => contact ?? []),
});

export const readFacilitiesToJudge = (db: Db, filter: FacilityFilter): Promise<Page<JudgedFacility>> =>
  readPage(filter, async (part) => (await listFacilitiesToJudge(db, filter, part)).map(toView));

/** Also lifts a suspension. */
export async function approveFacility(database: Database, facilityId: string): Promise<void> {
  const decision = { approval: 'approved', suspensionReason: null } as const;
  found(await database.write((tx) => saveApproval(tx, facilityId, decision)), 'facility');
}

/** Also turns down a waiting facility. Nothing is cancelled or deleted, so approving it again undoes this. */
export const suspendFacility = (database: Database, facilityId: string, reason: string): Promise<void> =>
  database.write(async (tx) => {
    // A booking or a payment that is being written ends first, and every later one finds it suspended.
    await takeLocks(tx, { facilities: [facilityId], exclusive: true });
    found(
      await saveApproval(tx, facilityId, { approval: 'suspended', suspensionReason: reason }),
      'facility',
    );
    await deleteReports(tx, { subjectId: facilityId });
  });
