import type { Day } from '@facility/domain/calendar';
import { firstDayFor, firstDayOfChange, renewalsOf } from '@facility/domain/passes/renewal';
import type { HeldCover } from '@facility/domain/passes/renewal';
import type { Db } from '../../database/database';
import { fromJson } from '../../database/tables/columns';
import type { PassOffer } from './issuePass';
import { listPeriodPasses } from './repository';
import type { Pass } from './repository';

export const withCover = (pass: Pass): Pass & HeldCover => ({
  ...pass,
  classTypeIds: fromJson(pass.allowedClassTypeIds),
});

const coverOf = (passType: PassOffer) => ({
  ...passType,
  passTypeId: passType.id,
  classTypeIds: fromJson(passType.allowedClassTypeIds),
});

/** The first day of a pass that is bought on `day`. Renewing early must not waste the days that are left. */
export async function readFirstDay(db: Db, memberId: string, passType: PassOffer, day: Day): Promise<Day> {
  if (passType.kind !== 'period') return day;
  return firstDayFor(coverOf(passType), (await listPeriodPasses(db, memberId, day)).map(withCover), day);
}

export async function readFirstDayOfChange(
  db: Db,
  pass: Pass,
  passType: PassOffer,
  today: Day,
): Promise<Day> {
  const held = await listPeriodPasses(db, pass.memberId, today);
  return firstDayOfChange(coverOf(passType), withCover(pass), held.map(withCover), today);
}

export async function listRenewals(db: Db, pass: Pass, today: Day): Promise<Pass[]> {
  if (pass.kind !== 'period') return [];
  const later = await listPeriodPasses(db, pass.memberId, pass.endsOn);
  return renewalsOf(withCover(pass), later.map(withCover), today);
}
