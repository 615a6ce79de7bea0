import type { Day } from '@facility/domain/calendar';
import { firstDayFor, renewalsOf } from '@facility/domain/passes/renewal';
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

/** The first day of a pass that is bought on `day`. Renewing early must not waste the days that are left. */
export async function readFirstDay(db: Db, memberId: string, passType: PassOffer, day: Day): Promise<Day> {
  if (passType.kind !== 'period') return day;
  const sold = { ...passType, passTypeId: passType.id, classTypeIds: fromJson(passType.allowedClassTypeIds) };
  return firstDayFor(sold, (await listPeriodPasses(db, memberId, day)).map(withCover), day);
}

export async function listRenewals(db: Db, pass: Pass, today: Day): Promise<Pass[]> {
  if (pass.kind !== 'period') return [];
  const later = await listPeriodPasses(db, pass.memberId, pass.endsOn);
  return renewalsOf(withCover(pass), later.map(withCover), today);
}
