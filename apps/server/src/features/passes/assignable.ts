import { isDay } from '@facility/domain/calendar';
import type { Day } from '@facility/domain/calendar';
import { conflict, invalid } from '@facility/domain/refusal';
import type { Db, Tx } from '../../database/database';
import { personKey, takeLocks } from '../../database/locks';
import type { Row } from '../../database/tables';
import { assertNotClosed, lockFacility } from '../facilities/facility';
import type { Facility } from '../facilities/facility';
import { assertNotDeleted } from '../members/memberRecord';
import { getMember } from '../members/repository';
import { lastValidDay } from './issuePass';
import { getPassType } from './repository';

/** How a write to a member's record, or giving them a pass, begins. */
export async function lockMember(tx: Tx, facilityId: string, memberId: string): Promise<Facility> {
  const facility = await lockFacility(tx, facilityId);
  assertNotClosed(facility);
  await takeLocks(tx, { people: [personKey(await getMember(tx, facilityId, memberId, 'memberId'))] });
  assertNotDeleted(await getMember(tx, facilityId, memberId), 'memberId');
  return facility;
}

export function assertEndsInRange(endsOn: Day, field: string): void {
  if (!isDay(endsOn)) throw invalid('endsTooLate', 'The pass would end after 2099. Check the year.', field);
}

export async function getPassTypeOnSale(
  db: Db,
  facilityId: string,
  passTypeId: string,
  startsOn: Day,
): Promise<Row<'passTypes'>> {
  const passType = await getPassType(db, facilityId, passTypeId);
  if (passType.archivedAt !== null) {
    throw conflict('passArchived', `${passType.name} is archived. Restore it to sell it.`, 'passTypeId');
  }
  assertEndsInRange(lastValidDay(passType, startsOn), 'startsOn');
  return passType;
}
