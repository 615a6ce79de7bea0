import { isDay } from '@facility/domain/calendar';
import type { Day } from '@facility/domain/calendar';
import { lastValidDay } from '@facility/domain/passes/status';
import { conflict, invalid } from '@facility/domain/refusal';
import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';
import { getPassType } from '../catalog/repository';

export function assertEndsInRange(endsOn: Day, field: string): void {
  if (!isDay(endsOn)) throw invalid('endsTooLate', field);
}

export async function getPassTypeOnSale(
  db: Db,
  facilityId: string,
  passTypeId: string,
  startsOn: Day,
): Promise<Row<'passTypes'>> {
  const passType = await getPassType(db, facilityId, passTypeId);
  if (passType.archivedAt !== null) {
    throw conflict({ code: 'passArchived', name: passType.name }, 'passTypeId');
  }
  assertEndsInRange(lastValidDay(passType, startsOn), 'startsOn');
  return passType;
}
