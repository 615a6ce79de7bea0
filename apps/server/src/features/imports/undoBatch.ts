import type { Instant } from '@facility/domain/calendar';
import type { Tx } from '../../database/database';
import { fromJson } from '../../database/tables/columns';
import { listPassTypeRows, savePassType } from '../../records/catalog/repository';
import type { Facility } from '../../records/facilities/facility';
import { takeImportedRecords } from '../../records/imports/repository';
import type { Import } from '../../records/imports/repository';
import { listLevels, saveLevel } from '../../records/loyalty/repository';
import { withdrawMembers } from '../../records/members/bulkRepository';
import { voidPasses } from '../../records/passes/bulkRepository';
import { deriveFromPasses } from '../../records/sales/renewals';
import { inUse } from './draft';
import { isPassTypeHeld, listHeldLevels, listUsed } from './usedRepository';

/** Takes back the last batch that stands. Someone who has used their pass since the undoing began keeps everything. */
export async function undoBatch(
  tx: Tx,
  facility: Facility,
  undoing: Import,
  now: Instant,
): Promise<{ members: number; passes: number }> {
  const batch = undoing.batchesDone - 1;
  const used = new Set((await listUsed(tx, undoing.id, batch)).map(({ id }) => id));
  const records = (await takeImportedRecords(tx, undoing.id, batch)).filter(
    ({ memberId }) => !used.has(memberId),
  );
  const passIds = records.flatMap(({ membershipId }) => membershipId ?? []);
  await voidPasses(tx, passIds, { userId: undoing.userId }, now);
  const membersWho = (isNew: boolean): string[] => [
    ...new Set(
      records.filter(({ isNewMember }) => (isNewMember === 1) === isNew).map(({ memberId }) => memberId),
    ),
  ];
  await withdrawMembers(tx, membersWho(true), now);
  for (const memberId of membersWho(false)) await deriveFromPasses(tx, facility, memberId);
  return { members: membersWho(true).length, passes: passIds.length };
}

/** The pass types and levels that it made, unless somebody else has come to hold one. */
export async function archiveMade(tx: Tx, { facilityId, made }: Import, now: Instant): Promise<void> {
  const wasMade = ({ id }: { id: string }): boolean => fromJson(made).includes(id);
  for (const passType of inUse(await listPassTypeRows(tx, facilityId)).filter(wasMade)) {
    if (!(await isPassTypeHeld(tx, passType.id))) await savePassType(tx, { ...passType, archivedAt: now });
  }
  const levels = inUse(await listLevels(tx, facilityId)).filter(wasMade);
  const held = await listHeldLevels(
    tx,
    facilityId,
    levels.map(({ id }) => id),
  );
  for (const level of levels)
    if (!held.includes(level.id)) await saveLevel(tx, { ...level, archivedAt: now });
}
