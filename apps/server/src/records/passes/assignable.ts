import { isDay } from '@facility/domain/calendar';
import type { Day } from '@facility/domain/calendar';
import { assertNotOver } from '@facility/domain/passes/adjust';
import { lastValidDay } from '@facility/domain/passes/status';
import { conflict, invalid } from '@facility/domain/refusal';
import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';
import { getPassType } from '../catalog/repository';

export function assertEndsInRange(endsOn: Day, field: string): void {
  if (!isDay(endsOn)) throw invalid('endsTooLate', field);
}

/** A sale that is typed in late may be of a pass that has run out since, but not of one that was over when it was paid. */
export function assertFirstDay(passType: Row<'passTypes'>, startsOn: Day, paidOn: Day): void {
  const endsOn = lastValidDay(passType, startsOn);
  assertEndsInRange(endsOn, 'startsOn');
  assertNotOver(endsOn, paidOn, 'startsOn');
}

export async function getPassTypeOnSale(
  db: Db,
  facilityId: string,
  passTypeId: string,
): Promise<Row<'passTypes'>> {
  const passType = await getPassType(db, facilityId, passTypeId);
  if (passType.archivedAt !== null) {
    throw conflict({ code: 'passArchived', name: passType.name }, 'passTypeId');
  }
  return passType;
}
