import { isDay } from '@facility/domain/calendar';
import type { Day, Instant } from '@facility/domain/calendar';
import { assertNotOver } from '@facility/domain/passes/adjust';
import { lastValidDay } from '@facility/domain/passes/status';
import { conflict, invalid } from '@facility/domain/refusal';
import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';
import { availabilityOfRow } from '../catalog/onSale';
import { getPassType, listClassTypeRows } from '../catalog/repository';
import { isFirstTimer } from './firstTimerRepository';

export function assertEndsInRange(endsOn: Day, field: string): void {
  if (!isDay(endsOn)) throw invalid('endsTooLate', field);
}

/** A sale that is typed in late may be of a pass that has run out since, but not of one that was over when it was paid. */
export function assertFirstDay(passType: Row<'passTypes'>, startsOn: Day, paidOn: Day): void {
  const endsOn = lastValidDay(passType, startsOn);
  assertEndsInRange(endsOn, 'startsOn');
  assertNotOver(endsOn, paidOn, 'startsOn');
}

interface Buyer {
  /** Absent for someone who has no record there yet. */
  memberId: string | undefined;
  now: Instant;
}

/** Every sale asks this, after it has locked the buyer. The app is told nothing of a pass that is not public. */
export async function assertSoldTo(
  db: Db,
  passType: Row<'passTypes'>,
  where: 'app' | 'desk',
  { memberId, now }: Buyer,
): Promise<void> {
  const { name, facilityId, firstTimersOnly } = passType;
  const availability = availabilityOfRow(passType, await listClassTypeRows(db, facilityId));
  if (where === 'app' && availability !== 'everywhere') throw conflict('notOnSale', 'passTypeId');
  if (availability === 'archived') throw conflict({ code: 'passArchived', name }, 'passTypeId');
  if (availability === 'noClass') throw conflict({ code: 'notOnSale.noClass', name }, 'passTypeId');
  if (firstTimersOnly && !(await isFirstTimer(db, memberId, now))) {
    throw conflict({ code: 'firstTimersOnly', name }, 'passTypeId');
  }
}

export async function getPassTypeOnSale(
  db: Db,
  facilityId: string,
  passTypeId: string,
  buyer: Buyer,
): Promise<Row<'passTypes'>> {
  const passType = await getPassType(db, facilityId, passTypeId);
  await assertSoldTo(db, passType, 'desk', buyer);
  return passType;
}
